import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../constants/tokens';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

const CONFIRMATION_DURATION_MS = 1600;

/** The gold check mark, which grows into view. */
export function SuccessMark(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.6 + 0.4 * progress.get() }] }));

  return (
    <Animated.View style={animatedStyle}>
      <View className="size-40 items-center justify-center rounded-full bg-primary-tint">
        <View className="size-28 items-center justify-center rounded-full bg-primary">
          <Icon name="checkmark-sharp" size={60} color="onPrimary" />
        </View>
      </View>
    </Animated.View>
  );
}

interface SuccessConfirmationProps {
  title: string;
  message: string;
  /** Called after a short delay, or earlier when the driver presses anywhere. It must be idempotent. */
  onDone(): void;
}

/** Fills a Screen to confirm a completed flow. */
export function SuccessConfirmation({ title, message, onDone }: SuccessConfirmationProps): ReactElement {
  const handleTimeout = useEffectEvent(onDone);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      role="button"
      onPress={() => onDone()}
      className="flex-1 items-center justify-center gap-6 px-8"
    >
      <SuccessMark />
      <LiveRegion announcement={title} className="w-full gap-2">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </LiveRegion>
    </Pressable>
  );
}
