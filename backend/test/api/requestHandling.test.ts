import { SERVER_TIME_HEADER } from '@amberlane/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { NIL_ID } from '../../src/services/pagination';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const { client } = await server.createOnDutyDriver();

function createFieldRejection(field: string) {
  return { status: 422, body: { code: 'invalid_request', field, message: expect.stringContaining(field) } };
}

describe('response headers', () => {
  it.each(['/health', '/profile', '/unknown'])('carry the server time for %s', async (path) => {
    const requestMs = Date.now();

    const { headers } = await server.anonymousClient.get(path);

    expect(Number(headers.get(SERVER_TIME_HEADER))).toBeGreaterThanOrEqual(requestMs);
    expect(Number(headers.get(SERVER_TIME_HEADER))).toBeLessThanOrEqual(Date.now());
  });

  it('forbid caching, content sniffing and plain HTTP', async () => {
    const { headers } = await client.get('/profile');

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
  });

  it('allow no other origin', async () => {
    const { headers } = await client.get('/profile', { origin: 'https://other.example' });

    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('invalid input', () => {
  it.each([
    ['/trips', 'scope'],
    ['/trips?scope=today&scope=upcoming', 'scope'],
    ['/trips?scope=today&limit=101', 'limit'],
    ['/trips?scope=today&cursor=%00', 'cursor'],
    [`/trips?scope=today&cursor=${btoa(`2026-02-30T00:00:00Z,${NIL_ID}`)}`, 'cursor'],
    ['/expenses?cursor=page-2', 'cursor'],
    ['/stats?month=2026-13', 'month'],
    ['/vehicles/lookup?qrCode=a%00b', 'qrCode'],
    ['/trips/42', 'id'],
    ['/media/..%2Fpackage.json', 'id'],
  ])('in GET %s is reported for field %s', async (path, field) => {
    const response = await client.get(path);

    expect(response).toMatchObject(createFieldRejection(field));
  });

  it.each([
    ['/auth/login', 'identifier', { identifier: 'a\0b', password: 'orange kite' }],
    ['/auth/login', 'password', { identifier: 'DRV-001' }],
    ['/duty/start', 'startOdometerKm', { qrCode: 'A', faceCheckId: NIL_ID, startOdometerKm: 1005.5 }],
    ['/duty/end', 'endOdometerKm', { sessionId: NIL_ID, endOdometerKm: 2 ** 31 }],
    ['/duty/break', 'occurredAt', { sessionId: NIL_ID, action: 'start', occurredAt: '0000-01-01T00:00:00Z' }],
    ['/duty/break', 'body', []],
    [`/trips/${NIL_ID}/start`, 'code', { code: 4821 }],
    ['/location/batch', 'points', { sessionId: NIL_ID, points: {} }],
    ['/media', 'file', { kind: 'selfie' }],
  ])('in POST %s is reported for field %s', async (path, field, body) => {
    const response = await client.post(path, body);

    expect(response).toMatchObject(createFieldRejection(field));
  });

  it('gets 422 when the body is missing', async () => {
    const response = await client.sendRequest('POST', '/auth/login');

    expect(response).toMatchObject(createFieldRejection('body'));
  });

  it('gets 400 for malformed JSON', async () => {
    const response = await client.sendRequest('POST', '/duty/end', '{"sessionId":', {
      'content-type': 'application/json',
    });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request', field: 'body' } });
  });

  it('gets 400 for a malformed percent-encoding', async () => {
    const response = await client.get('/trips/%E0%A4%A');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('gets 413 for an oversized JSON body', async () => {
    const response = await client.post('/expenses', { note: 'x'.repeat(300_000) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=b'])(
    'gets 422 for a truncated %s body',
    async (contentType) => {
      const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

      const response = await client.sendRequest('POST', '/media', body, { 'content-type': contentType });

      expect(response).toMatchObject(createFieldRejection('file'));
    },
  );

  it('gets a JSON 404 for an unknown path', async () => {
    const response = await client.get('/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
