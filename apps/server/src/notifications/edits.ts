import { ApiError, notificationReadSchema, parseInput } from '@field-visit/domain';
import { sql } from 'kysely';
import type { EditHandler } from '../features/edits/edit-handler';

/** Only `readAt` is written, and the first value stays. */
export const markNotificationRead: EditHandler = async ({ transaction, actor }, entry) => {
  const { id, readAt = null } = parseInput(notificationReadSchema, entry.record);
  const notification = await transaction
    .updateTable('notifications')
    .set({ readAt: sql<string>`coalesce(read_at, ${readAt}::timestamptz, now())` })
    .where('id', '=', id)
    .where('userId', '=', actor.id)
    .returning('id')
    .executeTakeFirst();
  if (!notification) throw new ApiError('not_found', `Notification ${id} was not found`);
};
