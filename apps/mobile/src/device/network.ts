import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/services/network';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default iOS polls a third party's address. `configure` drops existing subscriptions.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener({ isConnected: isConnected !== false }),
      ),
  };
}
