import { test } from '../support/fixtures';
import { createSampleDay, DAY_MINUTE_COUNT, getOffsetDate, LONG_NAME } from './sampleDay';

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

test('long names in Talk, and long notes on a bill', async ({ phone, office }) => {
  const { login, driver } = await office.createOnDutyDriver();
  const { driver: sender } = await office.createOnDutyDriver({}, { fullName: LONG_NAME });
  await office.createVoiceClip({
    senderId: sender.id,
    senderName: LONG_NAME,
    durationMs: 60_000,
    sentAt: getOffsetDate(-DAY_MINUTE_COUNT),
  });
  await office.createExpense({
    driverId: driver.id,
    type: 'parking',
    amount: '4999.99',
    status: 'rejected',
    isUnread: true,
    note: 'Yearly permit for the basement of Marina Gate 2. The machine took cash only, so I paid at the security desk.',
    reviewerComment:
      'The salon pays yearly permits directly. Bring the original to the office, and ask for Fatima.',
  });
  await phone.signIn(login);

  await phone.openTab('Talk');
  await phone.getText('Connected').waitFor();
  await phone.captureScreen('talk-long-text');

  await phone.openTab('Bills');
  await phone.captureScreen('bills-long-text');

  await phone.getButton(/Rejected/).click();
  await phone.captureScreen('bills-detail-long-text');

  await phone.getButton('Submit again').click();
  await phone.page.getByRole('textbox', { name: 'Note' }).focus();
  await phone.captureScreen('bills-form-long-text');
});
