import type { FilePicker } from '@/services/file-picker';
import type { BlobUris } from './fake-files';

/** Resolves to undefined if the user chooses nothing. */
export type ChooseFile = () => Promise<{ name: string; content: Blob } | undefined>;

export function createFakeFilePicker(chooseFile: ChooseFile, blobUris: BlobUris): FilePicker {
  return {
    async pickSpreadsheet() {
      const file = await chooseFile();
      if (!file) return undefined;
      const { name, content } = file;
      return { uri: blobUris.createUri(content), name, sizeBytes: content.size };
    },
  };
}
