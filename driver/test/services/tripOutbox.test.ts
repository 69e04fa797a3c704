import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { DAY_MS } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone, type TestPhone } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

async function createOfflinePhone() {
  const { driver, login } = await server.createOnDutyDriver();
  const trip = await server.createTrip({ driverId: driver.id, startCode: '4821', finishCode: '7305' });
  const laterTrip = await server.createTrip({
    driverId: driver.id,
    scheduledAt: new Date(Date.now() + 2 * DAY_MS),
  });
  const phone = await startTestPhone(server, login);
  phone.setNetwork('offline');
  const getShownTrip = () => phone.account.trips.store.getState().find(({ id }) => id === trip.id);
  return { phone, trip, laterTrip, getShownTrip };
}

async function enterWrongCodes(phone: TestPhone, tripId: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++)
    await phone.account.trips.submitCode(tripId, 'start', '1111');
}

describe('offline code entry', () => {
  it('starts the trip with the right code while the network is stalled', async () => {
    const { phone, trip, getShownTrip } = await createOfflinePhone();
    phone.setNetwork('stalled');

    await phone.account.trips.submitCode(trip.id, 'start', '4821');

    expect(getShownTrip()?.status).toBe('in_progress');
  });

  it('completes the trip on the server after reconnecting', async () => {
    const { phone, trip } = await createOfflinePhone();
    await phone.account.trips.submitCode(trip.id, 'start', '4821');
    await phone.account.trips.submitCode(trip.id, 'finish', '7305');

    await phone.reconnect();

    expect(await server.runSql('select status from trips where id = $1', [trip.id])).toEqual([
      { status: 'completed' },
    ]);
  });

  it('locks the trip at the fifth wrong code, counting across a restart', async () => {
    const { phone, trip } = await createOfflinePhone();

    await enterWrongCodes(phone, trip.id, 3);
    await phone.restart();
    await enterWrongCodes(phone, trip.id, 2);

    await expect(phone.account.trips.submitCode(trip.id, 'start', '4821')).rejects.toThrow('Call office');
  });

  it('counts a wrong code once when its response is lost', async () => {
    const { phone, trip, getShownTrip } = await createOfflinePhone();
    phone.setNetwork('lost_response');
    await enterWrongCodes(phone, trip.id, 1);
    await expect(phone.account.outbox.drain()).rejects.toThrow();

    await phone.reconnect();

    expect(getShownTrip()?.codeAttempts).toBe(1);
  });

  it('does not repeat a wrong code as a notice', async () => {
    const { phone, trip } = await createOfflinePhone();
    await enterWrongCodes(phone, trip.id, 5);

    await phone.reconnect();

    expect(phone.account.notices.store.getState()).toEqual([]);
  });

  it('accepts a code again after the office unlocks the trip', async () => {
    const { phone, trip } = await createOfflinePhone();
    await enterWrongCodes(phone, trip.id, 5);
    await phone.reconnect();

    await server.updateTrip(trip.id, { codeAttempts: 0 });
    await phone.reconnect();

    expect(await phone.account.trips.submitCode(trip.id, 'start', '4821')).toBe(true);
  });

  it('refuses a second trip while one is in progress', async () => {
    const { phone, trip, laterTrip } = await createOfflinePhone();
    await phone.account.trips.submitCode(trip.id, 'start', '4821');

    const submission = phone.account.trips.submitCode(laterTrip.id, 'start', laterTrip.startCode);

    await expect(submission).rejects.toThrow('Finish your current trip first.');
  });

  it('blocks End duty while the trip is in progress', async () => {
    const { phone, trip } = await createOfflinePhone();
    await phone.account.trips.submitCode(trip.id, 'start', '4821');

    await expect(phone.account.duty.endDuty(1085)).rejects.toThrow('Finish your current trip first.');
  });
});

describe('an offline start that conflicts with the office', () => {
  it('gives way to a cancellation, with a notice', async () => {
    const { phone, trip, getShownTrip } = await createOfflinePhone();
    await phone.account.trips.submitCode(trip.id, 'start', '4821');
    await server.updateTrip(trip.id, { status: 'cancelled' });

    await phone.reconnect();

    expect(getShownTrip()?.status).toBe('cancelled');
    expect(phone.account.notices.store.getState()).toMatchObject([
      { message: 'The office cancelled this trip.' },
    ]);
  });

  it('gives way to a reassignment, with a notice', async () => {
    const { phone, trip, getShownTrip } = await createOfflinePhone();
    await phone.account.trips.submitCode(trip.id, 'start', '4821');
    await server.updateTrip(trip.id, { driverId: (await server.createDriver()).id });

    await phone.reconnect();

    expect(getShownTrip()).toBeUndefined();
    expect(phone.account.notices.store.getState()).toMatchObject([
      { message: 'The office took this trip off your list.' },
    ]);
  });

  it('does not block the entries behind it', async () => {
    const { phone, trip } = await createOfflinePhone();
    await phone.account.trips.submitCode(trip.id, 'start', '4821');
    await phone.account.trips.submitCode(trip.id, 'finish', '7305');
    await phone.account.duty.endDuty(1085);
    await server.updateTrip(trip.id, { status: 'cancelled' });

    await phone.reconnect();

    expect(phone.account.duty.store.getState().session).toBeNull();
  });
});

describe('the read cache', () => {
  it('keeps every list on disk after a failed refetch', async () => {
    const { phone, trip, laterTrip } = await createOfflinePhone();
    await phone.account.queryCache.refresh();
    await phone.account.queryCache.save();

    await phone.restart();

    expect(phone.account.trips.store.getState()).toMatchObject([{ id: trip.id }, { id: laterTrip.id }]);
  });
});
