import { Image } from 'expo-image';
import type { ImageCache } from '@/services/image-cache';

export const deviceImageCache: ImageCache = {
  async prefetchImage(url, headers) {
    await Image.prefetch(url, { headers, cachePolicy: 'disk' });
  },
  async findFileUri(url) {
    const filePath = await Image.getCachePathAsync(url);
    return filePath === null ? undefined : `file://${filePath}`;
  },
};
