import { expect, it } from 'vitest';
import { getDayRange, getLocalDate, getMonthRange, HOUR_MS } from '../src';

it('takes the date from the given time zone', () => {
  expect(getLocalDate('2027-01-31T20:00:00Z', 'Asia/Dubai')).toBe('2027-02-01');
});

it('starts and ends a month at local midnight', () => {
  expect(getMonthRange('2026-12', 'Asia/Dubai')).toEqual({
    start: new Date('2026-11-30T20:00:00Z'),
    end: new Date('2026-12-31T20:00:00Z'),
  });
});

it('gives the first day of daylight saving time 23 hours', () => {
  const { start, end } = getDayRange('2027-03-28', 'Europe/London');

  expect(end.getTime() - start.getTime()).toBe(23 * HOUR_MS);
});
