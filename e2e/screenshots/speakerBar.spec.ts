import { test } from '../support/fixtures';
import { createSampleDay } from './sampleDay';

test('the speaker bar in each kind of header', async ({ phone, office }) => {
  const { login, startSession } = await createSampleDay(office);
  await startSession();
  await phone.signIn(login);
  await phone.openTab('Talk');
  await phone.getText('Connected').waitFor();
  const { id: senderId } = await office.createDispatcher();
  await office.createVoiceClip({ senderId, senderRole: 'dispatcher', durationMs: 60_000 });
  await phone.getButton('Speaking: Office. Skip').waitFor();

  for (const tabName of ['Trips', 'Profile', 'Home'] as const) {
    await phone.openTab(tabName);
    await phone.captureScreen(`speaker-bar-${tabName.toLowerCase()}`);
  }

  await phone.getButton('End duty').click();
  await phone.captureScreen('speaker-bar-end-duty');
  await phone.getButton('Back').click();

  await phone.getButton(/^Next trip/).click();
  await phone.captureScreen('speaker-bar-trip');

  await phone.getButton('Start trip').click();
  await phone.captureScreen('speaker-bar-trip-code');
});
