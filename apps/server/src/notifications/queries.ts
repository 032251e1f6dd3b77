import type { NotificationContent } from '@field-visit/domain';
import type { Database } from '../database/connection';
import { toJsonb } from '../database/expressions';

/** The trigger `publish_notification` delivers each row when the transaction commits. */
export async function insertNotifications(
  transaction: Database,
  notifications: (NotificationContent & { userId: string })[],
): Promise<void> {
  await transaction
    .insertInto('notifications')
    .values(notifications.map(({ userId, type, data }) => ({ userId, type, data: toJsonb(data) })))
    .execute();
}
