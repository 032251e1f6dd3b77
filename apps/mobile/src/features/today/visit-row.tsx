import { useTranslation } from 'react-i18next';
import { openOwnVisit } from '@/components/navigation';
import { getVisitStatus } from '@/components/statuses';
import type { VisitDetail } from '@/data/plan';
import { ListRow, RowTime } from '@/ui/list-row';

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
      subtitle={isCancelled ? t('status.cancelledBySupervisor') : store.address}
      status={status}
      hasDivider={hasDivider}
      accessibilityLabel={[visit.plannedTime, store.name, status.label].filter(Boolean).join(', ')}
      onPress={() => openOwnVisit(visit.id)}
    />
  );
}
