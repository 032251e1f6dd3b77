import type { SyncRecords, SyncTable } from '@field-visit/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { mergeRecords, NO_SNAPSHOT_COUNTER } from '@/sync/merge';
import { getTableChanges } from '@/sync/partitions';
import type { Snapshot, SnapshotResource } from '@/sync/snapshot-store';
import { useLocalState, useUserRuntime } from './contexts';
import { SNAPSHOT_QUERY_KEY } from './snapshot-refresher';

export interface SnapshotQuery<Body> {
  /** The latest download, or else the copy on the device. Null if there is neither yet. */
  snapshot: Snapshot<Body> | null;
  /** Why the latest download failed. Show it only when there is no `snapshot`. */
  error: Error | null;
  errorAtMs: number;
  isFetching: boolean;
  /** The copy on the device is still being read. */
  isRestoring: boolean;
  refetch: () => Promise<unknown>;
}

/** Shows the stored snapshot at once, and downloads a current one behind it. */
export function useSnapshot<Body>(resource: SnapshotResource<Body>): SnapshotQuery<Body> {
  const { snapshots } = useUserRuntime();
  const storedQuery = useQuery({
    queryKey: ['stored-snapshot', resource.key],
    queryFn: () => snapshots.readSnapshot(resource),
    staleTime: Infinity,
  });
  const storedSnapshot = storedQuery.data ?? null;
  const { data, error, errorUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: [SNAPSHOT_QUERY_KEY, resource.key],
    queryFn: ({ client, queryKey, signal }): Promise<Snapshot<Body>> => {
      const previous = client.getQueryData<Snapshot<Body>>(queryKey) ?? storedSnapshot;
      return snapshots.fetchSnapshot(resource, previous, signal);
    },
    enabled: !storedQuery.isPending,
  });
  const snapshot = data ?? storedSnapshot;
  const isRestoring = storedQuery.isPending;
  return useMemo(
    () => ({ snapshot, error, errorAtMs: errorUpdatedAt, isFetching, isRestoring, refetch }),
    [snapshot, error, errorUpdatedAt, isFetching, isRestoring, refetch],
  );
}

/** `snapshotRecords` overlaid with this device's changes to `table`. See `mergeRecords`. */
export function useMergedRecords<Table extends SyncTable>(
  table: Table,
  snapshot: Snapshot<unknown> | null,
  snapshotRecords: readonly SyncRecords[Table][] | undefined,
): SyncRecords[Table][] {
  const changes = useLocalState((state) => getTableChanges(state, table));
  const requestedAtCounter = snapshot?.requestedAtCounter ?? NO_SNAPSHOT_COUNTER;
  return useMemo(
    () => mergeRecords(table, snapshotRecords, requestedAtCounter, changes),
    [table, snapshotRecords, requestedAtCounter, changes],
  );
}
