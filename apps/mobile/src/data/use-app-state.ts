import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The state is `unknown` until the first event, when the app has just been launched. */
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}

/** Calls `listener` each time that the app returns to the foreground. */
export function useOnForeground(listener: () => void): void {
  const handleForeground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
