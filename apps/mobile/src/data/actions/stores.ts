import { ApiError, type Store } from '@field-visit/domain';
import { getTableChanges } from '@/sync/partitions';
import type { UserRuntime } from '../user-runtime';

/** Deletes on the server, not through the outbox, so that a refusal is known at once. */
export async function deleteStore(
  { api, localStore, refreshSnapshots }: UserRuntime,
  store: Store,
): Promise<void> {
  await api.request(`/stores/${store.id}`, { method: 'DELETE' }).catch((error: unknown) => {
    // A store whose creation was rejected exists only on this device.
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
  });
  await localStore.transact((transaction) => {
    for (const entry of getTableChanges(transaction.state, 'stores').outbox.values()) {
      if (entry.record.id === store.id) transaction.removeEntry(entry);
    }
    // Hides the store until a snapshot without it arrives.
    const counter = transaction.incrementCounter();
    transaction.putAcknowledgedChange({
      table: 'stores',
      op: 'delete',
      record: store,
      sequenceNumber: counter,
      acknowledgedAt: transaction.now.toISOString(),
      acknowledgedAtCounter: counter,
    });
  });
  void refreshSnapshots();
}
