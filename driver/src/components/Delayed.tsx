import type { PropsWithChildren, ReactNode } from 'react';
import { useHasElapsed } from './useHasElapsed';

const DELAY_MS = 2000;

/** Renders a progress indicator only once the wait is noticeable, so that a fast call causes no flash. */
export function Delayed({ children }: PropsWithChildren): ReactNode {
  return useHasElapsed(DELAY_MS) ? children : null;
}
