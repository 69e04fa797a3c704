import type { Vehicle } from '@amberlane/contracts';
import { and, eq, getTableColumns, isNull, ne, sql } from 'drizzle-orm';
import { type Database, memoize, type Queryable } from '../config/database';
import { drivers, driverVehicles, dutySessions, vehicles } from '../models';
import { ServiceError } from './serviceError';

const getAssignedVehiclesStatement = memoize((database: Database) =>
  database
    .select(getTableColumns(vehicles))
    .from(driverVehicles)
    .innerJoin(vehicles, eq(vehicles.id, driverVehicles.vehicleId))
    .where(eq(driverVehicles.driverId, sql.placeholder('driverId')))
    .orderBy(vehicles.plate)
    .prepare('list_assigned_vehicles'),
);

export function listAssignedVehicles(database: Database, driverId: string): Promise<Vehicle[]> {
  return getAssignedVehiclesStatement(database).execute({ driverId });
}

/** Rejects unless the vehicle exists, is assigned to the driver and is in no other driver's open session. */
export async function getAvailableVehicle(
  queryable: Queryable,
  driverId: string,
  qrCode: string,
): Promise<Vehicle> {
  const [row] = await queryable
    .select({
      vehicle: vehicles,
      assignedDriverId: driverVehicles.driverId,
      otherDriverName: drivers.fullName,
    })
    .from(vehicles)
    .leftJoin(
      driverVehicles,
      and(eq(driverVehicles.vehicleId, vehicles.id), eq(driverVehicles.driverId, driverId)),
    )
    .leftJoin(dutySessions, and(eq(dutySessions.vehicleId, vehicles.id), isNull(dutySessions.endedAt)))
    .leftJoin(drivers, and(eq(drivers.id, dutySessions.driverId), ne(drivers.id, driverId)))
    .where(eq(vehicles.qrCode, qrCode));

  const field = 'qrCode';
  if (!row) throw new ServiceError('vehicle_unknown', { field });
  if (row.assignedDriverId === null) throw new ServiceError('vehicle_not_assigned', { field });
  if (row.otherDriverName !== null) {
    const message = `${row.otherDriverName} is on duty with this vehicle.`;
    throw new ServiceError('vehicle_in_use', { field, message });
  }
  return row.vehicle;
}

/** Serializes the duty starts of different drivers on one vehicle. */
export async function lockVehicle(transaction: Queryable, qrCode: string): Promise<void> {
  await transaction
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.qrCode, qrCode))
    .for('no key update');
}
