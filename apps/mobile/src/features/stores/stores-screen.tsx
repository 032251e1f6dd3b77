import type { Store } from '@field-visit/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LibraryActionBar } from '@/components/library-action-bar';
import { LibraryLayout } from '@/components/library-layout';
import { LibraryList } from '@/components/library-list';
import { getStoreSearchText } from '@/components/store-texts';
import { useSearch } from '@/components/use-search';
import { useStores } from '@/data/stores';
import { EmptyState } from '@/ui/empty-state';
import { sortStoresByName } from './sort-stores';
import { StoreRow } from './store-row';

function countChains(stores: Store[]): number {
  return new Set(stores.flatMap(({ chain }) => chain?.toLowerCase() ?? [])).size;
}

export function StoresScreen() {
  const { t } = useTranslation();
  const { query, stores } = useStores();
  const [searchText, setSearchText] = useState('');
  const chainCount = useMemo(() => countChains(stores), [stores]);
  const sortedStores = useMemo(() => sortStoresByName(stores), [stores]);
  const matches = useSearch(sortedStores, getStoreSearchText, searchText);

  const isEmpty = stores.length === 0;
  const storeCountText = t('stores.storeCount', { count: stores.length });
  const chainCountText = t('stores.chainCount', { count: chainCount });
  const countsText =
    chainCount === 0
      ? storeCountText
      : t('stores.counts', { stores: storeCountText, chains: chainCountText });
  const search = { label: t('stores.search'), value: searchText, onChange: setSearchText };
  return (
    <LibraryLayout
      section="stores"
      query={query}
      errorTitle={t('stores.errorTitle')}
      overline={countsText}
      search={isEmpty ? undefined : search}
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
      <LibraryActionBar kind="stores" createLabel={t('stores.newStore')} />
    </LibraryLayout>
  );
}
