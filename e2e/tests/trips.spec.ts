import { DAY_MS } from '@amberlane/contracts';
import { pressDigits } from '../support/dutySteps';
import { expect, test } from '../support/fixtures';
import type { Office } from '../support/office';
import type { Phone } from '../support/phone';

async function getStoredTrip(office: Office, tripId: string) {
  const [trip] = await office.runSql('select status, code_attempts from trips where id = $1', [tripId]);
  return trip;
}

async function openStartCode(phone: Phone) {
  await phone.getButton(/^Next trip/).click();
  await phone.getButton('Start trip').click();
}

test('the right start code, after a wrong one, starts the trip and blocks End duty', async ({
  phone,
  office,
  onDutyDriver,
}) => {
  const trip = await office.createTrip({ driverId: onDutyDriver.driver.id, startCode: '4821' });
  await openStartCode(phone);

  await pressDigits(phone, '1111');
  await expect(phone.getText('Wrong code. 4 tries left.')).toBeVisible();
  await pressDigits(phone, '4821');
  await phone.getButton('Finish trip').waitFor();
  await phone.getButton('Back').click();

  await expect(phone.getButton('End duty')).toBeDisabled();
  await expect
    .poll(() => getStoredTrip(office, trip.id))
    .toEqual({ status: 'in_progress', code_attempts: 1 });
});

test('wrong codes lock a trip across airplane mode and a restart', async ({
  phone,
  page,
  office,
  onDutyDriver,
}) => {
  await office.createTrip({ driverId: onDutyDriver.driver.id, codeAttempts: 2 });
  await openStartCode(phone);
  await pressDigits(phone, '1111');
  await phone.device.setAirplaneMode(true);
  await pressDigits(phone, '2222');
  await phone.getText('Wrong code. 1 try left.').waitFor();
  await page.reload();

  await openStartCode(phone);
  await pressDigits(phone, '3333');

  await expect(phone.getButton('Call office')).toBeVisible();
});

test('the office unlocks a trip by resetting its attempts', async ({ phone, office, onDutyDriver }) => {
  const trip = await office.createTrip({ driverId: onDutyDriver.driver.id, codeAttempts: 5 });
  await phone.getButton(/^Next trip/).click();
  await phone.getButton('Call office').waitFor();

  await office.updateTrip(trip.id, { codeAttempts: 0 });

  await expect(phone.getButton('Start trip')).toBeEnabled();
});

test('a trip completed in airplane mode reaches the server afterwards', async ({
  phone,
  office,
  onDutyDriver,
}) => {
  const trip = await office.createTrip({ driverId: onDutyDriver.driver.id });
  await openStartCode(phone);
  await phone.device.setAirplaneMode(true);
  await pressDigits(phone, trip.startCode);
  await phone.getButton('Finish trip').click();
  await pressDigits(phone, trip.finishCode);
  await phone.getText('2 changes waiting to send').waitFor();

  await phone.device.setAirplaneMode(false);

  await expect.poll(() => getStoredTrip(office, trip.id)).toMatchObject({ status: 'completed' });
});

test('cached trip lists open in airplane mode with the offline banner', async ({ phone, page, office }) => {
  const { login, driver } = await office.createOffDutyDriver();
  await office.createTrip({ driverId: driver.id, pickupArea: 'Al Barsha' });
  await office.createTrip({
    driverId: driver.id,
    pickupArea: 'Deira',
    scheduledAt: new Date(Date.now() + DAY_MS),
  });
  await phone.signIn(login);
  await phone.openTab('Trips');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await phone.getText('Deira').waitFor();
  await phone.openTab('Home');
  await phone.device.setAirplaneMode(true);

  await phone.openTab('Trips');

  await expect(phone.getText('Deira')).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(phone.getText('Al Barsha')).toBeVisible();
  await expect(phone.getText(/^Last synced at \d\d:\d\d$/)).toBeVisible();
});

test('a trip in progress from an earlier day is first in Today', async ({ phone, office }) => {
  const { login, driver } = await office.createOnDutyDriver();
  await office.createTrip({ driverId: driver.id });
  await office.createTrip({
    driverId: driver.id,
    status: 'in_progress',
    scheduledAt: new Date(Date.now() - 2 * DAY_MS),
  });
  await phone.signIn(login);

  await phone.openTab('Trips');

  await expect(phone.getButton(/Technician/)).toHaveText([/In progress/, /Assigned/]);
});

test('a cached upcoming trip moves to Today when midnight passes offline', async ({
  phone,
  page,
  office,
}) => {
  const { login, driver } = await office.createOffDutyDriver();
  await office.createTrip({
    driverId: driver.id,
    pickupArea: 'Deira',
    scheduledAt: new Date(Date.now() + DAY_MS),
  });
  await phone.signIn(login);
  await phone.openTab('Trips');
  await phone.getButton('See upcoming trips').click();
  await phone.getText('Deira').waitFor();
  await phone.device.setAirplaneMode(true);

  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(phone.getText('Deira')).toBeVisible();
});
