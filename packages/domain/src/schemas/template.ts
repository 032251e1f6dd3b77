import { mixed, type InferType, type TestContext } from 'yup';
import { QUESTION_TYPES, TEMPLATE_KINDS, type Question, type QuestionProduct } from '../entities';
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NUMERIC_ANSWER,
  MAX_OPTION_COUNT,
  MAX_PRODUCT_CODE_LENGTH,
  MAX_PRODUCTS_PER_QUESTION,
  MAX_QUESTION_COUNT,
} from '../limits';
import { canAskPerProduct, listConditionAnswers } from '../questions';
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

/** The fields that a catalog product shares with its copy in a question. */
export const questionProductSchema = buildObjectSchema({
  id: uuidSchema.required(),
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  code: buildTextSchema(MAX_PRODUCT_CODE_LENGTH).nullable(),
  barcode: buildTextSchema(MAX_PRODUCT_CODE_LENGTH).nullable(),
  brand: buildTextSchema(MAX_NAME_LENGTH).nullable(),
});

function hasDistinctIds(items: ({ id?: unknown } | null)[] | null | undefined): boolean {
  const ids = (items ?? []).map((item) => item?.id);
  return new Set(ids).size === ids.length;
}

const productsSchema = buildArraySchema(questionProductSchema, MAX_PRODUCTS_PER_QUESTION)
  .nullable()
  .test(
    'productType',
    'requires a price, number or yesno question',
    (products, context) => !products || canAskPerProduct((context.parent as Question).type),
  )
  .test('hasProducts', 'must have at least one product', (products) => products?.length !== 0)
  .test('distinctProducts', 'must have distinct ids', hasDistinctIds);

/** The answers of the earlier question that `context`'s condition names. */
function listSourceAnswers(questionId: unknown, { from = [] }: TestContext): unknown[] {
  // `from` lists the enclosing objects, innermost first: the question, then the template.
  const [question, template] = from.slice(-2).map(({ value }): unknown => value);
  const { questions } = template as { questions: (Question | null)[] };
  const source = questions
    .slice(0, questions.indexOf(question as Question))
    .find((candidate) => candidate?.id === questionId);
  return source ? listConditionAnswers(source) : [];
}

const conditionSchema = buildObjectSchema({
  questionId: questionIdSchema.required(),
  answer: mixed<boolean | string>().required(),
})
  .notRequired()
  .test(
    'conditionSource',
    'must name an earlier yesno or choice question that is not asked per product',
    (condition, context) =>
      !condition || listSourceAnswers(condition.questionId, context).length > 0,
  )
  .test('conditionAnswer', 'must name an answer of that question', (condition, context) => {
    if (!condition) return true;
    const sourceAnswers = listSourceAnswers(condition.questionId, context);
    return sourceAnswers.length === 0 || sourceAnswers.includes(condition.answer);
  });

export const questionSchema = buildObjectSchema({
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
  products: productsSchema,
  condition: conditionSchema,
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
    .test('distinctIds', 'must have distinct ids', hasDistinctIds)
    .when('kind', {
      is: 'native',
      then: (schema) => schema.required().min(1, 'must have at least one question'),
    }),
  archived: booleanSchema,
});

/** Drops unknown fields, and turns blank text into null. */
export function toQuestionProduct(
  product: InferType<typeof questionProductSchema>,
): QuestionProduct {
  return {
    id: product.id,
    name: product.name.trim(),
    code: product.code?.trim() || null,
    barcode: product.barcode?.trim() || null,
    brand: product.brand?.trim() || null,
  };
}

/** Fills in defaults, and drops unknown fields and those that the question's type does not use. */
export function normalizeQuestion(question: InferType<typeof questionSchema>): Question {
  const { condition } = question;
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
    products: question.products?.map(toQuestionProduct) ?? null,
    condition: condition ? { questionId: condition.questionId, answer: condition.answer } : null,
  };
}
