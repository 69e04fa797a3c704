import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydrateOptions, type InfiniteData, QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../adapters/keyValueStore';
import type { Unsubscribe } from '../adapters/types';
import { getStorageKey } from './persistedStore';

const STALE_TIME_MS = 30_000;
const FAILED_QUERY_REFETCH_INTERVAL_MS = 30_000;
// Keeps the cache far below Android's limit of 2 MB for one value.
const MAX_PERSISTED_PAGE_COUNT = 5;

/** Nothing refreshes a single record once its screen closes, so it must not outlive the screen. */
export const UNLISTED_RECORD_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

/** The read cache of one driver. */
export interface QueryCache {
  client: QueryClient;
  /** Loads the stored cache, and from then on stores each change within a second. */
  restore(): Promise<void>;
  /** Resolves when the current contents are on disk. */
  save(): Promise<void>;
  clear(): Promise<void>;
  /** Discards the reads in flight under `queryKey`, or all reads, and fetches them again. */
  refresh(queryKey?: QueryKey): Promise<void>;
  /** Calls `listener` when the data of a query whose key starts with `rootKey` changes. */
  subscribe(rootKey: string, listener: () => void): Unsubscribe;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPageCount(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

const dehydrateOptions: DehydrateOptions = {
  // The default stores successful queries only, so one failed refetch would remove a list from disk.
  shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
  shouldDehydrateMutation: () => false,
  serializeData: limitPageCount,
};

export function createQueryCache(keyValueStore: KeyValueStore, driverId: string): QueryCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchInterval: (query) => query.state.status === 'error' && FAILED_QUERY_REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const key = getStorageKey(driverId, 'query-cache');
  const persister = createAsyncStoragePersister({ storage: keyValueStore, key });
  let stopPersisting: Unsubscribe | null = null;

  return {
    client: queryClient,
    async restore() {
      // The library deletes a cache that it cannot read, and the server has all of its contents.
      await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => undefined);
      stopPersisting ??= persistQueryClientSubscribe({ queryClient, persister, dehydrateOptions });
    },
    async save() {
      if (!stopPersisting) return;
      await persistQueryClientSave({
        queryClient,
        // The library's persistClient is throttled and ignores write errors.
        persister: {
          ...persister,
          persistClient: (cache) => keyValueStore.setItem(key, JSON.stringify(cache)),
        },
        dehydrateOptions,
      });
    },
    async clear() {
      // Clearing first also empties the snapshot that a throttled write is still holding.
      queryClient.clear();
      stopPersisting?.();
      stopPersisting = null;
      await persister.removeClient();
    },
    async refresh(queryKey) {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    },
    subscribe: (rootKey, listener) =>
      queryClient.getQueryCache().subscribe((event) => {
        const isDataChange =
          event.type === 'updated'
            ? event.action.type === 'success'
            : ['added', 'removed'].includes(event.type);
        if (isDataChange && event.query.queryKey[0] === rootKey) listener();
      }),
  };
}
