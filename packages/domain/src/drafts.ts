import { createAnswerValidator, findAnswer, isBlankAnswer, type AnswerProblems } from './answers';
import type { Answers, MediaItem, Question } from './entities';
import { formatTypedNumber, parseTypedNumber } from './numbers';

/** What the promoter entered: text exactly as typed, a chosen option, or yes or no. */
export type DraftValue = string | boolean;

/** Keyed by question id. Photos are media items and have no draft value. */
export type DraftValues = Record<string, DraftValue>;

export interface DraftContent {
  questions: readonly Question[];
  values: DraftValues;
  /** The media items of this response. */
  mediaItems: readonly MediaItem[];
}

function isNumericQuestion(question: Question): boolean {
  return question.type === 'number' || question.type === 'price';
}

function findEnteredValue(question: Question, { values, mediaItems }: DraftContent) {
  if (question.type !== 'photo') return findAnswer(values, question.id);
  return mediaItems.filter((item) => item.questionId === question.id).map((item) => item.id);
}

export function listAnsweredQuestionIds(draft: DraftContent): string[] {
  return draft.questions
    .filter((question) => !isBlankAnswer(findEnteredValue(question, draft)))
    .map((question) => question.id);
}

/** Converts a draft to the answers that are submitted, and reports what prevents submitting. */
export function parseDraft(draft: DraftContent): { answers: Answers; problems: AnswerProblems } {
  const answers: Answers = {};
  const numberProblems: AnswerProblems = new Map();
  for (const question of draft.questions) {
    const value = findEnteredValue(question, draft);
    if (isBlankAnswer(value)) continue;
    if (!isNumericQuestion(question)) {
      answers[question.id] = value;
      continue;
    }
    const parsedNumber = parseTypedNumber(String(value));
    if ('value' in parsedNumber) answers[question.id] = parsedNumber.value;
    else numberProblems.set(question.id, parsedNumber.problem);
  }

  const answerProblems = createAnswerValidator(draft.questions)(answers);
  const problems: AnswerProblems = new Map();
  for (const { id } of draft.questions) {
    const problem = numberProblems.get(id) ?? answerProblems.get(id);
    if (problem) problems.set(id, problem);
  }
  return { answers, problems };
}

/** The inverse of `parseDraft`, for editing a submitted response. */
export function toDraftValues(questions: readonly Question[], answers: Answers): DraftValues {
  const values: DraftValues = {};
  for (const question of questions) {
    const answer = findAnswer(answers, question.id);
    if (typeof answer === 'number') {
      values[question.id] =
        question.type === 'price' ? answer.toFixed(2) : formatTypedNumber(answer);
    } else if (typeof answer === 'string' || typeof answer === 'boolean') {
      values[question.id] = answer;
    }
  }
  return values;
}
