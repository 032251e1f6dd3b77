import {
  calculatePairDurationMs,
  findMissedVisitReport,
  listPendingTemplateIds,
  pairAttendances,
} from '@field-visit/domain';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import type { VisitDetail } from '@/data/plan';

const HOUR_MS = 3_600_000;
const MIN_HOURS_PER_INTERVAL = 1;
const AXIS_INTERVAL_COUNT = 4;
// A planned visit has no duration, so this is only the width that it is drawn with.
const PLANNED_SPAN_MS = 45 * 60_000;

export interface TimelineSpan {
  key: string;
  state: 'done' | 'incomplete' | 'open' | 'planned';
  startMs: number;
  endMs: number;
}

/** One check-in and its check-out, or the time since an open check-in. */
export interface AttendanceSpan extends TimelineSpan {
  detail: VisitDetail;
  isReentry: boolean;
}

interface TimeAxis {
  startMs: number;
  endMs: number;
  /** Whole hours at equal intervals, from `startMs` to `endMs`. */
  ticksMs: number[];
}

/** In order of check-in. */
export function listAttendanceSpans(details: VisitDetail[], now: Date): AttendanceSpan[] {
  return details
    .flatMap((detail) => {
      const { visit, responses, attendances } = detail;
      const isIncomplete =
        visit.status === 'checked_out' && listPendingTemplateIds(visit, responses).length > 0;
      const closedState = isIncomplete ? 'incomplete' : 'done';
      return pairAttendances(attendances).map((pair, index): AttendanceSpan => {
        const startMs = Date.parse(pair.checkIn.at);
        return {
          key: pair.checkIn.id,
          state: pair.checkOut ? closedState : 'open',
          startMs,
          endMs: startMs + calculatePairDurationMs(pair, now),
          detail,
          isReentry: index > 0,
        };
      });
    })
    .sort((first, second) => first.startMs - second.startMs);
}

/** The visits that have a time and are still expected. */
export function listPlannedSpans(details: VisitDetail[]): TimelineSpan[] {
  return details.flatMap(({ visit, missedVisitReports }): TimelineSpan[] => {
    if (visit.status !== 'planned' || visit.plannedTime === null) return [];
    if (findMissedVisitReport(visit, missedVisitReports)) return [];
    const startMs = parseISO(`${visit.planDate}T${visit.plannedTime}`).getTime();
    return [{ key: visit.id, state: 'planned', startMs, endMs: startMs + PLANNED_SPAN_MS }];
  });
}

/** The shortest axis that contains `spans`, which must not be empty. */
export function buildTimeAxis(spans: Pick<TimelineSpan, 'startMs' | 'endMs'>[]): TimeAxis {
  const start = startOfHour(Math.min(...spans.map((span) => span.startMs)));
  const hourCount = (Math.max(...spans.map((span) => span.endMs)) - start.getTime()) / HOUR_MS;
  const hoursPerInterval = Math.max(
    MIN_HOURS_PER_INTERVAL,
    Math.ceil(hourCount / AXIS_INTERVAL_COUNT),
  );
  const getTickMs = (index: number) => addHours(start, index * hoursPerInterval).getTime();
  const intervalCount = Math.max(1, Math.ceil(hourCount / hoursPerInterval));
  return {
    startMs: start.getTime(),
    endMs: getTickMs(intervalCount),
    ticksMs: Array.from({ length: intervalCount + 1 }, (_, index) => getTickMs(index)),
  };
}
