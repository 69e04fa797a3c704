import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const REPEAT_FOREVER = -1;

/** Returns a value that oscillates between 0 and 1. Reanimated holds it still under reduced motion. */
export function usePulse(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true));
  }, [progress]);
  return progress;
}
