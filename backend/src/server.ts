import dotenv from 'dotenv';
import { createApp } from './app';
import { createDatabase } from './config/database';
import { type Config, parseConfig, runEntryPoint } from './config/environment';
import { createLogger } from './config/logger';
import { closeDependencies, type Dependencies } from './dependencies';
import { startHttpServer } from './httpServer';
import { migrateDatabase } from './migrate';
import { startScheduledJobs } from './scheduledJobs';
import { createFeatureStore, prepareEnrolments } from './services/enrolments';
import { createFaceVerifier } from './workers/face/createFaceVerifier';
import { createPhotoNormalizer } from './workers/photo/createPhotoNormalizer';
import { createReceiptReader } from './workers/receipt/createReceiptReader';

function createDependencies(config: Config): Dependencies {
  const logger = createLogger();
  const database = createDatabase(config.databaseUrl, logger);
  return {
    config,
    logger,
    database,
    faceVerifier: createFaceVerifier(createFeatureStore(database)),
    photoNormalizer: createPhotoNormalizer(),
    receiptReader: createReceiptReader({ country: config.salon.country }),
  };
}

/** The listeners stay registered, because npm forwards a signal that the terminal has already delivered. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const dependencies = createDependencies(config);
  const { logger } = dependencies;
  const server = await startHttpServer(dependencies, createApp(dependencies));
  const stopScheduledJobs = startScheduledJobs(dependencies);
  const shutdownSignal = waitForShutdownSignal();
  void prepareEnrolments(dependencies);
  logger.info({ url: server.url }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await stopScheduledJobs();
  await server.close();
  await closeDependencies(dependencies);
  logger.info('Server stopped');
}

await runEntryPoint(runServer);
