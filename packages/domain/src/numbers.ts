export type NumberProblem = 'not_a_number' | 'ambiguous_number';

type ParsedNumber = { value: number } | { problem: NumberProblem };

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DIGITS_PATTERN = /^-?[1-9]\d{0,2}([., ]\d{3})+([.,]\d*)?$/;

/**
 * Parses a typed number. A comma and a point are both decimal separators, because a phone's
 * keypad may offer only one. Text that could contain a thousands separator is refused.
 */
export function parseTypedNumber(text: string): ParsedNumber {
  const trimmedText = text.trim();
  if (GROUPED_DIGITS_PATTERN.test(trimmedText)) return { problem: 'ambiguous_number' };
  if (!DECIMAL_PATTERN.test(trimmedText)) return { problem: 'not_a_number' };
  // Adding 0 turns -0 into 0.
  return { value: Number(trimmedText.replace(',', '.')) + 0 };
}

/** The text that `parseTypedNumber` reads back as `value`. */
export function formatTypedNumber(value: number): string {
  const text = String(value);
  return GROUPED_DIGITS_PATTERN.test(text) ? `${text}0` : text;
}
