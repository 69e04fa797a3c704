import { pressDigits, scanVehicle, submitStartReading } from '../support/dutySteps';
import { photographBill } from '../support/expenseSteps';
import { test } from '../support/fixtures';
import { createSampleDay } from './sampleDay';

const FONT_SIZES = [12, 13, 14, 15, 16, 17, 20, 24, 28, 34, 42, 56];
// The pin diagram, wizard steps and segmented controls limit their own font scale.
const EXCLUDED_SELECTOR =
  '[role="img"] *, [aria-label^="Step"] *, [role="radiogroup"] *, [role="tablist"][aria-label] *';

/** A browser ignores the system text size, so this applies 130% with the limits of the app's Text. */
function createScaleRule(fontSize: number) {
  const [scale, lineHeight] = fontSize >= 24 ? [1.1, 1.25] : [1.3, 1.4];
  const selector = `[style*="PlusJakartaSans"][style*="font-size: ${fontSize}px"]:not(${EXCLUDED_SELECTOR})`;
  return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight} !important; }`;
}

test.beforeEach(async ({ phone }) => {
  await phone.page.addStyleTag({ content: FONT_SIZES.map(createScaleRule).join('\n') });
});

test('a trip and End duty at 130% text size', async ({ phone, office }) => {
  const { login, startSession } = await createSampleDay(office);
  await startSession();
  await phone.signIn(login);
  await phone.getText('Next trip').waitFor();
  await phone.captureScreen('large-text-home');

  await phone.getButton('End duty').click();
  await pressDigits(phone, '49296');
  await phone.captureScreen('large-text-end-duty');
  await phone.getButton('End duty').click();
  await phone.captureScreen('large-text-dialog');
  await phone.getButton('Change reading').click();
  await phone.getButton('Back').click();

  await phone.openTab('Trips');
  await phone.captureScreen('large-text-trips');
  await phone.getButton(/to Dubai Marina/).click();
  await phone.captureScreen('large-text-trip');
  await phone.getButton('Start trip').click();
  await pressDigits(phone, '1111');
  await phone.captureScreen('large-text-trip-code');
});

test('Talk and Bills at 130% text size', async ({ phone, office, onDutyDriver }) => {
  const { id: driverId, fullName } = onDutyDriver.driver;
  office.receiptReader.setResult({ type: 'fuel', amount: '120.50' });
  await office.createVoiceClip({ senderId: driverId, senderName: fullName });
  await office.createExpense({
    driverId,
    type: 'parking',
    amount: '1250.00',
    status: 'approved',
    isUnread: true,
  });

  await phone.openTab('Talk');
  await phone.getText('Connected').waitFor();
  await phone.captureScreen('large-text-talk');
  await phone.openTab('Bills');
  await phone.captureScreen('large-text-bills');
  await photographBill(phone);
  await phone.getText('From photo').waitFor();
  await phone.captureScreen('large-text-bills-form');
});

test('Profile and Start duty at 130% text size', async ({ phone, office }) => {
  const { login, vehicle } = await createSampleDay(office);
  await phone.signIn(login);
  await phone.openTab('Profile');
  await phone.getText('Duty days').waitFor();
  await phone.captureScreen('large-text-profile');

  await phone.openTab('Home');
  await scanVehicle(phone, vehicle.qrCode);
  await phone.getButton('Continue').waitFor();
  await phone.captureScreen('large-text-odometer');
  await submitStartReading(phone, '48216');
  await phone.getButton('Take selfie').click({ trial: true });
  await phone.captureScreen('large-text-selfie');
});
