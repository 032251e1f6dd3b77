import { useEffect } from 'react';
import { useUserRuntime } from './contexts';
import { usePlanQuery } from './plan-provider';
import { useIsAppInForeground } from './use-app-state';
import { useToday } from './use-clock';
import { useIsSessionExpired } from './use-sync-status';

/** Keeps the outbox moving and the snapshots current while the user is signed in. */
export function useAutomaticSync(): void {
  const { services, api, syncEngine, refreshSnapshots, scheduleRefresh } = useUserRuntime();
  const isSessionExpired = useIsSessionExpired();
  const { isRestoring } = usePlanQuery();
  const isInForeground = useIsAppInForeground();
  const today = useToday();

  useEffect(() => syncEngine.start(), [syncEngine]);

  // Runs on sign-in, on foregrounding, when a session is renewed, and when midnight moves the
  // plan's date range. In the first three cases the socket connects, and its catch-up refreshes.
  useEffect(() => {
    if (!isInForeground || isSessionExpired || isRestoring) return;
    void syncEngine.resume();
    return scheduleRefresh();
  }, [syncEngine, scheduleRefresh, isInForeground, isSessionExpired, isRestoring, today]);

  useEffect(() => {
    // A flush loads every visit, which would delay Today's first render.
    if (isRestoring) return;
    return services.network.subscribe(({ isConnected }) => {
      if (!isConnected) api.reportOffline();
      // The flush tests the connection, whatever the system believes.
      void syncEngine.resume();
    });
  }, [services, api, syncEngine, isRestoring]);

  useEffect(() => {
    // A refresh in which one download fails and another succeeds looks like a reconnection too.
    let isRefreshing = false;
    return api.connection.subscribe(({ isOnline }) => {
      if (!isOnline || isRefreshing) return;
      isRefreshing = true;
      void refreshSnapshots().finally(() => (isRefreshing = false));
    });
  }, [api, refreshSnapshots]);
}
