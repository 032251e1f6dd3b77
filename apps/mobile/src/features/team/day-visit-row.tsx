import {
  calculatePermanenceMs,
  findMissedVisitReport,
  pairAttendances,
  type Attendance,
  type PromoterDay,
  type Visit,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFlagStatus, getZeroSalesStatus } from '@/components/flag-statuses';
import { openReview } from '@/components/navigation';
import { StatusChips } from '@/components/status-chips';
import { getStatus, getVisitStatus } from '@/components/statuses';
import { useFormat, type Formatters } from '@/i18n/use-format';
import { ListRow, RowTime } from '@/ui/list-row';

const TIME_COLUMN_WIDTH = 56;

function describeAttendances(
  t: TFunction,
  { formatTime, formatDuration }: Formatters,
  attendances: Attendance[],
  now: Date,
): string | undefined {
  const pairs = pairAttendances(attendances);
  const checkIn = pairs[0]?.checkIn;
  const checkOut = pairs.at(-1)?.checkOut;
  if (!checkIn) return undefined;
  const start = formatTime(checkIn.at, checkIn.utcOffsetMinutes);
  if (!checkOut) return t('team.day.attendanceOpen', { start });
  return t('team.day.attendance', {
    start,
    end: formatTime(checkOut.at, checkOut.utcOffsetMinutes),
    duration: formatDuration(calculatePermanenceMs(attendances, now)),
  });
}

function describeMissedVisit(t: TFunction, day: PromoterDay, visit: Visit): string | undefined {
  const report = findMissedVisitReport(visit, day.missedVisitReports);
  if (!report) return undefined;
  const reason = t(`missedVisit.reason.${report.reason}`);
  return report.note ? t('team.day.missed', { reason, note: report.note }) : reason;
}

interface DayVisitRowProps {
  day: PromoterDay;
  visit: Visit;
  now: Date;
  hasDivider: boolean;
}

export function DayVisitRow({ day, visit, now, hasDivider }: DayVisitRowProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const isOfVisit = ({ visitId }: { visitId: string }) => visitId === visit.id;
  const store = day.stores.find(({ id }) => id === visit.storeId);
  const status = getVisitStatus(t, { ...day, visit, responses: day.responses.filter(isOfVisit) });
  const hasZeroSales = day.alerts.some((alert) => isOfVisit(alert) && alert.resolvedAt === null);
  const extraStatuses = [
    ...(visit.isUnplanned ? [getStatus(t, 'unplanned')] : []),
    ...(hasZeroSales ? [getZeroSalesStatus(t)] : []),
    ...(day.flaggedVisits.find(isOfVisit)?.flags ?? []).map((flag) => getFlagStatus(t, flag)),
  ];
  const subtitle =
    describeAttendances(t, formatters, day.attendances.filter(isOfVisit), now) ??
    describeMissedVisit(t, day, visit) ??
    store?.address;
  const labels = [status, ...extraStatuses].map(({ label }) => label);
  const isCancelled = visit.status === 'cancelled';
  return (
    <ListRow
      leading={<RowTime time={visit.plannedTime ?? t('today.anyTime')} />}
      title={store?.name ?? ''}
      titleColor={isCancelled ? 'textSecondary' : 'text'}
      isStruckThrough={isCancelled}
      subtitle={subtitle}
      status={status}
      hasDivider={hasDivider}
      accessibilityLabel={[visit.plannedTime, store?.name, subtitle, ...labels]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openReview(visit.id)}
    >
      {extraStatuses.length > 0 && (
        <View style={styles.extraStatuses}>
          <StatusChips statuses={extraStatuses} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ extraStatuses: { marginLeft: TIME_COLUMN_WIDTH } });
