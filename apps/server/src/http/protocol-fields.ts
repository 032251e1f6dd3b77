// Zod fields for what phones send most and no form shares: the `/sync` envelope, captures and
// uploads. A visit has about 100 such fields, and yup spends 20 times as long on them.
import {
  buildInvalidFieldError,
  buildMissingFieldError,
  STORABLE_TEXT_FORMAT,
  TIMESTAMP_FORMAT,
  UUID_FORMAT,
  type ApiError,
  type Format,
} from '@field-visit/domain';
import * as z from 'zod';

export function buildFormatField({ message, isValid }: Format<string>) {
  return z.string(message).refine(isValid, message);
}

export const uuidField = buildFormatField(UUID_FORMAT);
export const timestampField = buildFormatField(TIMESTAMP_FORMAT);
export const booleanField = z.boolean('must be a boolean');

export function buildTextField(maxLength: number) {
  return z
    .string('must be a string')
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(STORABLE_TEXT_FORMAT.isValid, STORABLE_TEXT_FORMAT.message);
}

export function buildNumberField(min: number, max: number) {
  const message = `must be between ${min} and ${max}`;
  return z.number('must be a number').min(min, message).max(max, message);
}

export const latitudeField = buildNumberField(-90, 90);
export const longitudeField = buildNumberField(-180, 180);

export function buildIntegerField(min: number, max: number) {
  return buildNumberField(min, max).int('must be an integer');
}

export function buildEnumField<const Value extends string>(values: readonly Value[]) {
  return z.enum(values, `must be one of ${values.join(', ')}`);
}

export function buildObjectField<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape, 'must be an object');
}

/** An array that is too long is refused before its items are validated. */
export function buildArrayField<Item>(item: z.ZodType<Item>, maxLength: number) {
  return z
    .array(z.unknown(), 'must be an array')
    .max(maxLength, `must have at most ${maxLength} items`)
    .pipe(z.array(item));
}

function toApiError(issue: z.core.$ZodIssue): ApiError {
  const field = z.core.toDotPath(issue.path) || 'body';
  const { input: value, message } = issue;
  if (value === undefined || value === null) return buildMissingFieldError(field);
  const isTooLong = issue.code === 'too_big' && typeof value !== 'number';
  const limit = isTooLong ? issue.maximum : undefined;
  return buildInvalidFieldError({ field, message, value, limit });
}

/** The parser returns the fields that `schema` declares, or throws an error as `parseInput` does. */
export function compileParser<Output>(schema: z.ZodType<Output>): (value: unknown) => Output {
  const compiledSchema = z.compile(schema, { strict: true });
  return (value) => {
    const result = compiledSchema.safeParse(value, { reportInput: true });
    if (result.success) return result.data;
    const [firstIssue] = result.error.issues;
    throw firstIssue ? toApiError(firstIssue) : result.error;
  };
}
