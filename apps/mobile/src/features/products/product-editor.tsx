import { toQuestionProduct, type Product } from '@field-visit/domain';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArchiveButton } from '@/components/archive-button';
import { DiscardGuard } from '@/components/discard-guard';
import { SaveError } from '@/components/error-states';
import { saveProduct } from '@/data/actions/catalog';
import { useUserRuntime } from '@/data/contexts';
import { useProducts } from '@/data/products';
import { useAction } from '@/data/use-action';
import { useServices } from '@/services/context';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { useInputOrder } from '@/ui/use-input-order';
import { listProductErrors } from './product-errors';

const FIELD_NAMES = ['name', 'brand', 'code', 'barcode'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** Omit `product` for a new one. Only its first value counts: that is the version being edited. */
export function ProductEditor({ product }: { product?: Product }) {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { localStore } = useUserRuntime();
  const { products } = useProducts();
  const [baseProduct] = useState<Product>(
    () =>
      product ?? {
        id: createId(),
        name: '',
        brand: null,
        code: null,
        barcode: null,
        archived: false,
        updatedAt: clock.getNow().toISOString(),
      },
  );
  const [draft, setDraft] = useState(baseProduct);
  const [errors, setErrors] = useState(new Map<string, string>());
  const [isSaved, setIsSaved] = useState(false);
  const { focusInput, getOrderProps } = useInputOrder(FIELD_NAMES);
  const { archived: isArchived } = baseProduct;
  const hasChanges = FIELD_NAMES.some((name) => (draft[name] ?? '') !== (baseProduct[name] ?? ''));

  const save = useAction(async ({ archived }: { archived: boolean }) => {
    const record = { ...draft, ...toQuestionProduct(draft), archived };
    const recordErrors = listProductErrors(t, record, products);
    setErrors(recordErrors);
    const invalidName = FIELD_NAMES.find((name) => recordErrors.has(name));
    if (invalidName) focusInput(invalidName);
    if (recordErrors.size > 0) return playHaptic('error');
    await saveProduct(localStore, record, product ? baseProduct.updatedAt : null);
    playHaptic('success');
    setIsSaved(true);
  });

  function getFieldProps(name: FieldName): TextFieldProps {
    return {
      label: t(`products.${name}`),
      placeholder: t(name === 'name' ? 'products.nameExample' : 'products.optional'),
      value: draft[name] ?? '',
      error: errors.get(name),
      autoCorrect: false,
      ...getOrderProps(name),
      onChangeText: (text) => {
        setDraft({ ...draft, [name]: text });
        setErrors(new Map([...errors].filter(([field]) => field !== name)));
      },
    };
  }

  return (
    <Screen>
      <AppBar
        navigation="close"
        title={t(product ? 'products.editProduct' : 'products.newProduct')}
        subtitle={isArchived ? t('products.archived') : undefined}
        actions={
          product && (
            <ArchiveButton
              name={baseProduct.name}
              message={t('products.archiveMessage')}
              isArchived={isArchived}
              onToggle={() => save.run({ archived: !isArchived })}
            />
          )
        }
      />
      <ScreenScrollView contentContainerStyle={styles.fields}>
        <TextField {...getFieldProps('name')} autoCapitalize="words" autoFocus={!product} />
        <TextField {...getFieldProps('brand')} autoCapitalize="words" />
        <TextField {...getFieldProps('code')} autoCapitalize="characters" />
        <TextField {...getFieldProps('barcode')} inputMode="numeric" />
        <Text variant="bodySmall" color="textSecondary">
          {t('products.barcodeHint')}
        </Text>
      </ScreenScrollView>
      <ActionBar
        note={product && hasChanges ? { icon: Info, text: t('products.surveyNote') } : undefined}
      >
        <SaveError error={save.error} />
        <Button
          label={t('products.save')}
          isLoading={save.isRunning || isSaved}
          onPress={() => save.run({ archived: isArchived })}
        />
      </ActionBar>
      <DiscardGuard hasChanges={hasChanges} isFinished={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
});
