import { array, boolean, number, string, ValidationError, type Schema } from 'yup';
import type { Answers, Question } from './entities';
import { MAX_NUMERIC_ANSWER, MAX_TEXT_ANSWER_LENGTH } from './limits';
import type { NumberProblem } from './numbers';
import { isStorableText, UUID_PATTERN } from './schemas/fields';

export type AnswerProblem =
  | NumberProblem
  | 'required'
  | 'wrong_type'
  | 'below_minimum'
  | 'above_maximum'
  | 'too_many_decimals'
  | 'unknown_option'
  | 'too_long'
  | 'invalid_characters'
  | 'unknown_question';

/** Keyed by question id, in question order. Empty when the answers are valid. */
export type AnswerProblems = Map<string, AnswerProblem>;

export type AnswerValidator = (answers: Answers) => AnswerProblems;

/** Ignores inherited properties, since a question id may be `constructor`. */
export function findAnswer<Value>(
  answers: Record<string, Value>,
  questionId: string,
): Value | undefined {
  return Object.hasOwn(answers, questionId) ? answers[questionId] : undefined;
}

/** `0` and `false` are answers. */
export function isBlankAnswer(answer: unknown): boolean {
  if (typeof answer === 'string') return answer.trim() === '';
  if (Array.isArray(answer)) return answer.length === 0;
  return answer === undefined || answer === null;
}

export function getAnswerRange(question: Question): { min: number; max: number } {
  const min = question.min ?? -MAX_NUMERIC_ANSWER;
  return {
    min: question.type === 'price' ? Math.max(0, min) : min,
    max: question.max ?? MAX_NUMERIC_ANSWER,
  };
}

function hasAtMostTwoDecimals(price: number | undefined): boolean {
  return price === undefined || Number(price.toFixed(2)) === price;
}

function buildNumberSchema(question: Question) {
  const { min, max } = getAnswerRange(question);
  return number().typeError('wrong_type').min(min, 'below_minimum').max(max, 'above_maximum');
}

// Each schema's messages are `AnswerProblem` codes.
function buildAnswerSchema(question: Question): Schema {
  switch (question.type) {
    case 'number':
      return buildNumberSchema(question);
    case 'price':
      return buildNumberSchema(question).test('price', 'too_many_decimals', hasAtMostTwoDecimals);
    case 'yesno':
      return boolean().typeError('wrong_type');
    case 'choice':
      return string()
        .typeError('wrong_type')
        .oneOf(question.options ?? [], 'unknown_option');
    case 'text':
      return string()
        .typeError('wrong_type')
        .max(MAX_TEXT_ANSWER_LENGTH, 'too_long')
        .test('characters', 'invalid_characters', isStorableText);
    case 'photo':
      return array(
        string().typeError('wrong_type').required('wrong_type').matches(UUID_PATTERN, 'wrong_type'),
      ).typeError('wrong_type');
  }
}

function findAnswerProblem(
  question: Question,
  schema: Schema,
  answer: unknown,
): AnswerProblem | undefined {
  if (isBlankAnswer(answer)) return question.required ? 'required' : undefined;
  try {
    schema.validateSync(answer, { strict: true, disableStackTrace: true });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message as AnswerProblem;
  }
}

/** Builds the schemas once, so that the validator can be cached with its template version. */
export function createAnswerValidator(questions: readonly Question[]): AnswerValidator {
  const rules = questions.map((question) => ({ question, schema: buildAnswerSchema(question) }));
  const questionIds = new Set(questions.map((question) => question.id));

  return (answers) => {
    const problems: AnswerProblems = new Map();
    for (const { question, schema } of rules) {
      const problem = findAnswerProblem(question, schema, findAnswer(answers, question.id));
      if (problem) problems.set(question.id, problem);
    }
    for (const questionId of Object.keys(answers)) {
      if (!questionIds.has(questionId)) problems.set(questionId, 'unknown_question');
    }
    return problems;
  };
}
