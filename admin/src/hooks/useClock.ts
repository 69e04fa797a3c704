import { formatRelativeDate, formatTime, getLocalDate, type Instant } from '@amberlane/contracts';
import { useEffect, useState } from 'react';
import { getServerTimeMs } from '../services/apiClient';
import { useSalon } from './useAccount';

const TICK_INTERVAL_MS = 10_000;

/** The server's time, in the salon's time zone. */
export interface Clock {
  nowMs: number;
  today: string;
  formatTime(instant: Instant): string;
  /** Returns text such as "Today, 09:30" or "Mon 11 Jan, 09:30". */
  formatRelativeTime(instant: Instant): string;
}

export function useClock(): Clock {
  const { timeZone } = useSalon();
  const [nowMs, setNowMs] = useState(getServerTimeMs);
  const today = getLocalDate(nowMs, timeZone);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    nowMs,
    today,
    formatTime: (instant) => formatTime(instant, timeZone),
    formatRelativeTime: (instant) =>
      `${formatRelativeDate(getLocalDate(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`,
  };
}
