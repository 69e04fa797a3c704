import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const STEP_DURATION_MS = 50;

interface Shake {
  shakeStyle: AnimatedStyle<ViewStyle>;
  startShake(): void;
}

/** A horizontal shake. Reanimated skips it under reduced motion. */
export function useShake(): Shake {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function startShake(): void {
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: STEP_DURATION_MS }))),
    );
  }

  return { shakeStyle, startShake };
}
