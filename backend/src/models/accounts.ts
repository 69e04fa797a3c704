import { DOCUMENT_TYPES } from '@amberlane/contracts';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, isOneOf } from './columns';

const accountColumns = {
  id: uuid().primaryKey().defaultRandom(),
  fullName: text().notNull(),
  passwordHash: text().notNull(),
  active: boolean().notNull().default(true),
  /** A token is valid only while its `version` claim equals this value. */
  tokenVersion: integer().notNull().default(0),
  createdAt: createInstantColumn().notNull().defaultNow(),
};

export const drivers = pgTable(
  'drivers',
  {
    ...accountColumns,
    /** As the office typed it, in any national or international format. */
    phone: text().notNull(),
    phoneDigits: text().generatedAlwaysAs(
      sql`regexp_replace(translate(phone, '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹', '01234567890123456789'), '[^0-9]', '', 'g')`,
    ),
    staffId: text().notNull(),
    photoUrl: text(),
    employmentStart: date().notNull().defaultNow(),
    role: text().notNull().default('Driver'),
  },
  (table) => [
    // The last nine digits are the same with and without a country code or trunk prefix.
    uniqueIndex('drivers_phone_unique').on(sql`nullif(right(${table.phoneDigits}, 9), '')`),
    uniqueIndex('drivers_staff_id_unique').on(sql`lower(btrim(${table.staffId}))`),
  ],
);
export type DriverRow = typeof drivers.$inferSelect;

export const dispatchers = pgTable(
  'dispatchers',
  { ...accountColumns, username: text().notNull() },
  (table) => [uniqueIndex('dispatchers_username_unique').on(sql`lower(btrim(${table.username}))`)],
);
export type DispatcherRow = typeof dispatchers.$inferSelect;

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    number: text().notNull(),
    expiry: date().notNull(),
  },
  (table) => [
    index('documents_driver_index').on(table.driverId),
    check('documents_type_valid', isOneOf(table.type, DOCUMENT_TYPES)),
  ],
);
