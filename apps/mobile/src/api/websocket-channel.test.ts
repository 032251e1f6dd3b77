import { SOCKET_CLOSE_CODES } from '@field-visit/domain';
import {
  createWebSocketChannel,
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  RESPONSE_TIMEOUT_MS,
} from './websocket-channel';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFakeSocket(url) {
  const socket = {
    url,
    sentMessages: [],
    send: (text) => socket.sentMessages.push(JSON.parse(text)),
    close: jest.fn(),
    receiveMessage: (message) => socket.onmessage({ data: JSON.stringify(message) }),
    acceptConnection() {
      socket.onopen();
      socket.receiveMessage({ type: 'pong' });
    },
  };
  return socket;
}

async function openSubscription() {
  const sockets = [];
  const subscriber = {
    deviceId: 'phone',
    getAccessToken: async () => 'first-token',
    renewAccessToken: async () => 'renewed-token',
    onNotification: jest.fn(),
    onCatchUp: jest.fn(),
  };
  const channel = createWebSocketChannel('https://api.example.com', (url) => {
    sockets.push(createFakeSocket(url));
    return sockets.at(-1);
  });
  const subscription = channel.subscribe(subscriber);
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].acceptConnection();
  return { sockets, subscriber, subscription };
}

it('authenticates in the first message, over TLS when the API uses it', async () => {
  const { sockets } = await openSubscription();

  expect(sockets[0]).toMatchObject({
    url: 'wss://api.example.com/notifications/socket',
    sentMessages: [{ accessToken: 'first-token', deviceId: 'phone' }, { type: 'ping' }],
  });
});

it('replaces a socket that does not answer the heartbeat', async () => {
  const { sockets } = await openSubscription();

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS,
  );

  expect(sockets).toHaveLength(2);
});

it('keeps a socket that answers the heartbeat', async () => {
  const { sockets } = await openSubscription();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  sockets[0].receiveMessage({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it('catches up after each connection', async () => {
  const { sockets, subscriber } = await openSubscription();

  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);
  sockets[1].acceptConnection();

  expect(subscriber.onCatchUp).toHaveBeenCalledTimes(2);
});

it('catches up when the server asks', async () => {
  const { sockets, subscriber } = await openSubscription();

  sockets[0].receiveMessage({ type: 'catch_up' });

  expect(subscriber.onCatchUp).toHaveBeenCalledTimes(2);
});

it('renews a refused access token', async () => {
  const { sockets } = await openSubscription();

  sockets[0].onclose({ code: SOCKET_CLOSE_CODES.unauthorized });
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);
  sockets[1].acceptConnection();

  expect(sockets[1].sentMessages[0].accessToken).toBe('renewed-token');
});

it('skips the reconnection delay when asked to check the connection', async () => {
  const { sockets, subscription } = await openSubscription();
  sockets[0].onclose({ code: 1006 });

  subscription.checkConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(2);
});

it('does not reconnect once it is closed', async () => {
  const { sockets, subscription } = await openSubscription();
  sockets[0].onclose({ code: 1006 });

  subscription.close();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});
