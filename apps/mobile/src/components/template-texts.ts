import { listDistinct, type SurveyTemplate } from '@field-visit/domain';
import type { TFunction } from 'i18next';

/** A per-product survey is sized by its products, because one question may list hundreds. */
export function describeTemplateContent(t: TFunction, { kind, questions }: SurveyTemplate): string {
  if (kind === 'web') return t('templates.webSurvey');
  const productIds = questions.flatMap(({ products }) => products ?? []).map(({ id }) => id);
  if (productIds.length > 0) return t('products.count', { count: listDistinct(productIds).length });
  return t('common.questionCount', { count: questions.length });
}
