import type { CalendarDate, ReportFilter, ReportOverview } from '@field-visit/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OutdatedBanner } from '@/components/outdated-banner';
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { useReportOverview } from '@/data/reports';
import { useToday } from '@/data/use-clock';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { GUTTER, spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { CoverageTrend } from './coverage-trend';
import { FilterFields } from './filter-fields';
import { UnvisitedStores } from './unvisited-stores';

function Overview({ weeks, stores, today }: ReportOverview & { today: CalendarDate }) {
  const { t } = useTranslation();
  if (stores.length === 0 && weeks.every(({ plannedCount }) => plannedCount === 0)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <>
      <CoverageTrend weeks={weeks} />
      <UnvisitedStores stores={stores} today={today} />
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState<ReportFilter>({});
  const query = useReportOverview(today, filter);
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <Screen>
      <AppBar title={t('reports.title')} />
      <View style={styles.filters}>
        <FilterFields filter={filter} onChange={setFilter} />
      </View>
      {query.snapshot ? (
        <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          <OutdatedBanner query={query} />
          <Overview {...query.snapshot.body} today={today} />
        </ScreenScrollView>
      ) : (
        <SnapshotPlaceholder query={query} errorTitle={t('reports.errorTitle')} />
      )}
      <ActionBar>
        <Button
          icon={FileText}
          label={t('reports.create')}
          onPress={() => router.navigate({ pathname: '/reports/new', params: filter })}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  content: { gap: spacing.sm },
});
