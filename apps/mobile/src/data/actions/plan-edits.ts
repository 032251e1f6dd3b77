import type { Timestamp } from '@field-visit/domain';
import type { RecordChange } from '@/sync/local-state';
import type { LocalStore } from '@/sync/local-store';
import { appendEntry } from '@/sync/outbox';

export type PlanEdit = RecordChange & {
  /** The `updatedAt` of the version that the user started from. Null for a new record. */
  baseUpdatedAt: Timestamp | null;
};

/** Queues the edits together: after a failure, none of them is saved. */
export function savePlanEdits(localStore: LocalStore, edits: PlanEdit[]): Promise<void> {
  return localStore.transact((transaction) => {
    for (const { baseUpdatedAt, ...change } of edits)
      appendEntry(transaction, change, baseUpdatedAt);
  });
}
