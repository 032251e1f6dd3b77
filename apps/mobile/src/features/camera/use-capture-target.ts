import { deriveResponseId, findAnswer, listVisibleQuestions } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocalState } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { usePlan } from '@/data/plan-provider';
import { findVisitPreviousAnswers } from '@/data/previous-answers';
import { resolveSurvey } from '@/data/survey';
import type { PreviousPhotoOverlayProps } from './previous-photo-overlay';

export interface CaptureTarget {
  responseId: string | null;
  questionId: string | null;
  title: string;
  subtitle: string;
  previousPhoto?: PreviousPhotoOverlayProps;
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

  const { template, values } = resolveSurvey(plan, detail, latestTemplate, draft);
  const questions = listVisibleQuestions(template.questions, values);
  const previous = findVisitPreviousAnswers(plan, detail, templateId);
  const mediaId = previous && findAnswer(previous.photoIds, questionId);
  const questionIndex = questions.findIndex(({ id }) => id === questionId);
  return {
    responseId,
    questionId,
    title: questions[questionIndex]?.label ?? t('camera.evidence'),
    subtitle: t('camera.questionSubtitle', { survey: template.title, number: questionIndex + 1 }),
    previousPhoto: mediaId
      ? { visitId: detail.visit.id, mediaId, planDate: previous.planDate }
      : undefined,
  };
}
