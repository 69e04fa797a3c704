import { useHasElapsed } from './useHasElapsed';

export const DOUBLE_TAP_TIMEOUT_MS = 500;

export interface DoubleTapGuardProps {
  /** Ignores presses just after mounting. Set it on a button that appears where another one was pressed. */
  hasDoubleTapGuard?: boolean;
}

/** True while a press could be the second tap on a button that this one has replaced. */
export function useDoubleTapGuard(isEnabled = false): boolean {
  return !useHasElapsed(isEnabled ? DOUBLE_TAP_TIMEOUT_MS : 0);
}
