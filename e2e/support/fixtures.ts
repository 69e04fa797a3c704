import { test as baseTest } from '@playwright/test';
import { type ConsoleErrors, createConsoleErrors } from './consoleErrors';
import { type Office, resetOffice, startOffice } from './office';
import { openPhone, type Phone } from './phone';

interface TestFixtures {
  office: Office;
  consoleErrors: ConsoleErrors;
  phone: Phone;
  secondPhone: Phone;
  /** An off-duty driver who is signed in on `phone`. */
  offDutyDriver: Awaited<ReturnType<Office['createOffDutyDriver']>>;
  /** An online driver who is signed in on `phone`. */
  onDutyDriver: Awaited<ReturnType<Office['createOnDutyDriver']>>;
}

export const { expect } = baseTest;

export const test = baseTest.extend<TestFixtures, { workerOffice: Office }>({
  workerOffice: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const office = await startOffice();
      await use(office);
      await office.close();
    },
    { scope: 'worker' },
  ],

  async office({ workerOffice }, use) {
    await resetOffice(workerOffice);
    await use(workerOffice);
  },

  consoleErrors: [
    async ({ context }, use) => {
      const consoleErrors = createConsoleErrors();
      consoleErrors.watchContext(context);
      await use(consoleErrors);
      expect(consoleErrors.getUnexpectedMessages(), 'browser console errors').toEqual([]);
    },
    { auto: true },
  ],

  async phone({ page, office }, use) {
    await use(await openPhone(page, office));
  },

  async secondPhone({ browser, office, consoleErrors }, use) {
    const context = await browser.newContext();
    consoleErrors.watchContext(context);
    await use(await openPhone(await context.newPage(), office));
    await context.close();
  },

  async offDutyDriver({ phone, office }, use) {
    const scenario = await office.createOffDutyDriver();
    await phone.signIn(scenario.login);
    await use(scenario);
  },

  async onDutyDriver({ phone, office }, use) {
    const scenario = await office.createOnDutyDriver();
    await phone.signIn(scenario.login);
    await use(scenario);
  },
});
