import type { Page } from '@amberlane/contracts';
import type { InfiniteData, InfiniteQueryObserverOptions, QueryKey } from '@tanstack/react-query';

type Cursor = string | null;

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;
export type PagedQueryOptions<Item> = InfiniteQueryObserverOptions<
  Page<Item>,
  Error,
  PagedData<Item>,
  QueryKey,
  Cursor
>;

export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function getPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Replaces the item with `itemId` on every page, or removes it when `replacement` is null. */
export function replacePagedItem<Item extends { id: string }>(
  data: PagedData<Item> | undefined,
  itemId: string,
  replacement: Item | null,
): PagedData<Item> | undefined {
  if (!data) return undefined;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.flatMap((item) => (item.id === itemId ? (replacement ?? []) : item)),
  }));
  return { ...data, pages };
}

/** Moves or adds `item` to the start of the first page. */
export function prependPagedItem<Item extends { id: string }>(
  data: PagedData<Item> | undefined,
  item: Item,
): PagedData<Item> | undefined {
  const otherItems = replacePagedItem(data, item.id, null);
  if (!otherItems) return undefined;
  const pages = otherItems.pages.map((page, index) =>
    index === 0 ? { ...page, items: [item, ...page.items] } : page,
  );
  return { ...otherItems, pages };
}
