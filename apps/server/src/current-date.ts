import type { CalendarDate } from '@field-visit/domain';

/** The server's "today": the date of `now` in `timeZone`. */
export function getCurrentDate(timeZone: string, now = new Date()): CalendarDate {
  // Swedish writes dates as YYYY-MM-DD.
  return now.toLocaleDateString('sv', { timeZone });
}
