import { deriveResponseId, toDraftValues, type SurveyTemplate } from '@field-visit/domain';
import { getTemplateKey, type Draft } from '@/sync/local-state';
import type { PlanView, VisitDetail } from './plan';

/** One survey of one visit, at the version that its draft or response pins. */
export function resolveSurvey(
  plan: PlanView,
  detail: VisitDetail,
  latestTemplate: SurveyTemplate,
  draft: Draft | undefined,
) {
  const responseId = deriveResponseId(detail.visit.id, latestTemplate.id);
  const response = detail.responses.find(({ templateId }) => templateId === latestTemplate.id);
  const version = draft?.templateVersion ?? response?.templateVersion ?? latestTemplate.version;
  const template =
    plan.templateVersions.get(getTemplateKey(latestTemplate.id, version)) ?? latestTemplate;
  return {
    responseId,
    response,
    template,
    values: draft?.values ?? toDraftValues(template.questions, response?.answers ?? {}),
    mediaItems: detail.mediaItems.filter((item) => item.responseId === responseId),
  };
}

export type Survey = ReturnType<typeof resolveSurvey>;
