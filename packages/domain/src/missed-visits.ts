import type { MissedVisitReport, Visit } from './entities';

/**
 * The report that makes a visit "Not visited": the latest one for its current `planDate`.
 * A check-in, a cancellation or a move to another date replaces it.
 */
export function findMissedVisitReport(
  visit: Pick<Visit, 'id' | 'status' | 'planDate'>,
  reports: readonly MissedVisitReport[],
): MissedVisitReport | undefined {
  if (visit.status !== 'planned') return undefined;
  return reports
    .filter(({ visitId, planDate }) => visitId === visit.id && planDate === visit.planDate)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .at(-1);
}
