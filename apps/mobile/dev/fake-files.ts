import type { FileStorage } from '@/services/storage';
import type { DeviceControls } from './device-controls';

const LOW_FREE_BYTES = 164 * 1024 ** 2;
const AMPLE_FREE_BYTES = 32 * 1024 ** 3;

/** A durable map from names to contents. */
export interface BlobStore {
  get(name: string): Promise<Blob | undefined> | Blob | undefined;
  set(name: string, blob: Blob): unknown;
  delete(name: string): unknown;
}

/** How the host names a blob by URI, and reads it back. */
export interface BlobUris {
  createUri(blob: Blob): string;
  readUri(uri: string): Promise<Blob>;
}

export function createFakeFiles(
  controls: DeviceControls,
  blobs: BlobStore,
  uris: BlobUris,
): FileStorage {
  return {
    async keepFile(temporaryUri, fileName) {
      const blob = await uris.readUri(temporaryUri);
      await blobs.set(fileName, blob);
      return blob.size;
    },
    async findFileUri(fileName) {
      const blob = await blobs.get(fileName);
      return blob && uris.createUri(blob);
    },
    async deleteFile(fileName) {
      await blobs.delete(fileName);
    },
    getFreeBytes: () =>
      Promise.resolve(controls.getState().isStorageLow ? LOW_FREE_BYTES : AMPLE_FREE_BYTES),
  };
}
