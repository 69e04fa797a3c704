import { describe, expect, it } from 'vitest';
import { shouldRecordPoint } from '../../../src/services/tracking/pointFilter';

const SESSION_STARTED_AT = '2027-01-04T04:00:00Z';
const METRES_PER_DEGREE = 111_195;

function createPoint(elapsedS: number, distanceM = 0) {
  return {
    lat: 25 + distanceM / METRES_PER_DEGREE,
    lon: 55,
    accuracyM: 8,
    recordedAtMs: Date.parse(SESSION_STARTED_AT) + elapsedS * 1000,
  };
}

describe('shouldRecordPoint', () => {
  it.each([
    { title: 'records a parked phone after 30 s', elapsedS: 30, distanceM: 0, expected: true },
    { title: 'records a move of 100 m before 30 s', elapsedS: 5, distanceM: 100.1, expected: true },
    { title: 'skips a position below both limits', elapsedS: 29.9, distanceM: 99.9, expected: false },
    { title: 'skips a repeated position', elapsedS: 0, distanceM: 0, expected: false },
    { title: 'records a delayed position from 30 s earlier', elapsedS: -30, distanceM: 0, expected: true },
  ])('$title', ({ elapsedS, distanceM, expected }) => {
    const point = createPoint(600 + elapsedS, distanceM);

    expect(shouldRecordPoint(point, createPoint(600), SESSION_STARTED_AT)).toBe(expected);
  });

  it('records the first position of a session', () => {
    expect(shouldRecordPoint(createPoint(0), null, SESSION_STARTED_AT)).toBe(true);
  });

  it('skips a position from before the session', () => {
    expect(shouldRecordPoint(createPoint(-1), null, SESSION_STARTED_AT)).toBe(false);
  });
});
