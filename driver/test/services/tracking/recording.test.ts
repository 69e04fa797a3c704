import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { DAY_MS, HOUR_MS } from '@amberlane/contracts';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { POINT_INTERVAL_MS } from '../../../src/services/tracking/pointFilter';
import { createPointQueue } from '../../../src/services/tracking/pointQueue';
import { createTrackPoints } from '../../support/createTrackPoints';
import { startTestPhone, waitUntil } from '../../support/startTestPhone';
import { startTrackedPhone } from '../../support/startTrackedPhone';

const UPLOAD_REQUEST = 'POST /location/batch';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

describe('recording', () => {
  it('keeps one point per 30 s from an unsorted batch', async () => {
    const { deliverPositionsAt, selectStoredOffsets } = await startTrackedPhone(server);

    await deliverPositionsAt(45, 60, 0, 30, 15);

    expect(await selectStoredOffsets()).toEqual([0, 30, 60]);
  });

  it('filters overlapping task runs against each other', async () => {
    const { phone, deliverPositionsAt, getStatus } = await startTrackedPhone(server);
    phone.setNetwork('offline');

    await Promise.all([deliverPositionsAt(0), deliverPositionsAt(5), deliverPositionsAt(30)]);

    expect(getStatus().unsentPointCount).toBe(2);
  });

  it('continues during a break', async () => {
    const { phone, deliverPositionsAt, selectStoredOffsets } = await startTrackedPhone(server);
    await phone.account.duty.startBreak();

    await deliverPositionsAt(0);

    expect(await selectStoredOffsets()).toEqual([0]);
  });

  it('corrects the time of a phone whose clock is three hours ahead', async () => {
    const { phone, deliverPositionsAt, selectStoredOffsets } = await startTrackedPhone(server);
    const deviceTimeMs = Date.now();
    phone.services.clock.recordServerTime(deviceTimeMs - 3 * HOUR_MS, deviceTimeMs);

    await deliverPositionsAt(3 * 3600 + 90);

    expect(await selectStoredOffsets()).toEqual([90]);
  });

  it('discards a position that arrives after an offline End duty', async () => {
    const { phone, locationProvider, getStatus } = await startTrackedPhone(server);
    phone.setNetwork('offline');
    await phone.account.duty.endDuty(1085);

    await locationProvider.deliverPositions([{}]);

    expect(getStatus().unsentPointCount).toBe(0);
  });

  it('reports a point that could not be saved, until one is saved again', async () => {
    const { phone, deliverPositionsAt, getStatus } = await startTrackedPhone(server);

    phone.adapters.keyValueStore.setWriteError(new Error('Disk full'));
    await deliverPositionsAt(0);
    const failedStatus = getStatus();
    phone.adapters.keyValueStore.setWriteError(null);
    await deliverPositionsAt(5);

    expect([failedStatus.hasWriteFailed, getStatus().hasWriteFailed]).toEqual([true, false]);
  });
});

describe('position request', () => {
  async function startWithFakeIntervals() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const trackedPhone = await startTrackedPhone(server);
    return { ...trackedPhone, getPosition: vi.spyOn(trackedPhone.locationProvider, 'getCurrentPosition') };
  }

  it('records a point after 30 s without an update', async () => {
    const { selectStoredOffsets } = await startWithFakeIntervals();

    await vi.advanceTimersByTimeAsync(POINT_INTERVAL_MS);

    await waitUntil(async () => expect(await selectStoredOffsets()).toHaveLength(1));
  });

  it('is postponed by each recorded point', async () => {
    const { deliverPositionsAt, getPosition } = await startWithFakeIntervals();

    for (const offsetS of [0, 30, 60]) {
      await deliverPositionsAt(offsetS);
      await vi.advanceTimersByTimeAsync(POINT_INTERVAL_MS - 1);
    }

    expect(getPosition).not.toHaveBeenCalled();
  });

  it('is repeated when the previous one never settles', async () => {
    const { getPosition } = await startWithFakeIntervals();
    getPosition.mockReturnValue(new Promise(() => {}));

    await vi.advanceTimersByTimeAsync(2 * POINT_INTERVAL_MS);

    expect(getPosition).toHaveBeenCalledTimes(2);
  });

  it('is not made after End duty', async () => {
    const { phone, getPosition } = await startWithFakeIntervals();
    await phone.account.duty.endDuty(1085);

    await vi.advanceTimersByTimeAsync(4 * POINT_INTERVAL_MS);

    expect(getPosition).not.toHaveBeenCalled();
  });
});

describe('upload', () => {
  it('sends a restored backlog of 20,000 points in 40 consecutive batches', async () => {
    const { driver, login, session } = await server.createOnDutyDriver({
      startedAt: new Date(Date.now() - 7 * DAY_MS),
    });
    const phone = await startTestPhone(server, login);
    const queue = createPointQueue(phone.adapters.keyValueStore, driver.id);
    for (const point of createTrackPoints(20_000, session.startedAt.getTime()))
      await queue.appendPoint(session.id, point);

    await phone.restart();
    await waitUntil(() => expect(phone.account.tracker.store.getState().unsentPointCount).toBe(0));

    const countSql = 'select count(*)::int from location_points where session_id = $1';
    expect(await server.runSql(countSql, [session.id])).toEqual([{ count: 20_000 }]);
    expect(phone.requestLog.filter((request) => request === UPLOAD_REQUEST)).toHaveLength(40);
  });

  it.each(['offline', 'lost_response', 'server_error', 'captive_portal'] as const)(
    'stores each point once after the fault %s',
    async (networkMode) => {
      const { phone, deliverPositionsAt, getStatus, selectStoredOffsets } = await startTrackedPhone(server);
      phone.setNetwork(networkMode);
      await deliverPositionsAt(0, 30);
      expect(getStatus().unsentPointCount).toBe(2);

      phone.setNetwork('online');
      await waitUntil(() => expect(getStatus().unsentPointCount).toBe(0));

      expect(await selectStoredOffsets()).toEqual([0, 30]);
    },
  );

  it('skips a long backoff delay once the server answers a read again', async () => {
    const { phone, deliverPositionsAt, getStatus } = await startTrackedPhone(server);
    phone.setNetwork('server_error');
    for (const offsetS of [0, 30, 60, 90, 120, 150]) await deliverPositionsAt(offsetS);

    await phone.reconnect();

    await waitUntil(() => expect(getStatus().unsentPointCount).toBe(0));
  });

  it('does not block recording while it is stalled', async () => {
    const { phone, deliverPositionsAt, getStatus } = await startTrackedPhone(server);
    phone.setNetwork('stalled');
    const stalledRun = deliverPositionsAt(0).then(() => 'stalled run');
    await waitUntil(() => expect(phone.requestLog).toContain(UPLOAD_REQUEST));

    const firstResult = await Promise.race([stalledRun, deliverPositionsAt(30).then(() => 'later run')]);

    expect(firstResult).toBe('later run');
    expect(getStatus().unsentPointCount).toBe(2);
  });

  it('sends the remaining points after End duty and a restart', async () => {
    const { phone, deliverPositionsAt, selectStoredOffsets } = await startTrackedPhone(server);
    phone.setNetwork('offline');
    await deliverPositionsAt(0, 30);
    await phone.account.duty.endDuty(1085);
    await phone.restart();

    await phone.reconnect();

    await waitUntil(async () => expect(await selectStoredOffsets()).toEqual([0, 30]));
  });

  it("keeps the points through another driver's sign-in", async () => {
    const { phone, login, deliverPositionsAt, selectStoredOffsets } = await startTrackedPhone(server);
    phone.setNetwork('offline');
    await deliverPositionsAt(0, 30);
    await phone.account.duty.endDuty(1085);
    await phone.services.auth.signOut();
    phone.setNetwork('online');
    await phone.signIn((await server.createOffDutyDriver()).login);
    await phone.services.auth.signOut();

    await phone.signIn(login);

    await waitUntil(async () => expect(await selectStoredOffsets()).toEqual([0, 30]));
  });

  it('drops the points of a session that the office deleted', async () => {
    const { phone, session, deliverPositionsAt, getStatus } = await startTrackedPhone(server);
    phone.setNetwork('offline');
    await deliverPositionsAt(0);
    await server.runSql('delete from duty_sessions where id = $1', [session.id]);

    phone.setNetwork('online');

    await waitUntil(() => expect(getStatus().unsentPointCount).toBe(0));
  });
});
