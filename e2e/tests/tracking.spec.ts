import { MINUTE_MS } from '@amberlane/contracts';
import { pressDigits } from '../support/dutySteps';
import { expect, test } from '../support/fixtures';
import type { Office } from '../support/office';
import type { Phone } from '../support/phone';

async function countPoints(office: Office, sessionId: string) {
  return (await office.runSql('select from location_points where session_id = $1', [sessionId])).length;
}

async function expectTracking(phone: Phone, isTracking: boolean) {
  const dutyNotification = isTracking ? { title: 'Online' } : null;
  await expect.poll(() => phone.device.getState()).toMatchObject({ isTracking, dutyNotification });
}

test.describe('with a controlled clock', () => {
  // The clock must be installed before the `phone` fixture loads the app.
  test.beforeEach(({ page }) => page.clock.install());

  test('two minutes of driving in the background store at least three points', async ({
    phone,
    page,
    office,
    onDutyDriver,
  }) => {
    await expectTracking(phone, true);
    await phone.device.setAppActive(false);

    await phone.device.setMotion('driving');
    await page.clock.runFor(2 * MINUTE_MS);

    await expect.poll(() => countPoints(office, onDutyDriver.session.id)).toBeGreaterThanOrEqual(3);
  });

  test('points from airplane mode survive a restart and upload afterwards', async ({
    phone,
    page,
    office,
    onDutyDriver,
  }) => {
    await expectTracking(phone, true);
    await phone.device.setMotion('parked');
    await phone.device.setAirplaneMode(true);
    await page.clock.runFor(2 * MINUTE_MS);
    await phone.device.setMotion('no_signal');

    await page.reload();
    await phone.device.setAirplaneMode(false);

    await expect.poll(() => countPoints(office, onDutyDriver.session.id)).toBeGreaterThanOrEqual(4);
  });

  test('no point is recorded in the two minutes after End duty', async ({
    phone,
    page,
    office,
    onDutyDriver,
  }) => {
    await expectTracking(phone, true);
    await phone.getButton('End duty').click();
    await pressDigits(phone, '1085');
    await Promise.all([page.waitForResponse('**/duty/end'), phone.getButton('End duty').click()]);
    await expectTracking(phone, false);
    const pointCount = await countPoints(office, onDutyDriver.session.id);
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await page.clock.runFor(2 * MINUTE_MS);
    await phone.device.deliverPositions([{ lat: 25.3, lon: 55.4 }]);

    expect(requestUrls).not.toContain(`${office.url}/location/batch`);
    expect(await countPoints(office, onDutyDriver.session.id)).toBe(pointCount);
  });
});

test.describe('a direct database write', () => {
  test('of a new trip raises a notification that opens the trip', async ({ phone, office, onDutyDriver }) => {
    // The talk button is enabled once the socket is connected.
    await phone.openTab('Talk');
    await expect(phone.getButton('Hold to talk')).toBeEnabled();

    const trip = await office.createTrip({ driverId: onDutyDriver.driver.id, notes: 'Use gate 2' });
    await expect
      .poll(() => phone.device.getState())
      .toMatchObject({ tripNotifications: [{ tripId: trip.id, title: 'New trip' }] });
    await phone.device.pressTripNotification(trip.id);

    await expect(phone.getText('Use gate 2')).toBeVisible();
  });

  test('of a new pickup updates Home', async ({ phone, office, onDutyDriver }) => {
    const trip = await office.createTrip({ driverId: onDutyDriver.driver.id, pickupArea: 'Deira' });
    await phone.getText('Deira').waitFor();

    await office.updateTrip(trip.id, { pickupArea: 'Al Quoz' });

    await expect(phone.getText('Al Quoz')).toBeVisible();
  });

  test('of a cancellation updates the trip list', async ({ phone, office, onDutyDriver }) => {
    const trip = await office.createTrip({ driverId: onDutyDriver.driver.id, pickupArea: 'Deira' });
    await phone.openTab('Trips');
    await phone.getText('Deira').waitFor();

    await office.updateTrip(trip.id, { status: 'cancelled' });

    await expect(phone.getText('Cancelled')).toBeVisible();
  });

  test('that ends the session stops tracking with an explanation', async ({
    phone,
    office,
    onDutyDriver,
  }) => {
    await expectTracking(phone, true);

    await office.updateSession(onDutyDriver.session.id, { state: 'ended' });

    await expect(phone.getText('The office ended your duty')).toBeVisible();
    await expectTracking(phone, false);
  });

  test('that disables the account signs the driver out and stops tracking', async ({
    phone,
    office,
    onDutyDriver,
  }) => {
    await expectTracking(phone, true);

    await office.updateDriver(onDutyDriver.driver.id, { active: false });

    await expect(phone.getText('You were signed out')).toBeVisible();
    await expectTracking(phone, false);
  });
});
