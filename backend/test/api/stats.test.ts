import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { listMonthlyStats } from '../../src/services/stats';
import { startTestServer } from '../support/testServer';
import { parseSalonTime } from '../support/times';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

function parseTime(time: string): Date {
  return parseSalonTime(`2026-${time}`);
}

async function createDriverHistory() {
  const { client, driver, vehicle } = await server.createOffDutyDriver();
  const driverId = driver.id;
  return {
    driverId,
    getStats: async (month: string) => (await client.get(`/stats?month=${month}`)).body,
    addSession: (start: string, end?: string, endOdometerKm?: number) =>
      server.createSession({
        driverId,
        vehicleId: vehicle.id,
        startOdometerKm: 1005,
        endOdometerKm,
        startedAt: parseTime(start),
        endedAt: end ? parseTime(end) : null,
      }),
    addTrip: (start: string, finish: string) =>
      server.createTrip({
        driverId,
        status: 'completed',
        scheduledAt: parseTime(start),
        finishedAt: parseTime(finish),
      }),
  };
}

describe('GET /stats', () => {
  it('totals an 8 h session with a 1 h break and two trips', async () => {
    const { addSession, addTrip, getStats } = await createDriverHistory();
    const session = await addSession('03-10 08:00', '03-10 16:00', 1085);
    await server.createBreakPeriod({
      sessionId: session.id,
      startedAt: parseTime('03-10 12:00'),
      endedAt: parseTime('03-10 13:00'),
    });
    await addTrip('03-10 09:00', '03-10 09:30');
    await addTrip('03-10 14:00', '03-10 14:30');

    const stats = await getStats('2026-03');

    expect(stats).toEqual({ month: '2026-03', dutyDays: 1, trips: 2, km: 80, hours: 7 });
  });

  it('returns zeros for a month without duty', async () => {
    const { getStats } = await createDriverHistory();

    const stats = await getStats('2026-03');

    expect(stats).toEqual({ month: '2026-03', dutyDays: 0, trips: 0, km: 0, hours: 0 });
  });

  it('counts two sessions on one local date, but two UTC dates, as one day', async () => {
    const { addSession, getStats } = await createDriverHistory();
    await addSession('03-10 01:00', '03-10 03:00', 1015);
    await addSession('03-10 20:00', '03-10 21:30', 1025);

    const stats = await getStats('2026-03');

    expect(stats).toMatchObject({ dutyDays: 1, km: 30, hours: 3.5 });
  });

  it('counts a session over a month end in the month of its start', async () => {
    const { addSession, getStats } = await createDriverHistory();

    await addSession('03-31 22:00', '04-01 02:00', 1085);

    expect(await getStats('2026-03')).toMatchObject({ dutyDays: 1, km: 80, hours: 4 });
    expect(await getStats('2026-04')).toMatchObject({ dutyDays: 0, km: 0, hours: 0 });
  });

  it('counts a trip over a month end in the month of its finish', async () => {
    const { addTrip, getStats } = await createDriverHistory();

    await addTrip('03-31 23:50', '04-01 00:20');

    expect((await getStats('2026-03')).trips).toBe(0);
    expect((await getStats('2026-04')).trips).toBe(1);
  });

  it('counts the hours of an open session until its open break, and no km', async () => {
    const { addSession, getStats } = await createDriverHistory();
    const session = await addSession('03-10 08:00');
    await server.createBreakPeriod({ sessionId: session.id, startedAt: parseTime('03-10 10:30') });
    vi.setSystemTime(parseTime('03-10 11:00'));

    const stats = await getStats('2026-03');

    expect(stats).toMatchObject({ dutyDays: 1, km: 0, hours: 2.5 });
  });

  it('counts the hours, but no km, of a session that ended without a reading', async () => {
    const { addSession, getStats } = await createDriverHistory();
    await addSession('03-10 08:00', '03-10 14:00');

    const stats = await getStats('2026-03');

    expect(stats).toMatchObject({ km: 0, hours: 6 });
  });
});

describe('listMonthlyStats', () => {
  it('returns for every driver the figures that their own call returns', async () => {
    const [first, second] = [await createDriverHistory(), await createDriverHistory()];
    await first.addSession('05-10 08:00', '05-10 16:00', 1085);
    await second.addTrip('05-11 09:00', '05-11 09:30');

    const rows = await listMonthlyStats(server, '2026-05');

    expect(rows).toContainEqual({ driverId: first.driverId, ...(await first.getStats('2026-05')) });
    expect(rows).toContainEqual({ driverId: second.driverId, ...(await second.getStats('2026-05')) });
  });
});
