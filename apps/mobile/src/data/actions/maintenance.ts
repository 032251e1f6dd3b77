import type { Plan } from '@field-visit/domain';
import type { OutboxEntry } from '@/sync/local-state';
import { getMediaFileName, isFileEntry } from '@/sync/outbox';
import { findCurrentEntry } from '@/sync/partitions';
import { pruneLocalData } from '@/sync/prune';
import type { Snapshot } from '@/sync/snapshot-store';
import type { UserRuntime } from '../user-runtime';

type MaintenanceRuntime = Pick<UserRuntime, 'services' | 'localStore'>;

export async function pruneOldVisits(
  { services, localStore }: MaintenanceRuntime,
  plan: Snapshot<Plan>,
): Promise<void> {
  const mediaItems = await localStore.transact((transaction) => pruneLocalData(transaction, plan));
  for (const item of mediaItems) await services.files.deleteFile(getMediaFileName(item));
}

/** Permanently drops an entry and its file, if the entry is still rejected. */
export async function discardRejectedEntry(
  { services, localStore }: MaintenanceRuntime,
  entry: OutboxEntry,
): Promise<void> {
  const isDiscarded = await localStore.transact((transaction) => {
    const isRejected = findCurrentEntry(transaction.state, entry)?.delivery.state === 'rejected';
    if (isRejected) transaction.removeEntry(entry);
    return isRejected;
  });
  if (isDiscarded && isFileEntry(entry)) {
    await services.files.deleteFile(getMediaFileName(entry.record));
  }
}
