import type { UserNotification } from '@field-visit/domain';
import type { SnapshotResource } from '@/sync/snapshot-store';
import { useMergedRecords, useSnapshot } from './use-snapshot';

export const NOTIFICATIONS_RESOURCE: SnapshotResource<{ notifications: UserNotification[] }> = {
  key: 'notifications',
  getPath: () => '/notifications',
  expectedField: 'notifications',
  retention: 'permanent',
};

/** The user's latest notifications, newest first. */
export function useNotifications() {
  const query = useSnapshot(NOTIFICATIONS_RESOURCE);
  const { snapshot } = query;
  const records = useMergedRecords('notifications', snapshot, snapshot?.body.notifications);
  const notifications = [...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const unreadNotifications = notifications.filter(({ readAt }) => readAt === null);
  return { query, notifications, unreadNotifications };
}
