import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '@/ui/bottom-sheet';
import { SwitchRow } from '@/ui/choice-rows';
import { PickerField } from '@/ui/select';
import { spacing } from '@/ui/tokens';
import { ProductPicker } from './product-picker';
import type { QuestionDraft } from './template-draft';

interface ProductFieldsProps {
  question: QuestionDraft;
  error: string | undefined;
  onChange: (changes: Partial<QuestionDraft>) => void;
}

export function ProductFields({ question, error, onChange }: ProductFieldsProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isPerProduct, products } = question;
  const count = products.length;
  const closePicker = () => setIsPickerOpen(false);

  return (
    <>
      <SwitchRow
        title={t('templates.products.perProduct')}
        subtitle={t('templates.products.perProductHint')}
        isChecked={isPerProduct}
        hasDivider
        onPress={() => {
          onChange({ isPerProduct: !isPerProduct });
          setIsPickerOpen(!isPerProduct && count === 0);
        }}
      />
      {isPerProduct && (
        <View style={styles.field}>
          <PickerField
            label={t('products.title')}
            isLabelHidden
            icon={Package}
            trailingIcon={ChevronRight}
            valueLabel={count > 0 ? t('products.count', { count }) : undefined}
            placeholder={t('templates.products.choose')}
            error={error}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      )}
      <BottomSheet isOpen={isPickerOpen} onClose={closePicker} layout="list">
        <ProductPicker
          selection={products}
          onChange={(selection) => onChange({ products: selection })}
          onDone={closePicker}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: spacing.md } });
