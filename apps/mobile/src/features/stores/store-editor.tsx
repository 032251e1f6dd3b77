import type { Store } from '@field-visit/domain';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeFailure } from '@/components/describe-failure';
import { DiscardGuard } from '@/components/discard-guard';
import { SaveError } from '@/components/error-states';
import { FieldPair } from '@/components/field-pair';
import { useUnsentEntry } from '@/data/use-sync-status';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { DeletionSheet } from './deletion-sheet';
import { GeofenceFields } from './geofence-fields';
import { useStoreForm } from './use-store-form';

function RejectionBanner({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const delivery = useUnsentEntry('stores', storeId)?.delivery;
  if (delivery?.state !== 'rejected') return null;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={t('stores.rejectedTitle')}
      message={describeFailure(t, delivery.failure)}
    />
  );
}

interface StoreEditorProps {
  /** Undefined for a new store. */
  store: Store | undefined;
  otherStores: Store[];
}

export function StoreEditor({ store, otherStores }: StoreEditorProps) {
  const { t } = useTranslation();
  const [isFinished, setIsFinished] = useState(false);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const finishEditing = () => setIsFinished(true);
  const form = useStoreForm(store, otherStores, finishEditing);

  const getTextProps = (name: 'name' | 'chain' | 'code' | 'address') => ({
    ...form.getInputProps(name),
    label: t(`stores.${name}`),
    value: form.draft[name],
    onChangeText: (text: string) => form.changeDraft({ [name]: text }),
    autoCorrect: false,
  });

  const deleteButton = (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('stores.deletion.delete')}
      onPress={() => setIsDeletionOpen(true)}
    />
  );
  return (
    <Screen>
      <AppBar
        navigation="close"
        title={t(store ? 'stores.editStore' : 'stores.newStore')}
        actions={store && deleteButton}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {store && <RejectionBanner storeId={store.id} />}
        <TextField {...getTextProps('name')} autoCapitalize="words" />
        <FieldPair widths="wideLast">
          <TextField
            {...getTextProps('chain')}
            placeholder={t('stores.optional')}
            autoCapitalize="words"
          />
          <TextField {...getTextProps('address')} autoCapitalize="words" />
        </FieldPair>
        <GeofenceFields form={form} otherStores={otherStores} />
        <TextField
          {...getTextProps('code')}
          placeholder={t('stores.codePlaceholder')}
          autoCapitalize="characters"
        />
      </ScreenScrollView>
      <ActionBar>
        <SaveError error={form.save.error} />
        <Button label={t('stores.save')} isDisabled={isFinished} onPress={() => form.save.run()} />
      </ActionBar>
      {store && (
        <DeletionSheet
          store={store}
          isOpen={isDeletionOpen}
          onClose={() => setIsDeletionOpen(false)}
          onDeleted={finishEditing}
        />
      )}
      <DiscardGuard hasChanges={form.hasChanges} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xs } });
