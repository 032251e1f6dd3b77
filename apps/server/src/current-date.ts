import type { CalendarDate } from '@field-visit/domain';

// Constructing a formatter costs about a tenth of a whole `/sync` request.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The server's "today": the date of `now` in `timeZone`. */
export function getCurrentDate(timeZone: string, now = new Date()): CalendarDate {
  // Swedish writes dates as YYYY-MM-DD.
  const formatter =
    formattersByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter.format(now);
}
