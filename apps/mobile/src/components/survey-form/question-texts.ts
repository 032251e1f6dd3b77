import {
  getAnswerRange,
  MAX_TEXT_ANSWER_LENGTH,
  type AnswerProblem,
  type Question,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '@/i18n/use-format';

function describeRange(t: TFunction, { formatNumber }: Formatters, { min, max }: Question) {
  if (min !== null && max !== null) {
    return t('survey.range', { min: formatNumber(min), max: formatNumber(max) });
  }
  if (max !== null) return t('survey.rangeUpTo', { max: formatNumber(max) });
  return min ? t('survey.rangeFrom', { min: formatNumber(min) }) : undefined;
}

/** The note beside a question's label: its range, and whether it may be skipped. */
export function describeConstraints(t: TFunction, formatters: Formatters, question: Question) {
  if (question.type === 'photo' && question.required) return t('survey.atLeastOnePhoto');
  const optionalText = question.required ? undefined : t('survey.optional');
  return [describeRange(t, formatters, question), optionalText].filter(Boolean).join(' · ');
}

export function describeProblem(
  t: TFunction,
  { formatNumber }: Formatters,
  question: Question,
  problem: AnswerProblem,
): string {
  if (problem === 'required' && question.products) return t('survey.product.required');
  if (problem === 'required') return t(`survey.required.${question.type}`);
  const { min, max } = getAnswerRange(question);
  return t(`survey.problem.${problem}`, {
    min: formatNumber(min),
    max: formatNumber(max),
    maxLength: formatNumber(MAX_TEXT_ANSWER_LENGTH),
  });
}
