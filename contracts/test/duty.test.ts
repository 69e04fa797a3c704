import { expect, it } from 'vitest';
import {
  type DutySession,
  getWorkedDurationMs,
  HOUR_MS,
  validateEndOdometer,
  validateStartOdometer,
} from '../src';

it.each([
  [999, 'odometer_below_last'],
  [1000, null],
])('validates the start reading %i after 1000 as %s', (readingKm, expectedCode) => {
  expect(validateStartOdometer(1000, readingKm)).toBe(expectedCode);
});

it.each([
  [1004, 'odometer_below_start'],
  [1005, null],
  [2505, null],
  [2506, 'odometer_above_limit'],
])('validates the end reading %i after a start at 1005 as %s', (readingKm, expectedCode) => {
  expect(validateEndOdometer(1005, readingKm)).toBe(expectedCode);
});

it('excludes closed and open breaks from the worked duration', () => {
  const session = {
    startedAt: '2027-01-12T04:00:00Z',
    endedAt: null,
    breaks: [
      { startedAt: '2027-01-12T06:00:00Z', endedAt: '2027-01-12T07:00:00Z' },
      { startedAt: '2027-01-12T11:00:00Z', endedAt: null },
    ],
  } as DutySession;

  expect(getWorkedDurationMs(session, Date.parse('2027-01-12T12:00:00Z'))).toBe(6 * HOUR_MS);
});
