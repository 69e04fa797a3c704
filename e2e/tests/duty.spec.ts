import { FACE_CHECK_TIMEOUT_MS, MAX_FACE_ATTEMPT_COUNT } from '@amberlane/contracts';
import { pressDigits, scanVehicle, submitStartReading } from '../support/dutySteps';
import { expect, test } from '../support/fixtures';
import type { Office } from '../support/office';

function listSessions(office: Office) {
  return office.database.query.dutySessions.findMany();
}

test('starts duty after the scan, reading, selfie and location permission', async ({
  phone,
  office,
  offDutyDriver,
}) => {
  await phone.device.setLocationPermission('undetermined');

  await scanVehicle(phone, offDutyDriver.vehicle.qrCode);
  await submitStartReading(phone, '1005');
  await phone.getButton('Take selfie').click();
  await phone.getButton('Allow location').click();
  await phone.getButton('Allow always').click();

  await expect(phone.getText('Online')).toBeVisible();
  expect(await listSessions(office)).toMatchObject([
    { driverId: offDutyDriver.driver.id, state: 'online', startOdometerKm: 1005 },
  ]);
});

test('refuses a vehicle that is not assigned to the driver', async ({ phone, office }) => {
  const { login } = await office.createOffDutyDriver();
  const otherVehicle = await office.createVehicle();
  await phone.signIn(login);

  await scanVehicle(phone, otherVehicle.qrCode);

  await expect(phone.getText('This vehicle is not assigned to you.')).toBeVisible();
  expect(await listSessions(office)).toEqual([]);
});

test('does not continue with a reading below the last one', async ({ phone, offDutyDriver }) => {
  await scanVehicle(phone, offDutyDriver.vehicle.qrCode);

  await pressDigits(phone, '990');

  await expect(phone.getText('Must be at least 1,000 km')).toBeVisible();
  await expect(phone.getButton('Continue')).toBeDisabled();
});

test('counts a face check that is pending after 30 s as a failure', async ({
  phone,
  office,
  offDutyDriver,
}) => {
  office.faceVerifier.setResult('pending');
  await scanVehicle(phone, offDutyDriver.vehicle.qrCode);
  await submitStartReading(phone, '1005');
  await phone.page.clock.install();
  await phone.getButton('Take selfie').click();
  await phone.page.waitForResponse('**/duty/face/latest');

  await phone.page.clock.fastForward(FACE_CHECK_TIMEOUT_MS);

  await expect(phone.getText('That took too long')).toBeVisible();
  await expect(phone.getText('3 tries left')).toBeVisible();
});

test('starts duty when the office approves the last failed selfie', async ({
  phone,
  office,
  offDutyDriver,
}) => {
  office.faceVerifier.setResult('no_match');
  await scanVehicle(phone, offDutyDriver.vehicle.qrCode);
  await submitStartReading(phone, '1005');
  for (const expectedText of ['3 tries left', '2 tries left', '1 try left', 'Waiting for the office']) {
    await phone.getButton('Take selfie').click();
    await phone.getText(expectedText).waitFor();
  }

  await office.runSql("update face_checks set status = 'passed' where attempt_number = $1", [
    MAX_FACE_ATTEMPT_COUNT,
  ]);

  await expect(phone.getText('Online')).toBeVisible();
});

test('completes a whole duty from sign-in through a trip to the summary', async ({ phone, office }) => {
  const { driver, vehicle, login } = await office.createOffDutyDriver();
  const trip = await office.createTrip({ driverId: driver.id });

  await test.step('sign in', async () => {
    await phone.page.getByLabel('Phone number or staff ID').fill(login.identifier);
    await phone.page.getByLabel('Password', { exact: true }).fill(login.password);
    await phone.getButton('Sign in').click();
  });
  await test.step('start duty', async () => {
    await scanVehicle(phone, vehicle.qrCode);
    await submitStartReading(phone, '1005');
    await phone.getButton('Take selfie').click();
  });
  await test.step('run the trip', async () => {
    await phone.getButton(/Jumeirah 1/).click();
    await phone.getButton('Start trip').click();
    await pressDigits(phone, trip.startCode);
    await phone.getButton('Finish trip').click();
    await pressDigits(phone, trip.finishCode);
  });
  await test.step('take a break', async () => {
    await phone.getButton('Break').click();
    await phone.getButton('Resume').click();
  });
  await test.step('end duty', async () => {
    await phone.getButton('End duty').click();
    await pressDigits(phone, '1085');
    await phone.getButton('End duty').click();
  });

  await expect(phone.getText('Sent to the office')).toBeVisible();
  await expect(phone.getText('80 km')).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Trips: 1' })).toBeVisible();
  expect(await listSessions(office)).toMatchObject([
    { state: 'ended', startOdometerKm: 1005, endOdometerKm: 1085 },
  ]);
  expect(await phone.device.getState()).toMatchObject({ isTracking: false, dutyNotification: null });
});
