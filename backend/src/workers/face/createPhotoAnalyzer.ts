import { createWorkerRunner } from '../createWorkerRunner';
import type * as faceWorker from './faceWorker';

export interface PhotoAnalyzer {
  /** Rejects when the file cannot be decoded, or the worker crashes or exceeds its timeout. */
  analyzePhoto(photoPath: string): Promise<faceWorker.PhotoAnalysis>;
  close(): Promise<void>;
}

export function createPhotoAnalyzer(): PhotoAnalyzer {
  const runner = createWorkerRunner<typeof faceWorker>({
    moduleUrl: new URL('./faceWorker.js', import.meta.url),
    taskTimeoutMs: 20_000,
    maxPendingTaskCount: 100,
  });
  return {
    analyzePhoto: (photoPath) => runner.runTask('analyzePhoto', photoPath),
    close: () => runner.close(),
  };
}
