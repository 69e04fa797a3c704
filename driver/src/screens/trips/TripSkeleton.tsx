import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Skeleton, SkeletonRow } from '../../components/Skeleton';

export function TripSkeleton({ hasPassenger = false }: { hasPassenger?: boolean }): ReactElement {
  return (
    <Card className="gap-4">
      <View className="flex-row justify-between">
        <Skeleton className="h-7 w-20 rounded-full" />
        <Skeleton className="h-7 w-20 rounded-full" />
      </View>
      <Skeleton className="h-4 w-1/2 rounded-full" />
      <Skeleton className="h-4 w-2/3 rounded-full" />
      {hasPassenger && (
        <>
          <Divider />
          <SkeletonRow />
        </>
      )}
    </Card>
  );
}
