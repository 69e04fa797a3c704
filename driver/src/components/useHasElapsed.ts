import { useEffect, useState } from 'react';

/** False until the component has been mounted for `durationMs`. */
export function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(durationMs === 0);
  useEffect(() => {
    if (hasElapsed) return;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, hasElapsed]);
  return hasElapsed;
}
