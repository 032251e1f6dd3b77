// Field schemas for strict validation. Each message follows the field's path in an error:
// "radiusM must be at least 50". Each test's name is the rule code that forms translate.
import { array, boolean, number, object, string, type ISchema, type ObjectShape } from 'yup';
import {
  DATE_FORMAT,
  QUESTION_ID_FORMAT,
  STORABLE_TEXT_FORMAT,
  TIME_FORMAT,
  TIMESTAMP_FORMAT,
  UUID_FORMAT,
  type Format,
} from './formats';

export const MAX_INT32 = 2_147_483_647;

function buildFormatSchema({ message, isValid }: Format<string>) {
  return string()
    .typeError(message)
    .test('format', message, (text) => typeof text !== 'string' || isValid(text));
}

export const uuidSchema = buildFormatSchema(UUID_FORMAT);
export const calendarDateSchema = buildFormatSchema(DATE_FORMAT);
export const timeSchema = buildFormatSchema(TIME_FORMAT);
export const timestampSchema = buildFormatSchema(TIMESTAMP_FORMAT);
export const questionIdSchema = buildFormatSchema(QUESTION_ID_FORMAT);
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
    .test('characters', STORABLE_TEXT_FORMAT.message, STORABLE_TEXT_FORMAT.isValid);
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
