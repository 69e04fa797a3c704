import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Config, parseConfig } from '@amberlane/backend/src/config/environment';
import { createApiClient } from '@amberlane/backend/test/support/apiClient';
import { createTestDatabase } from '@amberlane/backend/test/support/testDatabase';
import { createTestEnvironment } from '@amberlane/backend/test/support/testSalon';
import { SERVER_TIME_HEADER } from '@amberlane/contracts';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startDevBackend } from '../server/startDevBackend';
import { DRIVER_LOGINS, TEST_PASSWORD } from '../common/testLogins';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const testDatabase = await createTestDatabase();
let config: Config;

beforeAll(async () => {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'amberlane-media-'));
  config = parseConfig(createTestEnvironment(testDatabase.url, mediaDirectory));
});
afterAll(() => Promise.all([testDatabase.drop(), rm(config.mediaDirectory, { recursive: true })]));

async function startBackend(previewOrigins?: string[]) {
  const backend = await startDevBackend(config, previewOrigins);
  onTestFinished(backend.stop);
  return createApiClient(backend.url);
}

it('creates, migrates and seeds a missing database', async () => {
  await testDatabase.drop();

  const client = await startBackend();

  const response = await client.post('/auth/login', {
    identifier: DRIVER_LOGINS.rashid.staffId,
    password: TEST_PASSWORD,
  });
  expect(response.status).toBe(200);
});

it("lets the preview read the server's clock", async () => {
  const client = await startBackend([PREVIEW_ORIGIN]);

  const { headers } = await client.get('/health', { origin: PREVIEW_ORIGIN });

  expect(headers.get('access-control-allow-origin')).toBe(PREVIEW_ORIGIN);
  expect(headers.get('access-control-expose-headers')).toBe(SERVER_TIME_HEADER);
});

it('does not let another origin read the handover codes', async () => {
  const client = await startBackend([PREVIEW_ORIGIN]);

  const { headers } = await client.get('/dev/state', { origin: 'http://localhost:9999' });

  expect(headers.get('access-control-allow-origin')).toBeNull();
});

it('serves no handover codes without a preview', async () => {
  const client = await startBackend();

  const response = await client.get('/dev/state');

  expect(response.body).not.toHaveProperty('handoverCodes');
});
