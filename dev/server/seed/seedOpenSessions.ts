import type { Queryable } from '@amberlane/backend/src/config/database';
import {
  breakPeriods,
  drivers,
  dutySessions,
  locationPoints,
  trips,
} from '@amberlane/backend/src/models/index';
import { and, eq, isNull, lt, max, notInArray, sql } from 'drizzle-orm';
import { DRIVING_SPEED_M_PER_S, getRouteCoordinates } from '../../common/drivingRoute';
import { addMinutes, type SeedContext, type SeededDriver } from './seedContext';
import { getOdometerKm } from './seedHistory';
import { createSeedId, isSeedId } from './seedIds';

export const TRACK_INTERVAL_MS = 30_000;

const TRACK_POINT_COUNT = 40;
const PARKED_COORDINATES = { lat: 25.1181, lon: 55.2104 };
const SESSION_AGE_MIN = { online: 133, break: 205 };
const BREAK_AGE_MIN = 12;
const SESSION_LENGTH_MIN = 7 * 60;
const SESSION_DISTANCE_KM = 84;

/** Ends the sessions that an earlier run opened more than a workday ago, unless a trip is in progress. */
export async function endStaleSessions({ transaction, now }: SeedContext): Promise<void> {
  const endedAt = sql`${dutySessions.startedAt} + make_interval(mins => ${SESSION_LENGTH_MIN})`;
  const busyDriverIds = transaction
    .select({ id: trips.driverId })
    .from(trips)
    .where(eq(trips.status, 'in_progress'));
  await transaction
    .update(dutySessions)
    .set({
      endedAt,
      driverEndedAt: endedAt,
      endOdometerKm: sql`${dutySessions.startOdometerKm} + ${SESSION_DISTANCE_KM}`,
    })
    .where(
      and(
        isSeedId(dutySessions.id),
        isNull(dutySessions.endedAt),
        lt(dutySessions.startedAt, addMinutes(now, -SESSION_LENGTH_MIN)),
        notInArray(dutySessions.driverId, busyDriverIds),
      ),
    );
}

/** Does nothing when the driver or the vehicle already has an open session. */
export async function seedOpenSession(
  context: SeedContext,
  { driverId, vehicleId }: SeededDriver,
  state: 'online' | 'break',
): Promise<void> {
  const { transaction, now } = context;
  const [latestSession] = await transaction
    .select({ endedAt: max(dutySessions.endedAt) })
    .from(dutySessions)
    .where(eq(dutySessions.driverId, driverId));
  const earliestStartMs = latestSession?.endedAt?.getTime() ?? 0;
  const startedAt = new Date(Math.max(earliestStartMs, addMinutes(now, -SESSION_AGE_MIN[state]).getTime()));
  const startOdometerKm = await getOdometerKm(context, vehicleId);

  const [session] = await transaction
    .insert(dutySessions)
    .values({ id: createSeedId(), driverId, vehicleId, startOdometerKm, startedAt, state })
    .onConflictDoNothing()
    .returning();
  if (session?.state === 'break') {
    const breakStartMs = Math.max(earliestStartMs, addMinutes(now, -BREAK_AGE_MIN).getTime());
    await transaction
      .insert(breakPeriods)
      .values({ sessionId: session.id, startedAt: new Date(breakStartMs) });
  }
}

/** Adds recent points for seeded sessions. It skips a driver who has signed in, whose phone reports instead. */
export async function extendTracks(database: Queryable, now: Date): Promise<void> {
  const sessions = await database
    .select({ id: dutySessions.id, state: dutySessions.state, startedAt: dutySessions.startedAt })
    .from(dutySessions)
    .innerJoin(drivers, eq(drivers.id, dutySessions.driverId))
    .where(and(isSeedId(dutySessions.id), isNull(dutySessions.endedAt), eq(drivers.tokenVersion, 0)));

  for (const { id: sessionId, state, startedAt } of sessions) {
    const latestIndex = Math.max(0, Math.floor((now.getTime() - startedAt.getTime()) / TRACK_INTERVAL_MS));
    const points = Array.from({ length: Math.min(TRACK_POINT_COUNT, latestIndex + 1) }, (_, index) => {
      const elapsedMs = (latestIndex - index) * TRACK_INTERVAL_MS;
      const coordinates =
        state === 'break'
          ? PARKED_COORDINATES
          : getRouteCoordinates((elapsedMs / 1000) * DRIVING_SPEED_M_PER_S);
      return {
        ...coordinates,
        sessionId,
        accuracyM: 8,
        recordedAt: new Date(startedAt.getTime() + elapsedMs),
      };
    });
    await database.insert(locationPoints).values(points).onConflictDoNothing();
  }
}
