import { timeSchema } from '@field-visit/domain';

/**
 * Expands what a number pad can type ("9", "930", "9.30") to `HH:mm`. Returns null for blank text,
 * and any other text unchanged, for validation to report.
 */
export function normalizeTimeText(text: string): string | null {
  if (text.trim() === '') return null;
  const [, hours = '', minutes = '00'] = /^(\d{1,2})[:.]?(\d{2})?$/.exec(text.trim()) ?? [];
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return hours !== '' && timeSchema.isValidSync(time) ? time : text;
}

export function isValidTimeText(text: string): boolean {
  return timeSchema.nullable().isValidSync(normalizeTimeText(text));
}
