import type { MediaItem, MediaKind, Timestamp } from '@field-visit/domain';
import {
  getRecordKey,
  type Failure,
  type LocalState,
  type OutboxEntry,
  type RecordChange,
} from './local-state';
import type { Transaction } from './local-store';
import { INITIAL_DELIVERY, scheduleRetry } from './retry-schedule';

export type Outcome =
  { type: 'acknowledged' } | { type: 'retryable' | 'rejected'; failure: Failure };

export function getMediaFileName({ id, kind }: Pick<MediaItem, 'id' | 'kind'>): string {
  return `${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`;
}

export function isFileEntry(entry: OutboxEntry): entry is OutboxEntry<'media_items'> {
  return entry.table === 'media_items' && entry.op === 'upsert';
}

export function isDeferredEntry(entry: OutboxEntry, deferredKinds: readonly MediaKind[]): boolean {
  return isFileEntry(entry) && deferredKinds.includes(entry.record.kind);
}

/** In creation order. */
export function listEntries(outbox: LocalState['outbox']): OutboxEntry[] {
  return [...outbox.values()].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function appendEntry(
  transaction: Transaction,
  change: RecordChange,
  baseUpdatedAt: Timestamp | null = null,
): void {
  const id = transaction.createId();
  transaction.put('outbox', id, {
    ...change,
    id,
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
  for (const entry of transaction.state.outbox.values()) {
    if (entry.delivery.attemptCount > 0 && shouldRequeue(entry)) {
      transaction.put('outbox', entry.id, { ...entry, delivery: INITIAL_DELIVERY });
    }
  }
}

function acknowledgeEntry(transaction: Transaction, entry: OutboxEntry): void {
  const { table, op, record, sequenceNumber } = entry;
  const recordKey = getRecordKey(entry);
  transaction.remove('outbox', entry.id);
  const latestSequenceNumber = transaction.state.acknowledged.get(recordKey)?.sequenceNumber ?? 0;
  if (sequenceNumber < latestSequenceNumber) return;
  transaction.put('acknowledged', recordKey, {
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
  for (const entry of transaction.state.outbox.values()) {
    if (entry.delivery.state !== 'rejected') continue;
    const isSuperseded = entry.sequenceNumber < (sequenceNumbers.get(getRecordKey(entry)) ?? 0);
    if (isSuperseded) transaction.remove('outbox', entry.id);
  }
}

/** Records what happened to the entries of one request. `outcomes` is in send order, by entry id. */
export function applyOutcomes(transaction: Transaction, outcomes: Map<string, Outcome>): void {
  const acknowledgedEntries: OutboxEntry[] = [];
  for (const [entryId, outcome] of outcomes) {
    // The user may have removed the entry while it was in flight.
    const entry = transaction.state.outbox.get(entryId);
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
    transaction.put('outbox', entryId, { ...entry, delivery });
  }

  if (acknowledgedEntries.length === 0) return;
  removeSupersededRejections(transaction, acknowledgedEntries);
  requeueEntries(transaction, ({ delivery }) => delivery.state === 'exhausted');
}
