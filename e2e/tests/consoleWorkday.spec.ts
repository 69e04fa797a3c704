import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createJpeg } from '@amberlane/backend/test/support/mediaSamples';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { type Admin, expect, test } from '../support/consoleFixtures';
import { pressDigits, scanVehicle, submitStartReading } from '../support/dutySteps';
import { fillFuelBill, photographBill } from '../support/expenseSteps';
import type { Office } from '../support/office';
import { REPOSITORY_DIRECTORY } from '../support/settings';
import { recordClip } from '../support/talkSteps';

async function runCreateDispatcher(office: Office, password: string) {
  const command = promisify(exec)('npm run create-dispatcher -- huda "Huda Rahman"', {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: office.config.databaseUrl },
  });
  command.child.stdin?.end(password);
  await command;
}

async function decodePrintedSticker({ page }: Admin) {
  await page.getByRole('button', { name: 'Print sticker' }).waitFor();
  await page.emulateMedia({ media: 'print' });
  const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();
  await page.emulateMedia({ media: 'screen' });
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? '';
}

async function downloadCsv(admin: Admin, buttonName: string) {
  const download = admin.page.waitForEvent('download');
  await admin.getButton(buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a salon goes from an empty database to its exports without SQL', async ({
  admin,
  secondPhone: phone,
  office,
  page,
  context,
}) => {
  test.slow();
  const password = randomUUID();
  await context.grantPermissions(['clipboard-read', 'clipboard-write', 'microphone']);

  await test.step('the dispatcher signs in', async () => {
    await runCreateDispatcher(office, password);
    await admin.openPath('/');
    await admin.fillFields({ Username: 'huda', Password: password });
    await admin.getButton('Sign in').click();
  });

  const qrCode = await test.step('the dispatcher adds a vehicle and prints its sticker', async () => {
    await admin.getButton('Add vehicle').click();
    await admin.submitDialog({
      Plate: 'K 40217',
      Make: 'Toyota',
      Model: 'Innova',
      'Odometer in km': '1,000',
    });
    return decodePrintedSticker(admin);
  });

  await test.step('the dispatcher adds a driver with a photo', async () => {
    await admin.getButton('Add driver').click();
    await page.getByRole('checkbox', { name: 'K 40217' }).check();
    await admin.submitDialog({
      'Full name': 'Rashid Malik',
      Phone: '050 123 4567',
      'Staff ID': 'DRV-014',
      Password: password,
    });
    const fileChooser = page.waitForEvent('filechooser');
    await admin.getButton('Add photo').click();
    await (
      await fileChooser
    ).setFiles({ name: 'rashid.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
    await expect(page.getByAltText('Staff photo 1')).toBeVisible();
  });

  await test.step('the driver starts duty', async () => {
    await phone.signIn({ identifier: 'DRV-014', password });
    await scanVehicle(phone, qrCode);
    await submitStartReading(phone, '1005');
    await phone.getButton('Take selfie').click();
    await admin.openPage('Today');
    await expect(admin.getButton(/Rashid Malik.*Online/)).toBeVisible();
  });

  const message = await test.step('the dispatcher books a trip and copies its message', async () => {
    await admin.getButton('New trip').click();
    await admin.getField('Driver').selectOption({ label: 'Rashid Malik · Online' });
    await admin.getPositionField('Pickup').fill('25.1124, 55.1986');
    await admin.getPositionField('Drop').fill('https://maps.google.com/?q=25.0871,55.1475');
    await admin.submitDialog({
      Passenger: 'Leila Nasser',
      'Pickup address': 'Al Barsha, 23rd Street',
      'Drop address': 'Marina Gate 2',
      Time: '11:30',
    });
    await admin.getButton('Copy message').click();
    await admin.getText('Message for Leila copied').waitFor();
    return page.evaluate(() => navigator.clipboard.readText());
  });

  await test.step("the driver completes the trip with the message's codes", async () => {
    const [startCode = '', finishCode = ''] = message.match(/(?<=code )\d{4}/g) ?? [];
    await phone.getButton(/^Next trip/).click();
    await phone.getButton('Start trip').click();
    await pressDigits(phone, startCode);
    await phone.getButton('Finish trip').click();
    await pressDigits(phone, finishCode);
    await expect(admin.getText(/^Completed$/)).toBeVisible();
  });

  await test.step('they exchange clips', async () => {
    await phone.page.reload();
    await phone.openTab('Talk');
    await recordClip(phone, 1);
    await expect(admin.getButton(/^(Play|Stop) Rashid/)).toBeVisible();
    await admin.holdTalkButton();
    await page.mouse.up();
    await expect.poll(() => phone.device.getPlayedClips()).toHaveLength(1);
  });

  await test.step("the dispatcher approves the driver's bill", async () => {
    await admin.openPage('Bills');
    await phone.openTab('Bills');
    await photographBill(phone);
    await fillFuelBill(phone, '120.50');
    await phone.getButton('Submit bill').click();
    await admin.getButton('Approve').click();
    await expect(phone.getButton(/AED 120\.50.*Approved/)).toBeVisible();
  });

  await test.step('the exports hold the duty and the bill', async () => {
    await admin.openPage('Reports');
    expect(await downloadCsv(admin, 'Hours CSV')).toContain('Rashid Malik');
    expect(await downloadCsv(admin, 'Bills CSV')).toMatch(/Rashid Malik.*120\.50/);
  });
});
