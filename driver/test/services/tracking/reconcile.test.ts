import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { getStorageKey } from '../../../src/services/persistedStore';
import { ACCESS_CHECK_INTERVAL_MS } from '../../../src/services/tracking/tracker';
import { startTestPhone, type TestPhone, waitUntil } from '../../support/startTestPhone';
import { startTrackedPhone } from '../../support/startTrackedPhone';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

function reactivateApp({ adapters }: TestPhone) {
  adapters.appLifecycle.setActive(false);
  adapters.appLifecycle.setActive(true);
}

/** Waits for the state of the task and the titles of the two possible foreground services. */
function expectDeviceState(
  { adapters: { locationProvider, notifier } }: TestPhone,
  expectedState: { isUpdating: boolean; notifierService?: string; locationService?: string },
) {
  return waitUntil(() =>
    expect({
      isUpdating: locationProvider.isUpdating(),
      notifierService: notifier.getDutyNotification()?.title,
      locationService: locationProvider.getServiceNotification()?.title,
    }).toEqual(expectedState),
  );
}

describe('starting', () => {
  it('starts the task and one service with the duty', async () => {
    const { driver, login, vehicle } = await server.createOffDutyDriver();
    const faceCheck = await server.createFaceCheck({ driverId: driver.id });
    const phone = await startTestPhone(server, login);
    await expectDeviceState(phone, { isUpdating: false });

    await phone.account.duty.startDuty({
      qrCode: vehicle.qrCode,
      startOdometerKm: 1005,
      faceCheckId: faceCheck.id,
    });

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'Online' });
  });

  it('shows a break in the notification', async () => {
    const { phone } = await startTrackedPhone(server);

    await phone.account.duty.startBreak();

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'On break' });
  });

  it('asks for the notification permission when it continues a duty after sign-in', async () => {
    const { notifier } = await startTrackedPhone(server);

    expect(notifier.wasPermissionRequested()).toBe(true);
  });

  it('postpones the service until the app is active', async () => {
    const phone = await startTestPhone(server);
    phone.adapters.appLifecycle.setActive(false);
    await phone.signIn((await server.createOnDutyDriver()).login);
    await expectDeviceState(phone, { isUpdating: true });

    phone.adapters.appLifecycle.setActive(true);

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'Online' });
  });

  it("replaces the notifier's service with the location provider's when the notifier rejects", async () => {
    const { phone, notifier } = await startTrackedPhone(server);
    notifier.setServiceError(new Error('Service refused'));

    reactivateApp(phone);

    await expectDeviceState(phone, { isUpdating: true, locationService: 'Online' });
  });

  it('restarts a task that the system stopped on the next activation', async () => {
    const { phone, locationProvider, notifier } = await startTrackedPhone(server);
    await locationProvider.stopUpdates();
    await notifier.removeDutyNotification();

    reactivateApp(phone);

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'Online' });
  });

  it('restores the service after process death without a connection', async () => {
    const { phone, notifier } = await startTrackedPhone(server);
    phone.setNetwork('offline');
    await notifier.removeDutyNotification();

    await phone.restart();

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'Online' });
  });

  it('keeps recording after a restart that lost the read cache', async () => {
    const { phone, driver, deliverPositionsAt, getStatus } = await startTrackedPhone(server);
    phone.setNetwork('offline');
    await phone.restart({ isHeadless: true });
    await phone.adapters.keyValueStore.removeItem(getStorageKey(driver.id, 'query-cache'));
    await phone.services.start();

    await deliverPositionsAt(0);

    expect(phone.account.duty.store.getState().session).toBeUndefined();
    expect(getStatus().unsentPointCount).toBe(1);
  });
});

describe('stopping', () => {
  it('stops at End duty without a connection', async () => {
    const { phone } = await startTrackedPhone(server);
    phone.setNetwork('offline');

    await phone.account.duty.endDuty(1085);

    await expectDeviceState(phone, { isUpdating: false });
  });

  it('stops when the office ends the session', async () => {
    const { phone, session } = await startTrackedPhone(server);

    await server.updateSession(session.id, { state: 'ended' });

    await expectDeviceState(phone, { isUpdating: false });
  });

  it('stops when the office ends the session and the disk is full', async () => {
    const { phone, session } = await startTrackedPhone(server);
    phone.adapters.keyValueStore.setWriteError(new Error('Disk full'));

    await server.updateSession(session.id, { state: 'ended' });

    await expectDeviceState(phone, { isUpdating: false });
  });

  it('stops and signs out when the office disables the account', async () => {
    const { phone, driver } = await startTrackedPhone(server);

    await server.updateDriver(driver.id, { active: false });

    await expectDeviceState(phone, { isUpdating: false });
    await waitUntil(() => expect(phone.authState.status).toBe('signed_out'));
  });

  it('moves to a second phone that signs in', async () => {
    const { phone: firstPhone, login } = await startTrackedPhone(server);

    const secondPhone = await startTestPhone(server, login);

    await expectDeviceState(firstPhone, { isUpdating: false });
    await expectDeviceState(secondPhone, { isUpdating: true, notifierService: 'Online' });
  });

  it('stays off duty when the process dies while it stops the task', async () => {
    const { phone, session, locationProvider } = await startTrackedPhone(server);
    const stopUpdates = vi.spyOn(locationProvider, 'stopUpdates').mockReturnValueOnce(new Promise(() => {}));
    phone.setNetwork('offline');
    await server.updateSession(session.id, { state: 'ended' });
    phone.setNetwork('online');
    await waitUntil(() => expect(stopUpdates).toHaveBeenCalled());

    phone.setNetwork('offline');
    await phone.restart();

    await expectDeviceState(phone, { isUpdating: false });
  });

  it('repeats a failed stop at the next position', async () => {
    const { phone, locationProvider } = await startTrackedPhone(server);
    vi.spyOn(locationProvider, 'stopUpdates').mockRejectedValueOnce(new Error('Stop failed'));
    await phone.account.duty.endDuty(1085);
    await expectDeviceState(phone, { isUpdating: true });

    await locationProvider.deliverPositions([{}]);

    expect(locationProvider.isUpdating()).toBe(false);
  });
});

describe('after a rejected End duty', () => {
  async function rejectEndDuty() {
    const trackedPhone = await startTrackedPhone(server);
    const { phone, driver } = trackedPhone;
    phone.setNetwork('offline');
    await phone.account.duty.endDuty(1085);
    await server.createTrip({ driverId: driver.id, status: 'in_progress' });
    const startUpdates = vi.spyOn(trackedPhone.locationProvider, 'startUpdates');
    await phone.reconnect();
    return { phone, startUpdates };
  }

  it('does not restart by itself', async () => {
    const { phone, startUpdates } = await rejectEndDuty();

    await phone.account.tracker.reconcile();

    expect(phone.account.duty.store.getState().session?.state).toBe('online');
    expect(startUpdates).not.toHaveBeenCalled();
  });

  it('restarts when the driver continues the duty', async () => {
    const { phone } = await rejectEndDuty();

    await phone.account.duty.continueDuty();

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'Online' });
  });
});

describe('location access', () => {
  it('starts no service without the permission', async () => {
    const phone = await startTestPhone(server);
    phone.adapters.locationProvider.setPermission('denied');

    await phone.signIn((await server.createOnDutyDriver()).login);

    expect(phone.account.tracker.store.getState().access).toBe('denied');
    await expectDeviceState(phone, { isUpdating: false });
  });

  it('detects that location was switched off without an activation', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { locationProvider, getStatus } = await startTrackedPhone(server);

    locationProvider.setServicesEnabled(false);
    await vi.advanceTimersByTimeAsync(ACCESS_CHECK_INTERVAL_MS);

    expect(getStatus().access).toBe('services_disabled');
  });

  it('starts the task when location is switched on without an activation', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const phone = await startTestPhone(server);
    phone.adapters.locationProvider.setServicesEnabled(false);
    await phone.signIn((await server.createOnDutyDriver()).login);

    phone.adapters.locationProvider.setServicesEnabled(true);
    await vi.advanceTimersByTimeAsync(ACCESS_CHECK_INTERVAL_MS);

    await expectDeviceState(phone, { isUpdating: true, notifierService: 'Online' });
  });
});
