import type { Attendance, Visit } from './entities';

export const VISIT_FLAGS = [
  'outside_geofence',
  'location_unavailable',
  'clock_adjusted',
  'backdated_check_out',
  'captured_after_cancellation',
] as const;

export type VisitFlag = (typeof VISIT_FLAGS)[number];

export interface FlagEvidence {
  visit: Pick<Visit, 'status'>;
  attendances: readonly Attendance[];
}

const FLAG_RULES: Record<VisitFlag, (evidence: FlagEvidence) => boolean> = {
  outside_geofence: ({ attendances }) => attendances.some(({ inside }) => inside === false),
  location_unavailable: ({ attendances }) =>
    attendances.some(({ inside, isBackdated }) => inside === null && !isBackdated),
  clock_adjusted: ({ attendances }) => attendances.some(({ isClockAdjusted }) => isClockAdjusted),
  backdated_check_out: ({ attendances }) => attendances.some(({ isBackdated }) => isBackdated),
  captured_after_cancellation: ({ visit, attendances }) =>
    visit.status === 'cancelled' && attendances.length > 0,
};

/** Flags inform the supervisor. They never block a promoter's work. */
export function listVisitFlags(evidence: FlagEvidence): VisitFlag[] {
  return VISIT_FLAGS.filter((flag) => FLAG_RULES[flag](evidence));
}
