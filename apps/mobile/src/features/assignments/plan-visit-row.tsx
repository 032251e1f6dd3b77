import {
  findMissedVisitReport,
  type PromoterVisits,
  type SurveyTemplate,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { openReview } from '@/components/navigation';
import { getVisitStatus } from '@/components/statuses';
import { useUnsentStatus } from '@/components/use-unsent-status';
import { Icon } from '@/ui/icon';
import { ListRow, RowTime } from '@/ui/list-row';
import type { VisitSelection } from './visit-actions-sheet';

const MAX_LISTED_TITLE_COUNT = 2;

interface PlanVisitRowProps extends VisitSelection {
  templates: SurveyTemplate[];
  /** The captures of the visit's whole week. Undefined until they have been downloaded. */
  week: PromoterVisits | undefined;
  hasDivider: boolean;
  onSelectPlanned: () => void;
}

function describeTemplates(t: TFunction, titles: string[]): string {
  if (titles.length === 0) return t('assignments.noSurveys');
  if (titles.length > MAX_LISTED_TITLE_COUNT)
    return t('common.surveyCount', { count: titles.length });
  return titles.join(', ');
}

export function PlanVisitRow(props: PlanVisitRowProps) {
  const { visit, storeName, templates, week, hasDivider, onSelectPlanned } = props;
  const { t } = useTranslation();
  const unsentStatus = useUnsentStatus('visits', visit.id);
  const isPlanned = visit.status === 'planned';
  const isCancelled = visit.status === 'cancelled';
  const isOfVisit = ({ visitId }: { visitId: string }) => visitId === visit.id;
  const responses = week?.responses.filter(isOfVisit) ?? [];
  const missedVisitReports = week?.missedVisitReports.filter(isOfVisit) ?? [];
  const status = getVisitStatus(t, { visit, responses, missedVisitReports });
  const hasStatusChip = !isPlanned || findMissedVisitReport(visit, missedVisitReports);
  const templateTitles = visit.templateIds.flatMap(
    (id) => templates.find((template) => template.id === id)?.title ?? [],
  );
  // A cancelled visit has a review too, because it may hold captures. An unsent one has none yet.
  const onSelectOther = isCancelled && unsentStatus.status ? undefined : () => openReview(visit.id);

  const rowProps = {
    title: storeName,
    subtitle: describeTemplates(t, templateTitles),
    status: hasStatusChip ? status : undefined,
    ...unsentStatus,
  };
  return (
    <ListRow
      {...rowProps}
      leading={<RowTime time={visit.plannedTime ?? t('today.anyTime')} />}
      titleColor={isCancelled ? 'textSecondary' : 'text'}
      isStruckThrough={isCancelled}
      trailing={isPlanned && <Icon source={Ellipsis} color="textSecondary" />}
      hasDivider={hasDivider}
      accessibilityLabel={[
        visit.plannedTime,
        storeName,
        rowProps.subtitle,
        (rowProps.status ?? status).label,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={isPlanned ? onSelectPlanned : onSelectOther}
    />
  );
}
