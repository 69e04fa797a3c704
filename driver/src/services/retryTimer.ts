const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface RetryTimer {
  /** Schedules one call of `retry`. The delay doubles with each consecutive call. */
  schedule(): void;
  /** Cancels the scheduled call and restores the initial delay. */
  reset(): void;
}

export function createRetryTimer(retry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;

  return {
    schedule() {
      clearTimeout(timer);
      // The jitter spreads the requests of all phones after a server restart.
      timer = setTimeout(retry, delayMs * (0.5 + Math.random() / 2));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
