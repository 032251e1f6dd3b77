import type { Store } from '@field-visit/domain';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LibraryLayout } from '@/components/library-layout';
import { LibraryList } from '@/components/library-list';
import { openImport } from '@/components/navigation';
import { useSearch } from '@/components/use-search';
import { useStores } from '@/data/stores';
import { ActionBar } from '@/ui/action-bar';
import { Button, ButtonRow } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { sortStoresByName } from './sort-stores';
import { StoreRow } from './store-row';

function getSearchText({ name, chain, address, code }: Store): string {
  return [name, chain, address, code].join(' ');
}

function countChains(stores: Store[]): number {
  return new Set(stores.flatMap(({ chain }) => chain?.toLowerCase() ?? [])).size;
}

export function StoresScreen() {
  const { t } = useTranslation();
  const { query, stores } = useStores();
  const [searchText, setSearchText] = useState('');
  const chainCount = useMemo(() => countChains(stores), [stores]);
  const sortedStores = useMemo(() => sortStoresByName(stores), [stores]);
  const matches = useSearch(sortedStores, getSearchText, searchText);

  const isEmpty = stores.length === 0;
  const storeCountText = t('stores.storeCount', { count: stores.length });
  const chainCountText = t('stores.chainCount', { count: chainCount });
  const countsText =
    chainCount === 0
      ? storeCountText
      : t('stores.counts', { stores: storeCountText, chains: chainCountText });
  return (
    <LibraryLayout
      section="stores"
      query={query}
      errorTitle={t('stores.errorTitle')}
      overline={countsText}
      search={{ label: t('stores.search'), value: searchText, onChange: setSearchText }}
    >
      <LibraryList
        query={query}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <StoreRow store={item} hasDivider={index > 0} />}
        ListEmptyComponent={
          <EmptyState
            icon={isEmpty ? StoreIcon : SearchX}
            title={t(isEmpty ? 'stores.emptyTitle' : 'stores.noMatchTitle')}
            message={t(isEmpty ? 'stores.emptyMessage' : 'stores.noMatchMessage')}
          />
        }
      />
      <ActionBar>
        <ButtonRow emphasis="last">
          <Button
            variant="tonal"
            icon={FileUp}
            label={t('library.import')}
            onPress={() => openImport('stores')}
          />
          <Button
            icon={Plus}
            label={t('stores.newStore')}
            onPress={() => router.navigate('/stores/new')}
          />
        </ButtonRow>
      </ActionBar>
    </LibraryLayout>
  );
}
