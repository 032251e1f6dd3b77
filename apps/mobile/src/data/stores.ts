import type { Store } from '@field-visit/domain';
import { useMemo } from 'react';
import type { SnapshotResource } from '@/sync/snapshot-store';
import { useMergedRecords, useSnapshot } from './use-snapshot';

export const STORES_RESOURCE: SnapshotResource<{ stores: Store[] }> = {
  key: 'stores',
  getPath: () => '/stores',
  expectedField: 'stores',
  retention: 'permanent',
};

/** Every store of the organization, with this phone's unsent edits. For supervisors. */
export function useStores() {
  const query = useSnapshot(STORES_RESOURCE);
  return { query, stores: useMergedRecords('stores', query.snapshot, query.snapshot?.body.stores) };
}

/** Unlike `useStores`, it merges one record, so every row of a list can call it. */
export function useStoreName(storeId: string): string | undefined {
  const { snapshot } = useSnapshot(STORES_RESOURCE);
  const allStores = snapshot?.body.stores;
  const matches = useMemo(
    () => allStores?.filter(({ id }) => id === storeId),
    [allStores, storeId],
  );
  return useMergedRecords('stores', snapshot, matches).find(({ id }) => id === storeId)?.name;
}
