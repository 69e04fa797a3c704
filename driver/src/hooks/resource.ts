import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

/** Server data as a screen needs it. Cached `data` stays available while `error` is set. */
export interface Resource<Data> {
  /** Undefined until the first successful load. */
  data: Data | undefined;
  /** The failure of the latest request. */
  error: Error | null;
  isFetching: boolean;
  /** When `data` came from the server, on the device's clock. */
  syncedAtMs: number | null;
  /** Resolves when the request has succeeded or failed. */
  refetch(): Promise<unknown>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasNextPage: boolean;
  /** Does nothing while a request is in flight or after the last page. */
  fetchNextPage(): void;
}

export function toResource<Data>(query: UseQueryResult<unknown>, data: Data | undefined): Resource<Data> {
  const { error, isFetching, dataUpdatedAt, refetch } = query;
  return { data, error, isFetching, syncedAtMs: dataUpdatedAt || null, refetch: () => refetch() };
}

export function toPagedResource<Item>(
  query: UseInfiniteQueryResult<unknown>,
  items: Item[],
): PagedResource<Item> {
  const { hasNextPage, isFetching } = query;
  return {
    ...toResource(query, query.data === undefined ? undefined : items),
    hasNextPage,
    fetchNextPage() {
      if (hasNextPage && !isFetching) void query.fetchNextPage();
    },
  };
}
