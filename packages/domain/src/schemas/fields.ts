// Field schemas for strict validation. Each message follows the field's path in an error:
// "radiusM must be at least 50". Each test's name is the rule code that forms translate.
import { array, boolean, number, object, string, type ISchema, type ObjectShape } from 'yup';

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
export const MAX_INT32 = 2_147_483_647;

const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN =
  /^[12]\d{3}-\d{2}-\d{2}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):[0-5]\d)$/;
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
export function isStorableText(text: string | null | undefined): boolean {
  return !text || !(text.includes('\0') || UNPAIRED_SURROGATE_PATTERN.test(text));
}

/** `Date` refuses month 13, and rolls 30 February over to another day of the month. */
function startsWithExistingDate(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

function buildFormatSchema(description: string, hasFormat: (text: string) => boolean) {
  const message = `must be ${description}`;
  return string()
    .typeError(message)
    .test('format', message, (text) => typeof text !== 'string' || hasFormat(text));
}

export const uuidSchema = buildFormatSchema('a lowercase UUID', (text) => UUID_PATTERN.test(text));

export const calendarDateSchema = buildFormatSchema(
  'a date as YYYY-MM-DD',
  (text) => DATE_PATTERN.test(text) && startsWithExistingDate(text),
);

export const timeSchema = buildFormatSchema('a time as HH:mm', (text) => TIME_PATTERN.test(text));

export const timestampSchema = buildFormatSchema(
  'an ISO 8601 timestamp with a time zone',
  (text) => TIMESTAMP_PATTERN.test(text) && startsWithExistingDate(text),
);

export const questionIdSchema = buildFormatSchema(
  '1 to 64 letters, digits, hyphens or underscores, starting with a letter or digit',
  (text) => /^[a-z0-9][\w-]{0,63}$/i.test(text),
);

export const booleanSchema = boolean().typeError('must be a boolean');

export function buildTextSchema(maxLength: number) {
  return string()
    .typeError('must be a string')
    .test({
      name: 'maxLength',
      message: `must have at most ${maxLength} characters`,
      params: { limit: maxLength },
      test: (text) => (text?.length ?? 0) <= maxLength,
    })
    .test('characters', 'must not contain NUL or unpaired surrogates', isStorableText);
}

export function buildRequiredTextSchema(maxLength: number) {
  return buildTextSchema(maxLength)
    .required()
    .test('notBlank', 'must not be blank', (text: string | undefined) => text?.trim() !== '');
}

export function buildNumberSchema(min: number, max: number) {
  return number()
    .typeError('must be a number')
    .test({
      name: 'range',
      message: `must be between ${min} and ${max}`,
      params: { min, max },
      test: (value) => typeof value !== 'number' || (value >= min && value <= max),
    });
}

export function buildIntegerSchema(min: number, max: number) {
  return buildNumberSchema(min, max).integer('must be an integer');
}

export function buildEnumSchema<Value extends string>(values: readonly Value[]) {
  const message = `must be one of ${values.join(', ')}`;
  return string<Value>().typeError(message).oneOf(values, message);
}

export function buildArraySchema<Item>(itemSchema: ISchema<Item>, maxLength: number) {
  return array(itemSchema)
    .typeError('must be an array')
    .test({
      name: 'maxItems',
      message: `must have at most ${maxLength} items`,
      params: { limit: maxLength },
      test: (items) => (items?.length ?? 0) <= maxLength,
    });
}

export function buildObjectSchema<Shape extends ObjectShape>(shape: Shape) {
  return object(shape).typeError('must be an object').required();
}

export const latitudeSchema = buildNumberSchema(-90, 90);
export const longitudeSchema = buildNumberSchema(-180, 180);
