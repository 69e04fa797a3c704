import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { MAX_FAILED_LOGINS_PER_IDENTIFIER } from '../../src/middleware/rateLimits';
import { saveDispatcher } from '../../src/services/admin/dispatchers';
import { runConcurrently } from '../support/concurrency';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({
  environment: { MAP_TILE_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png' },
});
afterAll(server.close);

function signIn(identifier: string, password: string) {
  return server.anonymousClient.post('/admin/api/auth/login', { identifier, password });
}

describe('create-dispatcher', () => {
  it('creates an account that can sign in', async () => {
    const command = promisify(execFile)('npm', ['run', 'create-dispatcher', '--', 'layla', 'Layla Saeed'], {
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    });

    command.child.stdin?.end('correct horse\n');
    await command;

    expect((await signIn(' Layla ', 'correct horse')).status).toBe(200);
  });

  it('replaces the password of an existing account', async () => {
    const { username, password } = await server.createDispatcher();

    await saveDispatcher(server.database, { username, password: 'another password' });

    expect((await signIn(username, password)).status).toBe(401);
    expect((await signIn(username, 'another password')).status).toBe(200);
  });

  it('revokes the tokens of an existing account', async () => {
    const { client, dispatcher } = await server.createSignedInDispatcher();

    await saveDispatcher(server.database, { username: dispatcher.username, password: 'another password' });

    expect((await client.get('/admin/api/account')).status).toBe(401);
  });

  it('enables a disabled account', async () => {
    const { username } = await server.createDispatcher({ active: false });

    await saveDispatcher(server.database, { username, password: 'another password' });

    expect((await signIn(username, 'another password')).status).toBe(200);
  });
});

it("refuses a driver's credentials", async () => {
  const { login } = await server.createOffDutyDriver();

  expect((await signIn(login.identifier, login.password)).body.code).toBe('invalid_credentials');
});

it('refuses a disabled dispatcher', async () => {
  const { username, password } = await server.createDispatcher({ active: false });

  expect((await signIn(username, password)).body.code).toBe('account_inactive');
});

it('refuses even the right password after repeated failures', async () => {
  const { username, password } = await server.createDispatcher();

  await runConcurrently(MAX_FAILED_LOGINS_PER_IDENTIFIER, () => signIn(username, 'wrong password'));

  expect((await signIn(username.toUpperCase(), password)).status).toBe(429);
});

it("answers an unknown API path with JSON instead of the console's page", async () => {
  const { client } = await server.createSignedInDispatcher();

  expect(await client.get('/admin/api/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('revokes the token at sign-out', async () => {
  const { client } = await server.createSignedInDispatcher();

  await client.post('/admin/api/auth/logout');

  expect((await client.get('/admin/api/account')).status).toBe(401);
});

it("allows the tile host in the console's content security policy", async () => {
  const { headers } = await server.anonymousClient.get('/admin/');

  expect(headers.get('content-security-policy')).toContain(
    "img-src 'self' blob: data: https://*.tiles.example.com;",
  );
});
