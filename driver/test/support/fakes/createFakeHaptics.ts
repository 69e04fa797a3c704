import type { HapticPattern } from '../../../src/adapters/haptics';

export function createFakeHaptics() {
  const playedPatterns: HapticPattern[] = [];

  return {
    play(pattern: HapticPattern) {
      playedPatterns.push(pattern);
    },

    getPlayedPatterns: () => [...playedPatterns],
  };
}
