import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { saveDispatcher } from '../../src/services/admin/dispatchers';
import { afterAll, describe, expect, it } from 'vitest';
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
});

it("refuses a driver's credentials", async () => {
  const { login } = await server.createOffDutyDriver();

  expect((await signIn(login.identifier, login.password)).body.code).toBe('invalid_credentials');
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
