import { getLocalDate, MINUTE_MS } from '@amberlane/contracts';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSalon } from './useProfile';

/**
 * Evaluates `selectValue` with the server-corrected time, rounded down to `intervalMs`. The component
 * re-renders only when the selected value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
  intervalMs = 1000,
): Value {
  const { adapters, clock } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(notify, intervalMs);
      // Timers do not run while the app is suspended.
      const unsubscribe = adapters.appLifecycle.subscribe(notify);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [adapters, intervalMs],
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(Math.floor(clock.getNowMs() / intervalMs) * intervalMs),
  );
}

/** Returns the salon's current date as YYYY-MM-DD. */
export function useToday(): string {
  const { timeZone } = useSalon();
  return useClockValue((nowMs) => getLocalDate(nowMs, timeZone), MINUTE_MS);
}
