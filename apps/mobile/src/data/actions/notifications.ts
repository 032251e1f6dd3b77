import type { UserNotification } from '@field-visit/domain';
import type { LocalStore } from '@/sync/local-store';
import { appendEntry } from '@/sync/outbox';

export function markNotificationsRead(
  localStore: LocalStore,
  notifications: UserNotification[],
): Promise<void> {
  return localStore.transact((transaction) => {
    for (const notification of notifications) {
      if (notification.readAt !== null) continue;
      const record = { ...notification, readAt: transaction.now.toISOString() };
      appendEntry(transaction, { table: 'notifications', op: 'upsert', record });
    }
  });
}
