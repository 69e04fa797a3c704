import { useEffect } from 'react';
import type { HapticPattern } from '../../adapters/haptics';
import { useAdapters } from '../../context/ServicesContext';

/** Plays `pattern` each time `isTriggered` becomes true, including on mount. */
export function useHapticFeedback(pattern: HapticPattern, isTriggered: boolean): void {
  const { haptics } = useAdapters();
  useEffect(() => {
    if (isTriggered) haptics.play(pattern);
  }, [haptics, pattern, isTriggered]);
}
