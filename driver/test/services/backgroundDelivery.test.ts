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

it('asks the driver to open the app after process death on duty', async () => {
  const phone = await startTestPhone(server, (await server.createOnDutyDriver()).login);
  phone.adapters.appLifecycle.setActive(false);
  await phone.restart({ isHeadless: true });

  await phone.adapters.locationProvider.deliverPositions([{}]);

  expect(phone.adapters.notifier.getReminder()?.title).toBe('Open Amberlane');
});
