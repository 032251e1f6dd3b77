import type { ImageCache } from '@/services/image-cache';
import type { BlobStore, BlobUris } from './fake-files';

export function createFakeImageCache(
  fetch: typeof globalThis.fetch,
  blobs: BlobStore,
  uris: BlobUris,
): ImageCache {
  return {
    async prefetchImage(url, headers) {
      const response = await fetch(url, { headers }).catch(() => undefined);
      if (response?.ok) await blobs.set(url, await response.blob());
    },
    async findFileUri(url) {
      const blob = await blobs.get(url);
      return blob && uris.createUri(blob);
    },
  };
}
