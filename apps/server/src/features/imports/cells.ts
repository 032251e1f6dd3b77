// Readers of one cell. Each returns null for a blank cell, and throws a `RowError` for a bad one.
import { isStorableText, type ImportField, type ImportProblem } from '@field-visit/domain';
import type { Cells } from './file/source-table';

const MAX_QUOTED_LENGTH = 60;
// What remains of bytes that were decoded with the wrong encoding.
const UNDECODED_PATTERN = /[\ufffd\p{Cc}]/u;
// Excel shows, and saves to CSV, a long code as 7.50106E+12. The other digits are lost.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

export class RowError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`The row has problem ${problem.code}`);
    this.name = 'RowError';
    this.problem = problem;
  }
}

type ValueProblemCode = Exclude<Extract<ImportProblem, { value: string }>['code'], 'out_of_range'>;

export function buildValueError(code: ValueProblemCode, field: ImportField, text: string) {
  return new RowError({ code, field, value: text.slice(0, MAX_QUOTED_LENGTH) });
}

export function requireValue<Value>(field: ImportField, value: Value | null): Value {
  if (value === null) throw new RowError({ code: 'missing', field });
  return value;
}

export function requireRange(field: ImportField, value: number, min: number, max: number): number {
  if (value >= min && value <= max) return value;
  throw new RowError({ code: 'out_of_range', field, value: String(value), min, max });
}

export function readText(cells: Cells, field: ImportField, maxLength: number): string | null {
  const text = cells[field];
  if (text === undefined) return null;
  if (text.length > maxLength) throw new RowError({ code: 'too_long', field, limit: maxLength });
  if (UNDECODED_PATTERN.test(text) || !isStorableText(text)) {
    throw new RowError({ code: 'unreadable_text', field });
  }
  return text;
}

export function readRequiredText(cells: Cells, field: ImportField, maxLength: number): string {
  return requireValue(field, readText(cells, field, maxLength));
}

/** A code is text, so that its leading zeros are kept. */
export function readCode(cells: Cells, field: ImportField, maxLength: number): string | null {
  const code = readText(cells, field, maxLength);
  if (code !== null && SCIENTIFIC_NOTATION_PATTERN.test(code)) {
    throw buildValueError('scientific_notation', field, code);
  }
  return code;
}

/** Reads one of the words that `valuesByWord` lists, which are in `normalizeSearchText` form. */
export function readKeyword<Value>(
  field: ImportField,
  word: string,
  valuesByWord: Map<string, Value>,
): Value {
  const value = valuesByWord.get(word);
  if (value === undefined) throw buildValueError('invalid', field, word);
  return value;
}

/** Builds the map that `readKeyword` takes, from each value's words separated by spaces. */
export function indexKeywords<Value>(entries: [Value, string][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([value, words]) => words.split(' ').map((word) => [word, value])),
  );
}
