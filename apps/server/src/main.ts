import { readConfig } from './config';
import { exitWithError } from './exit-with-error';
import { startServer } from './start-server';

try {
  const server = await startServer(readConfig(process.env), { level: 'info' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  exitWithError(error);
}
