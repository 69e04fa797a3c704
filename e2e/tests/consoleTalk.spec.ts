import { expect, test, waitForRecordedSecond } from '../support/consoleFixtures';
import { blockNextAutoplay } from '../support/consoleScenarios';

test('a clip recorded with the space bar survives a failed upload and is sent as WAV', async ({
  admin,
  office,
  page,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/ERR_FAILED/);
  await admin.signIn('/log');
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await admin.getButton('Hold to talk').focus();
  await page.keyboard.down('Space');
  await waitForRecordedSecond(page);
  await page.keyboard.up('Space');

  await admin.getButton('Retry').click();

  await expect(admin.getButton(/^Play You/)).toBeVisible();
  expect(await office.runSql('select content_type from media_files')).toEqual([
    { content_type: 'audio/wav' },
  ]);
});

test('a clip that the browser refused to autoplay plays after a click', async ({ admin, office, page }) => {
  const { driver } = await office.createOnDutyDriver();
  await admin.signIn('/log');
  await blockNextAutoplay(page);
  await office.createVoiceClip({ senderId: driver.id, durationMs: 9000 });

  await admin.getButton('Listen now').click();

  await expect(admin.getButton(/^Stop Imran.* 0:0[1-9]$/)).toBeVisible();
});
