import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/**
 * Starts the production entry point as a child process, on the database, media directory and
 * secret of `api`. A write beyond `fileSizeLimit`, in the blocks of `ulimit -f`, fails.
 */
export async function startServerProcess({ config }, options = {}) {
  const { databaseUrl = config.databaseUrl, fileSizeLimit = '$(ulimit -f)' } = options;
  const script = `ulimit -f ${fileSizeLimit} && exec "$0" --import tsx "$1"`;
  const child = spawn('sh', ['-c', script, process.execPath, MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: config.jwtSecret,
      MEDIA_DIRECTORY: config.mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));

  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }

  function waitForLog(pattern) {
    return vi.waitUntil(() => pattern.exec(log)?.[0], 50_000);
  }

  onTestFinished(() => sendSignal('SIGKILL'));
  const apiUrl = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  return { apiUrl, fetch, config, exitCode, sendSignal, waitForLog };
}
