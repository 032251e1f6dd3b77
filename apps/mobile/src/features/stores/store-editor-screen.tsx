import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/snapshot-placeholder';
import { useFirstDefined } from '@/components/use-first-defined';
import { useStores } from '@/data/stores';
import { StoreEditor } from './store-editor';

export function NewStoreScreen() {
  return <StoreEditor store={undefined} otherStores={useStores().stores} />;
}

export function EditStoreScreen() {
  const { t } = useTranslation();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const { query, stores } = useStores();
  const openedStore = useFirstDefined(stores.find(({ id }) => id === storeId));

  if (openedStore) {
    const otherStores = stores.filter(({ id }) => id !== storeId);
    return <StoreEditor store={openedStore} otherStores={otherStores} />;
  }
  return (
    <MissingRecordScreen
      query={query}
      title={t('stores.editStore')}
      errorTitle={t('stores.errorTitle')}
      notFoundTitle={t('stores.goneTitle')}
    />
  );
}
