import type { MediaItem, Plan } from '@field-visit/domain';
import { findVisitId, type AcknowledgedChange, type LocalState } from './local-state';
import { listEntries } from './partitions';
import type { Snapshot } from './snapshot-store';
import type { Transaction } from './transaction';

const PLAN_EDIT_RETENTION_MS = 30 * 24 * 60 * 60_000;

function listAcknowledgedChanges({ partitions }: LocalState): AcknowledgedChange[] {
  return [...partitions.values()].flatMap(({ acknowledged }) => [...acknowledged.values()]);
}

function listVisitIdsInUse(state: LocalState, plan: Snapshot<Plan>): Set<string | undefined> {
  const changesAfterPlan = listAcknowledgedChanges(state).filter(
    (change) => change.acknowledgedAtCounter > plan.requestedAtCounter,
  );
  return new Set([
    // The plan contains every visit in its date range, and every open one.
    ...plan.body.visits.map((visit) => visit.id),
    ...[...listEntries(state), ...changesAfterPlan].map((change) =>
      // An unplanned visit that the plan does not contain yet reads its store from its copy.
      change.table === 'visits' ? change.record.id : findVisitId(change),
    ),
    ...[...state.drafts.values()].map((draft) => draft.visitId),
  ]);
}

/**
 * Removes each visit that has left the plan and has no entry and no draft, with all its records.
 * Returns the media items whose files can be deleted once the transaction is durable.
 */
export function pruneLocalData(transaction: Transaction, plan: Snapshot<Plan>): MediaItem[] {
  const { state, now } = transaction;
  const visitIdsInUse = listVisitIdsInUse(state, plan);
  const templateIdsInUse = new Set([...state.drafts.values()].map((draft) => draft.templateId));
  const prunedMediaItems: MediaItem[] = [];

  for (const [visitId, { visit }] of state.visitCopies) {
    if (!visitIdsInUse.has(visitId)) transaction.remove('visitCopies', visitId);
    else for (const templateId of visit.templateIds) templateIdsInUse.add(templateId);
  }
  for (const change of listAcknowledgedChanges(state)) {
    const visitId = findVisitId(change);
    const isInUse = visitId
      ? visitIdsInUse.has(visitId)
      : now.getTime() - Date.parse(change.acknowledgedAt) < PLAN_EDIT_RETENTION_MS;
    if (isInUse) continue;
    transaction.removeAcknowledgedChange(change);
    if (change.table === 'media_items') prunedMediaItems.push(change.record);
  }
  // The plan omits a template that was removed from a visit, even if it has been answered.
  for (const change of [...listEntries(state), ...listAcknowledgedChanges(state)]) {
    if (change.table !== 'survey_responses' || !visitIdsInUse.has(change.record.visitId)) continue;
    templateIdsInUse.add(change.record.templateId);
  }
  for (const [key, template] of state.templateCopies) {
    if (!templateIdsInUse.has(template.id)) transaction.remove('templateCopies', key);
  }
  return prunedMediaItems;
}
