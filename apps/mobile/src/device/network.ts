import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor, NetworkStatus } from '@/services/network';

/** An unknown state counts as connected, so that requests are tried, and never as Wi-Fi. */
function toNetworkStatus({ isConnected, type }: NetInfoState): NetworkStatus {
  return { isConnected: isConnected !== false, isWifi: type === NetInfoStateType.wifi };
}

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default iOS polls a third party's address. `configure` drops existing subscriptions.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  // iOS reports no change while the app is in the background, so the cached state can be stale.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh().catch(console.warn);
  });
  return {
    getStatus: async () => toNetworkStatus(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkStatus(state))),
  };
}
