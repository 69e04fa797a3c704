import type { Unsubscribe } from './types';

export interface NetworkMonitor {
  /** Reports whether the API is reachable. The listener is not called while that is still unknown. */
  subscribe(listener: (isReachable: boolean) => void): Unsubscribe;
}
