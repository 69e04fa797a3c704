import { FACE_CHECK_STATUSES, FACE_FAILURE_REASONS } from '@amberlane/contracts';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { drivers } from './accounts';
import { createInstantColumn, isOneOf } from './columns';
import { mediaFiles } from './media';

/** A trigger limits a driver to three rows. */
export const enrolmentPhotos = pgTable(
  'enrolment_photos',
  {
    mediaFileId: uuid()
      .primaryKey()
      .references(() => mediaFiles.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [index('enrolment_photos_driver_index').on(table.driverId)],
);

/** The face model's output for an enrolment photo. A migration that changes the model must empty this table. */
export const enrolmentFeatures = pgTable('enrolment_features', {
  mediaFileId: uuid()
    .primaryKey()
    .references(() => enrolmentPhotos.mediaFileId, { onDelete: 'cascade' }),
  features: real().array().notNull(),
});

export const faceChecks = pgTable(
  'face_checks',
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id, { onDelete: 'cascade' }),
    /** Null once RETENTION_DAYS has removed the selfie. */
    selfieUrl: text(),
    status: text({ enum: FACE_CHECK_STATUSES }).notNull().default('pending'),
    /** Stays set when the office approves a failed check. */
    failureReason: text({ enum: FACE_FAILURE_REASONS }),
    distance: doublePrecision(),
    /** 1 for the first try; each retry adds 1. */
    attemptNumber: integer().notNull().default(1),
    createdAt: createInstantColumn().notNull().defaultNow(),
    /** Set by a trigger whenever `status` becomes passed or failed. */
    resolvedAt: createInstantColumn(),
    /** When the check started a duty session. */
    usedAt: createInstantColumn(),
  },
  (table) => [
    index('face_checks_driver_index').on(table.driverId, table.createdAt),
    index('face_checks_created_index').on(table.createdAt),
    index('face_checks_pending_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
    check('face_checks_status_valid', isOneOf(table.status, FACE_CHECK_STATUSES)),
    check('face_checks_failure_reason_valid', isOneOf(table.failureReason, FACE_FAILURE_REASONS)),
  ],
);
export type FaceCheckRow = typeof faceChecks.$inferSelect;
