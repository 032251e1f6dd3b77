import {
  canAskPerProduct,
  formatTypedNumber,
  listConditionAnswers,
  parseTypedNumber,
  type Question,
  type QuestionCondition,
  type QuestionProduct,
  type QuestionType,
  type SurveyTemplate,
} from '@field-visit/domain';
import type { Formatters } from '@/i18n/use-format';

export const MIN_OPTION_COUNT = 2;

export type TemplateContent = Pick<SurveyTemplate, 'title' | 'kind' | 'webUrl' | 'questions'>;

export interface OptionDraft {
  key: string;
  text: string;
}

/** A question as typed. It keeps the fields that its type does not use, in case the type returns. */
export interface QuestionDraft extends Omit<Question, 'options' | 'min' | 'max' | 'products'> {
  options: OptionDraft[];
  min: string;
  max: string;
  isPerProduct: boolean;
  products: QuestionProduct[];
  /** A string `answer` is an option's `key`, so that the condition follows a renamed option. */
  condition: QuestionCondition | null;
}

export interface TemplateDraft extends Pick<SurveyTemplate, 'title' | 'kind'> {
  webUrl: string;
  questions: QuestionDraft[];
}

export const BLANK_CONTENT: TemplateContent = {
  title: '',
  kind: 'native',
  webUrl: null,
  questions: [],
};

export function isNumericType(type: QuestionType): boolean {
  return type === 'number' || type === 'price';
}

export function isAskedPerProduct({ isPerProduct, type }: QuestionDraft): boolean {
  return isPerProduct && canAskPerProduct(type);
}

function toQuestionDraft(question: Question, formatBound = formatTypedNumber): QuestionDraft {
  const { options, min, max, products } = question;
  const blankOptions = Array.from({ length: MIN_OPTION_COUNT }, (_, index) => ({
    key: String(index),
    text: '',
  }));
  return {
    ...question,
    // A stored option is its own key, so a stored condition needs no conversion.
    options: options?.map((text) => ({ key: text, text })) ?? blankOptions,
    min: min === null ? '' : formatBound(min),
    max: max === null ? '' : formatBound(max),
    isPerProduct: Boolean(products),
    products: products ?? [],
  };
}

export function buildBlankQuestion(id: string): QuestionDraft {
  return toQuestionDraft({
    id,
    type: 'yesno',
    label: '',
    required: true,
    options: null,
    min: null,
    max: null,
    zeroSalesFlag: false,
    products: null,
    condition: null,
  });
}

export function toTemplateDraft(
  { title, kind, webUrl, questions }: TemplateContent,
  { formatNumberInput }: Formatters,
): TemplateDraft {
  const formatBound = (bound: number) => formatNumberInput(formatTypedNumber(bound));
  return {
    title,
    kind,
    webUrl: webUrl ?? '',
    questions: questions.map((question) => toQuestionDraft(question, formatBound)),
  };
}

/** The values that a later question's condition may hold. Empty if it cannot name `question`. */
export function listConditionValues(question: QuestionDraft): QuestionCondition['answer'][] {
  return listConditionAnswers({
    type: question.type,
    options: question.options.map(({ key }) => key),
    products: isAskedPerProduct(question) ? question.products : null,
  });
}

export function findOptionText(question: QuestionDraft | undefined, key: string) {
  return question?.options.find((option) => option.key === key)?.text.trim();
}

/** Unreadable text becomes NaN, which the schema rejects. */
function parseBound(text: string): number | null {
  if (text.trim() === '') return null;
  const parsedNumber = parseTypedNumber(text);
  return 'value' in parsedNumber ? parsedNumber.value : NaN;
}

export function toUnconditionalQuestion(draft: QuestionDraft): Question {
  const { id, type, required } = draft;
  return {
    id,
    type,
    label: draft.label.trim(),
    required,
    options: type === 'choice' ? draft.options.map(({ text }) => text.trim()) : null,
    min: isNumericType(type) ? parseBound(draft.min) : null,
    max: isNumericType(type) ? parseBound(draft.max) : null,
    zeroSalesFlag: type === 'number' && draft.zeroSalesFlag,
    products: isAskedPerProduct(draft) ? draft.products : null,
    condition: null,
  };
}

function toCondition({ questionId, answer }: QuestionCondition, drafts: QuestionDraft[]) {
  if (typeof answer === 'boolean') return { questionId, answer };
  const source = drafts.find(({ id }) => id === questionId);
  return { questionId, answer: findOptionText(source, answer) ?? '' };
}

/** Not validated yet: check the result with `surveyTemplateSchema`. */
export function toTemplateContent(draft: TemplateDraft): TemplateContent {
  const { kind, questions } = draft;
  const title = draft.title.trim();
  if (kind === 'web') return { title, kind, webUrl: draft.webUrl.trim(), questions: [] };
  return {
    title,
    kind,
    webUrl: null,
    questions: questions.map((question) => ({
      ...toUnconditionalQuestion(question),
      condition: question.condition && toCondition(question.condition, questions),
    })),
  };
}
