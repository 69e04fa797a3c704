import type { OverrideAction } from '@amberlane/contracts/admin';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dispatchers } from './accounts';
import { createInstantColumn } from './columns';

/** The audit log of the console: who overrode what, when and why. */
export const overrides = pgTable(
  'overrides',
  {
    id: uuid().primaryKey().defaultRandom(),
    dispatcherId: uuid()
      .notNull()
      .references(() => dispatchers.id),
    action: text().$type<OverrideAction>().notNull(),
    /** A trip, driver, vehicle or expense id, according to `action`. */
    subjectId: uuid().notNull(),
    summary: text().notNull(),
    reason: text().notNull(),
    createdAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [
    index('overrides_created_index').on(table.createdAt, table.id),
    index('overrides_subject_index').on(table.subjectId),
  ],
);
