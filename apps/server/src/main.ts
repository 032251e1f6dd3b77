import { readConfig } from './config';
import { exitWithError } from './exit-with-error';
import { startServer } from './start-server';

try {
  const server = await startServer(readConfig(process.env), { level: 'info' });
  // The listeners stay, because a process manager and npm can each deliver the same signal.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  server.log.info('Draining requests');
  await server.close();
} catch (error) {
  exitWithError(error);
}
