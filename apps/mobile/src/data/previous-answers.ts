import {
  findPreviousAnswers,
  type PreviousAnswers,
  type SurveyResponse,
} from '@field-visit/domain';
import type { PlanView, VisitDetail } from './plan';

function toPreviousAnswers({ visit, mediaItems }: VisitDetail, response: SurveyResponse) {
  const photoIds: PreviousAnswers['photoIds'] = {};
  for (const { id, kind, responseId, questionId } of mediaItems) {
    if (kind !== 'photo' || responseId !== response.id || questionId === null) continue;
    if (!Object.hasOwn(photoIds, questionId)) photoIds[questionId] = id;
  }
  const { visitId, templateId, submittedAt, answers } = response;
  const { storeId, planDate } = visit;
  return { visitId, storeId, templateId, planDate, submittedAt, answers, photoIds };
}

/** Considers what the server delivered, and this user's own responses, sent or not. */
export function findVisitPreviousAnswers(
  plan: PlanView,
  { visit, responses }: VisitDetail,
  templateId: string,
): PreviousAnswers | undefined {
  const ownAnswers = plan.visits
    .filter((detail) => detail.visit.storeId === visit.storeId)
    .flatMap((detail) => detail.responses.map((response) => toPreviousAnswers(detail, response)));
  return findPreviousAnswers([...plan.previousAnswers, ...ownAnswers], {
    visitId: visit.id,
    storeId: visit.storeId,
    planDate: visit.planDate,
    templateId,
    submittedAt: responses.find((response) => response.templateId === templateId)?.submittedAt,
  });
}
