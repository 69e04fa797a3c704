import { getDistanceM, type LocationPoint } from '@amberlane/contracts';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { locationPoints } from '../../models';

const MAX_ACCURACY_M = 100;
const MAX_SPEED_METRES_PER_SECOND = 60;
/** More than a 12-hour duty records. It bounds the response for a session that was left open for days. */
const MAX_TRACK_POINT_COUNT = 5000;

function isReachable(from: LocationPoint, to: LocationPoint): boolean {
  const elapsedSeconds = (Date.parse(to.recordedAt) - Date.parse(from.recordedAt)) / 1000;
  return getDistanceM(from, to) <= MAX_SPEED_METRES_PER_SECOND * elapsedSeconds;
}

/** A bad first point would make every later one look like a jump, so one of the next two must confirm it. */
function isConfirmed(point: LocationPoint, index: number, points: LocationPoint[]): boolean {
  const nextPoints = points.slice(index + 1, index + 3);
  return nextPoints.length === 0 || nextPoints.some((nextPoint) => isReachable(point, nextPoint));
}

function removeJumps(points: LocationPoint[]): LocationPoint[] {
  const track: LocationPoint[] = [];
  for (const point of points.slice(points.findIndex(isConfirmed))) {
    if (isReachable(track.at(-1) ?? point, point)) track.push(point);
  }
  return track;
}

export async function getTrack({ database }: Dependencies, sessionId: string): Promise<LocationPoint[]> {
  const { lat, lon, accuracyM, recordedAt } = locationPoints;
  const rows = await database
    .select({ lat, lon, accuracyM, recordedAt })
    .from(locationPoints)
    .where(and(eq(locationPoints.sessionId, sessionId), lte(accuracyM, MAX_ACCURACY_M)))
    .orderBy(desc(recordedAt))
    .limit(MAX_TRACK_POINT_COUNT);
  return removeJumps(rows.toReversed().map((row) => ({ ...row, recordedAt: row.recordedAt.toISOString() })));
}
