import { calculateDaySummary, type CalendarDate } from '@field-visit/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { openOwnVisit } from '@/components/navigation';
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { SyncBadge } from '@/components/sync-badge';
import { usePlanRefresh } from '@/components/use-plan-refresh';
import { useSession } from '@/data/contexts';
import { buildDayPlan } from '@/data/day-plan';
import type { VisitDetail } from '@/data/plan';
import { usePlan, usePlanQuery } from '@/data/plan-provider';
import { useNow, useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { BrandBar } from '@/ui/brand-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { AppBar, PageHeader } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { SummaryScrollView } from '@/ui/summary-scroll-view';
import { useIsNarrow } from '@/ui/theme';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { SummaryFigures } from './summary-figures';
import { Timeline } from './timeline';
import { UnfinishedVisits } from './unfinished-visits';

const CLOCK_TICK_MS = 30_000;

/** A supervisor has no Summary tab, and comes here from Today. */
function TitleBar({ today }: { today: CalendarDate }) {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const date = useFormat().formatDate(today, 'long');
  const isNarrow = useIsNarrow();
  return role === 'supervisor' ? (
    <AppBar title={t('summary.title')} subtitle={date} trailing={<SyncBadge />} />
  ) : (
    <PageHeader
      title={t(isNarrow ? 'tabs.summary' : 'summary.title')}
      overline={date}
      trailing={<SyncBadge />}
    />
  );
}

function MissingSummary() {
  const { t } = useTranslation();
  const query = usePlanQuery();
  const refreshControl = usePullToRefresh(usePlanRefresh());
  if (!query.snapshot)
    return <SnapshotPlaceholder errorTitle={t('today.errorTitle')} query={query} />;
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <EmptyState
        icon={ChartPie}
        title={t('summary.emptyTitle')}
        message={t('summary.emptyMessage')}
      />
    </ScreenScrollView>
  );
}

function SummaryContent({ details }: { details: VisitDetail[] }) {
  const now = useNow(CLOCK_TICK_MS);
  const refreshPlan = usePlanRefresh();
  return (
    <SummaryScrollView
      summary={<SummaryFigures summary={calculateDaySummary(details, now)} />}
      onRefresh={refreshPlan}
    >
      <Column gap="md">
        <Timeline details={details} now={now} />
        <UnfinishedVisits details={details} />
      </Column>
    </SummaryScrollView>
  );
}

export function SummaryScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { visits, currentVisit } = buildDayPlan(usePlan().visits, today, today);
  const details = visits.filter(
    ({ visit, attendances }) =>
      visit.planDate === today && (visit.status !== 'cancelled' || attendances.length > 0),
  );
  const hasSummary = details.length > 0;
  const titleBar = <TitleBar today={today} />;

  return (
    <Screen hasBrandHeader={hasSummary}>
      {hasSummary ? <BrandBar>{titleBar}</BrandBar> : titleBar}
      {hasSummary ? <SummaryContent details={details} /> : <MissingSummary />}
      {currentVisit && (
        <ActionBar>
          <Button
            icon={ArrowRight}
            label={t(currentVisit.isOpen ? 'today.continueVisit' : 'today.openNextVisit')}
            onPress={() => openOwnVisit(currentVisit.visit.id)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
