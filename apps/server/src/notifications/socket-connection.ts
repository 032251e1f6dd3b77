import type { WebSocket } from '@fastify/websocket';
import {
  ApiError,
  parseInput,
  SOCKET_CLOSE_CODES,
  socketCredentialsSchema,
} from '@field-visit/domain';
import type { FastifyRequest } from 'fastify';
import type { Authenticator } from '../authorization/authentication';
import type { Database } from '../database/connection';
import { toApiError } from '../http/error-handler';
import { savePushToken } from './queries';
import { sendMessage, type SocketHub } from './socket-hub';

export const AUTHENTICATION_TIMEOUT_MS = 10_000;
export const PING_INTERVAL_MS = 30_000;

function parseCredentials(text: string) {
  try {
    return parseInput(socketCredentialsSchema, JSON.parse(text));
  } catch {
    throw new ApiError('invalid_request', 'The first message must be { accessToken, deviceId }');
  }
}

function getCloseCode({ code, status }: ApiError): number {
  if (code === 'invalid_request') return SOCKET_CLOSE_CODES.invalidMessage;
  return status >= 500 ? SOCKET_CLOSE_CODES.unavailable : SOCKET_CLOSE_CODES.unauthorized;
}

/** Drops the socket when a protocol ping has had no pong by the time of the next one. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

/** The first message authenticates. Every later one is the client's heartbeat. */
export function handleConnection(
  {
    database,
    hub,
    requireActor,
  }: { database: Database; hub: SocketHub; requireActor: Authenticator },
  socket: WebSocket,
  request: FastifyRequest,
): void {
  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.authenticationTimeout),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(authenticationTimer));
  startHeartbeat(socket);

  async function subscribeSocket(firstMessage: string): Promise<void> {
    // Unread messages stay in the kernel's buffer while the database is queried.
    socket.pause();
    try {
      const { accessToken, deviceId } = parseCredentials(firstMessage);
      const actor = await requireActor(accessToken);
      await savePushToken(database, actor, deviceId ?? '');
      hub.addSubscriber({ socket, actor });
    } catch (error) {
      const apiError = toApiError(error, request.log);
      socket.close(getCloseCode(apiError), apiError.code);
    }
    socket.resume();
  }

  socket.once('message', (firstMessage: Buffer) => {
    clearTimeout(authenticationTimer);
    const subscription = subscribeSocket(firstMessage.toString());
    // A pong follows the subscription, so the first one tells the client when to catch up.
    socket.on('message', () => void subscription.then(() => sendMessage(socket, { type: 'pong' })));
  });
}
