import {
  addCalendarDays,
  applyPlanDelta,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
  type Plan,
  type PlanDelta,
  type PreviousAnswers,
  type Store,
  type SurveyTemplate,
  type Visit,
  type VisitCaptures,
} from '@field-visit/domain';
import type { LocalState } from '@/sync/local-state';
import type { SnapshotResource } from '@/sync/snapshot-store';

export const PLAN_PAST_DAY_COUNT = 7;
export const PLAN_FUTURE_DAY_COUNT = 14;

const END_OF_DAY = '24:00';

/** The dates whose visits the phone holds. */
export function getPlanRange(today: CalendarDate): DateRange {
  return {
    startDate: addCalendarDays(today, -PLAN_PAST_DAY_COUNT),
    endDate: addCalendarDays(today, PLAN_FUTURE_DAY_COUNT),
  };
}

export const PLAN_RESOURCE: SnapshotResource<Plan> = {
  key: 'plan',
  getPath: (now) => {
    const { startDate, endDate } = getPlanRange(toCalendarDate(now));
    return `/plan?startDate=${startDate}&endDate=${endDate}&delta=true`;
  },
  expectedField: 'visits',
  applyDelta: (previousPlan, delta) => applyPlanDelta(previousPlan, delta as PlanDelta),
  retention: 'permanent',
};

/** One of the user's own visits, with everything captured at it on this phone or another. */
export interface VisitDetail extends VisitCaptures {
  visit: Visit;
  store: Store;
  /** The latest version of each assigned or answered template. */
  templates: SurveyTemplate[];
  /** Checked in and not yet out. A cancelled visit can be open. */
  isOpen: boolean;
}

export interface PlanView {
  /** By date and planned time. */
  visits: VisitDetail[];
  /** Every known version, by `getTemplateKey`. */
  templateVersions: ReadonlyMap<string, SurveyTemplate>;
  previousAnswers: PreviousAnswers[];
}

export type PlanSources = Pick<
  LocalState,
  'partitions' | 'visitCopies' | 'templateCopies' | 'unloadedVisitIds'
>;

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Visits without a planned time come last in their day. */
export function compareVisits(first: Visit, second: Visit): number {
  return (
    compareStrings(first.planDate, second.planDate) ||
    compareStrings(first.plannedTime ?? END_OF_DAY, second.plannedTime ?? END_OF_DAY) ||
    compareStrings(first.id, second.id)
  );
}
