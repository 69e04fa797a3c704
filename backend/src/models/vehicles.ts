import { MAX_ODOMETER_KM } from '@amberlane/contracts';
import { check, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { drivers } from './accounts';
import { isInRange } from './columns';

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    qrCode: text().notNull().unique('vehicles_qr_code_unique'),
    plate: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    lastOdometerKm: integer().notNull().default(0),
  },
  (table) => [check('vehicles_odometer_in_range', isInRange(table.lastOdometerKm, 0, MAX_ODOMETER_KM))],
);
export type VehicleRow = typeof vehicles.$inferSelect;

export const driverVehicles = pgTable(
  'driver_vehicles',
  {
    driverId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.driverId, table.vehicleId] })],
);
