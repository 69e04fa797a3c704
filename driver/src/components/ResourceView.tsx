import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Resource } from '../hooks/resource';
import { Delayed } from './Delayed';
import { ErrorState } from './ErrorState';
import { SkeletonGroup } from './Skeleton';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  /** Skeleton shapes in the layout of the content. */
  skeleton: ReactNode;
  /** For example "Could not load your trips". */
  errorTitle: string;
  children(data: Data): ReactNode;
}

/**
 * Renders `children` once the resource has data, cached or fresh. Until then it renders the skeleton,
 * adds a spinner when the call is slow, and offers Retry when the call fails or times out.
 */
export function ResourceView<Data>({
  resource,
  skeleton,
  errorTitle,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  if (resource.error)
    return <ErrorState title={errorTitle} error={resource.error} onRetry={resource.refetch} />;
  return (
    <View>
      <SkeletonGroup>{skeleton}</SkeletonGroup>
      <Delayed>
        <SlowCallIndicator />
      </Delayed>
    </View>
  );
}

function SlowCallIndicator(): ReactElement {
  return (
    <View className="absolute inset-x-0 top-10 items-center">
      <View className="flex-row items-center gap-2.5 rounded-full bg-secondary px-5 py-3">
        <Spinner color="primary" label="Still loading" />
        <Text variant="noticeStrong" color="onSecondary">
          Still loading…
        </Text>
      </View>
    </View>
  );
}
