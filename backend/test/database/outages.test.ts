import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../../src/config/logger';
import { runTransaction } from '../../src/config/database';
import { runWithClient } from '../../src/config/databaseClient';
import { ChangeListener } from '../../src/realtime/changeListener';
import { parseConfig } from '../../src/config/environment';
import { startDatabaseProxy } from '../support/databaseProxy';
import { connectSocket } from '../support/socketClient';
import { createTestDatabase } from '../support/testDatabase';
import { createTestEnvironment } from '../support/testSalon';
import { startTestServer } from '../support/testServer';

const logger = createLogger('silent');
const testDatabase = await createTestDatabase();
afterAll(testDatabase.drop);

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(testDatabase.url);
  onTestFinished(proxy.stop);
  const server = await startTestServer({ environment: { DATABASE_URL: proxy.url }, logger });
  onTestFinished(server.close);
  return { proxy, server, ...(await server.createOnDutyDriver()) };
}

describe('while PostgreSQL is down', () => {
  it.each(['/health', '/profile'])('GET %s answers 503', async (path) => {
    const { proxy, client } = await startProxiedServer();
    proxy.stop();

    const response = await client.get(path);

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('a handshake fails with a message that does not sign the driver out', async () => {
    const { proxy, server, token } = await startProxiedServer();

    proxy.stop();

    await expect(connectSocket(server.url, token)).rejects.toThrow('service_unavailable');
  });

  it('a transaction that fails at BEGIN returns its client to the pool', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy.stop();

    await expect(runTransaction(server.database, async () => undefined)).rejects.toThrow('begin');

    await expect.poll(() => server.database.$client.totalCount).toBe(0);
  });
});

describe('after PostgreSQL has restarted', () => {
  it('requests succeed again', async () => {
    const { proxy, client } = await startProxiedServer();
    proxy.stop();
    await client.get('/profile');

    await proxy.restart();

    expect((await client.get('/profile')).status).toBe(200);
  });

  it('socket transports are closed, so that clients reconnect and refetch', async () => {
    const { proxy, server, token } = await startProxiedServer();
    const { disconnectReason } = await connectSocket(server.url, token);

    proxy.stop();
    await proxy.restart();

    expect(await disconnectReason).toBe('transport close');
  });

  it('changes reach a reconnected socket', async () => {
    const { proxy, server, driver, token } = await startProxiedServer();
    const { disconnectReason } = await connectSocket(server.url, token);
    proxy.stop();
    await proxy.restart();
    await disconnectReason;
    const { waitForEvent } = await connectSocket(server.url, token);

    const trip = await server.createTrip({ driverId: driver.id });

    expect((await waitForEvent('trip:changed')).tripId).toBe(trip.id);
  });
});

it('replaces a LISTEN connection that stops answering its heartbeat', async () => {
  const proxy = await startDatabaseProxy(testDatabase.url);
  const onReconnect = vi.fn();
  const config = parseConfig(createTestEnvironment(proxy.url, 'media'));
  const listener = new ChangeListener({ config, logger }, { onChange: vi.fn(), onReconnect });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval'] });
  onTestFinished(() => listener.close().finally(proxy.stop).finally(vi.useRealTimers));
  await listener.connect();

  proxy.discardTraffic();
  await vi.advanceTimersByTimeAsync(16_000);

  await expect.poll(() => onReconnect).toHaveBeenCalledOnce();
});

it('answers 503 when an open office transaction keeps the session locked', async () => {
  const { client, session } = await startProxiedServer();

  const response = await runWithClient(testDatabase.url, async (office) => {
    await office.query('begin; select from duty_sessions for update');
    return client.post('/duty/break', { sessionId: session.id, action: 'start' });
  });

  expect(response.status).toBe(503);
});
