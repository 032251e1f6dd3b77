import {
  ApiError,
  calculateCoverage,
  calculatePermanenceMs,
  calendarDateSchema,
  findMissedVisitReport,
  groupBy,
  toCalendarDate,
  type Attendance,
  type CalendarDate,
  type DayCounts,
  type PromoterDay,
} from '@field-visit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadError } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import { OutdatedBanner } from '@/components/outdated-banner';
import { usePromoterDay } from '@/data/supervision';
import { useNow, useToday } from '@/data/use-clock';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { BrandBar } from '@/ui/brand-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { AppBar, SectionHeader, SummaryHeader } from '@/ui/headers';
import { Icon } from '@/ui/icon';
import { Metric } from '@/ui/metric';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { SummaryScrollView } from '@/ui/summary-scroll-view';
import { Text } from '@/ui/text';
import { GUTTER, spacing } from '@/ui/tokens';
import { CoverageSummary } from './coverage-summary';
import { DatePill } from './date-pill';
import { DayVisitRow } from './day-visit-row';
import { describeLastSync } from './last-sync-text';
import { SummarySkeleton } from './summary-skeleton';

const PERMANENCE_TICK_MS = 60_000;

function calculateDayCounts({ visits, missedVisitReports }: PromoterDay): DayCounts {
  const plannedVisits = visits.filter((visit) => !visit.isUnplanned);
  return {
    ...calculateCoverage(visits),
    inProgressCount: plannedVisits.filter(({ status }) => status === 'in_progress').length,
    missedCount: plannedVisits.filter((visit) => findMissedVisitReport(visit, missedVisitReports))
      .length,
  };
}

function DayMetrics({ attendances, now }: { attendances: Attendance[]; now: Date }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const byTime = [...attendances].sort((first, second) => first.at.localeCompare(second.at));
  const firstEntry = byTime.find(({ type }) => type === 'check_in');
  const lastExit = byTime.filter(({ type }) => type === 'check_out').at(-1);
  const formatAttendance = (attendance: Attendance | undefined) =>
    attendance ? formatTime(attendance.at, attendance.utcOffsetMinutes) : t('format.noValue');
  const permanenceMs = [...groupBy(attendances, ({ visitId }) => visitId).values()].reduce(
    (totalMs, visitAttendances) => totalMs + calculatePermanenceMs(visitAttendances, now),
    0,
  );
  return (
    <Row gap="md" justify="space-between" style={styles.metrics}>
      <Metric label={t('team.day.firstEntry')} value={formatAttendance(firstEntry)} />
      <Metric label={t('team.day.lastExit')} value={formatAttendance(lastExit)} />
      <Metric label={t('team.day.timeOnSite')} value={formatDuration(permanenceMs)} />
    </Row>
  );
}

function DayContent({ day, query }: { day: PromoterDay; query: SnapshotQuery<PromoterDay> }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const now = useNow(PERMANENCE_TICK_MS);
  const count = day.visits.filter(({ status }) => status !== 'cancelled').length;
  const summary = (
    <>
      <CoverageSummary counts={calculateDayCounts(day)} />
      <Row gap="xs" style={styles.lastSync}>
        <Icon source={RefreshCw} size={16} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary">
          {describeLastSync(t, formatters, day.promoter.lastSyncAt, toCalendarDate(now))}
        </Text>
      </Row>
    </>
  );
  return (
    <SummaryScrollView summary={summary} onRefresh={query.refetch}>
      <OutdatedBanner query={query} />
      {day.visits.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          title={t('team.day.emptyTitle')}
          message={t('team.day.emptyMessage')}
        />
      ) : (
        <>
          <DayMetrics attendances={day.attendances} now={now} />
          <SectionHeader
            title={t('team.day.visits')}
            trailing={t('common.visitCount', { count })}
          />
          {day.visits.map((visit, index) => (
            <DayVisitRow key={visit.id} day={day} visit={visit} now={now} hasDivider={index > 0} />
          ))}
        </>
      )}
    </SummaryScrollView>
  );
}

export function PromoterDayScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ promoterId: string; date?: CalendarDate }>();
  const { promoterId } = params;
  const date = params.date && calendarDateSchema.isValidSync(params.date) ? params.date : today;
  const query = usePromoterDay(promoterId, date);
  const day = query.snapshot?.body;

  if (query.error instanceof ApiError && query.error.code === 'forbidden') {
    return (
      <MessageScreen
        appBar={{ title: t('team.day.title') }}
        icon={UserRoundX}
        title={t('team.day.goneTitle')}
        message={t('team.day.goneMessage')}
      />
    );
  }
  return (
    <Screen hasBrandHeader>
      <BrandBar>
        <AppBar
          title={day?.promoter.fullName ?? t('team.day.title')}
          trailing={
            <DatePill
              date={date}
              today={today}
              onSelect={(nextDate) => router.setParams({ date: nextDate })}
            />
          }
        />
      </BrandBar>
      {day && (
        <>
          <DayContent day={day} query={query} />
          <ActionBar>
            <Button
              icon={CalendarDays}
              label={t('team.day.openPlan')}
              onPress={() => router.dismissTo({ pathname: '/plan', params: { promoterId, date } })}
            />
          </ActionBar>
        </>
      )}
      {!day && query.error && (
        <>
          <SummaryHeader />
          <LoadError title={t('team.day.errorTitle')} query={query} />
        </>
      )}
      {!day && !query.error && <SummarySkeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastSync: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  metrics: { flexWrap: 'wrap', paddingTop: spacing.md, paddingBottom: spacing.sm },
});
