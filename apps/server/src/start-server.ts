import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { buildServer } from './build-server';
import type { Config } from './config';
import { openDatabase } from './database/connection';
import { openMediaStorage } from './features/media/storage';

/** Migrates the database, then listens. Closing the server closes the database too. */
export async function startServer(
  config: Config,
  logger: FastifyServerOptions['logger'],
): Promise<FastifyInstance> {
  const database = await openDatabase(config.databaseUrl);
  const mediaStorage = await openMediaStorage(config.mediaDirectory);
  const server = await buildServer({ config, database, mediaStorage }, logger);
  server.addHook('onClose', () => database.destroy());
  server.addHook('onClose', () => mediaStorage.close());
  await server.listen({ host: config.host, port: config.port });
  return server;
}
