import { useStore } from 'zustand';
import { useAccount } from '../context/ServicesContext';
import type { Resource } from './resource';

export interface SyncStatus {
  /** True while the API is unreachable or the latest request for the resource failed. */
  isOffline: boolean;
  /** On the server's clock. Null when the resource has never loaded. */
  lastSyncedAtMs: number | null;
  pendingEntryCount: number;
}

export function useIsOffline(): boolean {
  return useStore(useAccount().connection, (state) => state.isOffline);
}

export function usePendingEntryCount(): number {
  return useStore(useAccount().outbox.entries, (entries) => entries.length);
}

export function useSyncStatus({ error, syncedAtMs }: Resource<unknown>): SyncStatus {
  const { clock } = useAccount();
  return {
    isOffline: useIsOffline() || error !== null,
    lastSyncedAtMs: syncedAtMs === null ? null : clock.toServerTimeMs(syncedAtMs),
    pendingEntryCount: usePendingEntryCount(),
  };
}
