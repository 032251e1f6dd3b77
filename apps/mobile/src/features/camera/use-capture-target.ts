import { deriveResponseId } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocalState } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { usePlan } from '@/data/plan-provider';
import { resolveSurvey } from '@/data/survey';

export interface CaptureTarget {
  responseId: string | null;
  questionId: string | null;
  title: string;
  subtitle: string;
}

/** What the route's captures belong to: a survey's photo question, or the visit as a whole. */
export function useCaptureTarget(detail: VisitDetail): CaptureTarget {
  const { t } = useTranslation();
  const plan = usePlan();
  const { templateId = '', questionId } = useLocalSearchParams<{
    templateId?: string;
    questionId?: string;
  }>();
  const responseId = deriveResponseId(detail.visit.id, templateId);
  const draft = useLocalState((state) => state.drafts.get(responseId));
  const latestTemplate = detail.templates.find(({ id }) => id === templateId);
  if (!latestTemplate || questionId === undefined) {
    return {
      responseId: null,
      questionId: null,
      title: t('camera.evidence'),
      subtitle: detail.store.name,
    };
  }

  const { title, questions } = resolveSurvey(plan, detail, latestTemplate, draft).template;
  const questionIndex = questions.findIndex(({ id }) => id === questionId);
  return {
    responseId,
    questionId,
    title: questions[questionIndex]?.label ?? t('camera.evidence'),
    subtitle: t('camera.questionSubtitle', { survey: title, number: questionIndex + 1 }),
  };
}
