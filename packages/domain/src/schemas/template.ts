import type { InferType } from 'yup';
import { QUESTION_TYPES, TEMPLATE_KINDS, type Question } from '../entities';
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NUMERIC_ANSWER,
  MAX_OPTION_COUNT,
  MAX_QUESTION_COUNT,
} from '../limits';
import {
  booleanSchema,
  buildArraySchema,
  buildEnumSchema,
  buildNumberSchema,
  buildObjectSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  questionIdSchema,
  uuidSchema,
} from './fields';

const MAX_URL_LENGTH = 2000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isWebSurveyUrl(text: string): boolean {
  try {
    const { protocol, hostname } = new URL(text);
    if (protocol === 'http:') return LOOPBACK_HOSTNAMES.includes(hostname);
    return protocol === 'https:' && hostname !== '';
  } catch {
    return false;
  }
}

const boundSchema = buildNumberSchema(-MAX_NUMERIC_ANSWER, MAX_NUMERIC_ANSWER).nullable();

/** The sibling fields that a question's tests read. They may not have been validated yet. */
type Siblings = Partial<Record<keyof Question, unknown>>;

const questionSchema = buildObjectSchema({
  id: questionIdSchema.required(),
  type: buildEnumSchema(QUESTION_TYPES).required(),
  label: buildRequiredTextSchema(MAX_LABEL_LENGTH),
  required: booleanSchema,
  options: buildArraySchema(buildRequiredTextSchema(MAX_NAME_LENGTH), MAX_OPTION_COUNT)
    .nullable()
    .test('distinctOptions', 'must have at least two options, all distinct', (options, context) => {
      if ((context.parent as Siblings).type !== 'choice') return true;
      return !!options && options.length >= 2 && new Set(options).size === options.length;
    }),
  min: boundSchema,
  max: boundSchema.test('boundOrder', 'must not be below min', (max, context) => {
    const { type, min } = context.parent as Siblings;
    if (typeof max !== 'number') return true;
    return !(typeof min === 'number' && max < min) && !(type === 'price' && max < 0);
  }),
  zeroSalesFlag: booleanSchema.test(
    'zeroInRange',
    'requires a number question whose range includes 0',
    (zeroSalesFlag, context) => {
      const { type, min, max } = context.parent as Siblings;
      const isZeroExcluded =
        (typeof min === 'number' && min > 0) || (typeof max === 'number' && max < 0);
      return !zeroSalesFlag || (type === 'number' && !isZeroExcluded);
    },
  ),
});

export const surveyTemplateSchema = buildObjectSchema({
  id: uuidSchema.required(),
  title: buildRequiredTextSchema(MAX_NAME_LENGTH),
  kind: buildEnumSchema(TEMPLATE_KINDS).required(),
  webUrl: buildTextSchema(MAX_URL_LENGTH)
    .nullable()
    .when('kind', {
      is: 'web',
      then: (schema) =>
        schema
          .required()
          .test('webUrl', 'must be an HTTPS URL, or HTTP on a loopback host', isWebSurveyUrl),
    }),
  questions: buildArraySchema(questionSchema, MAX_QUESTION_COUNT)
    .test('distinctIds', 'must have distinct ids', (questions = []) => {
      const ids = questions.map((question: Siblings | null) => question?.id);
      return new Set(ids).size === ids.length;
    })
    .when('kind', {
      is: 'native',
      then: (schema) => schema.required().min(1, 'must have at least one question'),
    }),
  archived: booleanSchema,
});

/** Fills in defaults, and drops unknown fields and those that the question's type does not use. */
export function normalizeQuestion(question: InferType<typeof questionSchema>): Question {
  const isNumeric = question.type === 'number' || question.type === 'price';
  return {
    id: question.id,
    type: question.type,
    label: question.label.trim(),
    required: question.required ?? false,
    options: question.type === 'choice' ? (question.options ?? null) : null,
    min: isNumeric ? (question.min ?? null) : null,
    max: isNumeric ? (question.max ?? null) : null,
    zeroSalesFlag: question.zeroSalesFlag ?? false,
  };
}
