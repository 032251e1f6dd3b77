export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN =
  /^[12]\d{3}-\d{2}-\d{2}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):[0-5]\d)$/;
const QUESTION_ID_PATTERN = /^[a-z0-9][\w-]{0,63}$/i;
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
const MAX_ANSWER_DEPTH = 8;

/** A rule that does not depend on a validation library. */
export interface Format<Value> {
  /** Follows the field's path in an error. */
  message: string;
  isValid: (value: Value) => boolean;
}

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
export function isStorableText(text: string | null | undefined): boolean {
  return !text || !(text.includes('\0') || UNPAIRED_SURROGATE_PATTERN.test(text));
}

export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isStorableJson(value: unknown, remainingDepth: number): boolean {
  if (typeof value === 'string') return isStorableText(value);
  if (typeof value !== 'object' || value === null) return true;
  return (
    remainingDepth > 0 &&
    Object.entries(value).every(
      ([key, child]) => isStorableText(key) && isStorableJson(child, remainingDepth - 1),
    )
  );
}

/** `Date` refuses month 13, and rolls 30 February over to another day of the month. */
function startsWithExistingDate(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

export const STORABLE_TEXT_FORMAT: Format<string | undefined> = {
  message: 'must not contain NUL or unpaired surrogates',
  isValid: isStorableText,
};

export const UUID_FORMAT: Format<string> = {
  message: 'must be a lowercase UUID',
  isValid: (text) => UUID_PATTERN.test(text),
};

export const DATE_FORMAT: Format<string> = {
  message: 'must be a date as YYYY-MM-DD',
  isValid: (text) => DATE_PATTERN.test(text) && startsWithExistingDate(text),
};

export const TIME_FORMAT: Format<string> = {
  message: 'must be a time as HH:mm',
  isValid: (text) => TIME_PATTERN.test(text),
};

export const TIMESTAMP_FORMAT: Format<string> = {
  message: 'must be an ISO 8601 timestamp with a time zone',
  isValid: (text) => TIMESTAMP_PATTERN.test(text) && startsWithExistingDate(text),
};

export const QUESTION_ID_FORMAT: Format<string> = {
  message:
    'must be 1 to 64 letters, digits, hyphens or underscores, starting with a letter or digit',
  isValid: (text) => QUESTION_ID_PATTERN.test(text),
};

/** What any survey's answers satisfy, whatever its questions. */
export const ANSWERS_FORMAT: Format<unknown> = {
  message: `must be an object that nests at most ${MAX_ANSWER_DEPTH} levels and contains no NUL or unpaired surrogates`,
  isValid: (answers) => isPlainObject(answers) && isStorableJson(answers, MAX_ANSWER_DEPTH),
};
