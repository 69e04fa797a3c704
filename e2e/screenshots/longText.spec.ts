import { test } from '../support/fixtures';
import { createSampleDay } from './sampleDay';

test('long names and addresses', async ({ phone, office }) => {
  const { login, startSession, applyLongText } = await createSampleDay(office);
  await startSession();
  await applyLongText();
  await phone.signIn(login);
  await phone.getText('Next trip').waitFor();
  await phone.captureScreen('home-long-text');

  await phone.openTab('Profile');
  await phone.captureScreen('profile-long-text');

  await phone.openTab('Trips');
  await phone.captureScreen('trips-long-text');

  await phone.getButton(/District One/).click();
  await phone.captureScreen('trip-long-text');
});
