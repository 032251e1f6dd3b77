// The child process behind `spawnTestServer`: the real server, plus a second listener through
// which tests in other runtimes do what an administrator would do on the command line.
import Fastify from 'fastify';
import { seedDemoData } from '../dev/demo/seed';
import { exitWithError } from '../src/exit-with-error';
import * as administration from '../src/features/users/administration';
import { startTestServer } from './start-test-server';

const api = await startTestServer().catch(exitWithError);
if (process.argv.includes('--demo')) await seedDemoData(api.database, api);

const administrationServer = Fastify();
administrationServer.post('/:functionName', async ({ params, body }) => ({
  result: await administration[params.functionName](api.database, ...body),
}));
const administrationUrl = await administrationServer.listen({ host: '127.0.0.1', port: 0 });

process.once('disconnect', async () => {
  await api.stop();
  process.exit();
});
process.send({ apiUrl: api.apiUrl, administrationUrl });
