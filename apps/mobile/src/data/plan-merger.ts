import { listDistinct, type Plan } from '@field-visit/domain';
import { getTableChanges } from '@/sync/partitions';
import type { Snapshot } from '@/sync/snapshot-store';
import { compareVisits, type PlanSources, type PlanView, type VisitDetail } from './plan';
import { buildPlanIndex, findVisitDetail, type PlanIndex } from './visit-detail';

interface MergeInputs {
  snapshot: Snapshot<Plan> | null;
  local: PlanSources;
}

interface MergeResult extends MergeInputs {
  index: PlanIndex;
  visits: VisitDetail[];
}

/** The keys that were added, removed or given another value. */
function listChangedKeys(
  previous: ReadonlyMap<string, unknown>,
  next: ReadonlyMap<string, unknown>,
): string[] {
  if (previous === next) return [];
  const changedKeys: string[] = [];
  let addedCount = 0;
  next.forEach((value, key) => {
    const previousValue = previous.get(key);
    if (previousValue !== value) changedKeys.push(key);
    if (previousValue === undefined) addedCount += 1;
  });
  const hasRemovals = next.size < previous.size + addedCount;
  if (hasRemovals) changedKeys.push(...[...previous.keys()].filter((key) => !next.has(key)));
  return changedKeys;
}

function haveSameSharedInputs(previous: MergeInputs, next: MergeInputs): boolean {
  return (
    previous.snapshot === next.snapshot &&
    previous.local.templateCopies === next.local.templateCopies &&
    previous.local.unloadedVisitIds === next.local.unloadedVisitIds &&
    getTableChanges(previous.local, 'visits') === getTableChanges(next.local, 'visits')
  );
}

function sortDetails(details: VisitDetail[]): VisitDetail[] {
  return details.sort((first, second) => compareVisits(first.visit, second.visit));
}

function mergeAllVisits(userId: string, { snapshot, local }: MergeInputs): MergeResult {
  const index = buildPlanIndex(snapshot, local);
  const visits = listDistinct([...index.visits.keys(), ...local.visitCopies.keys()]).flatMap(
    (visitId) => findVisitDetail(userId, index, local, visitId) ?? [],
  );
  return { snapshot, local, index, visits: sortDetails(visits) };
}

function mergeChangedVisits(userId: string, previous: MergeResult, local: PlanSources) {
  // A table's partition key matches no visit, so it yields no detail.
  const changedIds = new Set([
    ...listChangedKeys(previous.local.partitions, local.partitions),
    ...listChangedKeys(previous.local.visitCopies, local.visitCopies),
  ]);
  const visits = [
    ...previous.visits.filter(({ visit }) => !changedIds.has(visit.id)),
    ...[...changedIds].flatMap((id) => findVisitDetail(userId, previous.index, local, id) ?? []),
  ];
  return { ...previous, local, visits: sortDetails(visits) };
}

/**
 * Returns a function that merges the plan snapshot with local data. Its result depends on its
 * arguments alone, but it reuses each `VisitDetail` whose inputs are those of the previous call.
 */
export function createPlanMerger(userId: string) {
  let result: MergeResult | undefined;
  return function mergePlan(snapshot: Snapshot<Plan> | null, local: PlanSources): PlanView {
    const inputs = { snapshot, local };
    result =
      result && haveSameSharedInputs(result, inputs)
        ? mergeChangedVisits(userId, result, local)
        : mergeAllVisits(userId, inputs);
    return {
      visits: result.visits,
      templateVersions: result.index.templateVersions,
      previousAnswers: snapshot?.body.previousAnswers ?? [],
    };
  };
}
