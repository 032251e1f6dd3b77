import { normalizeSearchText, type Store } from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LibraryLayout } from '@/components/library-layout';
import { openImport } from '@/components/navigation';
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { useSearch } from '@/components/use-search';
import { useStores } from '@/data/stores';
import { ActionBar } from '@/ui/action-bar';
import { Button, ButtonRow } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LIST_CONTENT_STYLE, ScreenScrollView } from '@/ui/screen';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { StoreRow } from './store-row';

function getSearchText({ name, chain, address, code }: Store): string {
  return [name, chain, address, code].join(' ');
}

/** Compares precomputed keys, because `localeCompare` is slow on Hermes. */
function sortByName(stores: Store[]): Store[] {
  return stores
    .map((store) => ({ store, key: `${normalizeSearchText(store.name)} ${store.id}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ store }) => store);
}

function countChains(stores: Store[]): number {
  return new Set(stores.flatMap(({ chain }) => chain?.toLowerCase() ?? [])).size;
}

interface StoreListProps {
  stores: Store[];
  searchText: string;
  onRefresh: () => Promise<unknown>;
}

function StoreList({ stores, searchText, onRefresh }: StoreListProps) {
  const { t } = useTranslation();
  const sortedStores = useMemo(() => sortByName(stores), [stores]);
  const matches = useSearch(sortedStores, getSearchText, searchText);
  const refreshControl = usePullToRefresh(onRefresh);

  if (matches.length === 0) {
    const emptyState =
      stores.length === 0
        ? { icon: StoreIcon, title: t('stores.emptyTitle'), message: t('stores.emptyMessage') }
        : { icon: SearchX, title: t('stores.noMatchTitle'), message: t('stores.noMatchMessage') };
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <EmptyState {...emptyState} />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <StoreRow store={item} hasDivider={index > 0} />}
      // Anchoring would keep a row in view and hide the matches above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

export function StoresScreen() {
  const { t } = useTranslation();
  const { query, stores } = useStores();
  const [searchText, setSearchText] = useState('');
  const chainCount = useMemo(() => countChains(stores), [stores]);

  if (query.snapshot === null && stores.length === 0) {
    return (
      <LibraryLayout section="stores" overline={t('library.section.stores')}>
        <SnapshotPlaceholder errorTitle={t('stores.errorTitle')} query={query} />
      </LibraryLayout>
    );
  }

  const storeCountText = t('stores.storeCount', { count: stores.length });
  const chainCountText = t('stores.chainCount', { count: chainCount });
  const countsText =
    chainCount === 0
      ? storeCountText
      : t('stores.counts', { stores: storeCountText, chains: chainCountText });
  return (
    <LibraryLayout
      section="stores"
      overline={countsText}
      search={{ label: t('stores.search'), value: searchText, onChange: setSearchText }}
    >
      <StoreList stores={stores} searchText={searchText} onRefresh={query.refetch} />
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
