import type { Services } from '@/services/services';
import {
  getAcknowledgedChangeName,
  getEntryName,
  getItemName,
  type Documents,
} from './local-documents';
import {
  isFailedEntry,
  type AcknowledgedChange,
  type CollectionItems,
  type CollectionName,
  type Counters,
  type LocalState,
  type OutboxEntry,
} from './local-state';
import { findCurrentEntry } from './partitions';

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

/** Runs `update`, and returns the documents and counters that it asks to write. */
export function collectWrites<Result>(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  state: LocalState,
  update: (transaction: Transaction) => Result,
): { result: Result; documents: Documents; counters: Counters } {
  const { counter, lastSequenceNumber, unsentCount, failedCount } = state;
  const counters = { counter, lastSequenceNumber, unsentCount, failedCount };
  const documents = new Map<string, unknown>();

  function countEntry(entry: OutboxEntry | undefined, increment: 1 | -1): void {
    if (!entry) return;
    counters.unsentCount += increment;
    if (isFailedEntry(entry)) counters.failedCount += increment;
  }

  function replaceEntry(entry: OutboxEntry, replacement: OutboxEntry | undefined): void {
    const name = getEntryName(entry);
    const replacedEntry = documents.has(name)
      ? (documents.get(name) as OutboxEntry | undefined)
      : findCurrentEntry(state, entry);
    countEntry(replacedEntry, -1);
    countEntry(replacement, 1);
    counters.lastSequenceNumber = Math.max(counters.lastSequenceNumber, entry.sequenceNumber);
    documents.set(name, replacement);
  }

  const result = update({
    state,
    now: clock.getNow(),
    createId,
    incrementCounter: () => ++counters.counter,
    put: (name, key, item) => documents.set(getItemName(name, key), item),
    remove: (name, key) => documents.set(getItemName(name, key), undefined),
    putEntry: (entry) => replaceEntry(entry, entry),
    removeEntry: (entry) => replaceEntry(entry, undefined),
    putAcknowledgedChange: (change) => documents.set(getAcknowledgedChangeName(change), change),
    removeAcknowledgedChange: (change) =>
      documents.set(getAcknowledgedChangeName(change), undefined),
  });
  return { result, documents, counters };
}
