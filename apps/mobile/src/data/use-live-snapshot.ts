import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { SnapshotResource } from '@/sync/snapshot-store';
import { useUserRuntime } from './contexts';
import { useSnapshot, type SnapshotQuery } from './use-snapshot';
import { SNAPSHOT_QUERY_KEY } from './snapshot-refresher';

const REFRESH_INTERVAL_MS = 60_000;

/** For other users' work, which changes with no notification: refreshes while its screen shows. */
export function useLiveSnapshot<Body>(resource: SnapshotResource<Body>): SnapshotQuery<Body> {
  const { queryClient } = useUserRuntime();
  const { key } = resource;
  useFocusEffect(
    useCallback(() => {
      const refreshIfStale = () =>
        void queryClient.refetchQueries(
          { queryKey: [SNAPSHOT_QUERY_KEY, key], type: 'active', stale: true },
          { cancelRefetch: false },
        );
      refreshIfStale();
      const timer = setInterval(refreshIfStale, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient, key]),
  );
  return useSnapshot(resource);
}
