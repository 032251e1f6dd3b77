import type { SyncTable } from '@field-visit/domain';
import {
  findVisitId,
  type LocalChanges,
  type LocalState,
  type OutboxEntry,
  type RecordChange,
} from './local-state';

type Partitions = LocalState['partitions'];
type PartitionedState = Pick<LocalState, 'partitions'>;

const NO_CHANGES: LocalChanges = { outbox: new Map(), acknowledged: new Map() };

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

/** `partitions` with those of `replacements`. A partition that is left empty is removed. */
export function replacePartitions(partitions: Partitions, replacements: Partitions): Partitions {
  if (replacements.size === 0) return partitions;
  const nextPartitions = new Map(partitions);
  for (const [key, changes] of replacements) {
    if (changes.outbox.size + changes.acknowledged.size === 0) nextPartitions.delete(key);
    else nextPartitions.set(key, changes);
  }
  return nextPartitions;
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
