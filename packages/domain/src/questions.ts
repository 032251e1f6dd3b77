import type { Answers, ProductAnswer, ProductAnswers, Question, QuestionType } from './entities';

/** Ignores inherited properties, since a question id may be `constructor`. */
export function findAnswer<Value>(
  answers: Record<string, Value>,
  questionId: string,
): Value | undefined {
  return Object.hasOwn(answers, questionId) ? answers[questionId] : undefined;
}

/** Reads validated `answers` of a per-product question. */
export function findProductAnswer(
  answers: Answers,
  questionId: string,
  productId: string,
): ProductAnswer | undefined {
  const productAnswers = findAnswer(answers, questionId) as ProductAnswers | null | undefined;
  return findAnswer(productAnswers ?? {}, productId);
}

/** A field is one input: a question, or one product of it. A question id contains no point. */
export function getFieldKey(questionId: string, productId?: string): string {
  return productId === undefined ? questionId : `${questionId}.${productId}`;
}

export function listFieldKeys({ id, products }: Question): string[] {
  return products ? products.map((product) => getFieldKey(id, product.id)) : [id];
}

export function canAskPerProduct(type: QuestionType): boolean {
  return type === 'price' || type === 'number' || type === 'yesno';
}

/** The answers that a later question's condition may name. Empty if `question` cannot be named. */
export function listConditionAnswers({
  type,
  options,
  products,
}: Pick<Question, 'type' | 'options' | 'products'>): (boolean | string)[] {
  if (products) return [];
  if (type === 'yesno') return [true, false];
  return type === 'choice' && Array.isArray(options) ? options : [];
}

/**
 * The one visibility rule of the phone and the server. `answers` may also be a draft's values.
 * A question that depends on a hidden question is hidden too.
 */
export function listVisibleQuestions(questions: readonly Question[], answers: Answers): Question[] {
  const visibleQuestions = new Map<string, Question>();
  for (const question of questions) {
    const { condition } = question;
    const isVisible =
      !condition ||
      (visibleQuestions.has(condition.questionId) &&
        findAnswer(answers, condition.questionId) === condition.answer);
    if (isVisible) visibleQuestions.set(question.id, question);
  }
  return [...visibleQuestions.values()];
}

export function omitHiddenAnswers(questions: readonly Question[], answers: Answers): Answers {
  const visibleIds = new Set(listVisibleQuestions(questions, answers).map(({ id }) => id));
  return Object.fromEntries(Object.entries(answers).filter(([id]) => visibleIds.has(id)));
}
