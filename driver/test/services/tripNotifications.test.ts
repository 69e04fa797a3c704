import type { Factories } from '@amberlane/backend/test/support/factories';
import { getSalonToday, TEST_SALON } from '@amberlane/backend/test/support/testSalon';
import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { addDays, MAX_CODE_ATTEMPT_COUNT, toLocalMoment } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone, type TestPhone, waitUntil } from '../support/startTestPhone';

type TripValues = Parameters<Factories['updateTrip']>[1];

const server = await startTestServer();
afterAll(server.close);
const otherDriver = await server.createDriver();

const ROUTE = expect.stringContaining('Jumeirah 1 to Dubai Marina');
const OFFICE_CHANGES: { title: string; initialValues?: TripValues; change: TripValues }[] = [
  { title: 'Trip changed', change: { notes: 'Use gate 2' } },
  { title: 'Trip cancelled', change: { status: 'cancelled' } },
  { title: 'Trip taken off your list', change: { driverId: otherDriver.id } },
  {
    title: 'Trip unlocked',
    initialValues: { codeAttempts: MAX_CODE_ATTEMPT_COUNT },
    change: { codeAttempts: 0 },
  },
];

async function startPhoneWithTrip(tripValues: TripValues = {}) {
  const { driver, login } = await server.createOnDutyDriver();
  const trip = await server.createTrip({ ...tripValues, driverId: driver.id });
  return { driver, trip, phone: await startTestPhone(server, login) };
}

function expectNotifications(phone: TestPhone, expectedNotifications: object[]) {
  return waitUntil(() =>
    expect(phone.adapters.notifier.getTripNotifications()).toMatchObject(expectedNotifications),
  );
}

/** Events are handled in order, so the notification of a later trip proves that none came before it. */
async function expectNoEarlierNotification(phone: TestPhone) {
  const laterTrip = await server.createTrip({ driverId: phone.account.driverId });
  await expectNotifications(phone, [{ tripId: laterTrip.id }]);
}

describe('while connected', () => {
  it("names a new trip's route and its time in the salon's zone", async () => {
    const { phone, driver } = await startPhoneWithTrip();
    const scheduledAt = toLocalMoment(`${addDays(getSalonToday(), 1)}T10:15`, TEST_SALON.timeZone).toDate();

    const trip = await server.createTrip({ driverId: driver.id, scheduledAt });

    await expectNotifications(phone, [
      { tripId: trip.id, title: 'New trip', body: 'Tomorrow 10:15 · Jumeirah 1 to Dubai Marina' },
    ]);
  });

  it.each(OFFICE_CHANGES)('shows $title', async ({ title, initialValues, change }) => {
    const { phone, trip } = await startPhoneWithTrip(initialValues);

    await server.updateTrip(trip.id, change);

    await expectNotifications(phone, [{ tripId: trip.id, title, body: ROUTE }]);
  });

  it('shows a completion by the office', async () => {
    const { phone, trip } = await startPhoneWithTrip({ status: 'in_progress' });

    await server.updateTrip(trip.id, { status: 'completed' });

    await expectNotifications(phone, [{ title: 'Trip completed by the office', body: ROUTE }]);
  });

  it('names the new route of an edited trip', async () => {
    const { phone, trip } = await startPhoneWithTrip();

    await server.updateTrip(trip.id, { dropAddress: 'Al Barsha, Street 4' });

    await expectNotifications(phone, [{ body: expect.stringContaining('Jumeirah 1 to Al Barsha') }]);
  });

  it('names the cached route when the trip cannot be fetched', async () => {
    const { phone, trip } = await startPhoneWithTrip();
    phone.setNetwork('server_error');

    await server.updateTrip(trip.id, { status: 'cancelled' });

    await expectNotifications(phone, [{ title: 'Trip cancelled', body: ROUTE }]);
  });

  it("shows nothing for the driver's own codes", async () => {
    const { phone, trip } = await startPhoneWithTrip();

    await phone.account.trips.submitCode(trip.id, 'start', '0000');
    await phone.account.trips.submitCode(trip.id, 'start', trip.startCode);
    await phone.account.trips.submitCode(trip.id, 'finish', trip.finishCode);
    await phone.waitUntilSynced();

    await expectNoEarlierNotification(phone);
  });

  it('shows nothing off duty', async () => {
    const { driver, login } = await server.createOffDutyDriver();
    const phone = await startTestPhone(server, login);

    const trip = await server.createTrip({ driverId: driver.id });
    await waitUntil(() => expect(phone.account.trips.isTripListed(trip.id)).toBe(true));
    await phone.waitUntilSynced();

    expect(phone.adapters.notifier.getTripNotifications()).toEqual([]);
  });
});

describe('after a reconnection', () => {
  it('shows a trip that was assigned in the meantime', async () => {
    const { phone, driver } = await startPhoneWithTrip();
    phone.setNetwork('offline');
    const trip = await server.createTrip({ driverId: driver.id });

    await phone.reconnect();

    await expectNotifications(phone, [{ tripId: trip.id, title: 'New trip', body: ROUTE }]);
  });

  it.each(OFFICE_CHANGES)('shows $title', async ({ title, initialValues, change }) => {
    const { phone, trip } = await startPhoneWithTrip(initialValues);
    phone.setNetwork('offline');
    await server.updateTrip(trip.id, change);

    await phone.reconnect();

    await expectNotifications(phone, [{ tripId: trip.id, title, body: ROUTE }]);
  });

  it('shows a change that preceded an offline restart', async () => {
    const { phone, trip } = await startPhoneWithTrip();
    phone.setNetwork('offline');
    await server.updateTrip(trip.id, { status: 'cancelled' });
    await phone.restart();

    await phone.reconnect();

    await expectNotifications(phone, [{ tripId: trip.id, title: 'Trip cancelled' }]);
  });

  it('shows nothing for a trip that the driver finished offline', async () => {
    const { phone, trip } = await startPhoneWithTrip({ status: 'in_progress' });
    phone.setNetwork('offline');
    await waitUntil(() => expect(phone.account.realtime.socket.connected).toBe(false));
    await phone.account.trips.submitCode(trip.id, 'finish', trip.finishCode);

    await phone.reconnect();

    await expectNoEarlierNotification(phone);
  });
});
