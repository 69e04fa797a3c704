import { expect, test } from '../support/fixtures';
import { openPhone } from '../support/phone';
import { openWorkbench } from '../support/workbench';

test("signs a test login in and shows the passenger's code beside the phone", async ({ page, office }) => {
  const app = await openWorkbench(page, office);

  await page.getByRole('button', { name: 'Rashid Malik' }).click();

  await expect(app.getByRole('button', { name: 'Start duty' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'The passenger says' })).toContainText('4821');
});

test('keeps two tabs signed in as two drivers after a reload', async ({
  context,
  office,
  phone,
  offDutyDriver,
}) => {
  const otherTab = await openPhone(await context.newPage(), office);
  const otherDriver = await office.createOffDutyDriver();
  await otherTab.signIn(otherDriver.login);

  await Promise.all([phone.page.reload(), otherTab.page.reload()]);

  await expect.poll(phone.device.getState).toMatchObject({ signedInDriverId: offDutyDriver.driver.id });
  await expect.poll(otherTab.device.getState).toMatchObject({ signedInDriverId: otherDriver.driver.id });
});

test('closes the socket in airplane mode', async ({ office, phone }) => {
  const { login } = await office.createOffDutyDriver();
  const [socket] = await Promise.all([phone.page.waitForEvent('websocket'), phone.signIn(login)]);

  await phone.device.setAirplaneMode(true);

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('fails HTTP requests in airplane mode', async ({ office, phone }) => {
  const { login } = await office.createOffDutyDriver();

  await phone.device.setAirplaneMode(true);

  await expect(phone.device.signIn(login)).rejects.toThrow('Connection needed');
});
