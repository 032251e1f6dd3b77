import type { SurveyResponse, Visit } from './entities';

export interface Coverage {
  plannedCount: number;
  visitedCount: number;
  /** Unplanned visits that have a check-in. */
  unplannedCount: number;
  /** Null when nothing is planned. */
  percent: number | null;
}

export function calculateCoveragePercent(visitedCount: number, plannedCount: number) {
  return plannedCount === 0 ? null : Math.round((100 * visitedCount) / plannedCount);
}

function isVisited({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'in_progress' || status === 'checked_out';
}

/** Cancelled and unplanned visits count in neither the numerator nor the denominator. */
export function calculateCoverage(
  visits: readonly Pick<Visit, 'status' | 'isUnplanned'>[],
): Coverage {
  const plannedVisits = visits.filter(
    (visit) => !visit.isUnplanned && visit.status !== 'cancelled',
  );
  const plannedCount = plannedVisits.length;
  const visitedCount = plannedVisits.filter(isVisited).length;
  return {
    plannedCount,
    visitedCount,
    unplannedCount: visits.filter((visit) => visit.isUnplanned && isVisited(visit)).length,
    percent: calculateCoveragePercent(visitedCount, plannedCount),
  };
}

export function listPendingTemplateIds(
  visit: Pick<Visit, 'requiredTemplateIds'>,
  responses: readonly Pick<SurveyResponse, 'templateId'>[],
): string[] {
  return visit.requiredTemplateIds.filter(
    (templateId) => !responses.some((response) => response.templateId === templateId),
  );
}
