import type { AccountRole } from '@amberlane/contracts';
import { createApiClient } from '../apiClient';
import type { TestServer } from '../testServer';
import { DISPATCHER_ROUTES } from './dispatcherRoutes';
import { DRIVER_ROUTES, SHARED_ROUTES } from './driverRoutes';
import { callRoute, createRouteFixture, type Route, type RouteDefinition } from './route';

const PUBLIC_ROUTES: RouteDefinition[] = [
  { name: 'GET /health', createRequest: () => ({}) },
  { name: 'POST /auth/login', createRequest: ({ login }) => ({ body: login }) },
  {
    name: 'POST /admin/api/auth/login',
    async createRequest({ server }) {
      const { username, password } = await server.createDispatcher();
      return { body: { identifier: username, password } };
    },
  },
];

function addRoles(definitions: RouteDefinition[], roles: AccountRole[]): Route[] {
  return definitions.map((definition) => ({ ...definition, roles }));
}

/** Every route of the API. routeTable.test.ts compares it with the app's routers. */
export const ROUTES = [
  ...addRoles(PUBLIC_ROUTES, []),
  ...addRoles(DRIVER_ROUTES, ['driver']),
  ...addRoles(SHARED_ROUTES, ['driver', 'dispatcher']),
  ...addRoles(DISPATCHER_ROUTES, ['dispatcher']),
];

/** Creates a driver, a valid request about that driver's records, and a token that opens the route. */
export async function prepareCall(server: TestServer, name: string) {
  const route = ROUTES.find((candidate) => candidate.name === name);
  if (!route) throw new Error(`ROUTES has no route with name "${name}"`);
  const fixture = await createRouteFixture(server);
  const request = await route.createRequest(fixture);
  const { token } = route.roles[0] === 'dispatcher' ? await server.createSignedInDispatcher() : fixture;

  return {
    name,
    driverId: fixture.driver.id,
    request,
    /** Sends the valid request to `server` with the prepared token, except for what `overrides` replaces. */
    send(overrides: { baseUrl?: string; token?: string; request?: typeof request } = {}) {
      const options = { baseUrl: server.url, token, request, ...overrides };
      return callRoute(createApiClient(options.baseUrl, options.token), name, options.request);
    },
  };
}
