import { expect, it } from 'vitest';
import { odometerInputSchema, optionalOdometerInputSchema } from '../src/utils/inputSchemas';

it.each(['48210', ' 48,210 ', '48 210 km', '048210', '٤٨٢١٠'])('reads the odometer input %j', (input) => {
  expect(odometerInputSchema.parse(input)).toBe(48_210);
});

it.each([
  ['', 'Enter the reading'],
  ['48.210', 'Use whole kilometres, like 48210'],
  ['48210,5', 'Use whole kilometres, like 48210'],
  ['-5', 'Use whole kilometres, like 48210'],
  ['10000000', 'Enter at most 9,999,999 km'],
])('refuses the odometer input %j with "%s"', (input, expectedMessage) => {
  expect(odometerInputSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
});

it('reads a blank optional reading as null, not as zero', () => {
  expect(optionalOdometerInputSchema.parse(' ')).toBeNull();
});
