import { expect, test } from '../support/fixtures';
import { holdTalkButton, recordClip, waitForRecordedSeconds } from '../support/talkSteps';

test("a clip of 3 s plays on another driver's phone and is listed with the sender's name", async ({
  office,
  phone,
  secondPhone,
}) => {
  await phone.signIn((await office.createOnDutyDriver({}, { fullName: 'Rashid Malik' })).login);
  await secondPhone.signIn((await office.createOnDutyDriver()).login);
  await secondPhone.openTab('Talk');
  await secondPhone.getText('Connected').waitFor();
  await phone.openTab('Talk');

  await recordClip(phone, 3);

  await expect(secondPhone.getButton(/clip from Rashid/)).toBeVisible();
  await expect.poll(() => secondPhone.device.getPlayedClips()).toMatchObject([{ isFinished: true }]);
  const [playedClip] = await secondPhone.device.getPlayedClips();
  expect(playedClip?.durationMs).toBeGreaterThan(2000);
});

test('sliding off the talk button sends nothing', async ({ office, phone }) => {
  await phone.signIn((await office.createOnDutyDriver()).login);
  await phone.openTab('Talk');
  await holdTalkButton(phone);
  await waitForRecordedSeconds(phone, 1);

  await phone.page.mouse.move(40, 300);
  await phone.getText('Release to cancel').waitFor();
  await phone.page.mouse.up();

  await expect(phone.getText('Cancelled. Nothing was sent.')).toBeVisible();
  expect(await office.runSql('select id from voice_clips')).toEqual([]);
});
