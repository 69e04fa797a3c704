import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { FACE_CHECK_TIMEOUT_MS, OFFICE_MEMBER_ID } from '@amberlane/contracts';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy';
import { buildProductionServer, startProductionServer } from '../support/productionServer';
import { createSamplePhoto } from '../support/samplePhotos';
import { createApiClient } from '../support/apiClient';
import { connectSocket } from '../support/socketClient';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

// The test server plays the office, and is a second process on the production server's database.
const server = await startTestServer();
afterAll(server.close);
await buildProductionServer();
const production = await startProductionServer(server.environment);
afterAll(() => production.stop());

describe('start', () => {
  it('migrates an empty database', async () => {
    const { url, drop } = await createTestDatabase({ isMigrated: false });
    const freshServer = await startProductionServer({ ...server.environment, DATABASE_URL: url });
    onTestFinished(() => freshServer.stop().then(drop));

    const response = await createApiClient(freshServer.url).post('/auth/login', {
      identifier: 'DRV-001',
      password: 'orange kite',
    });

    expect(response.body.code).toBe('invalid_credentials');
  });

  it.each([
    ['JWT_SECRET', 'short'],
    ['MEDIA_DIRECTORY', 'package.json/media'],
    ['PORT', new URL(server.url).port],
  ])('exits with code 1 and names an unusable %s', async (name, value) => {
    const start = startProductionServer({ ...server.environment, [name]: value });

    await expect(start).rejects.toThrow(new RegExp(`^Exit code 1: .*${name} `, 's'));
  });

  it('reports an unreachable database in one line, without the password', async () => {
    const proxy = await startDatabaseProxy(server.config.databaseUrl);
    proxy.stop();
    const { host } = new URL(proxy.url);

    const start = startProductionServer({
      ...server.environment,
      DATABASE_URL: `postgres://salon:orange-kite@${host}/salon`,
    });

    await expect(start).rejects.toHaveProperty(
      'message',
      `Exit code 1: Cannot connect to PostgreSQL at ${host} as user salon (connect ECONNREFUSED ${host}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.\n',
    );
  });
});

describe('the real face verifier', { timeout: 2 * FACE_CHECK_TIMEOUT_MS }, async () => {
  const { id: driverId, staffId: identifier, password } = await server.createDriver();
  await server.createEnrolmentPhoto({ driverId, content: await createSamplePhoto('enrolment') });

  it.each([
    ['samePerson', { status: 'passed', failureReason: null }],
    ['otherPerson', { status: 'failed', failureReason: 'no_match' }],
  ] as const)('answers sample photo %s with %j', async (sampleName, expected) => {
    const { body: login } = await createApiClient(production.url).post('/auth/login', {
      identifier,
      password,
    });
    const client = createApiClient(production.url, login.token);

    const { body: check } = await client.uploadFile('/duty/face', await createSamplePhoto(sampleName));

    await expect
      .poll(async () => (await client.get(`/duty/face/${check.id}`)).body, { timeout: FACE_CHECK_TIMEOUT_MS })
      .toMatchObject(expected);
  });
});

describe('two processes on one database', () => {
  it('deliver a clip from a socket on one to a socket on the other', async () => {
    const { driver, token } = await server.createOnDutyDriver();
    const sender = await connectSocket(production.url, token);
    const listener = await connectSocket(server.url, (await server.createOnDutyDriver()).token);
    const { url: audioUrl } = await server.createMedia({ ownerId: driver.id, kind: 'voice_clip' });

    await sender.socket.emitWithAck('clip:send', { id: randomUUID(), audioUrl, durationMs: 1000 });

    expect(await listener.waitForEvent('clip:new')).toMatchObject({ audioUrl });
  });

  it("share the office's presence", async () => {
    const listener = await connectSocket(server.url, (await server.createOnDutyDriver()).token);

    await connectSocket(production.url, (await server.createSignedInDispatcher()).token);

    await expect
      .poll(() => listener.getEvents('presence').at(-1)?.members[0])
      .toMatchObject({ id: OFFICE_MEMBER_ID, state: 'online' });
  });
});

describe('SIGTERM', () => {
  it('lets a request in progress finish, then exits with code 0', async () => {
    const stoppingServer = await startProductionServer(server.environment);
    onTestFinished(() => void stoppingServer.stop('SIGKILL'));
    const { session, token } = await server.createOnDutyDriver();
    const { disconnectReason } = await connectSocket(stoppingServer.url, token);
    const request = createHttpRequest(`${stoppingServer.url}/duty/end`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exitCode = stoppingServer.stop('SIGTERM');
    await disconnectReason;
    const [response] = await once(
      request.end(JSON.stringify({ sessionId: session.id, endOdometerKm: 1085 })),
      'response',
    );

    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
