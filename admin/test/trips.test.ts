import type { AdminTrip } from '@amberlane/contracts/admin';
import { describe, expect, it } from 'vitest';
import {
  createEmptyTripInput,
  createReturnTripInput,
  createTripFormSchema,
  toTripInput,
} from '../src/utils/tripForm';
import { formatPassengerMessage } from '../src/utils/tripText';

const SALON = {
  name: 'Rose Salon',
  timeZone: 'Asia/Dubai',
  currency: 'AED',
  country: 'AE',
  officePhone: '+971 4 555 0100',
};
const TRIP: AdminTrip = {
  id: 'trip-1',
  driverId: 'driver-1',
  driverName: 'Rashid Malik',
  scheduledAt: '2027-01-11T20:30:00.000Z',
  pickup: { area: 'Al Barsha', address: 'Salon, 23rd Street', lat: 25.1124, lon: 55.1986 },
  drop: { area: '', address: 'Marina Gate 2', lat: 25.0871, lon: 55.1475 },
  passengerType: 'technician',
  passengerName: 'Mariam Saleh',
  passengerCount: 2,
  notes: 'Two kit cases',
  status: 'assigned',
  startedAt: null,
  finishedAt: null,
  codeAttempts: 0,
  startCode: '0482',
  finishCode: '7305',
  isConfirmedOffline: false,
};

describe('trip form', () => {
  const schema = createTripFormSchema(SALON.timeZone);
  const input = toTripInput(TRIP, SALON.timeZone);

  it("shows the date and time in the salon's time zone", () => {
    expect(input).toMatchObject({ date: '2027-01-12', time: '00:30' });
  });

  it('submits an untouched trip unchanged', () => {
    expect(TRIP).toMatchObject(schema.parse(input));
  });

  it('refuses a time that a daylight saving change skips', () => {
    const result = createTripFormSchema('Europe/London').safeParse({
      ...input,
      date: '2027-03-28',
      time: '01:30',
    });

    expect(result.error?.issues).toMatchObject([{ path: ['time'] }]);
  });

  it('reports every missing field at once', () => {
    const result = schema.safeParse(createEmptyTripInput('2027-01-12'));

    expect(result.error?.issues.map(({ path }) => path.join('.')).sort()).toEqual([
      'driverId',
      'drop.address',
      'drop.position',
      'passengerName',
      'pickup.address',
      'pickup.position',
      'time',
    ]);
  });

  it('swaps the stops and clears the time for a return trip', () => {
    expect(createReturnTripInput(TRIP, SALON.timeZone)).toEqual({
      ...input,
      pickup: input.drop,
      drop: input.pickup,
      time: '',
    });
  });
});

it('tells the passenger the local pickup time and both codes', () => {
  expect(formatPassengerMessage(TRIP, SALON).split('\n')).toEqual([
    'Hello Mariam, Rashid from Rose Salon will pick you up on Tue 12 Jan at 00:30.',
    'Pickup: Salon, 23rd Street',
    'When you get in, give the driver the code 0482.',
    'When you arrive, give the code 7305.',
    'Questions? Call +971 4 555 0100.',
  ]);
});
