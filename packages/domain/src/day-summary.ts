import { calculatePermanenceMs } from './attendance';
import { calculateCoverage, listPendingTemplateIds, type Coverage } from './coverage';
import type { Attendance, AttendanceType, SurveyResponse, Timestamp, Visit } from './entities';

interface WorkedVisit {
  visit: Visit;
  attendances: readonly Attendance[];
  responses: readonly SurveyResponse[];
}

export interface DaySummary {
  coverage: Coverage;
  firstEntryAt: Timestamp | undefined;
  lastExitAt: Timestamp | undefined;
  permanenceMs: number;
  pendingSurveyCount: number;
}

function listAttendanceTimes(visits: readonly WorkedVisit[], type: AttendanceType): Timestamp[] {
  return visits
    .flatMap(({ attendances }) => attendances)
    .filter((attendance) => attendance.type === type)
    .map(({ at }) => at)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
}

/** Time spent at a visit that was later cancelled still counts. Its surveys are not pending. */
export function calculateDaySummary(visits: readonly WorkedVisit[], now: Date): DaySummary {
  return {
    coverage: calculateCoverage(visits.map(({ visit }) => visit)),
    firstEntryAt: listAttendanceTimes(visits, 'check_in')[0],
    lastExitAt: listAttendanceTimes(visits, 'check_out').at(-1),
    permanenceMs: visits.reduce(
      (totalMs, { attendances }) => totalMs + calculatePermanenceMs(attendances, now),
      0,
    ),
    pendingSurveyCount: visits
      .filter(({ visit }) => visit.status !== 'cancelled')
      .flatMap(({ visit, responses }) => listPendingTemplateIds(visit, responses)).length,
  };
}
