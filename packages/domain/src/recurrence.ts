import { getISODay } from 'date-fns/getISODay';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { addCalendarDays, countDaysBetween, parseCalendarDate } from './calendar';
import type { CalendarDate, Timestamp, Visit } from './entities';

/** How many days after today the server keeps the visits of recurring assignments generated. */
export const GENERATION_HORIZON_DAYS = 28;

export const INTERVAL_WEEK_COUNTS = [1, 2, 4] as const;

export interface Recurrence {
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  /** Counted from the ISO week that contains `startDate`. */
  intervalWeeks: number;
  startDate: CalendarDate;
  /** Inclusive. Null repeats indefinitely. */
  endDate: CalendarDate | null;
}

/** What a recurring assignment copies to each of its visits. */
type VisitSettings = Pick<Visit, 'plannedTime' | 'templateIds' | 'requiredTemplateIds'>;

/** One promoter's repeating visit to one store. Users read "weekly route". */
export interface RecurringAssignment extends Recurrence, VisitSettings {
  id: string;
  promoterId: string;
  storeId: string;
  /** Final, like the cancellation of a visit. */
  isEnded: boolean;
  updatedAt: Timestamp;
}

/** A request to reassign `promoterId`'s unstarted visits in the date range to `substituteId`. */
export interface Absence {
  id: string;
  promoterId: string;
  substituteId: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function getWeekday(date: CalendarDate): number {
  return getISODay(parseCalendarDate(date));
}

/** The SQL function `is_occurrence_date` applies the same rule on the server. */
function isOccurrenceDate(recurrence: Recurrence, date: CalendarDate): boolean {
  const { weekdays, intervalWeeks, startDate, endDate } = recurrence;
  if (date < startDate || date > (endDate ?? date)) return false;
  const weekIndex = differenceInCalendarISOWeeks(
    parseCalendarDate(date),
    parseCalendarDate(startDate),
  );
  return weekIndex % intervalWeeks === 0 && weekdays.includes(getWeekday(date));
}

/** The occurrences from `firstDate` to `lastDate`, both inclusive. */
export function listOccurrenceDates(
  recurrence: Recurrence,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarDate[] {
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, dayIndex) =>
    addCalendarDays(firstDate, dayIndex),
  ).filter((date) => isOccurrenceDate(recurrence, date));
}

/** The first occurrence on or after `date`. */
export function findNextOccurrenceDate(
  recurrence: Recurrence,
  date: CalendarDate,
): CalendarDate | undefined {
  const firstDate = date > recurrence.startDate ? date : recurrence.startDate;
  const lastDate = addCalendarDays(firstDate, 7 * recurrence.intervalWeeks);
  return listOccurrenceDates(recurrence, firstDate, lastDate)[0];
}
