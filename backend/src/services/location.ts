import {
  type LocationBatchRequest,
  type LocationBatchResponse,
  type LocationPoint,
  locationPointSchema,
  MINUTE_MS,
} from '@amberlane/contracts';
import type { Dependencies } from '../dependencies';
import { requireFound } from './serviceError';

/** The phone's estimate of the server's clock is only as exact as its last round trip. */
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

// The most frequent write, so the ownership check, the time filter and the insert are one statement.
const STORE_POINTS_SQL = `
  with session as (
    select id, state, started_at, ended_at from duty_sessions where id = $1 and driver_id = $2
  ), accepted as (
    select session.id, point.*
    from session,
      json_to_recordset($3) as point (lat float8, lon float8, "accuracyM" float8, "recordedAt" timestamptz)
    where point."recordedAt" between session.started_at and coalesce(session.ended_at, $4)
  ), stored as (
    insert into location_points (session_id, lat, lon, accuracy_m, recorded_at)
    select * from accepted
    on conflict do nothing
  )
  select state as "sessionState", (select count(*)::int from accepted) as "acceptedCount" from session`;

function selectValidPoints(points: unknown[]): LocationPoint[] {
  return points.flatMap((input) => {
    const point = locationPointSchema.safeParse(input).data;
    // Converted to UTC, because PostgreSQL rejects some offsets that ISO 8601 allows.
    return point ? [{ ...point, recordedAt: new Date(point.recordedAt).toISOString() }] : [];
  });
}

export async function storeLocationBatch(
  { database }: Dependencies,
  driverId: string,
  { sessionId, points }: LocationBatchRequest,
): Promise<LocationBatchResponse> {
  const latestTime = new Date(Date.now() + MAX_CLOCK_SKEW_MS).toISOString();
  const { rows } = await database.$client.query<Omit<LocationBatchResponse, 'rejectedCount'>>({
    name: 'store_location_points',
    text: STORE_POINTS_SQL,
    values: [sessionId, driverId, JSON.stringify(selectValidPoints(points)), latestTime],
  });
  const { acceptedCount, sessionState } = requireFound(rows[0]);
  return { acceptedCount, rejectedCount: points.length - acceptedCount, sessionState };
}
