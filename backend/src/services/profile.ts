import type { Driver, Profile, Vehicle } from '@amberlane/contracts';
import { eq, sql } from 'drizzle-orm';
import { type Database, memoize } from '../config/database';
import type { Dependencies } from '../dependencies';
import { documents, type DriverRow, drivers } from '../models';
import { requireFound } from './serviceError';
import { listAssignedVehicles } from './vehicles';

export function toDriver(row: DriverRow, assignedVehicles: Pick<Vehicle, 'id'>[]): Driver {
  const { id, fullName, phone, staffId, photoUrl, employmentStart, role, active } = row;
  const assignedVehicleIds = assignedVehicles.map((vehicle) => vehicle.id);
  return { id, fullName, phone, staffId, photoUrl, employmentStart, role, active, assignedVehicleIds };
}

const getStatements = memoize((database: Database) => ({
  driver: database
    .select()
    .from(drivers)
    .where(eq(drivers.id, sql.placeholder('driverId')))
    .prepare('find_driver'),
  documents: database
    .select()
    .from(documents)
    .where(eq(documents.driverId, sql.placeholder('driverId')))
    .orderBy(documents.expiry, documents.id)
    .prepare('list_documents'),
}));

export async function getProfile({ config, database }: Dependencies, driverId: string): Promise<Profile> {
  const statements = getStatements(database);
  const [[driver], driverDocuments, vehicles] = await Promise.all([
    statements.driver.execute({ driverId }),
    statements.documents.execute({ driverId }),
    listAssignedVehicles(database, driverId),
  ]);
  return {
    driver: toDriver(requireFound(driver), vehicles),
    documents: driverDocuments,
    vehicles,
    salon: config.salon,
  };
}
