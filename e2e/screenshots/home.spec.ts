import { pressDigits } from '../support/dutySteps';
import { test } from '../support/fixtures';
import { createSampleDay, getOffsetDate } from './sampleDay';

test('Home off duty', async ({ phone, office }) => {
  const { login, driver } = await createSampleDay(office);
  await office.createExpense({ driverId: driver.id, status: 'approved', isUnread: true });
  await office.createExpense({ driverId: driver.id, status: 'approved', isUnread: true });
  await phone.signIn(login);

  await phone.getButton('2 unread bills').waitFor();
  await phone.captureScreen('home-off-duty');
});

test('Home through a duty', async ({ phone, office }) => {
  const { login, nextTrip, startSession } = await createSampleDay(office);
  const session = await startSession();
  await phone.signIn(login);
  await phone.getText('Sharing your location with the office').waitFor();
  await phone.captureScreen('home-online');

  await phone.device.setAirplaneMode(true);
  await phone.getButton('Break').click();
  await phone.getText('1 change waiting to send').waitFor();
  await phone.captureScreen('home-offline');

  await phone.device.setAirplaneMode(false);
  await phone.getText('Offline').waitFor({ state: 'hidden' });
  await phone.captureScreen('home-on-break');

  await phone.getButton('Resume').click();
  await phone.getButton('Break').waitFor();
  await office.updateTrip(nextTrip.id, { scheduledAt: getOffsetDate(-12) });
  await phone.getText(/overdue/).waitFor();
  await phone.captureScreen('home-overdue-trip');

  await office.updateTrip(nextTrip.id, { status: 'in_progress', startedAt: new Date() });
  await phone.getText('Current trip').waitFor();
  await phone.captureScreen('home-trip-in-progress');

  await office.updateTrip(nextTrip.id, { status: 'cancelled' });
  await office.updateSession(session.id, { state: 'ended', endedAt: new Date() });
  await phone.getText('The office ended your duty').waitFor();
  await phone.captureScreen('home-notice');
});

test('Home after a rejected End duty', async ({ phone, office, onDutyDriver }) => {
  await phone.getButton('End duty').click();
  await phone.device.setAirplaneMode(true);
  await pressDigits(phone, '1085');
  await phone.getButton('End duty').click();
  await phone.getButton('Done').click();
  await office.updateSession(onDutyDriver.session.id, { startOdometerKm: 1100 });
  await phone.device.setAirplaneMode(false);

  await phone.getButton('Continue duty').waitFor();
  await phone.captureScreen('home-tracking-suspended');
});

test('Home without trips', async ({ phone, office }) => {
  await phone.signIn((await office.createOffDutyDriver()).login);

  await phone.getText('No trips today').waitFor();
  await phone.captureScreen('home-empty');
});
