import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

export const LISTENER_APPLICATION_NAME = 'field-visit-listener';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 30_000;
const TIMEOUT_MS = 10_000;

interface ListenerOptions {
  databaseUrl: string;
  logger: FastifyBaseLogger;
  /** By channel name. */
  handlers: Record<string, (payload: string) => void>;
  /** PostgreSQL does not replay the messages sent while the connection was down. */
  onReconnect: () => void;
}

interface ListeningConnection {
  client: pg.Client;
  /** Resolves when the connection has ended, for any reason. */
  ended: Promise<void>;
}

async function openConnection(options: ListenerOptions): Promise<ListeningConnection> {
  const { databaseUrl, logger, handlers } = options;
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  const ended = new Promise<void>((resolve) => client.once('end', resolve));
  client.on('error', ({ message }) => logger.warn(`The LISTEN connection failed: ${message}`));
  client.on('notification', ({ channel, payload = '' }) => handlers[channel]?.(payload));
  try {
    await client.connect();
    for (const channel of Object.keys(handlers)) await client.query(`LISTEN ${channel}`);
  } catch (error) {
    await client.end();
    throw error;
  }
  // An idle connection that the network has dropped raises no error by itself.
  const probeTimer = setInterval(
    () => void client.query('SELECT 1').catch(() => client.end()),
    PROBE_INTERVAL_MS,
  );
  return { client, ended: ended.then(() => clearInterval(probeTimer)) };
}

/** Holds a `LISTEN` connection, and replaces it whenever it ends. Returns a stop function. */
export async function startDatabaseListener(options: ListenerOptions) {
  let connection = await openConnection(options);
  let isStopped = false;

  async function reconnectUntilStopped(): Promise<void> {
    while (!isStopped) {
      await connection.ended;
      if (isStopped) return;
      await delay(RECONNECT_DELAY_MS);
      try {
        connection = await openConnection(options);
        options.onReconnect();
      } catch (error) {
        options.logger.warn(`The LISTEN connection could not be opened: ${String(error)}`);
      }
    }
    await connection.client.end();
  }

  const reconnection = reconnectUntilStopped();
  return async (): Promise<void> => {
    isStopped = true;
    await connection.client.end();
    await reconnection;
  };
}
