import type { SyncTable } from '@field-visit/domain';
import {
  findVisitId,
  type LocalChanges,
  type LocalState,
  type OutboxEntry,
  type RecordChange,
} from './local-state';

type PartitionedState = Pick<LocalState, 'partitions'>;

export const NO_CHANGES: LocalChanges = { outbox: new Map(), acknowledged: new Map() };

/** A capture belongs to its visit's partition, and any other change to its table's. */
export function getPartitionKey(change: RecordChange): string {
  return findVisitId(change) ?? change.table;
}

export function getVisitChanges({ partitions }: PartitionedState, visitId: string): LocalChanges {
  return partitions.get(visitId) ?? NO_CHANGES;
}

/** `table` must not be a capture table, because captures are partitioned by visit. */
export function getTableChanges({ partitions }: PartitionedState, table: SyncTable): LocalChanges {
  return partitions.get(table) ?? NO_CHANGES;
}

/** The partition that holds every change to the record of `change`. */
export function getPartition({ partitions }: PartitionedState, change: RecordChange): LocalChanges {
  return partitions.get(getPartitionKey(change)) ?? NO_CHANGES;
}

/** `entry` with its current delivery, or undefined if it has left the outbox. */
export function findCurrentEntry(state: PartitionedState, entry: OutboxEntry) {
  return getPartition(state, entry).outbox.get(entry.id);
}

/** The entries of all partitions, in creation order. */
export function listEntries({ partitions }: PartitionedState): OutboxEntry[] {
  return [...partitions.values()]
    .flatMap(({ outbox }) => [...outbox.values()])
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}
