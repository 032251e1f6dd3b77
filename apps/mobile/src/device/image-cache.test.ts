import { Image } from 'expo-image';
import { deviceImageCache } from './image-cache';

jest.mock('expo-image', () => ({ Image: { prefetch: jest.fn(), getCachePathAsync: jest.fn() } }));

const IMAGE_URL = 'https://api.example.com/media/1';

describe('deviceImageCache', () => {
  it('prefetches to disk with the authorization header', async () => {
    const headers = { authorization: 'Bearer 1' };

    await deviceImageCache.prefetchImage(IMAGE_URL, headers);

    expect(Image.prefetch).toHaveBeenCalledWith(IMAGE_URL, { headers, cachePolicy: 'disk' });
  });

  it.each([
    ['/cache/1', 'file:///cache/1'],
    [null, undefined],
  ])('maps the cache path %s to %s', async (filePath, expectedUri) => {
    Image.getCachePathAsync.mockResolvedValue(filePath);

    expect(await deviceImageCache.findFileUri(IMAGE_URL)).toBe(expectedUri);
  });
});
