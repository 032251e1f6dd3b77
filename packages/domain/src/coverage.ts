import type { SurveyResponse, Visit } from './entities';

export interface Coverage {
  plannedCount: number;
  visitedCount: number;
  /** Null when nothing is planned. */
  percent: number | null;
}

export function calculateCoveragePercent(visitedCount: number, plannedCount: number) {
  return plannedCount === 0 ? null : Math.round((100 * visitedCount) / plannedCount);
}

/** Cancelled visits count in neither the numerator nor the denominator. */
export function calculateCoverage(visits: readonly Pick<Visit, 'status'>[]): Coverage {
  const plannedCount = visits.filter(({ status }) => status !== 'cancelled').length;
  const visitedCount = visits.filter(
    ({ status }) => status === 'in_progress' || status === 'checked_out',
  ).length;
  return {
    plannedCount,
    visitedCount,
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
