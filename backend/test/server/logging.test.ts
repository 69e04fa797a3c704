import { afterAll, expect, it } from 'vitest';
import { createLogger } from '../../src/config/logger';
import { startTestServer } from '../support/testServer';

const logLines: string[] = [];
const server = await startTestServer({
  logger: createLogger('trace', { write: (line) => logLines.push(line) }),
});
afterAll(server.close);

it('logs a rejected code entry without the token or the code', async () => {
  const { client, driver } = await server.createOnDutyDriver();
  const trip = await server.createTrip({ driverId: driver.id });

  await client.post(`/trips/${trip.id}/start`, { code: '1111' });

  const { level, time, pid, hostname, ...fields } = JSON.parse(logLines.at(-1) ?? '');
  expect(fields).toEqual({
    msg: 'Request failed',
    method: 'POST',
    path: `/trips/${trip.id}/start`,
    accountId: driver.id,
    status: 422,
    errorCode: 'wrong_code',
  });
});

it('does not log the password in a malformed sign-in', async () => {
  await server.anonymousClient.sendRequest('POST', '/auth/login', '{"password": kite}', {
    'content-type': 'application/json',
  });

  expect(logLines.at(-1)).toContain('invalid_request');
  expect(logLines.join()).not.toContain('kite');
});

it('logs a failed statement without its parameters or its row', async () => {
  const { driver, login } = await server.createOffDutyDriver({ role: 'Blocked' });
  await server.runSql(`alter table drivers add constraint failing_check check (role <> 'Blocked') not valid`);

  const response = await server.anonymousClient.post('/auth/login', login);

  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
  expect(logLines.join()).toContain('failing_check');
  expect(logLines.join()).not.toContain(driver.passwordHash);
});
