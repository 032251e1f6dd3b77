import type { MediaItem, MediaKind, Timestamp } from '@field-visit/domain';
import { getRecordKey, type Failure, type OutboxEntry, type RecordChange } from './local-state';
import { findCurrentEntry, getPartition, listEntries } from './partitions';
import { INITIAL_DELIVERY, scheduleRetry } from './retry-schedule';
import type { Transaction } from './transaction';

export type Outcome =
  { type: 'acknowledged' } | { type: 'retryable' | 'rejected'; failure: Failure };

export type Outcomes = Map<OutboxEntry, Outcome>;

export function getMediaFileName({ id, kind }: Pick<MediaItem, 'id' | 'kind'>): string {
  return `${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`;
}

export function isFileEntry(entry: OutboxEntry): entry is OutboxEntry<'media_items'> {
  return entry.table === 'media_items' && entry.op === 'upsert';
}

export function isDeferredEntry(entry: OutboxEntry, deferredKinds: readonly MediaKind[]): boolean {
  return isFileEntry(entry) && deferredKinds.includes(entry.record.kind);
}

export function appendEntry(
  transaction: Transaction,
  change: RecordChange,
  baseUpdatedAt: Timestamp | null = null,
): void {
  transaction.putEntry({
    ...change,
    id: transaction.createId(),
    sequenceNumber: transaction.incrementCounter(),
    createdAt: transaction.now.toISOString(),
    baseUpdatedAt,
    delivery: INITIAL_DELIVERY,
  });
}

/** Gives the matching entries their full set of attempts, starting now. */
export function requeueEntries(
  transaction: Transaction,
  shouldRequeue: (entry: OutboxEntry) => boolean,
): void {
  for (const entry of listEntries(transaction.state)) {
    if (entry.delivery.attemptCount > 0 && shouldRequeue(entry)) {
      transaction.putEntry({ ...entry, delivery: INITIAL_DELIVERY });
    }
  }
}

function acknowledgeEntry(transaction: Transaction, entry: OutboxEntry): void {
  const { table, op, record, sequenceNumber } = entry;
  const recordKey = getRecordKey(entry);
  const { acknowledged } = getPartition(transaction.state, entry);
  transaction.removeEntry(entry);
  if (sequenceNumber < (acknowledged.get(recordKey)?.sequenceNumber ?? 0)) return;
  transaction.putAcknowledgedChange({
    ...({ table, op, record } as RecordChange),
    sequenceNumber,
    acknowledgedAt: transaction.now.toISOString(),
    acknowledgedAtCounter: transaction.incrementCounter(),
  });
}

function removeSupersededRejections(transaction: Transaction, acknowledgedEntries: OutboxEntry[]) {
  const sequenceNumbers = new Map(
    acknowledgedEntries.map((entry) => [getRecordKey(entry), entry.sequenceNumber]),
  );
  for (const entry of listEntries(transaction.state)) {
    if (entry.delivery.state !== 'rejected') continue;
    const isSuperseded = entry.sequenceNumber < (sequenceNumbers.get(getRecordKey(entry)) ?? 0);
    if (isSuperseded) transaction.removeEntry(entry);
  }
}

/** Records what happened to the entries of one request. `outcomes` is in send order. */
export function applyOutcomes(transaction: Transaction, outcomes: Outcomes): void {
  const acknowledgedEntries: OutboxEntry[] = [];
  for (const [sentEntry, outcome] of outcomes) {
    // The user may have removed the entry while it was in flight.
    const entry = findCurrentEntry(transaction.state, sentEntry);
    if (!entry) continue;
    if (outcome.type === 'acknowledged') {
      acknowledgeEntry(transaction, entry);
      acknowledgedEntries.push(entry);
      continue;
    }
    const attemptCount = entry.delivery.attemptCount + 1;
    const delivery =
      outcome.type === 'rejected'
        ? ({ state: 'rejected', attemptCount, failure: outcome.failure } as const)
        : scheduleRetry(attemptCount, outcome.failure, transaction.now);
    transaction.putEntry({ ...entry, delivery });
  }

  if (acknowledgedEntries.length === 0) return;
  removeSupersededRejections(transaction, acknowledgedEntries);
  requeueEntries(transaction, ({ delivery }) => delivery.state === 'exhausted');
}
