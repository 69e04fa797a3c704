export type HapticPattern = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
