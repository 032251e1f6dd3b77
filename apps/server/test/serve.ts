// The child process behind `spawnTestServer`: the real server, plus a second listener through
// which tests in other runtimes do what an administrator would do on the command line.
import { once } from 'node:events';
import Fastify from 'fastify';
import { seedDemoData } from '../dev/demo/seed';
import { exitWithError } from '../src/exit-with-error';
import * as accountFunctions from '../src/features/users/administration';
import * as secretFunctions from '../src/features/users/secrets';
import { startTestServer } from './start-test-server';

const administration = { ...accountFunctions, ...secretFunctions };

function startAdministrationServer(database) {
  const server = Fastify();
  server.post('/:functionName', async ({ params, body }) => ({
    result: await administration[params.functionName](database, ...body),
  }));
  return server.listen({ host: '127.0.0.1', port: 0 });
}

const api = await startTestServer().catch(exitWithError);
try {
  if (process.argv.includes('--demo')) await seedDemoData(api.database, api);
  const administrationUrl = await startAdministrationServer(api.database);
  // The parent may have exited during startup.
  if (process.connected) {
    process.send({ apiUrl: api.apiUrl, administrationUrl });
    await once(process, 'disconnect');
  }
} finally {
  await api.stop();
}
process.exit();
