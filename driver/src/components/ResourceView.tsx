import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeScope } from '../context/ThemeContext';
import type { Resource } from '../hooks/resource';
import { getErrorMessage } from '../utils/appError';
import { Banner } from './Banner';
import { Button } from './Button';
import { Delayed } from './Delayed';
import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  /** Skeleton shapes in the layout of the content. */
  skeleton: ReactNode;
  /** For example "Could not load your trips". */
  errorTitle: string;
  /** Reports a failure in a banner, for a list that shares its screen with a Panel. */
  isCompact?: boolean;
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
  isCompact = false,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  if (resource.error) {
    const message = getErrorMessage(resource.error);
    const retryAction = { label: 'Retry', onPress: resource.refetch };
    return isCompact ? (
      <Banner tone="error" icon="cloud-offline" title={errorTitle} detail={message} action={retryAction} />
    ) : (
      <EmptyState icon="cloud-offline" tone="error" title={errorTitle} message={message}>
        <Button icon="refresh" variant="secondary" {...retryAction} />
      </EmptyState>
    );
  }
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
    <ThemeScope scheme="dark" className="absolute inset-x-0 top-10 items-center">
      <View className="flex-row items-center gap-2.5 rounded-full bg-background px-5 py-3">
        <Spinner label="Still loading" />
        <Text variant="noticeStrong">Still loading…</Text>
      </View>
    </ThemeScope>
  );
}
