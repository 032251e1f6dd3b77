import {
  groupBy,
  isCheckInOverdue,
  isOpenAlert,
  toCalendarDate,
  VISIT_FLAGS,
  type CalendarDate,
  type FlaggedVisit,
  type MissedVisit,
  type PromoterCoverage,
  type TeamAlert,
  type TeamCoverage,
  type VisitNames,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { getFlagStatus, getZeroSalesStatus } from '@/components/flag-statuses';
import { openPromoterDay, openReview } from '@/components/navigation';
import { getStatus } from '@/components/statuses';
import type { Formatters } from '@/i18n/use-format';
import type { Status } from '@/ui/status-chip';
import { describeLastSync } from './last-sync-text';

export interface AttentionItem extends Status {
  key: string;
  promoterName: string;
  storeName: string;
  note?: string;
  time?: string;
  open: () => void;
}

interface AttentionContext {
  t: TFunction;
  formatters: Formatters;
  date: CalendarDate;
  now: Date;
}

function buildVisitFields({ visitId, promoterName, storeName }: VisitNames) {
  return { promoterName, storeName, open: () => openReview(visitId) };
}

function getAlertLabel(t: TFunction, alerts: TeamAlert[]): string {
  const productIds = new Set(alerts.map(({ productId }) => productId));
  if (!productIds.has(null)) return t('team.zeroSalesProducts', { count: productIds.size });
  if (alerts.length > 1) return t('team.zeroSalesAnswers', { count: alerts.length });
  return t('flag.zeroSales');
}

/** `alerts` are the open alerts of one response. */
function describeAlerts({ t, formatters }: AttentionContext, alerts: TeamAlert[]): AttentionItem[] {
  return alerts.slice(0, 1).map((alert) => ({
    ...getZeroSalesStatus(t),
    ...buildVisitFields(alert),
    key: `alert/${alert.responseId}`,
    label: getAlertLabel(t, alerts),
    time: formatters.formatTime(alert.submittedAt),
  }));
}

function describeFlags({ t, formatters }: AttentionContext, visit: FlaggedVisit): AttentionItem[] {
  return visit.flagObservations.slice(0, 1).map((observation) => {
    const status = getFlagStatus(t, observation.flag);
    const flag =
      observation.flag === 'outside_geofence'
        ? t('team.outsideBy', { distance: formatters.formatDistance(observation.distanceM) })
        : status.label;
    const count = visit.flags.length - 1;
    return {
      ...status,
      ...buildVisitFields(visit),
      key: `flag/${visit.visitId}`,
      label: count > 0 ? t('team.moreFlags', { flag, count }) : flag,
      time:
        'at' in observation
          ? formatters.formatTime(observation.at, observation.utcOffsetMinutes)
          : undefined,
    };
  });
}

function describeMissedVisit(
  { t, formatters }: AttentionContext,
  visit: MissedVisit,
): AttentionItem {
  return {
    ...getStatus(t, 'notVisited'),
    ...buildVisitFields(visit),
    key: `missed/${visit.visitId}`,
    label: t('team.notVisited', { reason: t(`missedVisit.reason.${visit.reason}`) }),
    note: visit.note ?? undefined,
    time: formatters.formatTime(visit.at),
  };
}

function describeOverdueCheckIn(
  { t, formatters, date, now }: AttentionContext,
  { promoterId, fullName, lastSyncAt, awaitedVisit }: PromoterCoverage,
): AttentionItem[] {
  if (!awaitedVisit || !isCheckInOverdue({ ...awaitedVisit, planDate: date }, now)) return [];
  const today = toCalendarDate(now);
  const { plannedTime, storeName } = awaitedVisit;
  return [
    {
      key: `overdue/${promoterId}`,
      icon: ClockAlert,
      tone: 'warning',
      label: t(date === today ? 'team.noCheckInYet' : 'team.noCheckIn'),
      promoterName: fullName,
      storeName,
      note: describeLastSync(t, formatters, lastSyncAt, today),
      time: plannedTime ? t('team.due', { time: plannedTime }) : undefined,
      open: () => openPromoterDay(promoterId, date),
    },
  ];
}

function getFlagRank({ flags }: FlaggedVisit): number {
  return VISIT_FLAGS.findIndex((flag) => flags.includes(flag));
}

/** Open alerts, flagged visits, overdue first check-ins, then visits reported as not visited. */
export function listAttentionItems(
  context: AttentionContext,
  { promoters, flaggedVisits, missedVisits }: TeamCoverage,
  alerts: TeamAlert[],
): AttentionItem[] {
  const alertsByResponse = groupBy(alerts.filter(isOpenAlert), (alert) => alert.responseId);
  return [
    ...[...alertsByResponse.values()].flatMap((group) => describeAlerts(context, group)),
    ...[...flaggedVisits]
      .sort((first, second) => getFlagRank(first) - getFlagRank(second))
      .flatMap((visit) => describeFlags(context, visit)),
    ...promoters.flatMap((promoter) => describeOverdueCheckIn(context, promoter)),
    ...missedVisits.map((visit) => describeMissedVisit(context, visit)),
  ];
}
