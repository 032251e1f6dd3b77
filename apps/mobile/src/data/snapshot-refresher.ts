import type { QueryClient } from '@tanstack/react-query';

export const SNAPSHOT_QUERY_KEY = 'snapshot';

// Long enough for a token renewal and a socket handshake on a mobile network.
export const SCHEDULED_REFRESH_DELAY_MS = 3000;

export function createSnapshotRefresher(queryClient: QueryClient) {
  let scheduledRefreshTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelScheduledRefresh(): void {
    clearTimeout(scheduledRefreshTimer);
  }

  /** Downloads the snapshots that screens are showing, and marks the others as stale. */
  async function refreshSnapshots(): Promise<void> {
    cancelScheduledRefresh();
    const queryKey = [SNAPSHOT_QUERY_KEY];
    // An invalidation does not restart a query's first download, which may predate the change.
    const firstDownloads = queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => !state.data });
    await queryClient.invalidateQueries({ queryKey });
    await queryClient.invalidateQueries({
      predicate: (query) => firstDownloads.includes(query) && query.state.status === 'success',
    });
  }

  /** Refreshes after a delay, unless another refresh starts first. Returns a cancel function. */
  function scheduleRefresh(): () => void {
    cancelScheduledRefresh();
    scheduledRefreshTimer = setTimeout(() => void refreshSnapshots(), SCHEDULED_REFRESH_DELAY_MS);
    return cancelScheduledRefresh;
  }

  return { refreshSnapshots, scheduleRefresh };
}
