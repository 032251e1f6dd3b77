import type { LocalState, OutboxEntry } from '@/sync/local-state';
import { getMediaFileName, isFileEntry } from '@/sync/outbox';
import { findCurrentEntry, getVisitChanges } from '@/sync/partitions';
import type { UserRuntime } from '../user-runtime';

/** The captures that were rejected because the visit that `entry` creates was. */
export function listDependentEntries(state: LocalState, entry: OutboxEntry): OutboxEntry[] {
  if (entry.table !== 'visits') return [];
  return [...getVisitChanges(state, entry.record.id).outbox.values()].filter(
    ({ delivery }) => delivery.failure?.code === 'visit_rejected',
  );
}

/** Permanently drops an entry, its dependent entries and their files, if it is still rejected. */
export async function discardRejectedEntry(
  { services, localStore }: Pick<UserRuntime, 'services' | 'localStore'>,
  entry: OutboxEntry,
): Promise<void> {
  const discardedEntries = await localStore.transact((transaction) => {
    if (findCurrentEntry(transaction.state, entry)?.delivery.state !== 'rejected') return [];
    const entries = [entry, ...listDependentEntries(transaction.state, entry)];
    entries.forEach(transaction.removeEntry);
    return entries;
  });
  for (const { record } of discardedEntries.filter(isFileEntry)) {
    await services.files.deleteFile(getMediaFileName(record));
  }
}
