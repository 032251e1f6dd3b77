import { useLocalSearchParams } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import { useStores } from '@/data/stores';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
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
  const appBar = { title: t('stores.editStore'), navigation: 'close' } as const;
  if (query.snapshot && !query.isFetching) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={StoreIcon}
        title={t('stores.goneTitle')}
        message={t('stores.goneMessage')}
      />
    );
  }
  return (
    <Screen>
      <AppBar {...appBar} />
      {query.error ? (
        <LoadError title={t('stores.errorTitle')} query={query} />
      ) : (
        <ScreenScrollView>
          <Skeleton>
            <SkeletonRows count={5} />
          </Skeleton>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
