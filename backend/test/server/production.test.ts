import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { FACE_CHECK_TIMEOUT_MS, OFFICE_MEMBER_ID } from '@amberlane/contracts';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { getFirstRow } from '../../src/config/database';
import { createApiClient } from '../support/apiClient';
import { connectClipSender } from '../support/clipSender';
import { runConcurrently } from '../support/concurrency';
import { startDatabaseProxy } from '../support/databaseProxy';
import { countDriverRows } from '../support/driverRows';
import { runDuringTransaction, waitForBlockedQueries } from '../support/locks';
import { createJpeg } from '../support/mediaSamples';
import { startPartialUpload } from '../support/partialUpload';
import { buildProductionServer, startProductionServer } from '../support/productionServer';
import { RETRIED_WRITES } from '../support/routes/retriedWrites';
import { prepareCall } from '../support/routes/routeTable';
import { createSamplePhoto } from '../support/samplePhotos';
import { connectSocket } from '../support/socketClient';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';

// The test server plays the office, and is a second process on the production server's database.
const server = await startTestServer();
afterAll(server.close);
await buildProductionServer();
const production = await startProductionServer(server.environment);
afterAll(() => production.stop());

async function startDisposableServer() {
  const disposableServer = await startProductionServer(server.environment);
  onTestFinished(() => void disposableServer.stop('SIGKILL'));
  return disposableServer;
}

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
    const { socket, request } = await connectClipSender(server, production.url);
    const listener = await connectSocket(server.url, (await server.createOnDutyDriver()).token);

    await socket.emitWithAck('clip:send', request);

    expect(await listener.waitForEvent('clip:new')).toMatchObject(request);
  });

  it("share the office's presence", async () => {
    const listener = await connectSocket(server.url, (await server.createOnDutyDriver()).token);

    const office = await connectSocket(production.url, (await server.createSignedInDispatcher()).token);
    onTestFinished(() => void office.socket.close());

    await expect
      .poll(() => listener.getEvents('presence').at(-1)?.members[0])
      .toMatchObject({ id: OFFICE_MEMBER_ID, state: 'online' });
  });

  it('close a socket on one after a sign-in on the other', async () => {
    const { login, token } = await server.createOnDutyDriver();
    const { disconnectReason } = await connectSocket(production.url, token);

    await server.anonymousClient.post('/auth/login', login);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('reject a token on one as soon as the other has revoked it', async () => {
    const { client, token } = await server.createOffDutyDriver();
    const productionClient = createApiClient(production.url, token);
    await productionClient.get('/profile');

    await client.post('/auth/logout');

    expect((await productionClient.get('/profile')).status).toBe(401);
  });

  it.each(RETRIED_WRITES)(
    'store one row for 20 simultaneous calls of $name',
    async ({ name, insertedTable }) => {
      const { driverId, send } = await prepareCall(server, name);

      const responses = await runConcurrently(20, (index) =>
        send({ baseUrl: index % 2 ? server.url : production.url }),
      );

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await countDriverRows(server, driverId, insertedTable)).toBe(1);
    },
  );
});

describe('after SIGKILL during requests', () => {
  /** Kills a server that has an office socket, a partial upload and one blocked call of each write. */
  async function killBusyServer() {
    const calls = await Promise.all(RETRIED_WRITES.map(({ name }) => prepareCall(server, name)));
    const uploader = await server.createOffDutyDriver();
    const killedServer = await startProductionServer(server.environment);
    try {
      const office = await connectSocket(killedServer.url, (await server.createSignedInDispatcher()).token);
      await office.waitForEvent('presence', ({ members }) => members[0]?.state === 'online');
      await startPartialUpload(`${killedServer.url}/duty/face`, uploader.token);
      const tableList = RETRIED_WRITES.map(({ lastWrittenTable }) => lastWrittenTable).join();
      await runDuringTransaction(server, `lock ${tableList} in share mode`, async () => {
        void Promise.allSettled(calls.map(({ send }) => send({ baseUrl: killedServer.url })));
        await waitForBlockedQueries(server, calls.length);
        await killedServer.stop('SIGKILL');
      });
    } finally {
      await killedServer.stop('SIGKILL');
    }
    return { calls, uploaderId: uploader.driver.id };
  }

  let interrupted: Awaited<ReturnType<typeof killBusyServer>>;
  beforeAll(async () => {
    interrupted = await killBusyServer();
  });

  it.each(RETRIED_WRITES)('a retry of $name stores one row', async ({ name, insertedTable }) => {
    const { driverId, send } = getFirstRow(interrupted.calls.filter((call) => call.name === name));

    const response = await send({ baseUrl: production.url });

    expect(response.status).toBeLessThan(300);
    expect(await countDriverRows(server, driverId, insertedTable)).toBe(1);
  });

  it('a partly received upload is not stored', async () => {
    const selfiesSql = `select from media_files where owner_id = $1 and kind = 'selfie'`;

    expect(await server.runSql(selfiesSql, [interrupted.uploaderId])).toEqual([]);
  });

  it('the other process reports the office as offline to a new socket', async () => {
    const listener = await connectSocket(server.url, (await server.createOnDutyDriver()).token);

    const { members } = await listener.waitForEvent('presence');

    expect(members[0]).toMatchObject({ id: OFFICE_MEMBER_ID, state: 'off_duty' });
  });
});

describe('after SIGKILL at the first of 20 responses', () => {
  /** Resolves to the responses that arrived before the server died. */
  async function killAtFirstResponse<Response>(sendRequest: (baseUrl: string) => Promise<Response>) {
    const killedServer = await startDisposableServer();
    const responses = await runConcurrently(20, () =>
      sendRequest(killedServer.url)
        .finally(() => killedServer.stop('SIGKILL'))
        .catch(() => undefined),
    );
    return responses.filter((response) => response !== undefined);
  }

  it('every acknowledged upload is complete', async () => {
    const { client, token } = await server.createOffDutyDriver();
    const photo = await createJpeg();
    const { body: reference } = await client.uploadFile('/media', photo, { kind: 'expense_photo' });
    const { content: expectedContent } = await client.get(reference.url);

    const responses = await killAtFirstResponse((baseUrl) =>
      createApiClient(baseUrl, token).uploadFile('/media', photo, { kind: 'expense_photo' }),
    );

    const downloads = await Promise.all(responses.map(({ body }) => client.get(body.url)));
    expect(downloads).not.toHaveLength(0);
    expect(downloads.filter(({ content }) => !content.equals(expectedContent))).toEqual([]);
  });

  it('every acknowledged expense is stored', async () => {
    const { driverId, request, send } = await prepareCall(server, 'POST /expenses');

    const responses = await killAtFirstResponse((baseUrl) =>
      send({ baseUrl, request: { body: { ...request.body, id: undefined } } }),
    );

    const storedRows = await server.runSql('select id from expenses where driver_id = $1', [driverId]);
    expect(responses).not.toHaveLength(0);
    expect(storedRows).toEqual(expect.arrayContaining(responses.map(({ body }) => ({ id: body.id }))));
  });
});

describe('SIGTERM', () => {
  it('lets a request in progress finish, then exits with code 0', async () => {
    const stoppingServer = await startDisposableServer();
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
