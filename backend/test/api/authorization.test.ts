import { randomUUID } from 'node:crypto';
import type { AccountRole } from '@amberlane/contracts';
import jwt from 'jsonwebtoken';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { listDriverRows } from '../support/driverRows';
import { callRoute, type Route } from '../support/routes/route';
import { prepareCall, ROUTES } from '../support/routes/routeTable';
import { startTestServer } from '../support/testServer';
import { getDaysAgo } from '../support/times';

const server = await startTestServer();
afterAll(server.close);

function listRouteNames(isIncluded: (route: Route) => boolean) {
  return ROUTES.filter(isIncluded).map(({ name }) => name);
}

const PROTECTED_ROUTE_NAMES = listRouteNames(({ roles }) => roles.length > 0);

function listRoutesClosedTo(role: AccountRole) {
  return listRouteNames(({ roles }) => roles.length > 0 && !roles.includes(role));
}

it.each(PROTECTED_ROUTE_NAMES)('%s answers 401 without a token', async (name) => {
  const response = await callRoute(server.anonymousClient, name, { params: { id: randomUUID() } });

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

describe.each([
  ['driver', await server.createOnDutyDriver()],
  ['dispatcher', await server.createSignedInDispatcher()],
] as const)("with a %s's token", (role, { client }) => {
  it.each(listRoutesClosedTo(role))('%s answers 403', async (name) => {
    const response = await callRoute(client, name, { params: { id: randomUUID() } });

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });
});

describe("with another driver's token", () => {
  const driverRoutes = ROUTES.filter(({ roles }) => roles.includes('driver'));

  it.each(driverRoutes.filter(({ otherDriverError }) => otherDriverError))(
    '$name answers $otherDriverError',
    async ({ name, otherDriverError }) => {
      const { send } = await prepareCall(server, name);
      const { token } = await server.createOffDutyDriver();

      const response = await send({ token });

      expect(response.body.code).toBe(otherDriverError);
    },
  );

  it.each(driverRoutes.filter(({ name, otherDriverError }) => name.startsWith('GET') && !otherDriverError))(
    "$name omits the first driver's records",
    async ({ name }) => {
      const { token } = await server.createOffDutyDriver();
      const { send } = await prepareCall(server, name);

      const [ownResponse, otherResponse] = await Promise.all([send(), send({ token })]);

      expect(otherResponse.status).toBe(200);
      expect(otherResponse.body).not.toEqual(ownResponse.body);
    },
  );

  it.each(driverRoutes.filter(({ name }) => !name.startsWith('GET')))(
    "$name changes none of the first driver's rows",
    async ({ name }) => {
      const { driverId, send } = await prepareCall(server, name);
      const { token } = await server.createOffDutyDriver();
      const initialRows = await listDriverRows(server, driverId);

      await send({ token });

      expect(await listDriverRows(server, driverId)).toEqual(initialRows);
    },
  );
});

it('rejects a token that was signed with another JWT_SECRET', async () => {
  const { token } = await server.createOffDutyDriver();
  const forgedToken = jwt.sign(jwt.decode(token) ?? '', 'another secret');

  const response = await createApiClient(server.url, forgedToken).get('/profile');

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
