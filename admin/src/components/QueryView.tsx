import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RotateCw } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { ListQuery } from '../hooks/useList';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const SKELETON_ROW_COUNT = 4;

export function Skeleton(): ReactElement {
  return (
    <div
      role="status"
      aria-label="Loading"
      className="space-y-5 card p-5 in-[section,dialog]:border-0 in-[section,dialog]:p-0"
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="flex items-center gap-4 motion-safe:animate-pulse">
          <div className="size-10 rounded-full bg-raised" />
          <div className="flex-1 space-y-2">
            <div className="h-3 w-1/3 rounded-full bg-raised" />
            <div className="h-3 w-3/5 rounded-full bg-raised" />
          </div>
          <div className="h-6 w-20 rounded-full bg-raised" />
        </div>
      ))}
    </div>
  );
}

export function LoadError({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <EmptyState isError icon={CloudOff} title="This didn't load" message={query.error?.message ?? ''}>
      <Button icon={RotateCw} onClick={() => query.refetch()}>
        Retry
      </Button>
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <LoadError query={query} /> : <Skeleton />;
}

export function NextPageButton({ query }: { query: ListQuery<unknown> }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <Notice tone="error">{query.error.message}</Notice>}
      <Button className="self-center" isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        Show more
      </Button>
    </>
  );
}

interface ListViewProps<Item> {
  query: ListQuery<Item>;
  emptyState: ReactNode;
  children(items: Item[]): ReactNode;
}

export function ListView<Item>({ query, emptyState, children }: ListViewProps<Item>): ReactElement {
  return (
    <>
      <QueryView query={query}>{(items) => (items.length === 0 ? emptyState : children(items))}</QueryView>
      <NextPageButton query={query} />
    </>
  );
}
