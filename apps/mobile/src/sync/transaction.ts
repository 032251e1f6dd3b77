import type { Services } from '@/services/services';
import {
  applyItemDocuments,
  buildChangesDocuments,
  getChangesName,
  getItemName,
  type Documents,
} from './local-documents';
import {
  getRecordKey,
  isFailedEntry,
  type AcknowledgedChange,
  type CollectionItems,
  type CollectionName,
  type Counters,
  type LocalState,
  type OutboxEntry,
  type RecordChange,
} from './local-state';
import { getPartition, getPartitionKey, replacePartitions } from './partitions';

export interface Transaction {
  /** The state when the transaction began. It does not reflect this transaction's own writes. */
  state: LocalState;
  now: Date;
  createId: () => string;
  incrementCounter: () => number;
  put: <Name extends CollectionName>(name: Name, key: string, item: CollectionItems[Name]) => void;
  remove: (name: CollectionName, key: string) => void;
  putEntry: (entry: OutboxEntry) => void;
  removeEntry: (entry: OutboxEntry) => void;
  putAcknowledgedChange: (change: AcknowledgedChange) => void;
  removeAcknowledgedChange: (change: AcknowledgedChange) => void;
}

interface PreparedTransaction<Result> {
  result: Result;
  /** What to store. Empty if the transaction wrote nothing. */
  documents: Documents;
  counters: Counters;
  /** The state once `documents` and `counters` are stored. */
  nextState: LocalState;
}

interface MutablePartition {
  outbox: Map<string, OutboxEntry>;
  acknowledged: Map<string, AcknowledgedChange>;
}

/** Runs `update` without changing `state` or the disk. */
export function prepareTransaction<Result>(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  state: LocalState,
  update: (transaction: Transaction) => Result,
): PreparedTransaction<Result> {
  const { counter, lastSequenceNumber, unsentCount, failedCount } = state;
  const counters = { counter, lastSequenceNumber, unsentCount, failedCount };
  const itemDocuments = new Map<string, unknown>();
  const changedPartitions = new Map<string, MutablePartition>();
  const changedNames = new Set<string>();

  /** Copies the partition of `change` on its first use, and marks its document as changed. */
  function editPartition(change: RecordChange): MutablePartition {
    const key = getPartitionKey(change);
    const { outbox, acknowledged } = getPartition(state, change);
    const partition = changedPartitions.get(key) ?? {
      outbox: new Map(outbox),
      acknowledged: new Map(acknowledged),
    };
    changedPartitions.set(key, partition);
    changedNames.add(getChangesName(change));
    return partition;
  }

  function removeEntry(entry: OutboxEntry): void {
    const { outbox } = editPartition(entry);
    const currentEntry = outbox.get(entry.id);
    if (!currentEntry) return;
    outbox.delete(entry.id);
    counters.unsentCount -= 1;
    if (isFailedEntry(currentEntry)) counters.failedCount -= 1;
  }

  function putEntry(entry: OutboxEntry): void {
    removeEntry(entry);
    editPartition(entry).outbox.set(entry.id, entry);
    counters.unsentCount += 1;
    if (isFailedEntry(entry)) counters.failedCount += 1;
    counters.lastSequenceNumber = Math.max(counters.lastSequenceNumber, entry.sequenceNumber);
  }

  const result = update({
    state,
    now: clock.getNow(),
    createId,
    incrementCounter: () => ++counters.counter,
    put: (name, key, item) => itemDocuments.set(getItemName(name, key), item),
    remove: (name, key) => itemDocuments.set(getItemName(name, key), undefined),
    putEntry,
    removeEntry,
    putAcknowledgedChange: (change) =>
      editPartition(change).acknowledged.set(getRecordKey(change), change),
    removeAcknowledgedChange: (change) =>
      editPartition(change).acknowledged.delete(getRecordKey(change)),
  });

  const changesDocuments = buildChangesDocuments(
    [...changedPartitions.values()],
    [...changedNames],
  );
  return {
    result,
    documents: new Map([...itemDocuments, ...changesDocuments]),
    counters,
    nextState: {
      ...applyItemDocuments(state, itemDocuments),
      ...counters,
      partitions: replacePartitions(state.partitions, changedPartitions),
    },
  };
}
