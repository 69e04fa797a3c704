import type { Logger } from 'pino';
import type { Database } from './config/database';
import type { Config } from './config/environment';
import type { FaceVerifier } from './workers/face/faceVerifier';
import type { PhotoNormalizer } from './workers/photo/createPhotoNormalizer';
import type { ReceiptReader } from './workers/receipt/receiptReader';

/** What an entry point creates and passes to the app, the socket server and the scheduled jobs. */
export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  faceVerifier: FaceVerifier;
  photoNormalizer: PhotoNormalizer;
  receiptReader: ReceiptReader;
}

export async function closeDependencies({
  database,
  faceVerifier,
  photoNormalizer,
  receiptReader,
}: Dependencies): Promise<void> {
  await Promise.all([faceVerifier.close(), photoNormalizer.close(), receiptReader.close()]);
  await database.$client.end();
}
