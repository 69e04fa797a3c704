import { fillFuelBill, photographBill } from '../support/expenseSteps';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, offDutyDriver: _offDutyDriver }) => {
  await phone.openTab('Bills');
  await photographBill(phone);
  await fillFuelBill(phone, '120.50');
});

test("a scanned bill is listed as Submitted and then shows the office's rejection", async ({
  office,
  phone,
}) => {
  await phone.getButton('Submit bill').click();
  await phone.getButton(/Fuel.*AED 120\.50.*Submitted/).click();

  await office.runSql("update expenses set status = 'rejected', reviewer_comment = 'Blurry'");

  await expect(phone.getText('Rejected')).toBeVisible();
  await expect(phone.getText('Blurry')).toBeVisible();
});

test('a bill submitted without signal survives a restart and is sent when signal returns', async ({
  phone,
}) => {
  await phone.device.setAirplaneMode(true);
  await phone.getButton('Submit bill').click();
  await phone.getButton('Retry').waitFor();
  await phone.page.reload();
  await phone.openTab('Bills');
  await phone.getButton(/AED 120\.50.*Not sent/).waitFor();

  await phone.device.setAirplaneMode(false);

  await expect(phone.getButton(/AED 120\.50/)).toHaveText(/Submitted/);
});
