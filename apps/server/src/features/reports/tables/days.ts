import { Readable } from 'node:stream';
import { addCalendarDays, countDaysBetween } from '@field-visit/domain';
import type { VisitQuery } from '../../visits/visit-query';
import { selectVisits, type Report } from '../report';

/**
 * Calls `readDay` for each date of the report, one date ahead of the consumer, so that PostgreSQL
 * and Node work at the same time. Memory stays bounded, and no connection is held between dates.
 */
export function readDays<Result>(
  report: Report,
  readDay: (dayQuery: VisitQuery) => Promise<Result>,
): AsyncIterable<Result> {
  const dayCount = countDaysBetween(report.startDate, report.endDate) + 1;
  const dates = Array.from({ length: dayCount }, (_, dayIndex) =>
    addCalendarDays(report.startDate, dayIndex),
  );
  return Readable.from(dates).map((date: string) =>
    readDay(selectVisits(report, { startDate: date, endDate: date })),
  );
}
