import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { getDaysAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

const SHARED_ROUTES = ['POST /media', 'GET /media/:id', 'GET /clips'];
const DRIVER_ROUTES = [
  'POST /auth/logout',
  'GET /profile',
  'GET /stats',
  'GET /vehicles/lookup',
  'GET /duty/current',
  'POST /duty/start',
  'POST /duty/break',
  'POST /duty/end',
  'POST /duty/face',
  'GET /duty/face/latest',
  'GET /duty/face/:id',
  'POST /location/batch',
  'GET /trips',
  'GET /trips/:id',
  'POST /trips/:id/start',
  'POST /trips/:id/finish',
  'GET /expenses',
  'POST /expenses',
  'GET /expenses/summary',
  'POST /expenses/suggestion',
  'GET /expenses/:id',
  'PATCH /expenses/:id',
  'DELETE /expenses/:id',
  'POST /expenses/:id/read',
];

function callRoute(route: string, token?: string) {
  const [method = '', path = ''] = route.split(' ');
  return createApiClient(server.url, token).sendRequest(method, path.replace(':id', randomUUID()));
}

it.each([...DRIVER_ROUTES, ...SHARED_ROUTES])('%s answers 401 without a token', async (route) => {
  const response = await callRoute(route);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each(DRIVER_ROUTES)('%s answers 403 to a dispatcher', async (route) => {
  const { token } = await server.createSignedInDispatcher();

  const response = await callRoute(route, token);

  expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

it('rejects a token that was signed with another JWT_SECRET', async () => {
  const { token } = await server.createOffDutyDriver();

  const response = await callRoute('GET /profile', jwt.sign(jwt.decode(token) ?? '', 'another secret'));

  expect(response.status).toBe(401);
});

describe('after a year', () => {
  afterEach(() => vi.useRealTimers());

  it("still accepts a driver's token", async () => {
    const { client } = await server.createOnDutyDriver();

    vi.setSystemTime(getDaysAgo(-365));

    expect((await client.get('/clips')).status).toBe(200);
  });

  it("rejects a dispatcher's token", async () => {
    const { client } = await server.createSignedInDispatcher();

    vi.setSystemTime(getDaysAgo(-365));

    expect((await client.get('/clips')).status).toBe(401);
  });
});
