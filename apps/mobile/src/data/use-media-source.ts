import type { MediaItem } from '@field-visit/domain';
import { useQuery } from '@tanstack/react-query';
import { buildAuthorizationHeader } from '@/api/api-client';
import type { MediaSource } from '@/services/video';
import { getMediaFileName } from '@/sync/outbox';
import { useRuntime, useUserRuntime } from './contexts';

type MediaKey = Pick<MediaItem, 'id' | 'kind'>;

type MediaVariant = 'thumbnail' | 'original';

/** The returned function gives the file on this phone if there is one, or else the server's. */
function useSourceResolver(item: MediaKey) {
  const { sessions } = useRuntime();
  const { services, api, userId } = useUserRuntime();
  return async (variant: MediaVariant): Promise<MediaSource> => {
    const fileUri = await services.files.findFileUri(getMediaFileName(item));
    if (fileUri) return { uri: fileUri };
    const path = variant === 'thumbnail' ? `/media/${item.id}/thumbnail` : `/media/${item.id}`;
    const accessToken = await sessions.getUnexpiredAccessToken(userId, services.clock.getNow());
    return { uri: api.buildUrl(path), headers: buildAuthorizationHeader(accessToken) };
  };
}

export function useMediaSource(item: MediaKey, variant: MediaVariant) {
  const resolveSource = useSourceResolver(item);
  const { data, isError, refetch } = useQuery({
    queryKey: ['media-source', item.id, variant],
    queryFn: () => resolveSource(variant),
    // A cached source may carry an access token that has since expired.
    gcTime: 0,
  });
  return { source: data, isError, reload: refetch };
}

/** The server has thumbnails of photos only, so a video's poster is decoded on the phone. */
export function useThumbnailSource(item: MediaKey) {
  const { videos } = useUserRuntime().services;
  const resolveSource = useSourceResolver(item);
  const isVideo = item.kind === 'video';
  const { data } = useQuery({
    queryKey: ['media-thumbnail', item.id],
    queryFn: async () =>
      isVideo ? videos.loadPoster(await resolveSource('original')) : resolveSource('thumbnail'),
    ...(isVideo && { staleTime: Infinity }),
  });
  return data;
}
