import type { MediaItem } from '@field-visit/domain';
import { useQuery } from '@tanstack/react-query';
import { buildAuthorizationHeader } from '@/api/api-client';
import { getMediaFileName } from '@/sync/outbox';
import { useRuntime, useUserRuntime } from './contexts';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export type MediaVariant = 'thumbnail' | 'original';

/** The file on this phone if there is one, and otherwise the server's. */
export function useMediaSource(item: Pick<MediaItem, 'id' | 'kind'>, variant: MediaVariant) {
  const { sessions } = useRuntime();
  const { services, api, userId } = useUserRuntime();

  const { data, isError, refetch } = useQuery({
    queryKey: ['media-source', item.id, variant],
    queryFn: async (): Promise<MediaSource> => {
      const fileUri = await services.files.findFileUri(getMediaFileName(item));
      if (fileUri) return { uri: fileUri };
      const path = variant === 'thumbnail' ? `/media/${item.id}/thumbnail` : `/media/${item.id}`;
      const accessToken = await sessions.getUnexpiredAccessToken(userId, services.clock.getNow());
      return { uri: api.buildUrl(path), headers: buildAuthorizationHeader(accessToken) };
    },
  });
  return { source: data, isError, reload: refetch };
}
