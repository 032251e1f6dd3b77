import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';

const SWEEP_INTERVAL_MS = 10 * 60_000;

/** Far above the connection timeout, so no live upload of any process leaves its file this idle. */
export const ABANDONED_FILE_AGE_MS = 60 * 60_000;

async function removeIfAbandoned(filePath: string): Promise<void> {
  try {
    const { mtimeMs } = await stat(filePath);
    if (Date.now() - mtimeMs >= ABANDONED_FILE_AGE_MS) await rm(filePath);
  } catch (error) {
    // An upload or another process's sweep can remove the file at any time.
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
}

/** Removes the temporary files of killed processes, at startup and then periodically. */
export function scheduleTemporaryFileSweep(server: Server, { mediaStorage }: Dependencies): void {
  const { temporaryDirectory } = mediaStorage;
  let timer: NodeJS.Timeout | undefined;

  async function sweepFiles(): Promise<void> {
    try {
      for (const fileName of await readdir(temporaryDirectory)) {
        await removeIfAbandoned(path.join(temporaryDirectory, fileName));
      }
    } catch (error) {
      server.log.error(error, 'Removing abandoned temporary files failed');
    }
  }

  server.addHook('onReady', async () => {
    await sweepFiles();
    timer = setInterval(() => void sweepFiles(), SWEEP_INTERVAL_MS).unref();
  });
  server.addHook('onClose', (_server, done) => {
    clearInterval(timer);
    done();
  });
}
