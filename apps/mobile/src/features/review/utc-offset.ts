import { sortAttendances, type VisitReview } from '@field-visit/domain';

/** The offset of the promoter's clock, for the records that do not carry their own. */
export function findUtcOffsetMinutes({ attendances }: VisitReview): number | null | undefined {
  return sortAttendances(attendances)[0]?.utcOffsetMinutes;
}
