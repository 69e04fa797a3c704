import { UPLOAD_KINDS } from '@amberlane/contracts';
import { check, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, isOneOf } from './columns';

export const MEDIA_KINDS = [...UPLOAD_KINDS, 'enrolment_photo'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** One row for each file in MEDIA_DIRECTORY. The file's name is the row's id. */
export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    /** A driver or dispatcher id. An enrolment photo belongs to the driver that it shows. */
    ownerId: uuid().notNull(),
    contentType: text().notNull(),
    /** Measured from the audio; null for a photo. */
    durationMs: integer(),
    createdAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [check('media_files_kind_valid', isOneOf(table.kind, MEDIA_KINDS))],
);
export type MediaFileRow = typeof mediaFiles.$inferSelect;
