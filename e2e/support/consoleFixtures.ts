import type { Page } from '@playwright/test';
import { captureScreen } from './captureScreen';
import { test as phoneTest } from './fixtures';
import type { Office } from './office';

export { expect } from './fixtures';

export type Admin = ReturnType<typeof createAdmin>;

export function createAdmin(page: Page, office: Office) {
  const dialog = page.getByRole('dialog');
  /** The topmost dialog, or the page when none is open. */
  const activeLayer = page.locator('body, dialog[open]').last();
  const getButton = (name: string | RegExp) => activeLayer.getByRole('button', { name, exact: true });
  const getField = (label: string) => activeLayer.getByLabel(label, { exact: true });
  const openPath = (path: string) => page.goto(`${office.url}/admin${path}`);

  async function fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) await getField(label).fill(value);
  }

  return {
    page,
    dialog,
    getButton,
    getField,
    fillFields,
    openPath,
    getText: (text: string | RegExp) => activeLayer.getByText(text).filter({ visible: true }),
    getLink: (name: string | RegExp) => page.getByRole('main').getByRole('link', { name }),
    getPositionField: (stopLabel: 'Pickup' | 'Drop') =>
      dialog.getByRole('group', { name: stopLabel }).getByLabel('Position'),
    async openPage(name: string) {
      await page.getByRole('navigation').getByRole('link', { name }).click();
      await page.getByRole('heading', { name, level: 1 }).waitFor();
    },
    /** Opens `path` as a new dispatcher, without the sign-in form. */
    async signIn(path = '/') {
      const { token } = await office.createSignedInDispatcher();
      const storedValue = JSON.stringify({ state: { token }, version: 0 });
      await page.addInitScript((value) => localStorage.setItem('amberlane-office', value), storedValue);
      await openPath(path);
      await getButton('Hold to talk').waitFor();
    },
    /** Fills the open dialog, submits it and waits until it has closed. */
    async submitDialog(valuesByLabel: Record<string, string> = {}) {
      await fillFields(valuesByLabel);
      await dialog.locator('[type=submit]').click();
      await dialog.waitFor({ state: 'detached' });
    },
    /** Resolves after one recorded second, with the mouse button still down. */
    async holdTalkButton() {
      await getButton('Hold to talk').hover();
      await page.mouse.down();
      await waitForRecordedSecond(page);
    },
    async captureScreen(name: string) {
      await page.getByRole('status', { name: 'Loading' }).first().waitFor({ state: 'detached' });
      await captureScreen(page, `console-${name}`);
    },
  };
}

export function waitForRecordedSecond(page: Page) {
  return page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
}

/** `admin` is the console in `page`, so a test that also needs the app uses `secondPhone`. */
export const test = phoneTest.extend<{ admin: Admin }>({
  async admin({ page, office }, use) {
    await page.setViewportSize({ width: 1440, height: 900 });
    await use(createAdmin(page, office));
  },
});
