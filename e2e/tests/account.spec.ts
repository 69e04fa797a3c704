import { getLocalMonth, getMonthRange, HOUR_MS } from '@amberlane/contracts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

async function submitSignIn(phone: Phone, identifier: string, password: string) {
  await phone.page.getByLabel('Phone number or staff ID').fill(identifier);
  await phone.page.getByLabel('Password', { exact: true }).fill(password);
  await phone.getButton('Sign in').click();
}

test('a disabled account stays on Sign-in with the reason', async ({ phone, office }) => {
  const driver = await office.createDriver({ active: false });

  await submitSignIn(phone, driver.staffId, driver.password);

  await expect(phone.getText('Account inactive, contact office')).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a phone number in local format signs in', async ({ phone, office }) => {
  const driver = await office.createDriver({ phone: '+971501234567' });

  await submitSignIn(phone, '050 123 4567', driver.password);

  await expect(phone.getText('Off duty')).toBeVisible();
});

test('a password keeps its surrounding spaces', async ({ phone, office }) => {
  const driver = await office.createDriver({ password: ' two words ' });

  await submitSignIn(phone, driver.staffId, ' two words ');

  await expect(phone.getText('Off duty')).toBeVisible();
});

test('sign-in on a second phone moves the open duty there', async ({ phone, secondPhone, onDutyDriver }) => {
  await secondPhone.signIn(onDutyDriver.login);

  await expect(secondPhone.getText('Online')).toBeVisible();
  await expect(phone.getText('You were signed out')).toBeVisible();
});

test("Profile totals the month's days, trips, kilometres and hours", async ({ phone, page, office }) => {
  const { timeZone } = office.config.salon;
  const monthStart = getMonthRange(getLocalMonth(Date.now(), timeZone), timeZone).start;
  const getTime = (hour: number) => new Date(monthStart.getTime() + hour * HOUR_MS);
  const { login, driver, session } = await office.createOnDutyDriver({
    state: 'ended',
    startedAt: getTime(0),
    endedAt: getTime(8),
    startOdometerKm: 1005,
    endOdometerKm: 1085,
  });
  await office.createBreakPeriod({ sessionId: session.id, startedAt: getTime(4), endedAt: getTime(5) });
  for (const hour of [1, 6]) {
    await office.createTrip({
      driverId: driver.id,
      status: 'completed',
      startedAt: getTime(hour),
      finishedAt: getTime(hour + 1),
    });
  }
  await phone.signIn(login);

  await phone.openTab('Profile');

  for (const name of ['Duty days: 1', 'Trips: 2', 'km: 80', 'Hours: 7']) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
});
