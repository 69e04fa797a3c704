import { getDayRange, getLocalDate, getTodayWindow, type Page } from '@amberlane/contracts';
import {
  type AdminTrip,
  type AdminTripQuery,
  TRIP_OVERLAP_WINDOW_MS,
  type TripOverlapQuery,
} from '@amberlane/contracts/admin';
import { and, eq, gt, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { drivers, type TripRow, trips } from '../../models';
import { createPage, isPastCursor } from '../pagination';
import { requireFound } from '../serviceError';
import { isInTodayScope } from '../trips';

export const IS_OPEN_TRIP = inArray(trips.status, ['assigned', 'in_progress']);

const IS_CONFIRMED_OFFLINE = sql<boolean>`exists (
  select from trip_code_attempts
  where trip_id = ${trips.id} and outcome = 'accepted' and received_at - occurred_at >= interval '1 minute')`;

function toAdminTrip({
  trip,
  driverName,
  isConfirmedOffline,
}: {
  trip: TripRow;
  driverName: string;
  isConfirmedOffline: boolean;
}): AdminTrip {
  return {
    id: trip.id,
    driverId: trip.driverId,
    driverName,
    scheduledAt: trip.scheduledAt.toISOString(),
    pickup: {
      area: trip.pickupArea ?? '',
      address: trip.pickupAddress,
      lat: trip.pickupLat,
      lon: trip.pickupLon,
    },
    drop: { area: trip.dropArea ?? '', address: trip.dropAddress, lat: trip.dropLat, lon: trip.dropLon },
    passengerType: trip.passengerType,
    passengerName: trip.passengerName,
    passengerCount: trip.passengerCount,
    notes: trip.notes,
    startCode: trip.startCode,
    finishCode: trip.finishCode,
    status: trip.status,
    startedAt: trip.startedAt?.toISOString() ?? null,
    finishedAt: trip.finishedAt?.toISOString() ?? null,
    codeAttempts: trip.codeAttempts,
    isConfirmedOffline,
  };
}

/** Returns at most `limit` trips, ordered by pickup time. */
export async function selectTrips(
  queryable: Queryable,
  condition: SQL | undefined,
  limit = 100,
): Promise<AdminTrip[]> {
  const rows = await queryable
    .select({ trip: trips, driverName: drivers.fullName, isConfirmedOffline: IS_CONFIRMED_OFFLINE })
    .from(trips)
    .innerJoin(drivers, eq(drivers.id, trips.driverId))
    .where(condition)
    .orderBy(trips.scheduledAt, trips.id)
    .limit(limit);
  return rows.map(toAdminTrip);
}

export async function getAdminTrip({ database }: Dependencies, tripId: string): Promise<AdminTrip> {
  const [trip] = await selectTrips(database, eq(trips.id, tripId));
  return requireFound(trip);
}

function isListedOn(date: string, timeZone: string): SQL | undefined {
  const nowMs = Date.now();
  if (date === getLocalDate(nowMs, timeZone)) return isInTodayScope(getTodayWindow(nowMs, timeZone));
  const { start, end } = getDayRange(date, timeZone);
  return and(gte(trips.scheduledAt, start), lt(trips.scheduledAt, end));
}

export async function listAdminTrips(
  { config, database }: Dependencies,
  { date, driverId, cursor, limit }: AdminTripQuery,
): Promise<Page<AdminTrip>> {
  const condition = and(
    isListedOn(date, config.salon.timeZone),
    driverId ? eq(trips.driverId, driverId) : undefined,
    isPastCursor(cursor, trips.scheduledAt, trips.id, 'ascending'),
  );
  return createPage(await selectTrips(database, condition, limit + 1), {
    limit,
    getSortKey: (trip) => [trip.scheduledAt, trip.id],
    toItem: (trip) => trip,
  });
}

export function listOverlappingTrips(
  { database }: Dependencies,
  { driverId, scheduledAt }: TripOverlapQuery,
): Promise<AdminTrip[]> {
  const scheduledAtMs = Date.parse(scheduledAt);
  return selectTrips(
    database,
    and(
      eq(trips.driverId, driverId),
      IS_OPEN_TRIP,
      gt(trips.scheduledAt, new Date(scheduledAtMs - TRIP_OVERLAP_WINDOW_MS)),
      lt(trips.scheduledAt, new Date(scheduledAtMs + TRIP_OVERLAP_WINDOW_MS)),
    ),
  );
}
