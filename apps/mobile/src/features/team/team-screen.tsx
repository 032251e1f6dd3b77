import {
  isOpenAlert,
  sumDayCounts,
  type CalendarDate,
  type TeamAlert,
  type TeamCoverage,
} from '@field-visit/domain';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/error-states';
import { openReview } from '@/components/navigation';
import { OutdatedBanner } from '@/components/outdated-banner';
import { ProfileButton } from '@/components/profile-button';
import { useAlerts } from '@/data/alerts';
import { useUserRuntime } from '@/data/contexts';
import { useTeamAlerts, useTeamCoverage } from '@/data/supervision';
import { useNow, useToday } from '@/data/use-clock';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { BrandBar } from '@/ui/brand-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PageHeader, SummaryHeader } from '@/ui/headers';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { usePullToRefresh } from '@/ui/use-pull-to-refresh';
import { listAttentionItems } from './attention-items';
import { CoverageSummary } from './coverage-summary';
import { DatePill } from './date-pill';
import { SummarySkeleton } from './summary-skeleton';
import { TeamList } from './team-list';

const OVERDUE_CHECK_INTERVAL_MS = 60_000;

function EmptyTeam() {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(useUserRuntime().refreshSnapshots);
  return (
    <>
      <SummaryHeader />
      <ScreenScrollView refreshControl={refreshControl}>
        <EmptyState
          icon={UsersRound}
          title={t('team.emptyTitle')}
          message={t('team.emptyMessage')}
        />
      </ScreenScrollView>
    </>
  );
}

interface DashboardProps {
  coverage: TeamCoverage;
  alerts: TeamAlert[];
  banner: ReactElement;
  date: CalendarDate;
  today: CalendarDate;
}

function Dashboard({ coverage, alerts, banner, date, today }: DashboardProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const now = useNow(OVERDUE_CHECK_INTERVAL_MS);
  const counts = sumDayCounts(coverage.promoters);
  const firstAlert = alerts.find(isOpenAlert);

  if (coverage.promoters.length === 0) return <EmptyTeam />;
  return (
    <>
      <TeamList
        summary={
          <SummaryHeader>
            <CoverageSummary counts={counts} />
          </SummaryHeader>
        }
        banner={banner}
        attentionItems={listAttentionItems({ t, formatters, date, now }, coverage, alerts)}
        promoters={coverage.promoters}
        date={date}
        today={today}
      />
      {firstAlert && (
        <ActionBar>
          <Button
            icon={ArrowRight}
            label={t('team.reviewFirstAlert')}
            onPress={() => openReview(firstAlert.visitId)}
          />
        </ActionBar>
      )}
      {!firstAlert && counts.plannedCount === 0 && date >= today && (
        <ActionBar>
          <Button
            icon={CalendarPlus}
            label={t('team.planVisits')}
            onPress={() => router.navigate({ pathname: '/plan', params: { date } })}
          />
        </ActionBar>
      )}
    </>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const { refreshSnapshots } = useUserRuntime();
  const today = useToday();
  // Null follows the clock, so that the screen moves on at midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const date = chosenDate ?? today;
  const coverageQuery = useTeamCoverage(date);
  const alertsQuery = useTeamAlerts(date);
  const alerts = useAlerts(alertsQuery.snapshot);
  const coverage = coverageQuery.snapshot?.body;

  function renderBody() {
    if (coverage && alertsQuery.snapshot) {
      const banner = <OutdatedBanner query={alertsQuery.error ? alertsQuery : coverageQuery} />;
      return (
        <Dashboard coverage={coverage} alerts={alerts} banner={banner} date={date} today={today} />
      );
    }
    const failedQuery = [coverageQuery, alertsQuery].find(({ error }) => error);
    if (failedQuery) {
      const query = { ...failedQuery, refetch: refreshSnapshots };
      return (
        <>
          <SummaryHeader />
          <LoadError title={t('team.errorTitle')} query={query} />
        </>
      );
    }
    return <SummarySkeleton />;
  }

  return (
    <Screen hasBrandHeader>
      <BrandBar>
        <PageHeader
          title={t('team.title')}
          overline={
            coverage
              ? t('team.promoterCount', { count: coverage.promoters.length })
              : t('team.overline')
          }
          trailing={
            <Row gap="sm">
              <DatePill
                date={date}
                today={today}
                onSelect={(nextDate) => setChosenDate(nextDate === today ? null : nextDate)}
              />
              <ProfileButton />
            </Row>
          }
        />
      </BrandBar>
      {renderBody()}
    </Screen>
  );
}
