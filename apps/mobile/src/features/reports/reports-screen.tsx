import type { CalendarDate, ReportFilter, ReportOverview } from '@field-visit/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadError } from '@/components/error-states';
import { OutdatedBanner } from '@/components/outdated-banner';
import { useReportOverview } from '@/data/reports';
import { useToday } from '@/data/use-clock';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { AppBar } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/ui/skeleton';
import { GUTTER, radii, spacing } from '@/ui/tokens';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { CoverageTrend } from './coverage-trend';
import { FilterFields } from './filter-fields';
import { UnvisitedStores } from './unvisited-stores';

const TREND_SKELETON_HEIGHT = 256;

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
  const filterFields = <FilterFields filter={filter} onChange={setFilter} />;

  if (query.error && !query.snapshot) {
    return (
      <Screen>
        <AppBar title={t('reports.title')} />
        <View style={styles.filters}>{filterFields}</View>
        <LoadError title={t('reports.errorTitle')} query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <AppBar title={t('reports.title')} />
      <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View>
          {filterFields}
          <OutdatedBanner query={query} />
        </View>
        {query.snapshot ? (
          <Overview {...query.snapshot.body} today={today} />
        ) : (
          <Skeleton>
            <View style={styles.trendSkeleton}>
              <SkeletonBlock width="100%" height={TREND_SKELETON_HEIGHT} />
            </View>
            <SkeletonRows count={3} />
          </Skeleton>
        )}
      </ScreenScrollView>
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
  filters: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  trendSkeleton: { borderRadius: radii.card, overflow: 'hidden' },
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});
