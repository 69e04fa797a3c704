import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone, waitUntil } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

describe('an offline End duty on a phone that is then locked', () => {
  async function createLockedPhone() {
    const { login, session } = await server.createOnDutyDriver();
    const phone = await startTestPhone(server, login);
    phone.setNetwork('offline');
    await phone.account.duty.endDuty(1085);
    phone.adapters.appLifecycle.setActive(false);
    await waitUntil(() => expect(phone.adapters.notifier.getReminder()).not.toBeNull());
    return { phone, session };
  }

  it('enables the background task', async () => {
    const { phone } = await createLockedPhone();

    expect(phone.adapters.backgroundScheduler.isEnabled()).toBe(true);
  });

  it('is sent by the task in a headless launch', async () => {
    const { phone, session } = await createLockedPhone();
    await phone.restart({ isHeadless: true });
    phone.setNetwork('online');

    await phone.services.sendUnsentData();

    expect(await server.runSql('select state from duty_sessions where id = $1', [session.id])).toEqual([
      { state: 'ended' },
    ]);
  });

  it('leaves no task or reminder once it is sent', async () => {
    const { phone } = await createLockedPhone();

    await phone.reconnect();

    expect(phone.adapters.backgroundScheduler.isEnabled()).toBe(false);
    expect(phone.adapters.notifier.getReminder()).toBeNull();
  });
});

describe('after process death on duty', () => {
  async function createHeadlessPhone() {
    const phone = await startTestPhone(server, (await server.createOnDutyDriver()).login);
    phone.adapters.appLifecycle.setActive(false);
    await phone.restart({ isHeadless: true });
    await phone.adapters.locationProvider.deliverPositions([{}]);
    return phone;
  }

  it('a reminder asks the driver to open the app', async () => {
    const phone = await createHeadlessPhone();

    expect(phone.adapters.notifier.getReminder()?.title).toBe('Open Amberlane');
  });

  it('the periodic task keeps the reminder', async () => {
    const phone = await createHeadlessPhone();

    await phone.services.sendUnsentData();

    expect(phone.adapters.notifier.getReminder()?.title).toBe('Open Amberlane');
  });

  it('a dismissed reminder does not return with the next position', async () => {
    const phone = await createHeadlessPhone();
    await phone.adapters.notifier.setReminder(null);

    await phone.adapters.locationProvider.deliverPositions([{}]);

    expect(phone.adapters.notifier.getReminder()).toBeNull();
  });

  it('opening the app removes the reminder', async () => {
    const phone = await createHeadlessPhone();

    phone.adapters.appLifecycle.setActive(true);
    await phone.services.start();

    await waitUntil(() => expect(phone.adapters.notifier.getReminder()).toBeNull());
  });
});
