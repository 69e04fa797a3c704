import path from 'node:path';
import { pressDigits } from '../support/dutySteps';
import { test } from '../support/fixtures';
import { SCREENSHOT_DIRECTORY } from '../support/settings';
import { createSampleDay, getOffsetDate } from './sampleDay';

test('trip lists', async ({ phone, page, office }) => {
  const { login, nextTrip } = await createSampleDay(office);
  await office.updateTrip(nextTrip.id, { scheduledAt: getOffsetDate(-10) });
  await phone.signIn(login);
  await phone.openTab('Trips');
  await phone.getText('Cancelled').waitFor();
  await phone.captureScreen('trips-today');

  await phone.getButton(/Cancelled$/).click();
  await phone.captureScreen('trip-cancelled');
  await phone.getButton('Back').click();

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await phone.captureScreen('trips-upcoming');

  await phone.getButton(/to Jumeirah 1/).click();
  await phone.captureScreen('trip-off-duty');
  await phone.getButton('Back').click();

  await page.getByRole('tab', { name: 'Completed' }).click();
  await phone.captureScreen('trips-completed');

  await phone.getButton(/Jumeirah 1 to/).click();
  await phone.captureScreen('trip-completed');
});

test('empty trip lists', async ({ phone, office }) => {
  await phone.signIn((await office.createOffDutyDriver()).login);
  await phone.openTab('Trips');
  await phone.getButton('See upcoming trips').waitFor();
  await phone.captureScreen('trips-empty');

  await phone.getButton('See upcoming trips').click();
  await phone.captureScreen('trips-upcoming-empty');
});

test('a trip from start to finish', async ({ phone, office }) => {
  const { login, nextTrip, startSession } = await createSampleDay(office);
  await startSession();
  await phone.signIn(login);
  await phone.getButton(/^Next trip/).click();
  await phone.captureScreen('trip-assigned');

  await phone.getButton('Start trip').click();
  await phone.captureScreen('trip-code');

  await pressDigits(phone, '1111');
  await phone.getText('Wrong code. 4 tries left.').waitFor();
  await pressDigits(phone, nextTrip.startCode.slice(0, 2));
  await phone.captureScreen('trip-code-wrong');

  await pressDigits(phone, nextTrip.startCode.slice(2));
  await phone.getButton('Finish trip').waitFor();
  await phone.captureScreen('trip-in-progress');

  await phone.device.setAirplaneMode(true);
  await phone.getButton('Back').click();
  await phone.openTab('Trips');
  await phone.captureScreen('trips-offline');
});

test('the confirmations of a started and a finished trip', async ({ phone, page, office }) => {
  const { login, nextTrip, startSession } = await createSampleDay(office);
  await startSession();
  await phone.signIn(login);
  await phone.getButton(/^Next trip/).click();

  // These screens are dark in both schemes and close themselves, so each is captured once.
  await phone.getButton('Start trip').click();
  await pressDigits(phone, nextTrip.startCode);
  await phone.getText('Trip started').waitFor();
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'trip-code-started.png') });

  await phone.getButton('Finish trip').click();
  await pressDigits(phone, nextTrip.finishCode);
  await phone.getText('Trip completed').waitFor();
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'trip-code-finished.png') });
});

test('a trip that is locked, cancelled and then deleted', async ({ phone, office }) => {
  const { login, nextTrip, startSession } = await createSampleDay(office);
  await startSession();
  await office.updateTrip(nextTrip.id, { codeAttempts: 4 });
  await phone.signIn(login);
  await phone.getButton(/^Next trip/).click();
  await phone.getButton('Start trip').click();
  await pressDigits(phone, '1111');
  await phone.getButton('Call office').waitFor();
  await phone.captureScreen('trip-code-locked');

  await phone.getButton('Back').click();
  await phone.captureScreen('trip-locked');

  await office.updateTrip(nextTrip.id, { codeAttempts: 0 });
  await phone.getButton('Start trip').click();
  await office.updateTrip(nextTrip.id, { status: 'cancelled' });
  await phone.getButton('Back to trip').waitFor();
  await phone.captureScreen('trip-code-cancelled');

  await phone.getButton('Back to trip').click();
  await office.runSql('delete from trips where id = $1', [nextTrip.id]);
  await phone.getText('This trip is no longer yours').waitFor();
  await phone.captureScreen('trip-removed');
});
