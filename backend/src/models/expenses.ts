import { EXPENSE_STATUSES, EXPENSE_TYPES, MAX_EXPENSE_AMOUNT } from '@amberlane/contracts';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { drivers } from './accounts';
import { createInstantColumn, isInRange, isOneOf } from './columns';
import { dutySessions } from './duty';

export const expenses = pgTable(
  'expenses',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    sessionId: uuid().references(() => dutySessions.id, { onDelete: 'set null' }),
    type: text({ enum: EXPENSE_TYPES }).notNull(),
    amount: numeric({ precision: 10, scale: 2 }).notNull(),
    currency: text().notNull(),
    billDate: date().notNull(),
    note: text().notNull().default(''),
    photoUrl: text().notNull(),
    status: text({ enum: EXPENSE_STATUSES }).notNull().default('submitted'),
    reviewerComment: text(),
    /** A trigger sets `reviewedAt` and `isUnread` when the office decides. */
    reviewedAt: createInstantColumn(),
    isUnread: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull().defaultNow(),
    /** Set by a trigger when the type, amount, date, note or photo changes. */
    editedAt: createInstantColumn(),
  },
  (table) => [
    index('expenses_driver_index').on(table.driverId, table.billDate, table.createdAt, table.id),
    index('expenses_submitted_index')
      .on(table.driverId)
      .where(sql`${table.status} = 'submitted'`),
    index('expenses_unread_index')
      .on(table.driverId)
      .where(sql`${table.isUnread}`),
    index('expenses_status_index').on(table.status, table.createdAt, table.id),
    index('expenses_bill_date_index').on(table.billDate),
    check('expenses_type_valid', isOneOf(table.type, EXPENSE_TYPES)),
    check('expenses_status_valid', isOneOf(table.status, EXPENSE_STATUSES)),
    check('expenses_amount_in_range', isInRange(table.amount, 0.01, MAX_EXPENSE_AMOUNT)),
  ],
);
export type ExpenseRow = typeof expenses.$inferSelect;
