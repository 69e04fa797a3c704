import { type LocationPoint, locationBatchResponseSchema } from '@amberlane/contracts';
import { getRejection } from '../../utils/appError';
import type { ApiClient } from '../apiClient';
import { createRetryTimer } from '../retryTimer';
import type { TrackPoint } from './pointFilter';
import type { PointBatch, PointQueue } from './pointQueue';

export interface PointUploader {
  /**
   * Sends batches until the queue is empty or a request fails. Never rejects. Resolves at once while an
   * earlier call is sending, because that call also sends the newer points.
   */
  uploadPoints(): Promise<void>;
  /** Enables automatic retries. */
  start(): void;
  stop(): void;
}

function toLocationPoint({ recordedAtMs, ...position }: TrackPoint): LocationPoint {
  return { ...position, recordedAt: new Date(recordedAtMs).toISOString() };
}

export function createPointUploader(
  api: ApiClient,
  queue: PointQueue,
  handleEndedSession: (sessionId: string) => Promise<void>,
): PointUploader {
  const retryTimer = createRetryTimer(uploadPoints);
  let isUploading = false;
  let isStarted = false;

  async function sendBatch({ sessionId, points }: PointBatch): Promise<void> {
    try {
      const request = { sessionId, points: points.map(toLocationPoint) };
      const { sessionState } = await api.post('/location/batch', locationBatchResponseSchema, request);
      if (sessionState === 'ended') await handleEndedSession(sessionId);
    } catch (error) {
      // A rejected batch is dropped, because it would block every later point.
      const rejection = getRejection(error);
      if (!rejection) throw error;
      if (rejection.code === 'not_found') await handleEndedSession(sessionId);
    }
  }

  async function uploadPoints(): Promise<void> {
    if (isUploading) return;
    isUploading = true;
    try {
      for (let batch = await queue.readBatch(); batch; batch = await queue.readBatch()) {
        await sendBatch(batch);
        await queue.removePoints(batch.endIndex);
        retryTimer.reset();
      }
    } catch {
      if (isStarted) retryTimer.schedule();
    } finally {
      isUploading = false;
    }
  }

  return {
    uploadPoints,
    start() {
      isStarted = true;
      void uploadPoints();
    },
    stop() {
      isStarted = false;
      retryTimer.reset();
    },
  };
}
