import { MINUTE_MS } from '@amberlane/contracts';
import { createWorkerRunner } from '../createWorkerRunner';
import type * as photoWorker from './photoWorker';

export interface PhotoNormalizer {
  /** Rejects when the worker crashes, exceeds its timeout or has a full queue. */
  normalizePhoto: typeof photoWorker.normalizePhoto;
  close(): Promise<void>;
}

/** Decodes uploads outside the server's process: a small file can take hundreds of megabytes to decode. */
export function createPhotoNormalizer(): PhotoNormalizer {
  const runner = createWorkerRunner<typeof photoWorker>({
    moduleUrl: new URL('./photoWorker.js', import.meta.url),
    taskTimeoutMs: 20_000,
    maxPendingTaskCount: 200,
    idleTimeoutMs: 10 * MINUTE_MS,
  });
  return {
    normalizePhoto: (photoPath) => runner.runTask('normalizePhoto', photoPath),
    close: runner.close,
  };
}
