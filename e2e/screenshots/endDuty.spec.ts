import { HOUR_MS, MINUTE_MS } from '@amberlane/contracts';
import { pressDigits } from '../support/dutySteps';
import { test } from '../support/fixtures';
import type { Office } from '../support/office';
import type { Phone } from '../support/phone';

function getPastDate(ageMs: number) {
  return new Date(Date.now() - ageMs);
}

/** Opens End duty after 7 h 50 min, with a 45 min break and five trips. */
async function openEndDuty(phone: Phone, office: Office) {
  const sessionValues = { startOdometerKm: 48_216, startedAt: getPastDate(470 * MINUTE_MS) };
  const scenario = await office.createOnDutyDriver(sessionValues, { fullName: 'Rashid Malik' });
  await office.updateVehicle(scenario.vehicle.id, { model: 'Innova', plate: 'K 40217' });
  await office.createBreakPeriod({
    sessionId: scenario.session.id,
    startedAt: getPastDate(245 * MINUTE_MS),
    endedAt: getPastDate(200 * MINUTE_MS),
  });
  for (const ageHours of [7, 6, 5, 2, 1]) {
    const startedAt = getPastDate(ageHours * HOUR_MS);
    const times = { scheduledAt: startedAt, startedAt, finishedAt: getPastDate((ageHours - 0.5) * HOUR_MS) };
    await office.createTrip({ driverId: scenario.driver.id, status: 'completed', ...times });
  }
  await phone.signIn(scenario.login);
  await phone.getButton('End duty').click();
  return scenario;
}

async function captureState(phone: Phone, name: string, expectedText: string) {
  await phone.getText(expectedText).waitFor();
  await phone.captureScreen(`end-duty-${name}`);
}

test('closing odometer', async ({ phone, office }) => {
  await openEndDuty(phone, office);
  await captureState(phone, 'empty', 'Started at 48,216 km');

  await pressDigits(phone, '48296');
  await captureState(phone, 'valid', '80 km');

  await pressDigits(phone, '4');
  await captureState(phone, 'too-high', 'Must be at most 49,716 km');

  await phone.getButton('Delete').click({ clickCount: 4 });
  await pressDigits(phone, '196');
  await captureState(phone, 'too-low', 'Must be at least 48,216 km');

  await phone.getButton('Delete').click({ clickCount: 3 });
  await pressDigits(phone, '926');
  await phone.getButton('End duty').click();
  await captureState(phone, 'confirmation', 'Is 48,926 km right?');
});

test('summary', async ({ phone, office }) => {
  await openEndDuty(phone, office);
  await pressDigits(phone, '48296');
  await phone.device.setAirplaneMode(true);
  await phone.getButton('End duty').click();
  await captureState(phone, 'summary-pending', 'Waiting to send');

  await phone.device.setAirplaneMode(false);
  await captureState(phone, 'summary', 'Sent to the office');
});

test('rejected summary', async ({ phone, office }) => {
  const { session } = await openEndDuty(phone, office);
  await pressDigits(phone, '48296');
  await office.updateSession(session.id, { startOdometerKm: 48_316 });
  await phone.getButton('End duty').click();
  await captureState(phone, 'summary-rejected', 'Your duty is still open');
});

test('blocked states', async ({ phone, office }) => {
  const { driver, session } = await openEndDuty(phone, office);
  const trip = await office.createTrip({ driverId: driver.id, status: 'in_progress', startedAt: new Date() });
  await captureState(phone, 'trip-in-progress', 'A trip is in progress');

  await office.updateTrip(trip.id, { status: 'cancelled' });
  await office.updateSession(session.id, { state: 'break' });
  await phone.device.setAppActive(false);
  await phone.device.setAppActive(true);
  await captureState(phone, 'on-break', "You're on a break");

  await office.updateSession(session.id, { state: 'ended', endedAt: new Date() });
  await captureState(phone, 'ended-by-office', 'Your duty has already ended');
});
