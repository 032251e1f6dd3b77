import { findMissedVisitReport } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { openOwnVisit } from '@/components/navigation';
import { getVisitStatus } from '@/components/statuses';
import type { VisitDetail } from '@/data/plan';
import { ListRow, RowTime } from '@/ui/list-row';

/** The line under the store's name: its address, unless something about the visit matters more. */
export function describeVisit(
  t: TFunction,
  { visit, store, missedVisitReports }: VisitDetail,
): string {
  if (visit.status === 'cancelled') return t('status.cancelledBySupervisor');
  const report = findMissedVisitReport(visit, missedVisitReports);
  if (report) return t(`missedVisit.reason.${report.reason}`);
  const { address } = store;
  return visit.isUnplanned ? t('unplannedVisit.rowSubtitle', { address }) : address;
}

export function VisitRow({ detail, hasDivider }: { detail: VisitDetail; hasDivider: boolean }) {
  const { t } = useTranslation();
  const { visit, store } = detail;
  const status = getVisitStatus(t, detail);
  const isCancelled = visit.status === 'cancelled';
  return (
    <ListRow
      leading={<RowTime time={visit.plannedTime ?? t('today.anyTime')} />}
      title={store.name}
      titleColor={isCancelled ? 'textSecondary' : 'text'}
      isStruckThrough={isCancelled}
      subtitle={describeVisit(t, detail)}
      status={status}
      hasDivider={hasDivider}
      accessibilityLabel={[visit.plannedTime, store.name, status.label].filter(Boolean).join(', ')}
      onPress={() => openOwnVisit(visit.id)}
    />
  );
}
