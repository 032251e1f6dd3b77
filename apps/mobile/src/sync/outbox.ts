import type { MediaItem, MediaKind, Timestamp } from '@field-visit/domain';
import type { OutboxEntry, RecordChange } from './local-state';
import { listEntries } from './partitions';
import { INITIAL_DELIVERY } from './retry-schedule';
import type { Transaction } from './transaction';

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
