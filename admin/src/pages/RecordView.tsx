import type { ReactNode } from 'react';
import { LoadError, Skeleton } from '../components/QueryView';
import type { ListQuery } from '../hooks/useList';
import { NotFoundPage } from './NotFoundPage';

interface RecordViewProps<Item> {
  query: ListQuery<Item>;
  id: string | undefined;
  children(item: Item): ReactNode;
}

/** Renders the page of the list's item with `id`. A cached list can lack an item that was just created. */
export function RecordView<Item extends { id: string }>({
  query,
  id,
  children,
}: RecordViewProps<Item>): ReactNode {
  const item = query.data?.find((candidate) => candidate.id === id);
  if (item) return children(item);
  if (query.isFetching) return <Skeleton />;
  return query.isError ? <LoadError query={query} /> : <NotFoundPage />;
}
