import type { WebSocket } from '@fastify/websocket';
import { groupBy, listDistinct, SOCKET_CLOSE_CODES, type SocketMessage } from '@field-visit/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Actor } from '../authorization/authentication';
import type { Database } from '../database/connection';
import { startDatabaseListener } from './database-listener';
import { getNotificationsById, listActiveSessionIds } from './queries';

const MAX_BUFFERED_BYTES = 256 * 1024;

interface Subscriber {
  socket: WebSocket;
  actor: Actor;
}

/** The payload of the trigger `publish_notification`. */
interface PublishedNotification {
  id: string;
  userId: string;
}

export type SocketHub = Awaited<ReturnType<typeof startSocketHub>>;

/** Drops a client that has stopped reading, so that its backlog cannot fill the memory. */
export function sendMessage(socket: WebSocket, message: SocketMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Delivers the notifications that any process commits to the sockets that this one holds. */
export async function startSocketHub(
  database: Database,
  databaseUrl: string,
  logger: FastifyBaseLogger,
) {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();
  let pendingNotifications: PublishedNotification[] = [];
  let lastTask = Promise.resolve();

  /** Tasks run one at a time, which keeps the commit order and uses one pooled connection. */
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task);
  }

  /** Passes `send` the subscribers of `userIds` whose session is active, and closes the others. */
  async function checkSubscribers(
    userIds: string[],
    send?: (activeSubscribers: Subscriber[]) => unknown,
  ): Promise<void> {
    const subscribers = userIds.flatMap((userId) => [...(subscribersByUserId.get(userId) ?? [])]);
    if (subscribers.length === 0) return;
    try {
      const sessionIds = subscribers.map(({ actor }) => actor.sessionId);
      const activeIds = new Set(await listActiveSessionIds(database, sessionIds));
      const isActive = ({ actor }: Subscriber) => activeIds.has(actor.sessionId);
      for (const { socket } of subscribers.filter((subscriber) => !isActive(subscriber))) {
        socket.close(SOCKET_CLOSE_CODES.unauthorized, 'unauthorized');
      }
      await send?.(subscribers.filter(isActive));
    } catch (error) {
      logger.warn(`A socket delivery failed: ${String(error)}`);
      // The clients reconnect, and download what they missed.
      for (const { socket } of subscribers) socket.close(SOCKET_CLOSE_CODES.unavailable);
    }
  }

  /** Two queries deliver everything that was published during the previous task. */
  function deliverPendingNotifications(): Promise<void> {
    const batch = pendingNotifications;
    pendingNotifications = [];
    const userIds = listDistinct(batch.map(({ userId }) => userId));
    return checkSubscribers(userIds, async (subscribers) => {
      const notificationsById = await getNotificationsById(
        database,
        batch.map(({ id }) => id),
      );
      const recipientsByUserId = groupBy(subscribers, ({ actor }) => actor.id);
      for (const { id, userId } of batch) {
        const notification = notificationsById.get(id);
        if (!notification) continue;
        for (const { socket } of recipientsByUserId.get(userId) ?? [])
          sendMessage(socket, notification);
      }
    });
  }

  function receiveNotification(payload: string): void {
    const notification = JSON.parse(payload) as PublishedNotification;
    if (!subscribersByUserId.has(notification.userId)) return;
    if (pendingNotifications.length === 0) enqueueTask(deliverPendingNotifications);
    pendingNotifications.push(notification);
  }

  function requestCatchUp(): Promise<void> {
    return checkSubscribers([...subscribersByUserId.keys()], (subscribers) => {
      for (const { socket } of subscribers) sendMessage(socket, { type: 'catch_up' });
    });
  }

  const stopListener = await startDatabaseListener({
    databaseUrl,
    logger,
    handlers: {
      notifications: receiveNotification,
      access_changes: (userId) => enqueueTask(() => checkSubscribers([userId])),
    },
    onReconnect: () => enqueueTask(requestCatchUp),
  });

  return {
    addSubscriber(subscriber: Subscriber): void {
      const { socket, actor } = subscriber;
      // A socket that closed while it was being authenticated emits no further event.
      if (socket.readyState !== socket.OPEN) return;
      const userSubscribers = subscribersByUserId.get(actor.id) ?? new Set();
      subscribersByUserId.set(actor.id, userSubscribers.add(subscriber));
      socket.once('close', () => {
        userSubscribers.delete(subscriber);
        if (userSubscribers.size === 0) subscribersByUserId.delete(actor.id);
      });
    },

    async stop(): Promise<void> {
      await stopListener();
      await lastTask;
    },
  };
}
