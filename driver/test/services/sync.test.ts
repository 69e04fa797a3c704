import { startTestServer } from '@amberlane/backend/test/support/testServer';
import { afterAll, expect, it } from 'vitest';
import { startTestPhone, waitUntil } from '../support/startTestPhone';

const server = await startTestServer();
afterAll(server.close);

it('leaves the offline state by itself after one failed request', async () => {
  const { connection } = (await startTestPhone(server, (await server.createOffDutyDriver()).login)).account;

  connection.setState({ isOffline: true });

  await waitUntil(() => expect(connection.getState().isOffline).toBe(false));
});
