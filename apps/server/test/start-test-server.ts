import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../src/config';
import { createDatabase } from '../src/database/connection';
import { createUser } from '../src/features/users/administration';
import { startServer } from '../src/start-server';
import { createTestDatabase } from './databases';

/** Starts the real server on a free loopback port, a throwaway database and media directory. */
export async function startTestServer({
  templateName,
  environment = {},
  logger = { level: 'error' },
} = {}) {
  const testDatabase = await createTestDatabase(templateName);
  const config = readConfig({
    DATABASE_URL: testDatabase.url,
    JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'field-visit-media-')),
    PORT: '0',
    CURRENCY: 'MXN',
    ...environment,
  });
  const server = await startServer(config, logger);
  const database = createDatabase(config.databaseUrl);
  return {
    apiUrl: server.listeningOrigin,
    fetch,
    config,
    server,
    database,
    createUser: (account) => createUser(database, account),
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      await database.destroy();
      await testDatabase.drop();
      await rm(config.mediaDirectory, { recursive: true });
    },
  };
}
