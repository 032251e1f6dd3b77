import { SOCKET_CLOSE_CODES, type SocketMessage } from '@field-visit/domain';
import type {
  NotificationChannel,
  NotificationSubscriber,
  NotificationSubscription,
} from '@/services/notifications';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 15_000;
export const MIN_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

export type OpenSocket = (url: string) => WebSocket;

/** The jitter keeps a team's phones from reconnecting together after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** One socket, from opening to `onEnd`, which is called once unless `close` is called first. */
function openConnection(
  socket: WebSocket,
  credentials: { accessToken: string; deviceId: string },
  listener: { onMessage: (message: SocketMessage) => void; onEnd: (closeCode?: number) => void },
) {
  // Runs until the next ping is due, or while a response is awaited.
  let timer = setTimeout(endConnection, RESPONSE_TIMEOUT_MS);
  let isAwaitingResponse = true;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function endConnection(closeCode?: number): void {
    closeSocket();
    listener.onEnd(closeCode);
  }

  // React Native exposes no protocol ping, and a dead socket raises no event.
  function sendPing(): void {
    clearTimeout(timer);
    timer = setTimeout(endConnection, RESPONSE_TIMEOUT_MS);
    isAwaitingResponse = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  socket.onopen = () => {
    socket.send(JSON.stringify(credentials));
    sendPing();
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    clearTimeout(timer);
    timer = setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
    isAwaitingResponse = false;
    listener.onMessage(JSON.parse(data) as SocketMessage);
  };
  socket.onclose = ({ code }) => endConnection(code);
  // A close event follows every error.
  socket.onerror = () => undefined;

  return {
    close: closeSocket,
    probeConnection(): void {
      if (!isAwaitingResponse) sendPing();
    },
  };
}

function startSubscription(
  openSocket: () => WebSocket,
  subscriber: NotificationSubscriber,
): NotificationSubscription {
  let connection: ReturnType<typeof openConnection> | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let refusedAccessToken: string | null = null;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnect(): void {
    connection = null;
    if (!isClosed)
      reconnectTimer = setTimeout(connectSocket, calculateReconnectDelayMs(failureCount++));
  }

  function connectWithToken(accessToken: string): void {
    if (isClosed) return;
    refusedAccessToken = null;
    let isSubscribed = false;
    const credentials = { accessToken, deviceId: subscriber.deviceId };
    connection = openConnection(openSocket(), credentials, {
      onMessage(message) {
        if (!isSubscribed || message.type === 'catch_up') subscriber.onCatchUp();
        if ('id' in message) subscriber.onNotification(message);
        isSubscribed = true;
        failureCount = 0;
      },
      onEnd(closeCode) {
        if (closeCode === SOCKET_CLOSE_CODES.unauthorized) refusedAccessToken = accessToken;
        scheduleReconnect();
      },
    });
  }

  function connectSocket(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    const tokenRequest = refusedAccessToken
      ? subscriber.renewAccessToken(refusedAccessToken)
      : subscriber.getAccessToken();
    tokenRequest.then(connectWithToken).catch(scheduleReconnect);
  }

  connectSocket();
  return {
    checkConnection(): void {
      failureCount = 0;
      if (reconnectTimer === undefined) connection?.probeConnection();
      else connectSocket();
    },

    close(): void {
      isClosed = true;
      clearTimeout(reconnectTimer);
      connection?.close();
    },
  };
}

export function createWebSocketChannel(
  apiUrl: string,
  openSocket: OpenSocket,
): NotificationChannel {
  const url = `${apiUrl.replace(/^http/, 'ws')}/notifications/socket`;
  return { subscribe: (subscriber) => startSubscription(() => openSocket(url), subscriber) };
}
