import { type Coordinates, getDistanceM } from '@amberlane/contracts';

export const POINT_INTERVAL_MS = 30_000;
const POINT_DISTANCE_M = 100;

export interface TrackPoint extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds on the server's clock. */
  recordedAtMs: number;
}

// The difference is absolute, so that neither a delayed batch nor a clock that moved back is discarded.
function hasIntervalElapsed(lastPoint: TrackPoint, point: TrackPoint): boolean {
  return Math.abs(point.recordedAtMs - lastPoint.recordedAtMs) >= POINT_INTERVAL_MS;
}

function hasMovedMinimumDistance(lastPoint: TrackPoint, point: TrackPoint): boolean {
  return getDistanceM(lastPoint, point) >= POINT_DISTANCE_M;
}

// The first update is often the system's cached position from before the duty.
function isWithinSession(point: TrackPoint, sessionStartedAt: string): boolean {
  return point.recordedAtMs >= Date.parse(sessionStartedAt);
}

/** `lastPoint` is the previous recorded point of the open session, or null when there is none. */
export function shouldRecordPoint(
  point: TrackPoint,
  lastPoint: TrackPoint | null,
  sessionStartedAt: string,
): boolean {
  if (!isWithinSession(point, sessionStartedAt)) return false;
  return !lastPoint || hasIntervalElapsed(lastPoint, point) || hasMovedMinimumDistance(lastPoint, point);
}
