import {
  addDays,
  DAY_MS,
  DOCUMENT_WARNING_DAYS,
  getLocalDate,
  getTodayWindow,
  HOUR_MS,
  MAX_CODE_ATTEMPT_COUNT,
} from '@amberlane/contracts';
import {
  type AdminTrip,
  type Alert,
  CONFLICT_OUTCOMES,
  type ConflictOutcome,
  LATE_PICKUP_DELAY_MS,
  LONG_DUTY_DURATION_MS,
} from '@amberlane/contracts/admin';
import { and, between, desc, eq, gt, gte, inArray, isNull, lt, lte, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../config/database';
import {
  documents,
  drivers,
  dutySessions,
  enrolmentPhotos,
  faceChecks,
  overrides,
  tripCodeAttempts,
  trips,
  vehicles,
} from '../../models';
import { toMediaUrl } from '../mediaStorage';
import { IS_OPEN_TRIP, selectTrips } from './tripQueries';

const FAILED_FACE_CHECK_MAX_AGE_MS = HOUR_MS;
const CONFLICT_MAX_AGE_MS = 7 * DAY_MS;
const DRIVER_COLUMNS = { driverId: drivers.id, driverName: drivers.fullName };

function getPastTime(ageMs: number): Date {
  return new Date(Date.now() - ageMs);
}

function toTripAlert(type: 'locked_trip' | 'late_pickup' | 'disabled_driver_trip', trip: AdminTrip): Alert {
  return { type, trip, id: trip.id, driverId: trip.driverId, driverName: trip.driverName };
}

async function listLockedTrips(database: Database): Promise<Alert[]> {
  const lockedTrips = await selectTrips(
    database,
    and(IS_OPEN_TRIP, gte(trips.codeAttempts, MAX_CODE_ATTEMPT_COUNT)),
  );
  return lockedTrips.map((trip) => toTripAlert('locked_trip', trip));
}

async function listLatePickups(database: Database, overdueStart: Date): Promise<Alert[]> {
  const lateTrips = await selectTrips(
    database,
    and(
      eq(trips.status, 'assigned'),
      eq(drivers.active, true),
      lt(trips.codeAttempts, MAX_CODE_ATTEMPT_COUNT),
      between(trips.scheduledAt, overdueStart, getPastTime(LATE_PICKUP_DELAY_MS)),
    ),
  );
  return lateTrips.map((trip) => toTripAlert('late_pickup', trip));
}

async function listDisabledDriverTrips(database: Database, overdueStart: Date): Promise<Alert[]> {
  const disabledDriverTrips = await selectTrips(
    database,
    and(eq(trips.status, 'assigned'), eq(drivers.active, false), gte(trips.scheduledAt, overdueStart)),
  );
  return disabledDriverTrips.map((trip) => toTripAlert('disabled_driver_trip', trip));
}

async function listFailedFaceChecks(database: Database): Promise<Alert[]> {
  const latestChecks = await database
    .selectDistinctOn([faceChecks.driverId], { check: faceChecks, ...DRIVER_COLUMNS })
    .from(faceChecks)
    .innerJoin(drivers, and(eq(drivers.id, faceChecks.driverId), eq(drivers.active, true)))
    .where(gt(faceChecks.createdAt, getPastTime(FAILED_FACE_CHECK_MAX_AGE_MS)))
    .orderBy(faceChecks.driverId, desc(faceChecks.createdAt));
  const failedChecks = latestChecks.filter(({ check }) => check.status === 'failed');
  if (failedChecks.length === 0) return [];

  const photos = await database.select().from(enrolmentPhotos).orderBy(enrolmentPhotos.createdAt);
  return failedChecks.map(({ check: { id, failureReason, attemptNumber, selfieUrl }, ...driver }) => ({
    type: 'failed_face_check',
    ...driver,
    id,
    faceCheckId: id,
    failureReason,
    attemptNumber,
    selfieUrl,
    enrolmentPhotoUrls: photos
      .filter(({ driverId }) => driverId === driver.driverId)
      .map(({ mediaFileId }) => toMediaUrl(mediaFileId)),
  }));
}

const ACCEPTED_FINISH_ATTEMPTS = sql`(
  select from trip_code_attempts as finish
  where (finish.trip_id, finish.driver_id) = (${tripCodeAttempts.tripId}, ${tripCodeAttempts.driverId})
    and finish.action = 'finish' and finish.outcome = 'accepted')`;

/** Lists each trip's latest conflicting code entry, unless the office has settled it or the driver finished. */
async function listOfflineConflicts(database: Database): Promise<Alert[]> {
  const laterResolutions = database
    .select({ id: overrides.id })
    .from(overrides)
    .where(
      and(
        eq(overrides.subjectId, tripCodeAttempts.tripId),
        inArray(overrides.action, ['resolve_conflict', 'complete_trip']),
        gte(overrides.createdAt, tripCodeAttempts.receivedAt),
      ),
    );
  const conflicts = await database
    .selectDistinctOn([tripCodeAttempts.tripId], { attempt: tripCodeAttempts, ...DRIVER_COLUMNS })
    .from(tripCodeAttempts)
    .innerJoin(drivers, eq(drivers.id, tripCodeAttempts.driverId))
    .where(
      and(
        inArray(tripCodeAttempts.outcome, CONFLICT_OUTCOMES),
        gt(tripCodeAttempts.receivedAt, getPastTime(CONFLICT_MAX_AGE_MS)),
        notExists(laterResolutions),
        notExists(ACCEPTED_FINISH_ATTEMPTS),
      ),
    )
    .orderBy(tripCodeAttempts.tripId, desc(tripCodeAttempts.receivedAt));
  if (conflicts.length === 0) return [];

  const tripIds = conflicts.map(({ attempt }) => attempt.tripId);
  const conflictTrips = await selectTrips(database, inArray(trips.id, tripIds));
  return conflicts.flatMap(({ attempt, ...driver }) => {
    const trip = conflictTrips.find(({ id }) => id === attempt.tripId);
    if (!trip) return [];
    const outcome = attempt.outcome as ConflictOutcome;
    const occurredAt = attempt.occurredAt.toISOString();
    return {
      type: 'offline_conflict',
      ...driver,
      id: trip.id,
      trip,
      action: attempt.action,
      outcome,
      occurredAt,
    };
  });
}

async function listLongDuties(database: Database): Promise<Alert[]> {
  const rows = await database
    .select({ session: dutySessions, plate: vehicles.plate, ...DRIVER_COLUMNS })
    .from(dutySessions)
    .innerJoin(drivers, eq(drivers.id, dutySessions.driverId))
    .innerJoin(vehicles, eq(vehicles.id, dutySessions.vehicleId))
    .where(and(isNull(dutySessions.endedAt), lt(dutySessions.startedAt, getPastTime(LONG_DUTY_DURATION_MS))))
    .orderBy(dutySessions.startedAt);
  return rows.map(({ session: { id, startedAt, startOdometerKm }, plate, ...driver }) => ({
    type: 'long_duty',
    ...driver,
    id,
    session: { id, startedAt: startedAt.toISOString(), startOdometerKm, plate },
  }));
}

async function listExpiringDocuments(database: Database, timeZone: string): Promise<Alert[]> {
  const rows = await database
    .select({ document: documents, ...DRIVER_COLUMNS })
    .from(documents)
    .innerJoin(drivers, and(eq(drivers.id, documents.driverId), eq(drivers.active, true)))
    .where(lte(documents.expiry, addDays(getLocalDate(Date.now(), timeZone), DOCUMENT_WARNING_DAYS)))
    .orderBy(documents.expiry);
  return rows.map((row) => ({ type: 'expiring_document', id: row.document.id, ...row }));
}

export async function listAlerts(database: Database, timeZone: string): Promise<Alert[]> {
  const { overdueStart } = getTodayWindow(Date.now(), timeZone);
  const alertLists = await Promise.all([
    listLockedTrips(database),
    listFailedFaceChecks(database),
    listLatePickups(database, overdueStart),
    listDisabledDriverTrips(database, overdueStart),
    listOfflineConflicts(database),
    listLongDuties(database),
    listExpiringDocuments(database, timeZone),
  ]);
  return alertLists.flat();
}
