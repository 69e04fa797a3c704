import { posix } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createApp } from '../../src/app';
import { prepareCall, ROUTES } from '../support/routes/routeTable';
import { startTestServer } from '../support/testServer';

// @types/express does not yet declare this method of the router package.
declare module 'express-serve-static-core' {
  interface Router {
    listRoutes(): { path: string; methods?: string[]; router?: Router }[];
  }
}

const server = await startTestServer();
afterAll(server.close);

const CONSOLE_PAGE_ROUTES = ['GET /', 'GET /admin/{*path}'];
const appRouter = createApp(server).router;

function listRouteNames(parentRouter: typeof appRouter, mountPath = '/'): string[] {
  return parentRouter.listRoutes().flatMap(({ path, methods = [], router }) => {
    const fullPath = posix.resolve(mountPath, `.${path}`);
    if (router) return listRouteNames(router, fullPath);
    return methods.filter((method) => method !== 'HEAD').map((method) => `${method} ${fullPath}`);
  });
}

it("lists exactly the routes of the app's routers", () => {
  const tableNames = [...ROUTES.map(({ name }) => name), ...CONSOLE_PAGE_ROUTES];

  expect(tableNames.sort()).toEqual(listRouteNames(appRouter).sort());
});

it.each(ROUTES.map(({ name }) => name))('has a valid request for %s', async (name) => {
  const { send } = await prepareCall(server, name);

  const response = await send();

  expect(response.status, response.body?.message).toBeOneOf([200, 201, 204]);
});
