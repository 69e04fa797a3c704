import {
  FACE_CHECK_STATUSES,
  MAX_ODOMETER_KM,
  MAX_SESSION_DISTANCE_KM,
  SESSION_STATES,
} from '@amberlane/contracts';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { drivers } from './accounts';
import { createInstantColumn, isInRange, isOneOf, isPosition } from './columns';
import { vehicles } from './vehicles';

export const dutySessions = pgTable(
  'duty_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    startOdometerKm: integer().notNull(),
    endOdometerKm: integer(),
    startedAt: createInstantColumn().notNull().defaultNow(),
    endedAt: createInstantColumn(),
    faceCheck: text({ enum: FACE_CHECK_STATUSES }).notNull().default('passed'),
    faceSelfieUrl: text(),
    state: text({ enum: SESSION_STATES }).notNull().default('online'),
    /** The time of the driver's End duty. Null on an ended session means that the office ended it. */
    driverEndedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('duty_sessions_open_driver_unique')
      .on(table.driverId)
      .where(sql`${table.endedAt} is null`),
    uniqueIndex('duty_sessions_open_vehicle_unique')
      .on(table.vehicleId)
      .where(sql`${table.endedAt} is null`),
    index('duty_sessions_driver_index').on(table.driverId, table.startedAt),
    index('duty_sessions_vehicle_index').on(table.vehicleId, table.startedAt),
    check('duty_sessions_state_valid', isOneOf(table.state, SESSION_STATES)),
    check('duty_sessions_face_check_valid', isOneOf(table.faceCheck, FACE_CHECK_STATUSES)),
    check(
      'duty_sessions_state_matches_end',
      sql`(${table.state} = 'ended') = (${table.endedAt} is not null)`,
    ),
    check('duty_sessions_end_after_start', sql`${table.endedAt} >= ${table.startedAt}`),
    check('duty_sessions_odometer_in_range', isInRange(table.startOdometerKm, 0, MAX_ODOMETER_KM)),
    check(
      'duty_sessions_distance_in_range',
      isInRange(sql`${table.endOdometerKm} - ${table.startOdometerKm}`, 0, MAX_SESSION_DISTANCE_KM),
    ),
  ],
);
export type DutySessionRow = typeof dutySessions.$inferSelect;

export const breakPeriods = pgTable(
  'break_periods',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => dutySessions.id, { onDelete: 'cascade' }),
    startedAt: createInstantColumn().notNull().defaultNow(),
    endedAt: createInstantColumn(),
    /** The time of the driver's Resume. Null on a closed break means that an office write closed it. */
    driverEndedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('break_periods_open_unique')
      .on(table.sessionId)
      .where(sql`${table.endedAt} is null`),
    index('break_periods_session_index').on(table.sessionId),
    check('break_periods_end_after_start', sql`${table.endedAt} >= ${table.startedAt}`),
  ],
);
export type BreakPeriodRow = typeof breakPeriods.$inferSelect;

export const locationPoints = pgTable(
  'location_points',
  {
    sessionId: uuid()
      .notNull()
      .references(() => dutySessions.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    recordedAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.recordedAt] }),
    check('location_points_position_valid', isPosition(table.lat, table.lon)),
  ],
);
