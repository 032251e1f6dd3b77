import {
  addCalendarDays,
  applyPlanDelta,
  deriveVisitStatus,
  findLastAttendance,
  groupBy,
  indexById,
  listDistinct,
  sortAttendances,
  toCalendarDate,
  type Plan,
  type PlanDelta,
  type PreviousAnswers,
  type Store,
  type SurveyTemplate,
  type Visit,
  type VisitCaptures,
} from '@field-visit/domain';
import { getTemplateKey, type LocalState } from '@/sync/local-state';
import { mergeRecords, NO_SNAPSHOT_COUNTER } from '@/sync/merge';
import type { Snapshot, SnapshotResource } from '@/sync/snapshot-store';

export const PLAN_PAST_DAY_COUNT = 7;
export const PLAN_FUTURE_DAY_COUNT = 14;

export const PLAN_RESOURCE: SnapshotResource<Plan> = {
  key: 'plan',
  getPath: (now) => {
    const startDate = addCalendarDays(toCalendarDate(now), -PLAN_PAST_DAY_COUNT);
    const endDate = addCalendarDays(toCalendarDate(now), PLAN_FUTURE_DAY_COUNT);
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

export type PlanSources = Omit<LocalState, 'drafts' | 'counter' | 'deviceId'>;

/** Visits without a planned time come last in their day. */
export function compareVisits(first: Visit, second: Visit): number {
  const getSortKey = (visit: Visit) => `${visit.planDate} ${visit.plannedTime ?? '24'} ${visit.id}`;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

function groupByVisit<Capture extends { visitId: string }>(captures: Capture[]) {
  return groupBy(captures, (capture) => capture.visitId);
}

function mergeCaptures(snapshot: Snapshot<Plan> | null, local: PlanSources) {
  const counter = snapshot?.requestedAtCounter ?? NO_SNAPSHOT_COUNTER;
  const {
    attendances = [],
    permanenceSamples = [],
    responses = [],
    mediaItems = [],
    missedVisitReports = [],
  } = snapshot?.body ?? {};
  return {
    attendances: groupByVisit(mergeRecords('attendances', attendances, counter, local)),
    samples: groupByVisit(mergeRecords('permanence_samples', permanenceSamples, counter, local)),
    responses: groupByVisit(mergeRecords('survey_responses', responses, counter, local)),
    mediaItems: groupByVisit(mergeRecords('media_items', mediaItems, counter, local)),
    missedVisitReports: groupByVisit(
      mergeRecords('missed_visit_reports', missedVisitReports, counter, local),
    ),
  };
}

/** Merges the plan snapshot with local data. Copies only fill gaps in the snapshot. */
export function mergePlan(
  userId: string,
  snapshot: Snapshot<Plan> | null,
  local: PlanSources,
): PlanView {
  const counter = snapshot?.requestedAtCounter ?? NO_SNAPSHOT_COUNTER;
  const { visits = [], stores = [], templates = [] } = snapshot?.body ?? {};
  const captures = mergeCaptures(snapshot, local);
  const copies = [...local.visitCopies.values()];
  const copiedVisitsWithCaptures = copies
    .map((copy) => copy.visit)
    .filter(({ id }) => Object.values(captures).some((byVisit) => byVisit.has(id)));
  const visitsById = indexById([
    ...copiedVisitsWithCaptures,
    ...mergeRecords('visits', visits, counter, local),
  ]);
  const storesById = indexById([...copies.map((copy) => copy.store), ...stores]);
  const allTemplates = [...local.templateCopies.values(), ...templates].sort(
    (first, second) => first.version - second.version,
  );
  const latestTemplates = indexById(allTemplates);

  function buildDetail(visit: Visit, store: Store): VisitDetail {
    const attendances = sortAttendances(captures.attendances.get(visit.id) ?? []);
    const responses = captures.responses.get(visit.id) ?? [];
    const lastAttendanceType = findLastAttendance(attendances)?.type ?? null;
    const isCancelled = visit.status === 'cancelled';
    const answeredIds = responses.map((response) => response.templateId);
    return {
      visit: { ...visit, status: deriveVisitStatus({ isCancelled, lastAttendanceType }) },
      store,
      templates: listDistinct([...visit.templateIds, ...answeredIds]).flatMap(
        (templateId) => latestTemplates.get(templateId) ?? [],
      ),
      isOpen: lastAttendanceType === 'check_in',
      attendances,
      permanenceSamples: captures.samples.get(visit.id) ?? [],
      responses,
      missedVisitReports: captures.missedVisitReports.get(visit.id) ?? [],
      mediaItems: (captures.mediaItems.get(visit.id) ?? []).sort(
        (first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt),
      ),
    };
  }

  return {
    visits: [...visitsById.values()].sort(compareVisits).flatMap((visit) => {
      // A supervisor's unsent assignments are local visits too, mostly of other users.
      const store = visit.promoterId === userId ? storesById.get(visit.storeId) : undefined;
      return store ? [buildDetail(visit, store)] : [];
    }),
    previousAnswers: snapshot?.body.previousAnswers ?? [],
    templateVersions: new Map(
      allTemplates.map((template) => [getTemplateKey(template.id, template.version), template]),
    ),
  };
}
