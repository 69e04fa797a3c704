import { MINUTE_MS } from '@amberlane/contracts';
import { test } from '../support/fixtures';
import type { Office } from '../support/office';
import { holdTalkButton, recordClip } from '../support/talkSteps';

async function createChannel(office: Office) {
  const rashid = await office.createOnDutyDriver({}, { fullName: 'Rashid Malik' });
  const joseph = await office.createOnDutyDriver({}, { fullName: 'Joseph Dias' });
  await office.createOnDutyDriver({ state: 'break' }, { fullName: 'Anil Kumar' });
  await office.createDriver({ fullName: 'Samir Bashir' });
  for (const [index, { driver }] of [joseph, rashid].entries()) {
    const sentAt = new Date(Date.now() - (index + 5) * MINUTE_MS);
    await office.createVoiceClip({
      senderId: driver.id,
      senderName: driver.fullName,
      durationMs: 4000,
      sentAt,
    });
  }
  return rashid.login;
}

test('Talk off duty', async ({ phone, offDutyDriver: _offDutyDriver }) => {
  await phone.openTab('Talk');
  await phone.getText('Talk opens on duty').waitFor();
  await phone.captureScreen('talk-off-duty');
});

test('Talk without clips or microphone permission', async ({ phone, onDutyDriver: _onDutyDriver }) => {
  await phone.device.setMicrophonePermission('undetermined', 'denied');
  await phone.openTab('Talk');
  await phone.getText('No clips yet').waitFor();
  await phone.captureScreen('talk-empty-microphone-prompt');
  await phone.getButton('Allow microphone').click();
  await phone.getButton('Open Settings').waitFor();
  await phone.captureScreen('talk-microphone-denied');
});

test.describe('on the channel', () => {
  test.beforeEach(async ({ office, phone }) => {
    await phone.signIn(await createChannel(office));
    await phone.openTab('Talk');
    await phone.getText('Connected').waitFor();
  });

  test('Talk playback', async ({ office, phone }) => {
    const { id: senderId } = await office.createDispatcher();
    await office.createVoiceClip({ senderId, senderRole: 'dispatcher', durationMs: 40_000 });
    await phone.getButton(/^Stop clip from Office/).waitFor();
    await phone.captureScreen('talk-playing');
  });

  test('Talk recording', async ({ phone }) => {
    await holdTalkButton(phone);
    await phone.captureScreen('talk-recording');
    await phone.page.mouse.move(40, 300);
    await phone.captureScreen('talk-cancelling');
    await phone.page.mouse.up();
    await phone.getButton('Record without holding').click();
    await phone.getText('Tap to send').waitFor();
    await phone.captureScreen('talk-locked');
    await phone.getButton('Cancel recording').click();
    await phone.getButton('Hold to talk').click();
    await phone.getText(/^Too short/).waitFor();
    await phone.captureScreen('talk-too-short');
  });

  test('Talk sending', async ({ consoleErrors, office, phone }) => {
    consoleErrors.allowPattern(/net::ERR_FAILED/);
    await phone.page.route(`${office.url}/media`, async (route) => {
      await phone.captureScreen('talk-sending');
      await route.abort();
    });
    await recordClip(phone, 2);
    await phone.getText('Not sent').waitFor({ timeout: 60_000 });
    await phone.device.setAirplaneMode(true);
    await phone.getButton(/clip from Joseph/).click();
    await phone.getText(/^Could not play/).waitFor();
    await phone.captureScreen('talk-disconnected-not-sent');
  });
});
