import { randomInt, randomUUID } from 'node:crypto';
import { formatDateTime, isTripLocked, TRIP_CODE_LENGTH } from '@amberlane/contracts';
import type {
  AdminTrip,
  CreateTripRequest,
  OverrideAction,
  ReassignTripRequest,
  TripDetails,
} from '@amberlane/contracts/admin';
import { and, eq } from 'drizzle-orm';
import { type Queryable, runTransaction } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { drivers, type TripRow, trips } from '../../models';
import { createConflictError, createFieldError, ServiceError } from '../serviceError';
import { lockTrip } from '../trips';
import { type OverrideContext, runOverride } from './overrides';
import { getAdminTrip } from './tripQueries';

type TripColumns = Omit<typeof trips.$inferInsert, 'driverId' | 'startCode' | 'finishCode'>;

const CODE_COUNT = 10 ** TRIP_CODE_LENGTH;

/** The codes always differ: the driver learns the start code, which must not also finish the trip. */
function generateCodes(): Pick<TripRow, 'startCode' | 'finishCode'> {
  const startNumber = randomInt(CODE_COUNT);
  const finishNumber = (startNumber + randomInt(1, CODE_COUNT)) % CODE_COUNT;
  const formatCode = (codeNumber: number): string => String(codeNumber).padStart(TRIP_CODE_LENGTH, '0');
  return { startCode: formatCode(startNumber), finishCode: formatCode(finishNumber) };
}

function toTripColumns({ pickup, drop, scheduledAt, ...passengerFields }: TripDetails): TripColumns {
  return {
    ...passengerFields,
    scheduledAt: new Date(scheduledAt),
    pickupArea: pickup.area || null,
    pickupAddress: pickup.address,
    pickupLat: pickup.lat,
    pickupLon: pickup.lon,
    dropArea: drop.area || null,
    dropAddress: drop.address,
    dropLat: drop.lat,
    dropLon: drop.lon,
  };
}

async function requireActiveDriver(queryable: Queryable, driverId: string): Promise<void> {
  const driverCount = await queryable.$count(
    drivers,
    and(eq(drivers.id, driverId), eq(drivers.active, true)),
  );
  if (driverCount === 0) throw createFieldError('driverId', 'Choose an active driver');
}

function requireOpenTrip({ status }: TripRow): void {
  if (status === 'cancelled') throw createConflictError('This trip is already cancelled.');
  if (status === 'completed') throw new ServiceError('trip_completed');
}

export async function createTrip(
  dependencies: Dependencies,
  { id = randomUUID(), driverId, ...details }: CreateTripRequest,
): Promise<AdminTrip> {
  const { database } = dependencies;
  await requireActiveDriver(database, driverId);
  await database
    .insert(trips)
    .values({ id, driverId, ...toTripColumns(details), ...generateCodes() })
    .onConflictDoNothing();
  return getAdminTrip(dependencies, id);
}

export async function updateTrip(
  dependencies: Dependencies,
  tripId: string,
  details: TripDetails,
): Promise<AdminTrip> {
  await runTransaction(dependencies.database, async (transaction) => {
    requireOpenTrip(await lockTrip(transaction, tripId));
    await transaction.update(trips).set(toTripColumns(details)).where(eq(trips.id, tripId));
  });
  return getAdminTrip(dependencies, tripId);
}

type TripOverride<Request> = (
  dependencies: Dependencies,
  tripId: string,
  request: Request & OverrideContext,
) => Promise<AdminTrip>;

/** `getChanges` receives the locked trip. It throws to refuse, and returns null to log without a change. */
function defineTripOverride<Request = unknown>(
  action: OverrideAction,
  getChanges: (trip: TripRow, request: Request, transaction: Queryable) => Promise<Partial<TripRow> | null>,
): TripOverride<Request> {
  return async (dependencies, tripId, request) => {
    await runOverride(dependencies, request, async (transaction) => {
      const trip = await lockTrip(transaction, tripId);
      const changes = await getChanges(trip, request, transaction);
      if (changes) await transaction.update(trips).set(changes).where(eq(trips.id, tripId));
      const summary = `${trip.passengerName}, ${formatDateTime(trip.scheduledAt, dependencies.config.salon.timeZone)}`;
      return { action, subjectId: tripId, summary };
    });
    return getAdminTrip(dependencies, tripId);
  };
}

export const cancelTrip = defineTripOverride('cancel_trip', async (trip) => {
  requireOpenTrip(trip);
  return { status: 'cancelled' };
});

/** Also completes a cancelled trip, which the driver may have driven while offline. */
export const completeTrip = defineTripOverride('complete_trip', async (trip) => {
  if (trip.status === 'completed') throw new ServiceError('trip_completed');
  return { status: 'completed' };
});

export const unlockTrip = defineTripOverride('unlock_trip', async (trip) => {
  if (!isTripLocked(trip)) throw createConflictError('This trip is no longer locked.');
  return { codeAttempts: 0 };
});

export const reassignTrip = defineTripOverride<ReassignTripRequest>(
  'reassign_trip',
  async (trip, { driverId }, transaction) => {
    requireOpenTrip(trip);
    if (trip.status === 'in_progress') throw new ServiceError('trip_already_started');
    if (trip.driverId === driverId) throw createFieldError('driverId', 'Choose another driver');
    await requireActiveDriver(transaction, driverId);
    return { driverId, codeAttempts: 0 };
  },
);

export const resolveConflict = defineTripOverride('resolve_conflict', async () => null);
