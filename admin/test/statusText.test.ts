import { expect, it } from 'vitest';
import { describePositionAge } from '../src/utils/statusText';

const NOW_MS = Date.parse('2027-01-12T09:00:00Z');

it.each([
  ['09:00:05', { text: 'seen just now', isStale: false }],
  ['08:55:00', { text: 'seen 5 min ago', isStale: false }],
  ['08:54:59', { text: 'no signal for 5 min', isStale: true }],
])('describes a position from %s at 09:00:00', (time, expected) => {
  expect(describePositionAge({ recordedAt: `2027-01-12T${time}Z` }, NOW_MS)).toEqual(expected);
});
