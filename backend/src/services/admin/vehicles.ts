import { randomBytes } from 'node:crypto';
import { DEFAULT_PAGE_SIZE, formatKilometres, type Vehicle } from '@amberlane/contracts';
import type {
  AdminVehicle,
  CreateVehicleRequest,
  VehicleDetails,
  VehicleOdometerRequest,
  VehicleSession,
} from '@amberlane/contracts/admin';
import { and, desc, eq, getTableColumns, isNull, ne, sql } from 'drizzle-orm';
import { getFirstRow, type Queryable, runTransaction } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { drivers, dutySessions, vehicles } from '../../models';
import { createConflictError, requireFound } from '../serviceError';
import { type OverrideContext, runOverride } from './overrides';

export function listVehicles({ database }: Dependencies): Promise<AdminVehicle[]> {
  return database
    .select({ ...getTableColumns(vehicles), driverName: drivers.fullName })
    .from(vehicles)
    .leftJoin(dutySessions, and(eq(dutySessions.vehicleId, vehicles.id), isNull(dutySessions.endedAt)))
    .leftJoin(drivers, eq(drivers.id, dutySessions.driverId))
    .orderBy(vehicles.plate);
}

async function requireUnusedPlate(transaction: Queryable, plate: string, vehicleId?: string): Promise<void> {
  // Serializes plate checks until the commit, so that simultaneous requests see each other's rows.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('amberlane_vehicle_plates'))`);
  const hasSamePlate = sql`upper(translate(${vehicles.plate}, ' -', '')) = upper(translate(${plate}, ' -', ''))`;
  const vehicleCount = await transaction.$count(
    vehicles,
    and(hasSamePlate, vehicleId ? ne(vehicles.id, vehicleId) : undefined),
  );
  if (vehicleCount > 0) throw createConflictError('Another vehicle has this plate.', 'plate');
}

export function createVehicle({ database }: Dependencies, request: CreateVehicleRequest): Promise<Vehicle> {
  // Upper case lets the sticker use QR's alphanumeric mode, whose larger modules scan better in poor light.
  const qrCode = `AMBERLANE-${randomBytes(8).toString('hex').toUpperCase()}`;
  const values = { ...request, qrCode };
  return runTransaction(database, async (transaction) => {
    await requireUnusedPlate(transaction, request.plate);
    return getFirstRow(await transaction.insert(vehicles).values(values).returning());
  });
}

export function updateVehicle(
  { database }: Dependencies,
  vehicleId: string,
  details: VehicleDetails,
): Promise<Vehicle> {
  return runTransaction(database, async (transaction) => {
    await requireUnusedPlate(transaction, details.plate, vehicleId);
    const [vehicle] = await transaction
      .update(vehicles)
      .set(details)
      .where(eq(vehicles.id, vehicleId))
      .returning();
    return requireFound(vehicle);
  });
}

export function correctVehicleOdometer(
  dependencies: Dependencies,
  vehicleId: string,
  request: VehicleOdometerRequest & OverrideContext,
): Promise<void> {
  const { lastOdometerKm } = request;
  return runOverride(dependencies, request, async (transaction) => {
    const [row] = await transaction
      .select()
      .from(vehicles)
      .where(eq(vehicles.id, vehicleId))
      .for('no key update');
    const vehicle = requireFound(row);
    await transaction.update(vehicles).set({ lastOdometerKm }).where(eq(vehicles.id, vehicleId));
    const summary = `${vehicle.plate}: was ${formatKilometres(vehicle.lastOdometerKm)}, now ${formatKilometres(lastOdometerKm)}`;
    return { action: 'correct_odometer', subjectId: vehicleId, summary };
  });
}

export async function listVehicleSessions(
  { database }: Dependencies,
  vehicleId: string,
): Promise<VehicleSession[]> {
  const { id, startedAt, endedAt, startOdometerKm, endOdometerKm } = dutySessions;
  const rows = await database
    .select({ id, startedAt, endedAt, startOdometerKm, endOdometerKm, driverName: drivers.fullName })
    .from(dutySessions)
    .innerJoin(drivers, eq(drivers.id, dutySessions.driverId))
    .where(eq(dutySessions.vehicleId, vehicleId))
    .orderBy(desc(startedAt))
    .limit(DEFAULT_PAGE_SIZE);
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  }));
}
