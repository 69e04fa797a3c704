import type { Page } from '@amberlane/contracts';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchJson } from '../services/apiClient';

export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface ListOptions {
  params?: object;
  gcTime?: number;
  enabled?: boolean;
  refetchInterval?: number;
}

/** The query key starts with the segments of `path`, so `['trips']` matches every list under /trips. */
export function useList<Item>(path: string, { params, ...options }: ListOptions = {}): ListQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey: [...path.split('/').slice(1), params],
    queryFn: ({ pageParam }) => fetchJson<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
