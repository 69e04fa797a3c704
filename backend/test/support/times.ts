import { DAY_MS, MINUTE_MS } from '@amberlane/contracts';

export function getMinutesAgo(minuteCount: number): Date {
  return new Date(Date.now() - minuteCount * MINUTE_MS);
}

export function getDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Parses a wall-clock time of TEST_SALON, such as "2026-03-10 23:50". */
export function parseSalonTime(localTime: string): Date {
  return new Date(`${localTime.replace(' ', 'T')}+04:00`);
}
