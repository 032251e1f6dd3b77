import { array, boolean, number, string, ValidationError, type Schema } from 'yup';
import { NOT_ON_SHELF, type Answers, type Question } from './entities';
import { MAX_NUMERIC_ANSWER, MAX_TEXT_ANSWER_LENGTH } from './limits';
import type { NumberProblem } from './numbers';
import { findAnswer, getFieldKey, listVisibleQuestions } from './questions';
import { isPlainObject, isStorableText, UUID_PATTERN } from './schemas/formats';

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
  | 'unknown_product'
  | 'unknown_question';

/** Keyed by `getFieldKey`, in question order. Empty when the answers are valid. */
export type AnswerProblems = Map<string, AnswerProblem>;

type AnswerValidator = (answers: Answers) => AnswerProblems;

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

type FieldProblemEntry = [fieldKey: string, problem: AnswerProblem];

function listProblems(question: Question, schema: Schema, answer: unknown): FieldProblemEntry[] {
  if (!question.products) {
    const problem = findAnswerProblem(question, schema, answer);
    return problem ? [[question.id, problem]] : [];
  }
  const productAnswers = answer ?? {};
  if (!isPlainObject(productAnswers)) return [[question.id, 'wrong_type']];

  const entries: FieldProblemEntry[] = [];
  const productIds = new Set(question.products.map((product) => product.id));
  for (const productId of productIds) {
    const productAnswer = findAnswer(productAnswers, productId);
    if (productAnswer === NOT_ON_SHELF) continue;
    const problem = findAnswerProblem(question, schema, productAnswer);
    if (problem) entries.push([getFieldKey(question.id, productId), problem]);
  }
  const unknownId = Object.keys(productAnswers).find((productId) => !productIds.has(productId));
  if (unknownId !== undefined) {
    entries.push([getFieldKey(question.id, unknownId), 'unknown_product']);
  }
  return entries;
}

/**
 * Builds the schemas once, so that the validator can be cached with its template version.
 * A hidden question has no problems, whatever its answer.
 */
export function createAnswerValidator(questions: readonly Question[]): AnswerValidator {
  const rules = questions.map((question) => ({ question, schema: buildAnswerSchema(question) }));
  const questionIds = new Set(questions.map((question) => question.id));

  return (answers) => {
    const visibleQuestions = new Set(listVisibleQuestions(questions, answers));
    const problems: AnswerProblems = new Map(
      rules
        .filter(({ question }) => visibleQuestions.has(question))
        .flatMap(({ question, schema }) =>
          listProblems(question, schema, findAnswer(answers, question.id)),
        ),
    );
    for (const questionId of Object.keys(answers)) {
      if (!questionIds.has(questionId)) problems.set(questionId, 'unknown_question');
    }
    return problems;
  };
}
