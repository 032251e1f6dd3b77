import type { VisitCaptures } from './api';
import { pairAttendances } from './attendance';
import { toCalendarDate } from './calendar';
import type { CalendarDate, PermanenceSample, Timestamp } from './entities';

export interface ForgottenCheckOut {
  /** The date of the open check-in, on this device's clock. */
  date: CalendarDate;
  lastActivityAt: Timestamp;
}

/** `samples` are in time order. Before the first one, the check-in stands for being on site. */
function isOnSiteAt(instantMs: number, samples: readonly PermanenceSample[]): boolean {
  return samples.filter(({ at }) => Date.parse(at) <= instantMs).at(-1)?.inside ?? true;
}

/**
 * Describes a visit that has been open since before `today`. Its last activity is the latest
 * sample, response or file on the day of the check-in, unless a sample shows that the promoter
 * had left the geofence by then.
 */
export function findForgottenCheckOut(
  { attendances, permanenceSamples, responses, mediaItems }: VisitCaptures,
  today: CalendarDate,
): ForgottenCheckOut | undefined {
  const pair = pairAttendances(attendances).at(-1);
  if (!pair || pair.checkOut) return undefined;
  const checkInMs = Date.parse(pair.checkIn.at);
  const date = toCalendarDate(new Date(checkInMs));
  if (date >= today) return undefined;

  const laterSamples = permanenceSamples
    .filter(({ at }) => Date.parse(at) > checkInMs)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const activityInstantsMs = [
    ...laterSamples.map(({ at }) => at),
    ...responses.map(({ submittedAt }) => submittedAt),
    ...mediaItems.map(({ capturedAt }) => capturedAt),
  ]
    .map((timestamp) => Date.parse(timestamp))
    .filter((instantMs) => toCalendarDate(new Date(instantMs)) === date)
    .filter((instantMs) => isOnSiteAt(instantMs, laterSamples));
  const lastActivityMs = Math.max(checkInMs, ...activityInstantsMs);
  return { date, lastActivityAt: new Date(lastActivityMs).toISOString() };
}
