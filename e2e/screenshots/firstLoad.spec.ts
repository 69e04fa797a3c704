import { test } from '../support/fixtures';

const READ_URL_PATTERN = /\/(duty\/current|trips|profile|stats)/;
const TAB_NAMES = ['Home', 'Trips', 'Profile'] as const;

for (const tabName of TAB_NAMES) {
  test(`${tabName} while its first request is slow and then times out`, async ({ phone, page, office }) => {
    const { login } = await office.createOffDutyDriver();
    // A handler that never answers stalls the request.
    await page.route(READ_URL_PATTERN, () => undefined);
    await phone.signIn(login);
    await phone.openTab(tabName);

    await phone.getText('Still loading…').waitFor();
    await phone.captureScreen(`${tabName.toLowerCase()}-slow`);

    await phone.getText(/^Could not load your/).waitFor();
    await phone.captureScreen(`${tabName.toLowerCase()}-error`);
  });
}
