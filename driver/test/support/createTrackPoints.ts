import { POINT_INTERVAL_MS, type TrackPoint } from '../../src/services/tracking/pointFilter';

/** Returns points at the recording interval, with coordinates at the precision that the queue stores. */
export function createTrackPoints(
  pointCount: number,
  startMs = Date.parse('2027-01-04T04:00:00Z'),
): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: (25_112_401 + index) / 1e6,
    lon: (55_198_603 + index) / 1e6,
    accuracyM: 12,
    recordedAtMs: startMs + index * POINT_INTERVAL_MS,
  }));
}
