import type { Plan } from '@field-visit/domain';
import { getMediaFileName } from '@/sync/outbox';
import { pruneLocalData } from '@/sync/prune';
import type { Snapshot } from '@/sync/snapshot-store';
import type { UserRuntime } from '../user-runtime';

export async function pruneOldVisits(
  { services, localStore }: Pick<UserRuntime, 'services' | 'localStore'>,
  plan: Snapshot<Plan>,
): Promise<void> {
  const mediaItems = await localStore.transact((transaction) => pruneLocalData(transaction, plan));
  for (const item of mediaItems) await services.files.deleteFile(getMediaFileName(item));
}
