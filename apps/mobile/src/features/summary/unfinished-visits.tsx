import { findMissedVisitReport, listPendingTemplateIds } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openOwnVisit } from '@/components/navigation';
import { getVisitStatus } from '@/components/statuses';
import type { VisitDetail } from '@/data/plan';
import { Banner } from '@/ui/banner';
import { SectionHeader } from '@/ui/headers';
import { ListRow } from '@/ui/list-row';

function isUnfinished({ visit, responses, isOpen }: VisitDetail): boolean {
  if (visit.status === 'cancelled') return isOpen;
  return visit.status !== 'checked_out' || listPendingTemplateIds(visit, responses).length > 0;
}

function describePendingSurveys(t: TFunction, { visit, responses, templates }: VisitDetail) {
  const pendingIds = listPendingTemplateIds(visit, responses);
  if (pendingIds.length === 0) return undefined;
  const title = templates.find(({ id }) => id === pendingIds[0])?.title;
  return visit.status !== 'planned' && pendingIds.length === 1 && title
    ? t('summary.pendingSurvey', { title })
    : t('summary.pendingSurveys', { count: pendingIds.length });
}

function describeRemainingWork(t: TFunction, detail: VisitDetail): string {
  const { visit, store, missedVisitReports } = detail;
  if (visit.status === 'cancelled') return t('status.cancelledBySupervisor');
  const report = findMissedVisitReport(visit, missedVisitReports);
  if (report) return t(`missedVisit.reason.${report.reason}`);
  const time = visit.status === 'planned' ? visit.plannedTime : null;
  const parts = [time && t('summary.due', { time }), describePendingSurveys(t, detail)];
  return parts.filter(Boolean).join(' · ') || store.address;
}

/** The visits that are unvisited, open or incomplete. */
export function UnfinishedVisits({ details }: { details: VisitDetail[] }) {
  const { t } = useTranslation();
  const unfinishedDetails = details.filter(isUnfinished);
  if (unfinishedDetails.length === 0) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title={t('summary.finishedTitle')}
        message={t('summary.finishedMessage')}
      />
    );
  }
  return (
    <View>
      <SectionHeader
        title={t('summary.unfinished')}
        trailing={t('common.visitCount', { count: unfinishedDetails.length })}
      />
      {unfinishedDetails.map((detail, index) => (
        <ListRow
          key={detail.visit.id}
          title={detail.store.name}
          subtitle={describeRemainingWork(t, detail)}
          status={getVisitStatus(t, detail)}
          hasDivider={index > 0}
          onPress={() => openOwnVisit(detail.visit.id)}
        />
      ))}
    </View>
  );
}
