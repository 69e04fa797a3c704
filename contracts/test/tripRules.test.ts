import { describe, expect, it } from 'vitest';
import {
  createCodeDigest,
  getAreaName,
  getTodayWindow,
  isTripInScope,
  type Trip,
  TRIP_SCOPES,
  validateTripAction,
} from '../src';

function getScopes(trip: Pick<Trip, 'status' | 'scheduledAt'>, now: string) {
  const today = getTodayWindow(Date.parse(now), 'Asia/Dubai');
  return TRIP_SCOPES.filter((scope) => isTripInScope(trip as Trip, scope, today));
}

describe('isTripInScope', () => {
  const lateTrip = { status: 'assigned', scheduledAt: '2027-01-11T23:50:00+04:00' } as const;

  it('keeps an assigned trip in today for six hours past its pickup', () => {
    expect(getScopes(lateTrip, '2027-01-12T05:50:00+04:00')).toEqual(['today']);
  });

  it('drops an assigned trip of yesterday after six hours', () => {
    expect(getScopes(lateTrip, '2027-01-12T05:51:00+04:00')).toEqual([]);
  });

  it('keeps a trip in progress in today however old it is', () => {
    expect(getScopes({ ...lateTrip, status: 'in_progress' }, '2027-01-15T12:00:00+04:00')).toEqual(['today']);
  });

  it("moves an upcoming trip to today at the salon's midnight", () => {
    expect(getScopes(lateTrip, '2027-01-10T23:59:00+04:00')).toEqual(['upcoming']);
    expect(getScopes(lateTrip, '2027-01-11T00:00:00+04:00')).toEqual(['today']);
  });
});

describe('validateTripAction', () => {
  it.each([
    ['start', 'assigned', 'online', null],
    ['start', 'assigned', 'break', 'on_break'],
    ['start', 'assigned', 'off_duty', 'not_on_duty'],
    ['start', 'cancelled', 'online', 'trip_cancelled'],
    ['start', 'in_progress', 'online', 'trip_already_started'],
    ['finish', 'assigned', 'online', 'trip_not_started'],
    ['finish', 'in_progress', 'online', null],
    ['finish', 'completed', 'online', 'trip_completed'],
  ] as const)(
    'validates %s of a trip with status %s in state %s as %s',
    (action, status, dutyState, expectedCode) => {
      const activity = { dutyState, hasTripInProgress: status === 'in_progress' };

      expect(validateTripAction({ status, codeAttempts: 0 }, action, activity)).toBe(expectedCode);
    },
  );
});

it('gives the same code a different digest on each trip', () => {
  expect(createCodeDigest('trip-1', 'start', '4821')).not.toBe(createCodeDigest('trip-2', 'start', '4821'));
});

it.each([null, ' '])('uses the first part of the address when the area is %j', (area) => {
  expect(getAreaName(area, 'Dubai Marina, Marina Gate 2')).toBe('Dubai Marina');
});
