import { getSalonToday } from '@amberlane/backend/test/support/testSalon';
import { addDays } from '@amberlane/contracts';
import { drawReceipt } from '@amberlane/dev/common/drawReceipt';
import sharp from 'sharp';
import { fillFuelBill, photographBill } from '../support/expenseSteps';
import { expect, test } from '../support/fixtures';
import type { Office } from '../support/office';
import { getPhoneViewport } from '../support/settings';

const KEYBOARD_HEIGHT = 290;

const SAMPLE_EXPENSES = [
  { type: 'fuel', amount: '120.50', decision: null },
  { type: 'parking', amount: '20.00', decision: null },
  { type: 'toll', amount: '8.00', decision: { status: 'rejected', reviewerComment: 'The photo is blurry.' } },
  { type: 'fuel', amount: '135.00', decision: { status: 'approved' } },
  { type: 'parking', amount: '1250.00', decision: { status: 'approved' } },
] as const;

async function createSampleExpenses(office: Office, driverId: string) {
  for (const [index, { type, amount, decision }] of SAMPLE_EXPENSES.entries()) {
    const values = { type, amount, billDate: addDays(getSalonToday(), -index) };
    const content = await sharp(Buffer.from(drawReceipt(values)))
      .jpeg()
      .toBuffer();
    const { url: photoUrl } = await office.createMedia({ ownerId: driverId, kind: 'expense_photo', content });
    const expense = await office.createExpense({
      ...values,
      driverId,
      photoUrl,
      note: 'On the way to Dubai Marina',
    });
    if (decision) await office.updateExpense(expense.id, decision);
  }
}

test('Bills list and detail', async ({ office, phone, offDutyDriver }) => {
  await createSampleExpenses(office, offDutyDriver.driver.id);
  await phone.openTab('Bills');
  await phone.getButton(/1,250\.00.*Approved/).waitFor();
  await phone.captureScreen('bills-list');
  await phone.getButton(/Rejected/).click();
  await phone.captureScreen('bills-detail-rejected');
  await phone.getButton('Back').click();
  await phone.getButton(/120\.50/).click();
  await phone.captureScreen('bills-detail-submitted');
  await phone.getButton('Enlarge the photo').click();
  await phone.captureScreen('bills-photo-viewer');
  await phone.getButton('Close').click();
  await phone.getButton('Edit').click();
  await phone.getButton('Save changes').waitFor();
  await phone.captureScreen('bills-edit');
  await phone.getButton('Back').click();
  await phone.getButton('Delete').click();
  await phone.captureScreen('bills-delete');
});

test('Scan bill', async ({ office, phone, offDutyDriver: _offDutyDriver }) => {
  office.receiptReader.setResult({ type: 'fuel', amount: '120.50', billDate: getSalonToday() });
  await phone.openTab('Bills');
  await phone.getText('No bills yet').waitFor();
  await phone.captureScreen('bills-empty');
  await phone.getButton('Scan bill').click();
  await phone.getButton('Take photo').click({ trial: true });
  await phone.captureScreen('bills-camera');
  await phone.getButton('Take photo').click();
  await phone.getText('Read from photo. Please check.').waitFor();
  await phone.captureScreen('bills-form-suggested');
  await phone.getButton(/^Bill date/).click();
  await phone.captureScreen('bills-date-picker');
  await phone.getButton('Cancel').click();
  await phone.getButton('Discard draft').click();
  await phone.captureScreen('bills-discard');
  await phone.getButton('Keep').click();
  await phone.getButton('Submit bill').click();
  await phone.getText('Bill submitted').waitFor();
  await phone.captureScreen('bills-submitted');
});

test('Scan bill in the height that a keyboard leaves', async ({
  page,
  phone,
  offDutyDriver: _offDutyDriver,
}) => {
  const { width, height } = getPhoneViewport();
  await phone.openTab('Bills');
  await photographBill(phone);
  for (const name of ['Amount', 'Note']) {
    const field = page.getByRole('textbox', { name });
    await page.setViewportSize({ width, height });
    await field.focus();
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    await expect(field).toBeInViewport({ ratio: 1 });
    await phone.captureScreen(`keyboard-bill-${name.toLowerCase()}`);
  }
  await phone.getButton('Submit bill').click();
  await expect(phone.getText('Choose fuel, parking or toll.')).toBeInViewport({ ratio: 1 });
  await phone.captureScreen('keyboard-bill-invalid');
});

test('Scan bill with errors', async ({ consoleErrors, office, phone, offDutyDriver: _offDutyDriver }) => {
  consoleErrors.allowPattern(/net::ERR_FAILED/);
  let failUpload = async () => {};
  await phone.page.route(`${office.url}/media`, (route) => void (failUpload = () => route.abort()));
  await phone.openTab('Bills');
  await photographBill(phone);
  await phone.page.getByRole('textbox', { name: 'Amount' }).fill('1,250');
  await phone.getButton('Submit bill').click();
  await phone.captureScreen('bills-form-invalid-uploading');
  await failUpload();
  await phone.device.setAirplaneMode(true);
  await fillFuelBill(phone, '120.50');
  await phone.getButton('Submit bill').click();
  await phone.getButton('Retry').waitFor();
  await phone.captureScreen('bills-form-failed');
  await phone.getButton('Back').click();
  await phone.captureScreen('bills-not-sent');
});

test('Scan bill without camera permission', async ({ phone, offDutyDriver: _offDutyDriver }) => {
  await phone.device.setCameraPermission('denied');
  await phone.openTab('Bills');
  await phone.getButton('Scan bill').click();
  await phone.getButton('Open Settings').waitFor();
  await phone.captureScreen('bills-camera-denied');
});
