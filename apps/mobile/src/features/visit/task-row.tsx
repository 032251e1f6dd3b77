import { deriveResponseId, listDraftFields, type SurveyTemplate } from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { openSurvey } from '@/components/navigation';
import { getStatus } from '@/components/statuses';
import { getTemplateIcon } from '@/components/template-icon';
import { describeTemplateContent } from '@/components/template-texts';
import { useLocalState } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { usePlan } from '@/data/plan-provider';
import { resolveSurvey } from '@/data/survey';
import { useFormat } from '@/i18n/use-format';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

interface TaskRowProps {
  detail: VisitDetail;
  template: SurveyTemplate;
  hasDivider: boolean;
}

function useTaskProgress({ detail, template: latestTemplate }: TaskRowProps): {
  status: Status;
  progress: string;
} {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const responseId = deriveResponseId(detail.visit.id, latestTemplate.id);
  const draft = useLocalState((state) => state.drafts.get(responseId));
  const { response, template, values, mediaItems } = resolveSurvey(
    usePlan(),
    detail,
    latestTemplate,
    draft,
  );
  const { questions } = template;

  if (response && draft) {
    return { status: getStatus(t, 'draft'), progress: t('visit.changesNotSubmitted') };
  }
  if (response) {
    const progress = t('visit.submittedAt', { time: formatTime(response.submittedAt) });
    return { status: getStatus(t, 'submitted'), progress };
  }
  const fields = listDraftFields({ questions, values, mediaItems });
  const answeredCount = fields.filter((field) => field.isAnswered).length;
  if (answeredCount > 0) {
    const progress = t('survey.answeredCount', { answeredCount, questionCount: fields.length });
    return { status: getStatus(t, 'draft'), progress };
  }
  const progress =
    template.kind === 'web' ? t('visit.webSurvey') : describeTemplateContent(t, template);
  return { status: getStatus(t, 'pending'), progress };
}

export function TaskRow(props: TaskRowProps) {
  const { t } = useTranslation();
  const { detail, template, hasDivider } = props;
  const { status, progress } = useTaskProgress(props);
  const isRequired = detail.visit.requiredTemplateIds.includes(template.id);
  return (
    <ListRow
      leading={<IconTile icon={getTemplateIcon(template)} />}
      title={template.title}
      subtitle={`${t(isRequired ? 'visit.required' : 'visit.optional')} · ${progress}`}
      status={status}
      hasDivider={hasDivider}
      onPress={() => openSurvey(detail.visit.id, template.id)}
    />
  );
}

export function PendingTaskRow(props: TaskRowProps) {
  const { status } = useTaskProgress(props);
  return <ListRow title={props.template.title} status={status} hasDivider={props.hasDivider} />;
}
