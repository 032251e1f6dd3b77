import { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '@/api/api-client';
import type { SessionManager } from '@/api/session-manager';
import type { Services } from '@/services/services';
import { openLocalStore } from '@/sync/local-store';
import { isCaptureTable } from '@/sync/merge';
import { openSnapshotStore } from '@/sync/snapshot-store';
import { createSyncEngine } from '@/sync/sync-engine';
import { listDeferredKinds } from './data-saver';
import type { SettingsStore } from './settings';
import { createSnapshotRefresher } from './snapshot-refresher';

const SNAPSHOT_STALE_TIME_MS = 30_000;

export type UserRuntime = Awaited<ReturnType<typeof openUserRuntime>>;

/** Everything that belongs to one user on this device. Opening it needs no network. */
export async function openUserRuntime(
  services: Services,
  sessions: SessionManager,
  settings: SettingsStore,
  userId: string,
) {
  const api = createApiClient(services, sessions, userId);
  const localStore = await openLocalStore(services, userId);
  const snapshots = await openSnapshotStore(services, { userId, localStore, api });
  const queryClient = new QueryClient({
    defaultOptions: {
      // Requests are always tried, because the system's network status can be wrong.
      queries: { networkMode: 'always', retry: false, staleTime: SNAPSHOT_STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });

  const { refreshSnapshots, scheduleRefresh } = createSnapshotRefresher(queryClient);

  const syncEngine = createSyncEngine({
    services,
    localStore,
    api,
    listDeferredKinds: async () =>
      listDeferredKinds(settings.state.getState(), await services.network.getStatus()),
    // The server decides a plan edit's version and side effects, and may have refused it.
    onEntriesSent: (entries) => {
      if (entries.some(({ table }) => !isCaptureTable(table))) void refreshSnapshots();
    },
  });

  return {
    userId,
    services,
    api,
    localStore,
    snapshots,
    queryClient,
    syncEngine,
    refreshSnapshots,
    scheduleRefresh,
  };
}
