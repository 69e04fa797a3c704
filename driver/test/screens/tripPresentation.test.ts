import type { Trip } from '@amberlane/contracts';
import { describe, expect, it } from '@jest/globals';
import { getDropPinOffset } from '../../src/screens/trips/pinLayout';
import { formatPickupCountdown } from '../../src/screens/trips/tripPresentation';

describe('formatPickupCountdown', () => {
  const trip = { scheduledAt: '2027-01-12T10:15:00Z' } as Trip;

  it.each([
    ['08:10:00', 'in 2h 05m'],
    ['09:41:30', 'in 34 min'],
    ['10:14:59', 'in 1 min'],
    ['10:15:59', 'Due now'],
    ['10:27:10', '12 min overdue'],
  ])('describes a 10:15 pickup at %s as "%s"', (time, expectedText) => {
    expect(formatPickupCountdown(trip, Date.parse(`2027-01-12T${time}Z`))).toBe(expectedText);
  });
});

describe('getDropPinOffset', () => {
  const pickup = { lat: 0, lon: 0 };
  const maxOffset = { x: 100, y: 50 };

  it.each([
    ['north of the pickup', { lat: 1, lon: 0 }, { x: 0, y: -50 }],
    ['west of the pickup', { lat: 0, lon: -1 }, { x: -100, y: 0 }],
    ['south-east of the pickup', { lat: -1, lon: 1 }, { x: 50, y: 50 }],
    ['at the pickup', pickup, { x: 100, y: 0 }],
  ])('positions a drop %s at the edge of the diagram', (_direction, drop, expectedOffset) => {
    expect(getDropPinOffset({ pickup, drop }, maxOffset)).toEqual(expectedOffset);
  });
});
