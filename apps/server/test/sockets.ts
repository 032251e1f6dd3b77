import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens the notification socket without authenticating. `messages` fills as they arrive. */
export async function openSocket({ apiUrl }, options = {}) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/notifications/socket`, options);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const waitForMessage = (type) =>
    vi.waitUntil(() => messages.find((message) => message.type === type), { timeout: 10_000 });
  return { socket, messages, closeCode, waitForMessage };
}

/** Resolves once the server has subscribed the socket to `user`'s notifications. */
export async function openUserSocket(api, user, options = {}) {
  const client = await openSocket(api, options);
  client.socket.send(JSON.stringify({ accessToken: user.session.accessToken, deviceId: 'phone' }));
  client.socket.send(JSON.stringify({ type: 'ping' }));
  await once(client.socket, 'message');
  return client;
}
