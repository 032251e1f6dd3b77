import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { CalendarDate } from './entities';

/** The date of `instant` on this device's clock. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Local midnight of `date`. `new Date(date)` would give UTC midnight. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = getWeekRange(date).startDate;
  return Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(monday, dayIndex));
}

/** The Monday and the Sunday of the week that contains `date`. */
export function getWeekRange(date: CalendarDate) {
  const startDate = toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}
