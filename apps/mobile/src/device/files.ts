import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '@/services/storage';

const DIRECTORY_NAME = 'media';

function getKeptFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** The file API is mostly synchronous. This turns what it throws into a rejection. */
function runAsPromise<Result>(action: () => Result): Promise<Result> {
  return Promise.resolve().then(action);
}

export const deviceFiles: FileStorage = {
  async keepFile(temporaryUri, fileName) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    const temporaryFile = new File(temporaryUri);
    const isAlreadyMoved = !temporaryFile.exists && getKeptFile(fileName).exists;
    if (!isAlreadyMoved) await temporaryFile.move(getKeptFile(fileName), { overwrite: true });
    return getKeptFile(fileName).size;
  },

  findFileUri: (fileName) =>
    runAsPromise(() => {
      const file = getKeptFile(fileName);
      return file.exists ? file.uri : undefined;
    }),

  deleteFile: (fileName) =>
    runAsPromise(() => {
      const file = getKeptFile(fileName);
      if (file.exists) file.delete();
    }),

  getFreeBytes: () => runAsPromise(() => Paths.availableDiskSpace),
};
