import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/snapshot-placeholder';
import { useStores } from '@/data/stores';
import { StoreEditor } from './store-editor';

export function NewStoreScreen() {
  return <StoreEditor store={undefined} otherStores={useStores().stores} />;
}

export function EditStoreScreen() {
  const { t } = useTranslation();
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  const { query, stores } = useStores();
  const currentStore = stores.find(({ id }) => id === storeId);
  // The editor keeps the version that it opened, which is the edit's `baseUpdatedAt`.
  const [openedStore, setOpenedStore] = useState(currentStore);
  if (currentStore && !openedStore) setOpenedStore(currentStore);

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
