import { getTodayWindow, isCorrectCode, isTripInScope, TRIP_SCOPES, tripSchema } from '@amberlane/contracts';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { toTrip } from '../../src/services/trips';
import { listPageIds } from '../support/apiClient';
import { runConcurrently } from '../support/concurrency';
import { TEST_SALON } from '../support/testSalon';
import { startTestServer } from '../support/testServer';
import { getDaysAgo, parseSalonTime } from '../support/times';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

describe('GET /trips', () => {
  describe.each(['2026-03-11 00:05', '2026-03-11 12:00'])('at %s', async (now) => {
    const { client, driver } = await server.createOffDutyDriver();
    const times = ['03-10 18:04', '03-10 18:05', '03-10 23:50', '03-11 00:00', '03-11 23:59', '03-12 00:00'];
    const trips = await Promise.all([
      server.createTrip({
        driverId: driver.id,
        status: 'in_progress',
        scheduledAt: parseSalonTime('2026-03-12 09:00'),
      }),
      ...(['assigned', 'completed', 'cancelled'] as const).flatMap((status) =>
        times.map((time) =>
          server.createTrip({ driverId: driver.id, status, scheduledAt: parseSalonTime(`2026-${time}`) }),
        ),
      ),
    ]);

    it.each(TRIP_SCOPES)('agrees with isTripInScope for scope %s', async (scope) => {
      vi.setSystemTime(parseSalonTime(now));
      const today = getTodayWindow(Date.now(), TEST_SALON.timeZone);
      const expectedIds = trips
        .filter((trip) => isTripInScope(toTrip(trip), scope, today))
        .map(({ id }) => id);

      const pages = await listPageIds(client, `/trips?scope=${scope}&limit=2`);

      expect(pages.flat().sort()).toEqual(expectedIds.sort());
    });
  });

  it('lists a trip in progress first in Today, then the rest by time', async () => {
    vi.setSystemTime(parseSalonTime('2026-03-11 12:00'));
    const { client, driver } = await server.createOffDutyDriver();
    const createTripAt = (time: string, status?: 'in_progress') =>
      server.createTrip({ driverId: driver.id, scheduledAt: parseSalonTime(`2026-03-11 ${time}`), status });
    const trips = [
      await createTripAt('11:00', 'in_progress'),
      await createTripAt('09:00'),
      await createTripAt('15:00'),
    ];

    const pages = await listPageIds(client, '/trips?scope=today&limit=1');

    expect(pages).toEqual(trips.map(({ id }) => [id]));
  });

  it('lists completed trips by finish time, newest first, 20 to a page', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const trips = await runConcurrently(21, (index) =>
      server.createTrip({ driverId: driver.id, status: 'completed', finishedAt: getDaysAgo(index) }),
    );
    const ids = trips.map(({ id }) => id);

    const pages = await listPageIds(client, '/trips?scope=completed');

    expect(pages).toEqual([ids.slice(0, 20), ids.slice(20)]);
  });

  it("omits another driver's trips", async () => {
    const { client } = await server.createOffDutyDriver();
    await server.createTrip({ driverId: (await server.createDriver()).id, status: 'in_progress' });

    const response = await client.get('/trips?scope=today');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });
});

describe('GET /trips/:id', () => {
  it('returns digests instead of the codes', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id });

    const { body } = await client.get(`/trips/${trip.id}`);

    expect(body).toEqual(tripSchema.parse(body));
    expect(isCorrectCode(body, 'start', trip.startCode)).toBe(true);
    expect(isCorrectCode(body, 'finish', trip.finishCode)).toBe(true);
  });

  it("returns only the passenger's first name", async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const trip = await server.createTrip({ driverId: driver.id, passengerName: 'Leila Al Mansour' });

    const { body } = await client.get(`/trips/${trip.id}`);

    expect(body.passengerName).toBe('Leila');
  });

  it('falls back to the first part of the address for a missing area', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    const trip = await server.createTrip({
      driverId: driver.id,
      pickupArea: 'Salon',
      dropAddress: 'Al Barsha, Villa 4',
    });

    const { body } = await client.get(`/trips/${trip.id}`);

    expect(body).toMatchObject({ pickupArea: 'Salon', dropArea: 'Al Barsha' });
  });

  it("answers 404 for another driver's trip", async () => {
    const { client } = await server.createOffDutyDriver();
    const trip = await server.createTrip({ driverId: (await server.createDriver()).id });

    const response = await client.get(`/trips/${trip.id}`);

    expect(response.status).toBe(404);
  });
});
