import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestPhone, waitUntil } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

describe('launch', () => {
  it('stays signed in after a restart without a connection', async () => {
    const { driver, login } = await server.createOffDutyDriver();
    const phone = await startTestPhone(server, login);

    phone.setNetwork('offline');
    await phone.restart();

    expect(phone.account.driverId).toBe(driver.id);
  });

  it('deletes a token that an earlier installation left in the keychain', async () => {
    const phone = await startTestPhone(server);
    await phone.adapters.tokenStore.writeToken('token-of-earlier-installation');

    await phone.restart();

    expect(phone.authState.status).toBe('signed_out');
    expect(await phone.adapters.tokenStore.readToken()).toBeNull();
  });

  it('sends no request while the keychain is locked', async () => {
    const phone = await startTestPhone(server, (await server.createOnDutyDriver()).login);

    phone.adapters.tokenStore.setReadError(new Error('Keychain is locked'));
    await phone.restart();
    await phone.account.queryCache.refresh();

    expect(phone.requestLog).toEqual([]);
  });

  it('resumes requests once the keychain is unlocked', async () => {
    const phone = await startTestPhone(server, (await server.createOnDutyDriver()).login);
    phone.adapters.tokenStore.setReadError(new Error('Keychain is locked'));
    await phone.restart();

    phone.adapters.tokenStore.setReadError(null);
    await phone.reconnect();

    expect(phone.requestLog).toContain('GET /duty/current');
  });
});

describe('sign-out', () => {
  it('is refused while on duty', async () => {
    const phone = await startTestPhone(server, (await server.createOnDutyDriver()).login);

    await expect(phone.services.auth.signOut()).rejects.toThrow('End duty before you sign out.');
  });

  it('removes the read cache from storage', async () => {
    const { driver, login } = await server.createOffDutyDriver();
    const phone = await startTestPhone(server, login);
    const cacheKey = `amberlane/v1/${driver.id}/query-cache`;
    expect(phone.adapters.keyValueStore.getKeys()).toContain(cacheKey);

    await phone.services.auth.signOut();

    expect(phone.adapters.keyValueStore.getKeys()).not.toContain(cacheKey);
  });

  it('revokes the token on the server', async () => {
    const phone = await startTestPhone(server, (await server.createOffDutyDriver()).login);
    const headers = { authorization: `Bearer ${await phone.adapters.tokenStore.readToken()}` };

    await phone.services.auth.signOut();

    await waitUntil(async () =>
      expect((await server.anonymousClient.get('/profile', headers)).status).toBe(401),
    );
  });
});

describe('a revoked token', () => {
  /** A phone that holds an unsent break and was signed out by a sign-in on another phone. */
  async function createRevokedPhone() {
    const { login } = await server.createOnDutyDriver();
    const phone = await startTestPhone(server, login);
    phone.setNetwork('offline');
    await phone.account.duty.startBreak();
    await server.anonymousClient.post('/auth/login', login);
    phone.setNetwork('online');
    await waitUntil(() => expect(phone.authState.status).toBe('signed_out'));
    return { phone, login };
  }

  it('is given as the reason for the sign-out', async () => {
    const { phone } = await createRevokedPhone();

    expect(phone.authState).toEqual({ status: 'signed_out', isTokenRejected: true });
  });

  it('keeps unsent entries for the next sign-in of the same driver', async () => {
    const { phone, login } = await createRevokedPhone();

    await phone.signIn(login);

    expect(phone.account.duty.store.getState().session?.state).toBe('break');
  });

  it('does not send unsent entries as another driver', async () => {
    const { phone } = await createRevokedPhone();
    const earlierRequestCount = phone.requestLog.length;

    await phone.signIn((await server.createOnDutyDriver()).login);

    expect(phone.requestLog.slice(earlierRequestCount)).not.toContain('POST /duty/break');
  });
});

it("removes the driver's trip notifications at sign-out", async () => {
  const phone = await startTestPhone(server, (await server.createOffDutyDriver()).login);
  await phone.adapters.notifier.showTripNotification('trip-1', { title: 'New trip', body: 'Today 10:15' });

  await phone.services.auth.signOut();

  expect(phone.adapters.notifier.getTripNotifications()).toEqual([]);
});
