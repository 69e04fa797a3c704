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
import { type Database, getFirstRow } from '../../config/database';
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

async function requireUnusedPlate(database: Database, plate: string, vehicleId?: string): Promise<void> {
  const hasSamePlate = sql`upper(translate(${vehicles.plate}, ' -', '')) = upper(translate(${plate}, ' -', ''))`;
  const vehicleCount = await database.$count(
    vehicles,
    and(hasSamePlate, vehicleId ? ne(vehicles.id, vehicleId) : undefined),
  );
  if (vehicleCount > 0) throw createConflictError('Another vehicle has this plate.', 'plate');
}

export async function createVehicle(
  { database }: Dependencies,
  request: CreateVehicleRequest,
): Promise<Vehicle> {
  await requireUnusedPlate(database, request.plate);
  // Upper case lets the sticker use QR's alphanumeric mode, whose larger modules scan better in poor light.
  const qrCode = `AMBERLANE-${randomBytes(8).toString('hex').toUpperCase()}`;
  return getFirstRow(
    await database
      .insert(vehicles)
      .values({ ...request, qrCode })
      .returning(),
  );
}

export async function updateVehicle(
  { database }: Dependencies,
  vehicleId: string,
  details: VehicleDetails,
): Promise<Vehicle> {
  await requireUnusedPlate(database, details.plate, vehicleId);
  const [vehicle] = await database
    .update(vehicles)
    .set(details)
    .where(eq(vehicles.id, vehicleId))
    .returning();
  return requireFound(vehicle);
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
