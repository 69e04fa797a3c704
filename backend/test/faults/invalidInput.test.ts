import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import {
  describeMutation,
  type Field,
  INVALID_VALUES,
  listEdgeValues,
  listFields,
  replaceField,
} from '../support/inputMutations';
import type { RouteRequest } from '../support/routes/route';
import { prepareCall, ROUTES } from '../support/routes/routeTable';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);

const sampleCalls = await Promise.all(ROUTES.map(({ name }) => prepareCall(server, name)));

function listRouteNames(isIncluded: (request: RouteRequest) => unknown) {
  return sampleCalls.filter(({ request }) => isIncluded(request)).map(({ name }) => name);
}

/** Lists the path parameters, query parameters, body fields and multipart fields. */
function listRequestFields(request: RouteRequest) {
  return listFields(request).filter(({ path }) => path.length > 1);
}

/** Sends the route's valid request once for each value of each field, with only that field replaced. */
async function sendMutations(name: string, listValues: (field: Field) => unknown[]) {
  let call = await prepareCall(server, name);
  const results = [];
  for (const field of listRequestFields(call.request)) {
    for (const value of listValues(field)) {
      const { status, body } = await call.send({ request: replaceField(call.request, field.path, value) });
      results.push({ mutation: describeMutation(field, value), status, body });
      // The next value would otherwise meet a replay, a state conflict or the sign-in rate limit.
      const hasChangedState = !name.startsWith('GET') && (status < 300 || status === 401);
      if (hasChangedState) call = await prepareCall(server, name);
    }
  }
  return results;
}

describe.each(listRouteNames((request) => listRequestFields(request).length))('%s', (name) => {
  it('rejects a NUL character, oversized text and an array of text in every field', async () => {
    const results = await sendMutations(name, () => INVALID_VALUES);

    // A sign-in rejects a password with 401, and POST /location/batch rejects a point with 200.
    expect(
      results.filter(({ status, body }) => ![401, 422].includes(status) && !body?.rejectedCount),
    ).toEqual([]);
  });

  it('has no server error for an edge value in any field', async () => {
    const results = await sendMutations(name, listEdgeValues);

    // A rate-limited request would not have tested its value.
    expect(results.filter(({ status }) => status >= 500 || status === 429)).toEqual([]);
  });
});

describe('an unknown id in the path', () => {
  const EXPECTED_STATUSES: Record<string, number> = {
    'GET /admin/api/sessions/:id/track': 200,
    'GET /admin/api/vehicles/:id/sessions': 200,
    'DELETE /admin/api/documents/:id': 204,
    'DELETE /admin/api/enrolment-photos/:id': 204,
  };

  it.each(
    listRouteNames(({ params }) => params).map((name) => [name, EXPECTED_STATUSES[name] ?? 404] as const),
  )('of %s gets %i', async (name, expectedStatus) => {
    const { request, send } = await prepareCall(server, name);

    const response = await send({ request: { ...request, params: { id: randomUUID() } } });

    expect(response.status).toBe(expectedStatus);
  });
});

describe.each([
  ['truncated JSON', 400, '{"reason":'],
  ['an array', 422, '[]'],
  ['10,000 nested arrays', 422, '['.repeat(10_000) + ']'.repeat(10_000)],
  ['over 256 kB', 413, JSON.stringify({ note: 'x'.repeat(270_000) })],
])('a body that is %s gets %i', (_description, expectedStatus, rawBody) => {
  it.each(sampleCalls.filter(({ request }) => request.body))('from $name', async ({ request, send }) => {
    const response = await send({ request: { ...request, rawBody } });

    expect(response.status).toBe(expectedStatus);
  });
});

describe.each(sampleCalls.filter(({ request }) => request.form))('$name', ({ request, send }) => {
  it.each([
    ['an empty file', 422, 0],
    ['a file of NUL bytes', 422, 1000],
    ['an oversized file', 413, MAX_UPLOAD_BYTES + 1],
  ])('answers %s with %i', async (_description, expectedStatus, byteCount) => {
    const response = await send({ request: { ...request, file: new Blob([new Uint8Array(byteCount)]) } });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['', 'a\0b', '__proto__[kind]', 'kind[4294967294]', 'file'])(
    'has no server error for a text part named %j',
    async (partName) => {
      const response = await send({ request: { ...request, form: { [partName]: 'selfie' } } });

      expect(response.status).toBeLessThan(500);
    },
  );
});

it.each([
  '/admin/assets/a%00b.js',
  '/admin/assets/..%2Findex.html',
  '/admin/assets/%E0%A4%A',
  '/admin/%E0%A4%A',
])('rejects the console path %s as invalid', async (path) => {
  const response = await server.anonymousClient.get(path);

  expect(response.body.code).toBe('invalid_request');
});
