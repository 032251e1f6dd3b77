import { mkdir, open, rename, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

/** Creates `directory` if it is missing, and makes its own entry durable. */
async function openDirectory(directory: string): Promise<FileHandle> {
  await mkdir(directory, { recursive: true });
  const parent = await open(path.dirname(directory), 'r');
  try {
    await parent.sync();
  } finally {
    await parent.close();
  }
  return open(directory, 'r');
}

/**
 * Moves files durably into a bounded set of directories. Each directory stays open, which saves
 * each upload three thread pool calls.
 */
export function createFileMover() {
  const handlesByDirectory = new Map<string, Promise<FileHandle>>();

  async function closeDirectory(directory: string): Promise<void> {
    const openedHandle = handlesByDirectory.get(directory);
    handlesByDirectory.delete(directory);
    const handle = await openedHandle?.catch(() => undefined);
    await handle?.close();
  }

  async function renameAndSync(sourcePath: string, targetPath: string): Promise<void> {
    const directory = path.dirname(targetPath);
    const openedHandle = handlesByDirectory.get(directory) ?? openDirectory(directory);
    handlesByDirectory.set(directory, openedHandle);
    try {
      const handle = await openedHandle;
      await rename(sourcePath, targetPath);
      await handle.sync();
    } catch (error) {
      await closeDirectory(directory);
      throw error;
    }
  }

  return {
    /** Resolves once the new path would survive a power loss. */
    async moveFile(sourcePath: string, targetPath: string): Promise<void> {
      try {
        await renameAndSync(sourcePath, targetPath);
      } catch (error) {
        // The directory was removed after it was opened, and the second attempt creates it.
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
        await renameAndSync(sourcePath, targetPath);
      }
    },

    closeDirectories: async (): Promise<void> => {
      await Promise.all([...handlesByDirectory.keys()].map(closeDirectory));
    },
  };
}
