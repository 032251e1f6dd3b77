import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveError } from '@/components/error-states';
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { getStoreSearchText } from '@/components/store-texts';
import { useSearch } from '@/components/use-search';
import { saveUnplannedVisit } from '@/data/actions/unplanned-visits';
import { useUserRuntime } from '@/data/contexts';
import { useLocation } from '@/data/location/use-location';
import { usePlan, usePlanQuery } from '@/data/plan-provider';
import { listStoreOptions, type StoreOption } from '@/data/store-options';
import { useAction } from '@/data/use-action';
import { useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { RadioRow } from '@/ui/choice-rows';
import { EmptyState } from '@/ui/empty-state';
import { AppBar, SectionHeader } from '@/ui/headers';
import { LIST_CONTENT_STYLE, Screen, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { GUTTER, spacing } from '@/ui/tokens';

function getSearchText({ store }: StoreOption): string {
  return getStoreSearchText(store);
}

function AddVisitBar({ option }: { option: StoreOption | undefined }) {
  const { t } = useTranslation();
  const { localStore, userId } = useUserRuntime();
  const addVisit = useAction(async (chosenOption: StoreOption) => {
    router.replace(`/visits/${await saveUnplannedVisit(localStore, userId, chosenOption)}`);
  });
  return (
    <ActionBar note={{ icon: Info, text: t('unplannedVisit.note') }}>
      <SaveError error={addVisit.error} />
      {option ? (
        <Button
          icon={Plus}
          label={t('unplannedVisit.add')}
          isLoading={addVisit.isRunning}
          onPress={() => addVisit.run(option)}
        />
      ) : (
        <Button label={t('unplannedVisit.choose')} isDisabled />
      )}
    </ActionBar>
  );
}

function StorePicker({ options, orderLabel }: { options: StoreOption[]; orderLabel: string }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const [searchText, setSearchText] = useState('');
  const [storeId, setStoreId] = useState<string | null>(null);
  const matches = useSearch(options, getSearchText, searchText);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('unplannedVisit.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <FlashList
        // Recycled rows would keep the previous order for a screen reader.
        key={orderLabel}
        data={matches}
        extraData={storeId}
        keyExtractor={({ store }) => store.id}
        renderItem={({ item: { store, distanceM }, index }) => (
          <RadioRow
            title={store.name}
            subtitle={store.address}
            value={distanceM === null ? undefined : formatDistance(distanceM)}
            hasDivider={index > 0}
            isChecked={store.id === storeId}
            onPress={() => setStoreId(store.id)}
          />
        )}
        ListHeaderComponent={
          <SectionHeader title={t('unplannedVisit.stores')} trailing={orderLabel} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('unplannedVisit.noMatchTitle')}
            message={t('unplannedVisit.noMatchMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      <AddVisitBar option={matches.find(({ store }) => store.id === storeId)} />
    </>
  );
}

function UnplannedVisitContent() {
  const { t } = useTranslation();
  const { visits } = usePlan();
  const query = usePlanQuery();
  const today = useToday();
  const { fix, isLocating, locateIfPermitted } = useLocation();
  const options = useMemo(() => listStoreOptions(visits, today, fix), [visits, today, fix]);

  useEffect(() => {
    void locateIfPermitted();
  }, [locateIfPermitted]);

  if (options.length > 0) {
    const order = t(fix ? 'unplannedVisit.nearestFirst' : 'unplannedVisit.byName');
    return (
      <StorePicker options={options} orderLabel={isLocating ? t('location.locating') : order} />
    );
  }
  if (!query.snapshot)
    return <SnapshotPlaceholder errorTitle={t('today.errorTitle')} query={query} />;
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Store}
        title={t('unplannedVisit.emptyTitle')}
        message={t('unplannedVisit.emptyMessage')}
      />
    </ScreenScrollView>
  );
}

export function UnplannedVisitScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar navigation="close" title={t('unplannedVisit.title')} />
      <UnplannedVisitContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
