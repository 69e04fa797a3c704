import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { PagedResource } from '../hooks/resource';
import { Button } from './Button';
import { ResourceView } from './ResourceView';
import { SCREEN_CONTENT_CLASS } from './Screen';
import { SectionHeading } from './SectionHeading';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  resource: PagedResource<Item>;
  renderItem(item: Item): ReactElement;
  /** Adds a heading above each run of consecutive items with the same title. */
  getSectionTitle?(item: Item): string;
  /** Scrolls with the list, in every state. */
  header?: ReactElement;
  skeleton: ReactNode;
  errorTitle: string;
  emptyState: ReactNode;
}

/** A virtualized list with pull to refresh, paging, and the first-load, error and empty states. */
export function PagedList<Item extends { id: string }>({
  resource,
  renderItem,
  getSectionTitle,
  header,
  skeleton,
  errorTitle,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(resource.refetch);
  const items = resource.data ?? [];

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item);
    const isSectionStart = !previousItem || getSectionTitle?.(previousItem) !== title;
    return (
      <View className="gap-3">
        {title !== undefined && isSectionStart && <SectionHeading title={title} />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      tabIndex={0}
      contentContainerClassName={SCREEN_CONTENT_CLASS}
      refreshControl={refreshControl}
      // After a failure only the footer's button retries, so an offline list does not request in a loop.
      onEndReached={resource.error ? undefined : () => resource.fetchNextPage()}
      ListHeaderComponent={header && <View className="gap-3">{header}</View>}
      ListEmptyComponent={
        <ResourceView resource={resource} skeleton={skeleton} errorTitle={errorTitle}>
          {() => emptyState}
        </ResourceView>
      }
      ListFooterComponent={resource.hasNextPage ? <PagedListFooter resource={resource} /> : undefined}
    />
  );
}

function PagedListFooter({ resource }: { resource: PagedResource<unknown> }): ReactElement {
  return (
    <Button
      label={resource.error ? 'Could not load more. Retry' : 'Load more'}
      variant="plain"
      isCompact
      // fetchNextPage does nothing during any request, which includes a refetch.
      isLoading={resource.isFetching}
      onPress={resource.fetchNextPage}
    />
  );
}
