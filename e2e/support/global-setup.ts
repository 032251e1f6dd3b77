import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import staticPlugin from '@fastify/static';
import Fastify from 'fastify';
import { spawnTestServer } from '../../apps/server/test/spawn-test-server.cjs';

const PREVIEW_DIRECTORY = path.resolve('apps/preview');
const SIMULATED_LOCAL_HOUR = 10;

/** A zone in which it is now mid-morning, so that no run crosses midnight. */
function selectTimeZone() {
  const offsetHours = ((SIMULATED_LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The signs of the Etc/GMT zones are reversed.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

async function servePreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(staticPlugin, { root: path.join(PREVIEW_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.TEST_PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

export default async function startServers() {
  process.env.TZ = selectTimeZone();
  const [previewServer, stopTestServer] = await Promise.all([
    servePreview(),
    spawnTestServer(['--demo']),
  ]);
  return async () => {
    await previewServer.close();
    await stopTestServer();
  };
}
