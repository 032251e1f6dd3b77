import {
  groupBy,
  listDistinct,
  type NotificationContent,
  type Visit,
  type VisitChangeKind,
} from '@field-visit/domain';
import type { Database } from '../database/connection';
import { anyOf } from '../database/expressions';
import { insertNotifications } from './queries';

export interface VisitChange {
  kind: VisitChangeKind;
  /** The visit after the change. */
  visit: Pick<Visit, 'id' | 'promoterId' | 'storeId' | 'planDate' | 'plannedTime'>;
}

/** Reduces each visit's changes to their net effect: one added and then cancelled has none. */
function listNetChanges(changes: readonly VisitChange[]): VisitChange[] {
  const changesByVisitId = new Map<string, VisitChange>();
  for (const { kind, visit } of changes) {
    const isNewVisit = changesByVisitId.get(visit.id)?.kind === 'added';
    if (isNewVisit && kind === 'cancelled') changesByVisitId.delete(visit.id);
    else changesByVisitId.set(visit.id, { kind: isNewVisit ? 'added' : kind, visit });
  }
  return [...changesByVisitId.values()];
}

/** Visits without a time sort last in their day. */
function buildSortKey({ visit }: VisitChange): string {
  return `${visit.planDate} ${visit.plannedTime ?? '24:00'}`;
}

async function loadStoreNames(database: Database, changes: readonly VisitChange[]) {
  const stores = await database
    .selectFrom('stores')
    .select(['id', 'name'])
    .where('id', '=', anyOf(listDistinct(changes.map(({ visit }) => visit.storeId))))
    .execute();
  return new Map(stores.map((store) => [store.id, store.name]));
}

function buildPlanNotification(
  changes: VisitChange[],
  storeNames: Map<string, string>,
): NotificationContent {
  const { visit } = changes.reduce((earliest, change) =>
    buildSortKey(change) < buildSortKey(earliest) ? change : earliest,
  );
  const countChanges = (kind: VisitChangeKind) =>
    changes.filter((change) => change.kind === kind).length;
  return {
    type: countChanges('added') === changes.length ? 'new_assignment' : 'plan_changed',
    data: {
      visitId: visit.id,
      storeName: storeNames.get(visit.storeId) ?? '',
      planDate: visit.planDate,
      plannedTime: visit.plannedTime,
      addedCount: countChanges('added'),
      updatedCount: countChanges('updated'),
      cancelledCount: countChanges('cancelled'),
    },
  };
}

/**
 * Inserts one notification for each promoter whose plan `changes` affects, other than `actorId`.
 * Call it once, at the end of the transaction that made the changes.
 */
export async function notifyVisitChanges(
  transaction: Database,
  actorId: string | null,
  changes: readonly VisitChange[],
): Promise<void> {
  const netChanges = listNetChanges(changes).filter(({ visit }) => visit.promoterId !== actorId);
  if (netChanges.length === 0) return;

  const storeNames = await loadStoreNames(transaction, netChanges);
  const changesByPromoterId = groupBy(netChanges, ({ visit }) => visit.promoterId);
  await insertNotifications(
    transaction,
    [...changesByPromoterId].map(([userId, promoterChanges]) => ({
      userId,
      ...buildPlanNotification(promoterChanges, storeNames),
    })),
  );
}
