import { type ErrorCode, PASSENGER_TYPES, TRIP_ACTIONS, TRIP_STATUSES } from '@amberlane/contracts';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { drivers } from './accounts';
import { createInstantColumn, isOneOf, isPosition } from './columns';
import { dutySessions } from './duty';

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    scheduledAt: createInstantColumn().notNull(),
    pickupArea: text(),
    pickupAddress: text().notNull(),
    pickupLat: doublePrecision().notNull(),
    pickupLon: doublePrecision().notNull(),
    dropArea: text(),
    dropAddress: text().notNull(),
    dropLat: doublePrecision().notNull(),
    dropLon: doublePrecision().notNull(),
    passengerType: text({ enum: PASSENGER_TYPES }).notNull(),
    passengerName: text().notNull(),
    passengerCount: integer().notNull().default(1),
    notes: text().notNull().default(''),
    startCode: text().notNull(),
    finishCode: text().notNull(),
    status: text({ enum: TRIP_STATUSES }).notNull().default('assigned'),
    startedAt: createInstantColumn(),
    finishedAt: createInstantColumn(),
    codeAttempts: integer().notNull().default(0),
    /** Appended by a trigger on reassignment. These drivers may still have a code entry queued offline. */
    previousDriverIds: uuid().array().notNull().default([]),
    createdAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('trips_in_progress_unique')
      .on(table.driverId)
      .where(sql`${table.status} = 'in_progress'`),
    index('trips_driver_schedule_index').on(table.driverId, table.scheduledAt, table.id),
    index('trips_driver_completed_index')
      .on(table.driverId, table.finishedAt, table.id)
      .where(sql`${table.status} = 'completed'`),
    index('trips_schedule_index').on(table.scheduledAt, table.id),
    index('trips_open_attempts_index')
      .on(table.codeAttempts)
      .where(isOneOf(table.status, ['assigned', 'in_progress'])),
    check('trips_status_valid', isOneOf(table.status, TRIP_STATUSES)),
    check('trips_passenger_type_valid', isOneOf(table.passengerType, PASSENGER_TYPES)),
    check('trips_passenger_count_positive', sql`${table.passengerCount} > 0`),
    check('trips_pickup_position_valid', isPosition(table.pickupLat, table.pickupLon)),
    check('trips_drop_position_valid', isPosition(table.dropLat, table.dropLon)),
    check('trips_start_code_four_digits', sql`${table.startCode} ~ '^[0-9]{4}$'`),
    check('trips_finish_code_four_digits', sql`${table.finishCode} ~ '^[0-9]{4}$'`),
    check('trips_code_attempts_not_negative', sql`${table.codeAttempts} >= 0`),
  ],
);
export type TripRow = typeof trips.$inferSelect;

/** `accepted`, `trip_reassigned`, or the error code that the driver received. */
export type CodeAttemptOutcome = 'accepted' | 'trip_reassigned' | ErrorCode;

export const tripCodeAttempts = pgTable(
  'trip_code_attempts',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    sessionId: uuid().references(() => dutySessions.id, { onDelete: 'set null' }),
    action: text({ enum: TRIP_ACTIONS }).notNull(),
    outcome: text().$type<CodeAttemptOutcome>().notNull(),
    /** When the driver entered the code. A gap before `receivedAt` means that the phone was offline. */
    occurredAt: createInstantColumn().notNull().defaultNow(),
    receivedAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [
    index('trip_code_attempts_trip_index').on(table.tripId),
    index('trip_code_attempts_session_index').on(table.sessionId),
    index('trip_code_attempts_outcome_index').on(table.outcome, table.receivedAt),
    check('trip_code_attempts_action_valid', isOneOf(table.action, TRIP_ACTIONS)),
  ],
);
export type TripCodeAttemptRow = typeof tripCodeAttempts.$inferSelect;
