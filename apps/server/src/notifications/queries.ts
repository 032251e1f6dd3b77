import {
  MAX_LISTED_NOTIFICATION_COUNT,
  type NotificationContent,
  type NotificationType,
  type UserNotification,
} from '@field-visit/domain';
import { sql, type Selectable } from 'kysely';
import type { Actor } from '../authorization/authentication';
import type { Database } from '../database/connection';
import { anyOf, toJsonb } from '../database/expressions';
import type { Tables } from '../database/tables';

const NOW = sql<string>`now()`;

const TITLES: Record<NotificationType, string> = {
  new_assignment: 'New assignment',
  plan_changed: 'Plan updated',
  zero_sales: 'Zero sales',
  reassignment_refused: 'Visit not reassigned',
};

function toNotification(row: Selectable<Tables['notifications']>): UserNotification {
  const { id, type, data, createdAt, readAt } = row;
  return { id, type, title: TITLES[type], data, createdAt, readAt } as UserNotification;
}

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

export async function getNotificationsById(database: Database, ids: string[]) {
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(rows.map((row) => [row.id, toNotification(row)]));
}

/** Newest first. */
export async function listNotifications(database: Database, userId: string) {
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(MAX_LISTED_NOTIFICATION_COUNT)
    .execute();
  return rows.map(toNotification);
}

export async function savePushToken(database: Database, actor: Actor, deviceId: string) {
  await database
    .insertInto('pushTokens')
    .values({ sessionId: actor.sessionId, userId: actor.id, deviceId })
    .onConflict((conflict) =>
      conflict.column('sessionId').doUpdateSet({ deviceId, lastConnectedAt: NOW }),
    )
    .execute();
}

/** Those of `sessionIds` that have not ended or expired, and whose user is not disabled. */
export async function listActiveSessionIds(database: Database, sessionIds: string[]) {
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where('sessions.id', '=', anyOf(sessionIds))
    .where('sessions.expiresAt', '>', NOW)
    .where('users.active', '=', true)
    .execute();
  return sessions.map((session) => session.id);
}
