import {
  calculateDistanceM,
  groupBy,
  type CalendarDate,
  type Coordinates,
  type Store,
  type SurveyTemplate,
} from '@field-visit/domain';
import type { VisitDetail } from './plan';

/** A store where an unplanned visit can be added, and the surveys that the visit would have. */
export interface StoreOption {
  store: Store;
  templates: SurveyTemplate[];
  requiredTemplateIds: string[];
  /** Null without a position. */
  distanceM: number | null;
}

/** The latest assignment up to today, or else the next one. A cancelled one is the last resort. */
function findLastAssignment(storeVisits: VisitDetail[], today: CalendarDate) {
  const assignments = storeVisits.filter(
    ({ visit }) => !visit.isUnplanned && visit.status !== 'cancelled',
  );
  const pastAssignments = assignments.filter(({ visit }) => visit.planDate <= today);
  return pastAssignments.at(-1) ?? assignments[0] ?? storeVisits.at(-1);
}

function buildStoreOption(assignment: VisitDetail, position: Coordinates | undefined): StoreOption {
  const { visit, store } = assignment;
  const templates = assignment.templates.filter(
    ({ id, archived }) => !archived && visit.templateIds.includes(id),
  );
  return {
    store,
    templates,
    requiredTemplateIds: visit.requiredTemplateIds.filter((templateId) =>
      templates.some(({ id }) => id === templateId),
    ),
    distanceM: position ? calculateDistanceM(position, store) : null,
  };
}

/**
 * The stores of `visits`, which are in date order, that have no visit today.
 * Nearest first, or by name without a `position`.
 */
export function listStoreOptions(
  visits: VisitDetail[],
  today: CalendarDate,
  position: Coordinates | undefined,
): StoreOption[] {
  const isVisitOfToday = ({ visit }: VisitDetail) =>
    visit.planDate === today && visit.status !== 'cancelled';
  return [...groupBy(visits, ({ store }) => store.id).values()]
    .filter((storeVisits) => !storeVisits.some(isVisitOfToday))
    .flatMap((storeVisits) => findLastAssignment(storeVisits, today) ?? [])
    .filter(({ store }) => store.deletedAt === null)
    .map((assignment) => buildStoreOption(assignment, position))
    .sort(
      (first, second) =>
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        first.store.name.localeCompare(second.store.name),
    );
}
