import { ValidationError, type Schema } from 'yup';
import { ApiError } from '../errors';

const MAX_QUOTED_LENGTH = 80;
const REQUIRED_RULES = new Set(['required', 'optionality', 'nullable']);

function describeValue(value: unknown): string {
  if (Array.isArray(value)) return `an array of ${value.length} items`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value === 'string') return JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
  return String(value);
}

export function buildMissingFieldError(field: string): ApiError {
  return new ApiError('invalid_request', `${field} is required`, { field });
}

interface InvalidField {
  field: string;
  message: string;
  value: unknown;
  limit: unknown;
}

export function buildInvalidFieldError({ field, message, value, limit }: InvalidField): ApiError {
  const isSecret = /password|token/i.test(field);
  const suffix = isSecret ? '' : `, received ${describeValue(value)}`;
  return new ApiError('invalid_request', `${field} ${message}${suffix}`, { field, limit });
}

function toApiError({ path, type = '', message, params }: ValidationError): ApiError {
  const field = path || 'body';
  if (REQUIRED_RULES.has(type)) return buildMissingFieldError(field);
  return buildInvalidFieldError({ field, message, value: params?.value, limit: params?.limit });
}

/** Returns `value` unchanged if it matches `schema`; otherwise throws an error naming the field. */
export function parseInput<Output>(schema: Schema<Output>, value: unknown): Output {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    throw ValidationError.isError(error) ? toApiError(error) : error;
  }
}

interface FieldProblem {
  field: string;
  /** The name of the test that failed. */
  rule: string;
  params: Record<string, unknown>;
}

/** The first problem of every invalid field, for a form that shows them all at once. */
export function listFieldProblems(schema: Schema, value: unknown): FieldProblem[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = new Map<string, FieldProblem>();
    for (const { path: field = '', type = '', params = {} } of error.inner) {
      const rule = REQUIRED_RULES.has(type) ? 'required' : type;
      if (!problems.has(field)) problems.set(field, { field, rule, params });
    }
    return [...problems.values()];
  }
}
