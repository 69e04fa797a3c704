import { FACE_FAILURE_REASONS, MAX_FACE_ATTEMPT_COUNT } from '@amberlane/contracts';
import { pressDigits, scanVehicle, submitStartReading } from '../support/dutySteps';
import { test } from '../support/fixtures';
import type { Office } from '../support/office';
import type { Phone } from '../support/phone';

const VEHICLE = { make: 'Toyota', model: 'Innova', plate: 'K 40217', lastOdometerKm: 48_210 };

async function signInDriver(phone: Phone, office: Office, vehicleValues = VEHICLE) {
  const scenario = await office.createOffDutyDriver({ fullName: 'Rashid Malik' });
  await office.updateVehicle(scenario.vehicle.id, vehicleValues);
  await phone.signIn(scenario.login);
  return scenario;
}

async function openSelfieStep(phone: Phone, office: Office) {
  const scenario = await signInDriver(phone, office);
  await scanVehicle(phone, scenario.vehicle.qrCode);
  await submitStartReading(phone, '48216');
  return scenario;
}

async function captureState(phone: Phone, name: string, expectedText: string | RegExp) {
  await phone.getText(expectedText).first().waitFor();
  await phone.captureScreen(`start-duty-${name}`);
}

async function reactivateApp(phone: Phone) {
  await phone.device.setAppActive(false);
  await phone.device.setAppActive(true);
}

test('camera problems', async ({ phone, office }) => {
  await signInDriver(phone, office);
  await phone.device.setCameraPermission('undetermined', 'denied');
  await phone.getButton('Start duty').click();
  await captureState(phone, 'camera-undetermined', 'Allow the camera');

  await phone.getButton('Allow camera').click();
  await captureState(phone, 'camera-denied', 'Camera is not allowed');

  await phone.device.setCameraPermission('granted');
  await phone.device.setCameraBroken(true);
  await reactivateApp(phone);
  await captureState(phone, 'camera-error', 'The camera did not start');
});

test('vehicle step', async ({ phone, office }) => {
  const { vehicle } = await signInDriver(phone, office);
  await phone.device.showQrCode(vehicle.qrCode, { isReadable: false });
  await phone.getButton('Start duty').click();
  await captureState(phone, 'vehicle', 'Scan your vehicle');

  await phone.getButton('Turn torch on').click();
  await phone.page.route('**/vehicles/lookup?*', () => {});
  await phone.device.showQrCode(vehicle.qrCode);
  await captureState(phone, 'vehicle-checking', 'Checking vehicle…');

  await phone.device.setAirplaneMode(true);
  await captureState(phone, 'vehicle-offline', 'Retry');
});

test('refused vehicles', async ({ phone, office }) => {
  const { driver } = await signInDriver(phone, office);
  const colleague = await office.createOnDutyDriver({}, { fullName: 'Muhammad Abdul Rahman Al Balushi' });
  await scanVehicle(phone, 'PARKING-TICKET-2291');
  await captureState(phone, 'vehicle-unknown', /not from a salon vehicle/);

  await phone.device.showQrCode(colleague.vehicle.qrCode);
  await captureState(phone, 'vehicle-unassigned', /not assigned to you/);

  await office.assignVehicle(driver.id, colleague.vehicle.id);
  await phone.getButton('Retry').click();
  await captureState(phone, 'vehicle-in-use', /is on duty with this vehicle/);
});

test('odometer step', async ({ phone, office }) => {
  const { vehicle } = await signInDriver(phone, office);
  await scanVehicle(phone, vehicle.qrCode);
  await captureState(phone, 'odometer-empty', 'Same as last reading');

  await pressDigits(phone, '48120');
  await captureState(phone, 'odometer-too-low', 'Must be at least 48,210 km');

  await phone.getButton('Delete').click({ clickCount: 3 });
  await pressDigits(phone, '216');
  await captureState(phone, 'odometer-valid', '6 km since the last reading');

  await submitStartReading(phone, '4');
  await captureState(phone, 'odometer-confirmation', 'Is 482,164 km right?');

  await phone.getButton('Change reading').click();
  await phone.getButton('Back').click();
  await captureState(phone, 'vehicle-kept', 'Keep this vehicle');
});

test('long vehicle name', async ({ phone, office }) => {
  const { vehicle } = await signInDriver(phone, office, {
    make: 'Mercedes-Benz',
    model: 'Sprinter Tourer 319 Extra Long',
    plate: 'AUH 17 904217',
    lastOdometerKm: 1_048_210,
  });
  await scanVehicle(phone, vehicle.qrCode);
  await pressDigits(phone, '1048120');
  await captureState(phone, 'odometer-long-name', /Must be at least/);
});

test('selfie step', async ({ phone, office }) => {
  office.faceVerifier.setResult('pending');
  await openSelfieStep(phone, office);
  await phone.getButton('Take selfie').click({ trial: true });
  await captureState(phone, 'selfie', 'Take a selfie');

  await phone.page.route('**/duty/face', () => {}, { times: 1 });
  await phone.getButton('Take selfie').click();
  await captureState(phone, 'selfie-uploading', 'Sending your selfie');

  await phone.device.setAirplaneMode(true);
  await captureState(phone, 'selfie-upload-failed', 'Selfie not sent');

  await phone.device.setAirplaneMode(false);
  await Promise.all([phone.page.waitForResponse('**/duty/face'), phone.getButton('Retry').click()]);
  await captureState(phone, 'selfie-pending', "Checking it's you");

  await phone.device.setAirplaneMode(true);
  await captureState(phone, 'selfie-pending-offline', 'Connection needed');
});

test('selfie failures', async ({ phone, office }) => {
  const { driver } = await openSelfieStep(phone, office);
  const retriableReasons = FACE_FAILURE_REASONS.filter((reason) => reason !== 'not_enrolled');

  for (const [index, failureReason] of retriableReasons.entries()) {
    const remainingAttemptCount = 3 - (index % 3);
    const attemptNumber = MAX_FACE_ATTEMPT_COUNT - remainingAttemptCount;
    await office.createFaceCheck({ driverId: driver.id, status: 'failed', failureReason, attemptNumber });
    await reactivateApp(phone);
    const name = `selfie-${failureReason.replace('_', '-')}`;
    await captureState(phone, name, new RegExp(`^${remainingAttemptCount} tr`));
  }
});

test('contact office', async ({ phone, office }) => {
  const { driver } = await openSelfieStep(phone, office);
  const failure = { driverId: driver.id, status: 'failed' } as const;
  await office.createFaceCheck({ ...failure, failureReason: 'not_enrolled' });
  await reactivateApp(phone);
  await captureState(phone, 'selfie-not-enrolled', /no staff photo/);

  await office.createFaceCheck({
    ...failure,
    failureReason: 'no_match',
    attemptNumber: MAX_FACE_ATTEMPT_COUNT,
  });
  await captureState(phone, 'selfie-locked', /could not confirm/);
});

test('location step', async ({ phone, office }) => {
  await phone.device.setLocationPermission('undetermined', 'foreground_only');
  await openSelfieStep(phone, office);
  await phone.getButton('Take selfie').click();
  await captureState(phone, 'location-undetermined', 'Share your location');

  await phone.getButton('Allow location').click();
  await captureState(phone, 'location-background', 'Allow location all the time');

  await phone.getButton('Allow always').click();
  await captureState(phone, 'location-background-refused', 'Open Settings');

  await phone.device.setLocationPermission('denied');
  await reactivateApp(phone);
  await captureState(phone, 'location-denied', 'Location is not allowed');

  await phone.device.setLocationPermission('approximate');
  await reactivateApp(phone);
  await captureState(phone, 'location-approximate', 'Precise location is off');

  await phone.device.setLocationServicesEnabled(false);
  await reactivateApp(phone);
  await captureState(phone, 'location-off', 'Location is switched off');

  await office.runSql("update face_checks set resolved_at = now() - interval '16 minutes'");
  await reactivateApp(phone);
  await captureState(phone, 'selfie-expired', 'Take a new selfie');
});

test('final request', async ({ phone, office }) => {
  await openSelfieStep(phone, office);
  await phone.page.route('**/duty/start', () => {}, { times: 1 });
  await phone.getButton('Take selfie').click();
  await captureState(phone, 'starting', 'Starting your duty');

  await phone.device.setAirplaneMode(true);
  await captureState(phone, 'starting-offline', 'Connection needed');

  await phone.device.setAirplaneMode(false);
  await phone.getButton('Retry').click();
  await captureState(phone, 'confirmation', "You're on duty");
});
