import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of PostgreSQL, which a test can disconnect. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isConnected = true;

  const proxy = net.createServer({ noDelay: true }, (socket) => {
    if (!isConnected) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, net.connect({ ...target, noDelay: true }), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    disconnect() {
      isConnected = false;
      for (const socket of sockets) socket.destroy();
    },
    reconnect() {
      isConnected = true;
    },
  };
}
