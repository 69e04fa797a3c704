import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

const DELAY_MS = 2000;

/** Renders a progress indicator only once the wait is noticeable, so that a fast call causes no flash. */
export function Delayed({ children }: PropsWithChildren): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? children : null;
}
