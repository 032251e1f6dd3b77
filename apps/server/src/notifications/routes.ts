import websocketPlugin from '@fastify/websocket';
import { MAX_SOCKET_MESSAGE_BYTES } from '@field-visit/domain';
import { createAuthenticator } from '../authorization/authentication';
import type { Dependencies } from '../dependencies';
import { sendSnapshot } from '../http/snapshot';
import type { Server } from '../http/validation';
import { listNotifications } from './queries';
import { handleConnection } from './socket-connection';
import { startSocketHub } from './socket-hub';

export function registerNotificationRoutes(server: Server, { database }: Dependencies): void {
  server.get('/notifications', async ({ user }, reply) =>
    sendSnapshot(reply, { notifications: await listNotifications(database, user.id) }),
  );
}

/** Outside the authenticated scope: a token in the URL would reach the logs of every proxy. */
export async function registerNotificationSocket(
  server: Server,
  { config, database }: Dependencies,
): Promise<void> {
  await server.register(websocketPlugin, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // ws has already sent the close code that describes a protocol error.
    errorHandler: ({ message }, _socket, { log }) => log.info(`Socket error: ${message}`),
    // The default waits for each client's reply, which a phone without signal never sends.
    preClose() {
      for (const socket of server.websocketServer.clients) socket.terminate();
      return Promise.resolve();
    },
  });
  const hub = await startSocketHub(database, config.databaseUrl, server.log);
  const requireActor = createAuthenticator(database, server.jwt);
  server.addHook('preClose', hub.stop);
  server.get('/notifications/socket', { websocket: true }, (socket, request) =>
    handleConnection({ database, hub, requireActor }, socket, request),
  );
}
