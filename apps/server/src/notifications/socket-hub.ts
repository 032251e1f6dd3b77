import type { WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE_CODES, type SocketMessage } from '@field-visit/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Actor } from '../authorization/authentication';
import type { Database } from '../database/connection';
import { startDatabaseListener } from './database-listener';
import { getNotification, listActiveSessionIds } from './queries';

const MAX_BUFFERED_BYTES = 256 * 1024;

interface Subscriber {
  socket: WebSocket;
  actor: Actor;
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
  const subscribers = new Set<Subscriber>();
  let lastTask = Promise.resolve();

  /**
   * Runs `task` for each recipient whose session is active, and closes the other sockets.
   * Calls run one at a time, which keeps the commit order and uses one pooled connection.
   */
  function enqueueTask(recipients: Subscriber[], task?: (socket: WebSocket) => unknown): void {
    if (recipients.length === 0) return;
    lastTask = lastTask
      .then(async () => {
        const sessionIds = recipients.map(({ actor }) => actor.sessionId);
        const activeIds = new Set(await listActiveSessionIds(database, sessionIds));
        for (const { socket, actor } of recipients) {
          if (activeIds.has(actor.sessionId)) await task?.(socket);
          else socket.close(SOCKET_CLOSE_CODES.unauthorized, 'unauthorized');
        }
      })
      .catch((error: unknown) => {
        logger.warn(`A socket delivery failed: ${String(error)}`);
        // The clients reconnect, and download what they missed.
        for (const { socket } of recipients) socket.close(SOCKET_CLOSE_CODES.unavailable);
      });
  }

  function listUserSubscribers(userId: string): Subscriber[] {
    return [...subscribers].filter(({ actor }) => actor.id === userId);
  }

  function deliverNotification(payload: string): void {
    const { id, userId } = JSON.parse(payload) as { id: string; userId: string };
    enqueueTask(listUserSubscribers(userId), async (socket) =>
      sendMessage(socket, await getNotification(database, id)),
    );
  }

  const stopListener = await startDatabaseListener({
    databaseUrl,
    logger,
    handlers: {
      notifications: deliverNotification,
      access_changes: (userId) => enqueueTask(listUserSubscribers(userId)),
    },
    onReconnect: () =>
      enqueueTask([...subscribers], (socket) => sendMessage(socket, { type: 'catch_up' })),
  });

  return {
    addSubscriber(subscriber: Subscriber): void {
      // A socket that closed while it was being authenticated emits no further event.
      if (subscriber.socket.readyState !== subscriber.socket.OPEN) return;
      subscribers.add(subscriber);
      subscriber.socket.once('close', () => subscribers.delete(subscriber));
    },

    async stop(): Promise<void> {
      await stopListener();
      await lastTask;
    },
  };
}
