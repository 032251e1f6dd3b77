import {
  findAnswer,
  isBlankAnswer,
  MAX_TEXT_ANSWER_LENGTH,
  NOT_ON_SHELF,
  type Answers,
  type Question,
  type SurveyResponse,
  type SurveyTemplate,
  type VisitReview,
} from '@field-visit/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/contexts';
import { useFormat } from '@/i18n/use-format';

export interface Submission {
  response: SurveyResponse;
  /** The version that the response was answered against. */
  template: SurveyTemplate;
}

export function listSubmissions({ responses, templates }: VisitReview): Submission[] {
  return responses.flatMap((response) =>
    templates
      .filter(
        ({ id, version }) => id === response.templateId && version === response.templateVersion,
      )
      .map((template) => ({ response, template })),
  );
}

export function listAnswerMediaIds(question: Question, answers: Answers): string[] {
  const answer = findAnswer(answers, question.id);
  return question.type === 'photo' && Array.isArray(answer) ? (answer as string[]) : [];
}

/** Returns a function that words a scalar answer. A web survey's answer has no `question`. */
export function useAnswerFormat() {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormat();
  const { currency } = useSession();
  return (answer: unknown, question?: Question): string => {
    if (isBlankAnswer(answer)) return t('review.notAnswered');
    if (question?.products && answer === NOT_ON_SHELF) return t('review.notOnShelf');
    if (typeof answer === 'boolean') return t(answer ? 'survey.yes' : 'survey.no');
    if (typeof answer !== 'number') return String(answer).slice(0, MAX_TEXT_ANSWER_LENGTH);
    return question?.type === 'price' ? formatPrice(answer, currency) : formatNumber(answer);
  };
}
