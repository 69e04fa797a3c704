import { pressDigits } from '../support/dutySteps';
import { test } from '../support/fixtures';
import { createSampleDay } from './sampleDay';

test('Profile off duty', async ({ phone, office }) => {
  const { login, startSession } = await createSampleDay(office);
  const session = await startSession();
  await office.updateSession(session.id, { state: 'ended', endedAt: new Date(), endOdometerKm: 48_296 });
  await phone.signIn(login);
  await phone.openTab('Profile');
  await phone.getText('Duty days').waitFor();
  await phone.captureScreen('profile');

  await phone.getButton('Previous month').click({ clickCount: 2 });
  await phone.getText('No duty this month').waitFor();
  await phone.captureScreen('profile-no-duty');

  await phone.device.setAirplaneMode(true);
  await phone.getButton('Previous month').click();
  await phone.getText('Could not load this month').waitFor();
  await phone.captureScreen('profile-offline');

  await phone.getButton('Sign out').click();
  await phone.getButton('Stay signed in').waitFor();
  await phone.captureScreen('profile-sign-out');
});

test('sign-out on duty and with unsent changes', async ({ phone, office }) => {
  await phone.signIn((await office.createOnDutyDriver()).login);
  await phone.openTab('Profile');
  await phone.getText('Personal').waitFor();
  await phone.getButton('Sign out').scrollIntoViewIfNeeded();
  await phone.captureScreen('profile-sign-out-blocked');

  await phone.device.setAirplaneMode(true);
  await phone.openTab('Home');
  await phone.getButton('End duty').click();
  await pressDigits(phone, '1085');
  await phone.getButton('End duty').click();
  await phone.getButton('Done').click();
  await phone.openTab('Profile');
  await phone.getButton('Sign out').click();
  await phone.getText('Sign out with unsent changes?').waitFor();
  await phone.captureScreen('profile-sign-out-unsent');
});
