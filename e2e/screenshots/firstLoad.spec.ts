import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const READ_URL_PATTERN = /\/(duty\/current|trips|profile|stats|expenses)/;
const TAB_NAMES = ['Home', 'Trips', 'Talk', 'Bills', 'Profile'] as const;

async function captureSlowRequest(phone: Phone, screenName: string) {
  await phone.getText('Still loading…').waitFor();
  await phone.captureScreen(`${screenName}-slow`);
  await phone
    .getText(/^Could not load/)
    .last()
    .waitFor();
  await phone.captureScreen(`${screenName}-error`);
}

for (const tabName of TAB_NAMES) {
  test(`${tabName} while its first request is slow and then times out`, async ({ phone, page, office }) => {
    const { login } = await office.createOffDutyDriver();
    // A handler that never answers stalls the request.
    await page.route(READ_URL_PATTERN, () => undefined);
    await phone.signIn(login);
    await phone.openTab(tabName);

    await captureSlowRequest(phone, tabName.toLowerCase());
  });
}

test('the clip history while its first request is slow and then times out', async ({
  phone,
  page,
  office,
}) => {
  await page.route('**/clips', () => undefined);
  await phone.signIn((await office.createOnDutyDriver()).login);
  await phone.openTab('Talk');

  await captureSlowRequest(phone, 'talk-clips');
});

test('Bill detail while its request is slow, times out and then finds no bill', async ({
  phone,
  page,
  office,
  offDutyDriver,
}) => {
  const expense = await office.createExpense({ driverId: offDutyDriver.driver.id });
  await phone.openTab('Bills');
  await phone.getButton(/Submitted/).click();
  await page.route(`**/expenses/${expense.id}`, () => undefined);
  await office.runSql('delete from expenses where id = $1', [expense.id]);
  await captureSlowRequest(phone, 'bills-detail');

  await page.unrouteAll();
  await phone.getButton('Retry').click();
  await phone.getText('This bill was deleted').waitFor();
  await phone.captureScreen('bills-detail-deleted');
});

test('a launch with unreadable storage', async ({ phone, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('identity')) throw new Error('Storage is unreadable');
      return getItem.call(this, key);
    };
  });
  await page.reload();

  await phone.getText('Amberlane could not start').waitFor();
  await phone.captureScreen('restore-failed');
});
