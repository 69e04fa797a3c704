import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ServerOptions } from 'socket.io';
import { createApp } from '../../src/app';
import { createDatabase } from '../../src/config/database';
import { parseConfig } from '../../src/config/environment';
import { createLogger } from '../../src/config/logger';
import { closeDependencies } from '../../src/dependencies';
import { startHttpServer } from '../../src/httpServer';
import { normalizePhoto } from '../../src/workers/photo/photoWorker';
import { createApiClient } from './apiClient';
import { createFactories } from './factories';
import { createFakeFaceVerifier } from './fakeFaceVerifier';
import { createFakeReceiptReader } from './fakeReceiptReader';
import { createScenarios } from './scenarios';
import { createTestDatabase } from './testDatabase';
import { createTestEnvironment } from './testSalon';

export interface TestServerOptions {
  /** Overrides of the server's environment variables. */
  environment?: Record<string, string>;
  /** Runs before the app on the same HTTP server. */
  middleware?: RequestHandler[];
  socketOptions?: Partial<ServerOptions>;
  logger?: Logger;
}

/** Starts the real backend with a fake face verifier and receipt reader, on a throwaway database and a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { middleware = [], socketOptions, logger = createLogger('error') } = options;
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'amberlane-media-'));
  const environment = { ...createTestEnvironment(testDatabase.url, mediaDirectory), ...options.environment };
  const config = parseConfig(environment);
  const dependencies = {
    config,
    database: createDatabase(config.databaseUrl, logger),
    logger,
    faceVerifier: createFakeFaceVerifier(),
    // In this process, because a child process of Playwright or Jest cannot load TypeScript.
    photoNormalizer: { normalizePhoto, close: async () => undefined },
    receiptReader: createFakeReceiptReader(),
  };
  const app = express().use([...middleware, createApp(dependencies)]);
  const server = await startHttpServer(dependencies, app, socketOptions);
  const factories = createFactories(dependencies.database, mediaDirectory);

  return {
    ...dependencies,
    ...factories,
    ...createScenarios(server.url, dependencies.config, factories),
    url: server.url,
    environment,
    anonymousClient: createApiClient(server.url),
    async close() {
      await server.close();
      await closeDependencies(dependencies);
      await Promise.all([testDatabase.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
