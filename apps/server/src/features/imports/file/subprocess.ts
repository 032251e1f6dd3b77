import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { ApiError, MAX_IMPORT_BYTES } from '@field-visit/domain';
import { buildFileLimitError } from './file-errors';
import type { ImportFile, SourceTable } from './source-table';
import type { SubprocessReply } from './subprocess-main';

const MAIN_URL = new URL('./subprocess-main.ts', import.meta.url);
const TYPESCRIPT_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
const MAX_HEAP_MB = 512;
// Below the app's upload timeout, so that the refusal reaches the user.
const TIMEOUT_MS = 25_000;

export function buildFileSizeError(): ApiError {
  return buildFileLimitError('too_many_bytes', MAX_IMPORT_BYTES, 'bytes');
}

/**
 * The parsers are synchronous, and a workbook of a few cells can describe a grid of billions.
 * A process of its own, with limited memory and time, keeps both from affecting other requests.
 */
export function readTableInSubprocess(file: ImportFile): Promise<SourceTable> {
  return new Promise((resolve, reject) => {
    const subprocess = fork(MAIN_URL, {
      execArgv: ['--import', TYPESCRIPT_LOADER_URL.href, `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: TIMEOUT_MS,
    });
    subprocess.once('message', (reply: SubprocessReply) => {
      subprocess.disconnect();
      if ('table' in reply) resolve(reply.table);
      else reject(new ApiError(reply.error.code, reply.error.message, reply.error.details));
    });
    subprocess.on('error', reject);
    // After a reply the promise has settled, and this has no effect.
    subprocess.once('exit', (exitCode, signal) => {
      if (signal === null) return reject(new Error(`The file reader exited with code ${exitCode}`));
      const message = `file must be readable within ${MAX_HEAP_MB} MB and ${TIMEOUT_MS} ms`;
      reject(new ApiError('limit_exceeded', message, { reason: 'too_many_cells' }));
    });
    subprocess.send(file);
  });
}
