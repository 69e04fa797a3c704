import { getDaysAgo } from '@amberlane/backend/test/support/times';
import { formatTime } from '@amberlane/contracts';
import { type Admin, expect, test } from '../support/consoleFixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'], timezoneId: 'Asia/Kathmandu' });

async function pasteText(admin: Admin, label: string, text: string) {
  await admin.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await admin.getField(label).press('ControlOrMeta+V');
}

test("a repeat booking takes four clicks, and its time is the salon's", async ({ admin, office, page }) => {
  const { id: driverId } = await office.createDriver();
  const { pickupAddress, dropLat, passengerName } = await office.createTrip({
    driverId,
    scheduledAt: getDaysAgo(7),
    status: 'completed',
  });
  await admin.signIn();

  await admin.getButton('New trip').click();
  await admin.getField('Passenger').click();
  await page.getByRole('option', { name: passengerName }).click();
  await expect(admin.getField('Time')).toBeFocused();
  await admin.getField('Time').fill('16:30');
  await admin.getButton('Book trip').click();

  await expect(admin.getText('Trip booked')).toBeVisible();
  const trip = (await office.database.query.trips.findMany()).find(({ status }) => status === 'assigned');
  expect(trip).toMatchObject({ driverId, pickupAddress, dropLat, passengerName });
  expect(formatTime(trip?.scheduledAt ?? 0, office.config.salon.timeZone)).toBe('16:30');
});

test.describe('in the New trip dialog', () => {
  test.beforeEach(async ({ admin, office }) => {
    await office.createTrip({ driverId: (await office.createDriver()).id });
    await admin.signIn('/trips');
    await admin.getButton('New trip').click();
  });

  test('a link pasted as the address gives the position and the name', async ({ admin }) => {
    await pasteText(admin, 'Drop address', 'https://maps.apple.com/?ll=25.2048,55.2708&q=Bloom%20Tower');

    await expect(admin.getPositionField('Drop')).toHaveValue('25.204800, 55.270800');
    await expect(admin.getField('Drop address')).toHaveValue('Bloom Tower');
  });

  test('a recent address is chosen by keyboard', async ({ admin, page }) => {
    await admin.getField('Pickup address').fill('marina');
    await expect(page.getByRole('listbox').getByRole('option')).toHaveCount(1);

    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(admin.getPositionField('Pickup')).toHaveValue('25.086800, 55.147600');
  });

  test('a map click sets the stop that was focused last', async ({ admin }) => {
    await admin.getPositionField('Drop').focus();
    await admin.getText('Jumeirah 1').waitFor();

    await admin.getField('Map').click();

    await expect(admin.getPositionField('Drop')).toHaveValue(/^25\.1\d+, 55\.2\d+$/);
  });

  test('Escape asks before it discards typed input', async ({ admin, page }) => {
    await admin.getField('Notes for the driver (optional)').fill('Two kit cases');

    await page.keyboard.press('Escape');
    await admin.getButton('Keep editing').click();

    await expect(admin.getField('Notes for the driver (optional)')).toHaveValue('Two kit cases');
  });

  test('closing returns the focus to the button that opened it', async ({ admin, page }) => {
    await page.keyboard.press('Escape');

    await expect(admin.getButton('New trip')).toBeFocused();
  });
});
