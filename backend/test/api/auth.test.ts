import { loginResponseSchema } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { MAX_FAILED_LOGINS_PER_IDENTIFIER } from '../../src/middleware/rateLimits';
import { hashPassword } from '../../src/services/passwords';
import { createApiClient } from '../support/apiClient';
import { runConcurrently } from '../support/concurrency';
import { TEST_SALON } from '../support/testSalon';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);

function signIn(login: { identifier: string; password: string }) {
  return server.anonymousClient.post('/auth/login', login);
}

describe('POST /auth/login', async () => {
  const knownDriver = await server.createDriver({ phone: '+971501234567', staffId: 'DRV-007' });

  it('returns a token, the driver and the salon, and nothing else', async () => {
    const { driver, vehicle, login } = await server.createOffDutyDriver();

    const { body } = await signIn(login);

    expect(body).toEqual(loginResponseSchema.parse(body));
    expect(body).toMatchObject({
      driver: { id: driver.id, assignedVehicleIds: [vehicle.id] },
      salon: TEST_SALON,
    });
  });

  it.each([
    '050 123 4567',
    '00971501234567',
    '+971 (50) 123-4567',
    '971501234567',
    '٠٥٠١٢٣٤٥٦٧',
    '\u202A+971 50 123 4567\u202C',
    ' drv-007 ',
  ])('finds the account by identifier %j', async (identifier) => {
    const response = await signIn({ identifier, password: knownDriver.password });

    expect(response.body.driver.id).toBe(knownDriver.id);
  });

  it.each([
    ['052 111 0001', '+971521110001'],
    ['00971 52 111 0002', '0521110002'],
    ['+971 (0) 52-111-0003', '052 111 0003'],
    ['٠٥٢١١١٠٠٠٤', '0521110004'],
    ['+92 300 1234567', '00923001234567'],
  ])('finds a phone that the office stored as %j by %j', async (phone, identifier) => {
    const driver = await server.createDriver({ phone });

    const response = await signIn({ identifier, password: driver.password });

    expect(response.body.driver.id).toBe(driver.id);
  });

  it('does not match the same national number in another country', async () => {
    const response = await signIn({ identifier: '+966501234567', password: knownDriver.password });

    expect(response.status).toBe(401);
  });

  it.each(['$2a', '$2b', '$2y'])('accepts a hash with prefix %s', async (prefix) => {
    const passwordHash = prefix + (await hashPassword('orange kite')).slice(prefix.length);
    const driver = await server.createDriver({ passwordHash });

    const response = await signIn({ identifier: driver.staffId, password: 'orange kite' });

    expect(response.status).toBe(200);
  });

  it('does not trim the password', async () => {
    const { login } = await server.createOffDutyDriver();

    const response = await signIn({ ...login, password: `${login.password} ` });

    expect(response).toMatchObject({ status: 401, body: { message: 'Invalid credentials' } });
  });

  it('answers an unknown account like a wrong password', async () => {
    const response = await signIn({ identifier: 'DRV-UNKNOWN', password: 'orange kite' });

    expect(response).toMatchObject({ status: 401, body: { message: 'Invalid credentials' } });
  });

  it('does not reveal a disabled account to a wrong password', async () => {
    const { login } = await server.createOffDutyDriver({ active: false });

    const response = await signIn({ ...login, password: 'wrong' });

    expect(response).toMatchObject({ status: 401, body: { message: 'Invalid credentials' } });
  });

  it('reports a disabled account to the right password, with the number to call', async () => {
    const { login } = await server.createOffDutyDriver({ active: false });

    const response = await signIn(login);

    expect(response.status).toBe(403);
    expect(response.body).toEqual({
      code: 'account_inactive',
      message: 'Account inactive, contact office',
      officePhone: TEST_SALON.officePhone,
    });
  });

  it("revokes the first phone's token on a second sign-in", async () => {
    const { client, login } = await server.createOffDutyDriver();

    await signIn(login);

    expect((await client.get('/profile')).status).toBe(401);
  });

  it('continues the open session on the second phone', async () => {
    const { login, session } = await server.createOnDutyDriver();

    const { body } = await signIn(login);

    const response = await createApiClient(server.url, body.token).get('/duty/current');
    expect(response.body.session).toMatchObject({ id: session.id, state: 'online' });
  });
});

describe('sign-in rate limit', () => {
  function exhaustAttempts(identifier: string) {
    return runConcurrently(MAX_FAILED_LOGINS_PER_IDENTIFIER, () => signIn({ identifier, password: 'wrong' }));
  }

  it('answers 429 after repeated failures, for every spelling of the identifier', async () => {
    const { password } = await server.createDriver({ phone: '+971541110001' });
    await exhaustAttempts('+971541110001');

    const response = await signIn({ identifier: '054 111 0001', password });

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('lets another driver sign in from the same address', async () => {
    const { login } = await server.createOffDutyDriver();
    await exhaustAttempts((await server.createDriver()).staffId);

    const response = await signIn(login);

    expect(response.status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { login } = await server.createOffDutyDriver();
    for (let count = 0; count < MAX_FAILED_LOGINS_PER_IDENTIFIER; count += 1) await signIn(login);

    const response = await signIn(login);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const { client } = await server.createOffDutyDriver();

    const response = await client.post('/auth/logout');

    expect(response.status).toBe(204);
    expect((await client.get('/profile')).status).toBe(401);
  });

  it('is blocked while on duty', async () => {
    const { client } = await server.createOnDutyDriver();

    const response = await client.post('/auth/logout');

    expect(response).toMatchObject({ status: 409, body: { code: 'still_on_duty' } });
  });
});

describe('account changes by the office', () => {
  it('rejects the token of a disabled account', async () => {
    const { client, driver } = await server.createOffDutyDriver();

    await server.updateDriver(driver.id, { active: false });

    expect((await client.get('/profile')).status).toBe(401);
  });

  it('keeps the token revoked when the account is enabled again', async () => {
    const { client, driver } = await server.createOffDutyDriver();
    await server.updateDriver(driver.id, { active: false });

    await server.updateDriver(driver.id, { active: true });

    expect((await client.get('/profile')).status).toBe(401);
  });

  it('revokes the token when the password changes', async () => {
    const { client, driver } = await server.createOffDutyDriver();

    await server.updateDriver(driver.id, { passwordHash: await hashPassword('orange kite') });

    expect((await client.get('/profile')).status).toBe(401);
  });
});
