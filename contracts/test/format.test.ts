import { expect, it } from 'vitest';
import { formatDuration, formatNumber, formatRelativeDate, getInitials, MINUTE_MS } from '../src';

it.each([
  [999, '999'],
  [1_048_210, '1,048,210'],
  ['1250.00', '1,250.00'],
])('formats the number %s as %s', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

it.each([
  [59, '59 min'],
  [425, '7h 05m'],
])('formats %i minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expectedText);
});

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-09', 'Sat 9 Jan'],
])('formats %s as %s on 2027-01-12', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expectedText);
});

it.each([
  [' rashid  bin malik ', 'RM'],
  ['Mariam', 'M'],
])('abbreviates %j to %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});
