import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from './usePulse';

/** One placeholder shape. `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}

/** Pulses its Skeleton descendants with one animation and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const progress = usePulse();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.4 * progress.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** The placeholder of a ListRow. */
export function SkeletonRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="size-11 rounded-tile" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2 rounded-full" />
        <Skeleton className="h-3 w-3/4 rounded-full" />
      </View>
      <Skeleton className="h-6 w-16 rounded-full" />
    </View>
  );
}
