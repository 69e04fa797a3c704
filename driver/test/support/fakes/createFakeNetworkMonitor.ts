import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../../src/adapters/networkMonitor';

/** Only reports reachability. It does not block requests. */
export function createFakeNetworkMonitor() {
  const store = createStore<{ isReachable: boolean | null }>(() => ({ isReachable: null }));

  const adapter: NetworkMonitor = {
    subscribe(listener) {
      function reportReachability() {
        const { isReachable } = store.getState();
        if (isReachable !== null) listener(isReachable);
      }
      reportReachability();
      return store.subscribe(reportReachability);
    },
  };

  return { ...adapter, setReachable: (isReachable: boolean) => store.setState({ isReachable }) };
}
