import { createApp } from '@amberlane/backend/src/app';
import { createDatabase } from '@amberlane/backend/src/config/database';
import type { Config } from '@amberlane/backend/src/config/environment';
import { createLogger } from '@amberlane/backend/src/config/logger';
import { closeDependencies } from '@amberlane/backend/src/dependencies';
import { startHttpServer } from '@amberlane/backend/src/httpServer';
import { createPhotoNormalizer } from '@amberlane/backend/src/workers/photo/createPhotoNormalizer';
import { createReceiptReader } from '@amberlane/backend/src/workers/receipt/createReceiptReader';
import { createFakeFaceVerifier } from '@amberlane/backend/test/support/fakeFaceVerifier';
import { SERVER_TIME_HEADER } from '@amberlane/contracts';
import cors from 'cors';
import express from 'express';
import { createDevRouter } from './devRouter';
import { prepareDatabase } from './prepareDatabase';
import { seedDatabase } from './seed/seedDatabase';
import { extendTracks, TRACK_INTERVAL_MS } from './seed/seedOpenSessions';

export interface DevBackend {
  url: string;
  isSeeded: boolean;
  stop(): Promise<void>;
}

/** With `previewOrigins`, also allows requests from those origins and serves the preview's /dev routes. */
export async function startDevBackend(config: Config, previewOrigins?: string[]): Promise<DevBackend> {
  await prepareDatabase(config.databaseUrl);
  const logger = createLogger('warn');
  const dependencies = {
    config,
    logger,
    database: createDatabase(config.databaseUrl, logger),
    faceVerifier: createFakeFaceVerifier(),
    photoNormalizer: createPhotoNormalizer(),
    receiptReader: createReceiptReader({ country: config.salon.country }),
  };
  const isSeeded = await seedDatabase(dependencies, new Date());

  const app = express();
  if (previewOrigins) {
    app.use(cors({ origin: previewOrigins, exposedHeaders: [SERVER_TIME_HEADER] }));
    app.use('/dev', createDevRouter(dependencies));
  }
  const server = await startHttpServer(dependencies, app.use(createApp(dependencies)));
  const trackTimer = setInterval(() => {
    extendTracks(dependencies.database, new Date()).catch((error) =>
      logger.warn({ error }, 'Extending the seeded tracks failed'),
    );
  }, TRACK_INTERVAL_MS);

  return {
    url: server.url,
    isSeeded,
    async stop() {
      clearInterval(trackTimer);
      await server.close();
      await closeDependencies(dependencies);
    },
  };
}
