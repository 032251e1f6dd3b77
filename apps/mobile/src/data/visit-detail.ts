import {
  deriveVisitStatus,
  findLastAttendance,
  groupBy,
  indexById,
  listDistinct,
  sortAttendances,
  type Plan,
  type SurveyTemplate,
  type VisitCaptures,
} from '@field-visit/domain';
import { getTemplateKey, type LocalChanges, type LocalState } from '@/sync/local-state';
import { mergeRecords, NO_SNAPSHOT_COUNTER } from '@/sync/merge';
import { getTableChanges, getVisitChanges } from '@/sync/partitions';
import type { Snapshot } from '@/sync/snapshot-store';
import type { PlanSources, VisitDetail } from './plan';

export type PlanIndex = ReturnType<typeof buildPlanIndex>;

function groupByVisit<Capture extends { visitId: string }>(captures: Capture[] = []) {
  return groupBy(captures, (capture) => capture.visitId);
}

/** The look-up tables that all visits share. Saving a capture does not change them. */
export function buildPlanIndex(
  snapshot: Snapshot<Plan> | null,
  local: Pick<LocalState, 'partitions' | 'templateCopies'>,
) {
  const counter = snapshot?.requestedAtCounter ?? NO_SNAPSHOT_COUNTER;
  const plan: Partial<Plan> = snapshot?.body ?? {};
  const templates = [...local.templateCopies.values(), ...(plan.templates ?? [])].sort(
    (first, second) => first.version - second.version,
  );
  return {
    counter,
    visits: indexById(
      mergeRecords('visits', plan.visits ?? [], counter, getTableChanges(local, 'visits')),
    ),
    stores: indexById(plan.stores ?? []),
    latestTemplates: indexById(templates),
    templateVersions: new Map<string, SurveyTemplate>(
      templates.map((template) => [getTemplateKey(template.id, template.version), template]),
    ),
    attendances: groupByVisit(plan.attendances),
    samples: groupByVisit(plan.permanenceSamples),
    responses: groupByVisit(plan.responses),
    mediaItems: groupByVisit(plan.mediaItems),
    reports: groupByVisit(plan.missedVisitReports),
  };
}

function mergeCaptures(index: PlanIndex, visitId: string, changes: LocalChanges): VisitCaptures {
  const { counter, attendances, samples, responses, mediaItems, reports } = index;
  return {
    attendances: sortAttendances(
      mergeRecords('attendances', attendances.get(visitId), counter, changes),
    ),
    permanenceSamples: mergeRecords('permanence_samples', samples.get(visitId), counter, changes),
    responses: mergeRecords('survey_responses', responses.get(visitId), counter, changes),
    mediaItems: mergeRecords('media_items', mediaItems.get(visitId), counter, changes).sort(
      (first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt),
    ),
    missedVisitReports: mergeRecords(
      'missed_visit_reports',
      reports.get(visitId),
      counter,
      changes,
    ),
  };
}

function hasAnyCapture(captures: VisitCaptures): boolean {
  return Object.values(captures).some((records: unknown[]) => records.length > 0);
}

/** Undefined for a visit that is not shown. Its copy only fills gaps in the snapshot. */
export function findVisitDetail(
  userId: string,
  index: PlanIndex,
  local: PlanSources,
  visitId: string,
): VisitDetail | undefined {
  const captures = mergeCaptures(index, visitId, getVisitChanges(local, visitId));
  const isUnloaded = local.unloadedVisitIds.has(visitId);
  const copy = local.visitCopies.get(visitId);
  const copiedVisit = isUnloaded || hasAnyCapture(captures) ? copy?.visit : undefined;
  const visit = index.visits.get(visitId) ?? copiedVisit;
  // A supervisor's unsent assignments are local visits too, mostly of other users.
  if (visit?.promoterId !== userId) return undefined;
  const store = index.stores.get(visit.storeId) ?? copy?.store;
  if (!store) return undefined;

  // The local store leaves only checked-out visits unloaded.
  const lastAttendanceType = isUnloaded
    ? 'check_out'
    : (findLastAttendance(captures.attendances)?.type ?? null);
  const isCancelled = visit.status === 'cancelled';
  const answeredIds = captures.responses.map((response) => response.templateId);
  return {
    visit: { ...visit, status: deriveVisitStatus({ isCancelled, lastAttendanceType }) },
    store,
    templates: listDistinct([...visit.templateIds, ...answeredIds]).flatMap(
      (templateId) => index.latestTemplates.get(templateId) ?? [],
    ),
    isOpen: lastAttendanceType === 'check_in',
    ...captures,
  };
}
