import type { UserNotification } from '@field-visit/domain';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime, useUserRuntime } from './contexts';
import { useIsAppInForeground } from './use-app-state';
import { useIsSessionExpired } from './use-sync-status';

/** Holds the channel open while the app is in the foreground. A message refreshes every screen. */
export function useNotificationChannel(
  onNotification: (notification: UserNotification) => void,
): void {
  const { sessions } = useRuntime();
  const userRuntime = useUserRuntime();
  const isInForeground = useIsAppInForeground();
  const isSessionExpired = useIsSessionExpired();
  const handleNotification = useEffectEvent(onNotification);

  useEffect(() => {
    if (!isInForeground || isSessionExpired) return;
    const { userId, services, localStore, refreshSnapshots } = userRuntime;
    const subscription = services.notificationChannel.subscribe({
      deviceId: localStore.state.getState().deviceId,
      getAccessToken: () => sessions.getUnexpiredAccessToken(userId, services.clock.getNow()),
      renewAccessToken: (refusedToken) => sessions.renewAccessToken(userId, refusedToken),
      onCatchUp: () => void refreshSnapshots(),
      onNotification(notification) {
        void refreshSnapshots();
        handleNotification(notification);
      },
    });
    const unsubscribeFromNetwork = services.network.subscribe(subscription.checkConnection);
    return () => {
      unsubscribeFromNetwork();
      subscription.close();
    };
  }, [sessions, userRuntime, isInForeground, isSessionExpired]);
}
