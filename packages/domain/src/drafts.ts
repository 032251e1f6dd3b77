import { createAnswerValidator, isBlankAnswer, type AnswerProblems } from './answers';
import { NOT_ON_SHELF, type Answers, type MediaItem, type Question } from './entities';
import { formatTypedNumber, parseTypedNumber } from './numbers';
import {
  findAnswer,
  findProductAnswer,
  getFieldKey,
  listFieldKeys,
  listVisibleQuestions,
} from './questions';

/** What the promoter entered: text exactly as typed, an option, yes or no, or `NOT_ON_SHELF`. */
export type DraftValue = string | boolean;

/** Keyed by `getFieldKey`. Photos are media items and have no draft value. */
export type DraftValues = Record<string, DraftValue>;

export interface DraftContent {
  questions: readonly Question[];
  /** Keeps the values of hidden questions, so that showing a question again restores them. */
  values: DraftValues;
  /** The media items of this response. */
  mediaItems: readonly MediaItem[];
}

function findEnteredValue(question: Question, fieldKey: string, draft: DraftContent) {
  if (question.type !== 'photo') return findAnswer(draft.values, fieldKey);
  return draft.mediaItems.filter((item) => item.questionId === question.id).map((item) => item.id);
}

/** Every field of the visible questions, in order. */
export function listDraftFields(draft: DraftContent): { key: string; isAnswered: boolean }[] {
  return listVisibleQuestions(draft.questions, draft.values).flatMap((question) =>
    listFieldKeys(question).map((key) => ({
      key,
      isAnswered: !isBlankAnswer(findEnteredValue(question, key, draft)),
    })),
  );
}

/** Converts a draft to the answers that are submitted, and reports what prevents submitting. */
export function parseDraft(draft: DraftContent): { answers: Answers; problems: AnswerProblems } {
  const numberProblems: AnswerProblems = new Map();

  function parseField(question: Question, productId?: string): unknown {
    const fieldKey = getFieldKey(question.id, productId);
    const value = findEnteredValue(question, fieldKey, draft);
    if (isBlankAnswer(value)) return undefined;
    const isNumeric = question.type === 'number' || question.type === 'price';
    if (!isNumeric || value === NOT_ON_SHELF) return value;
    const parsedNumber = parseTypedNumber(String(value));
    if ('value' in parsedNumber) return parsedNumber.value;
    numberProblems.set(fieldKey, parsedNumber.problem);
    return undefined;
  }

  function parseQuestion(question: Question): unknown {
    if (!question.products) return parseField(question);
    const entries = question.products
      .map((product) => [product.id, parseField(question, product.id)] as const)
      .filter(([, answer]) => answer !== undefined);
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
  }

  const visibleQuestions = listVisibleQuestions(draft.questions, draft.values);
  const answers: Answers = {};
  for (const question of visibleQuestions) {
    const answer = parseQuestion(question);
    if (answer !== undefined) answers[question.id] = answer;
  }

  const answerProblems = createAnswerValidator(draft.questions)(answers);
  const problems: AnswerProblems = new Map();
  for (const fieldKey of visibleQuestions.flatMap(listFieldKeys)) {
    const problem = numberProblems.get(fieldKey) ?? answerProblems.get(fieldKey);
    if (problem) problems.set(fieldKey, problem);
  }
  return { answers, problems };
}

export function toDraftValue(question: Question, answer: unknown): DraftValue | undefined {
  if (typeof answer === 'number') {
    return question.type === 'price' ? answer.toFixed(2) : formatTypedNumber(answer);
  }
  return typeof answer === 'string' || typeof answer === 'boolean' ? answer : undefined;
}

/** The inverse of `parseDraft`, for editing a submitted response. */
export function toDraftValues(questions: readonly Question[], answers: Answers): DraftValues {
  const values: DraftValues = {};
  for (const question of questions) {
    for (const productId of question.products?.map(({ id }) => id) ?? [undefined]) {
      const answer =
        productId === undefined
          ? findAnswer(answers, question.id)
          : findProductAnswer(answers, question.id, productId);
      const value = toDraftValue(question, answer);
      if (value !== undefined) values[getFieldKey(question.id, productId)] = value;
    }
  }
  return values;
}
