import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../networkMonitor';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    // Android would otherwise report the system's own probe and never request reachabilityUrl.
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is null or undefined until the first probe ends.
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
  };
}
