import { ACCOUNT_ROLES, MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from '@amberlane/contracts';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, isInRange, isOneOf } from './columns';

export const voiceClips = pgTable(
  'voice_clips',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A driver or dispatcher id, according to `senderRole`. */
    senderId: uuid().notNull(),
    senderName: text().notNull(),
    senderRole: text({ enum: ACCOUNT_ROLES }).notNull().default('driver'),
    audioUrl: text().notNull(),
    durationMs: integer().notNull(),
    sentAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [
    index('voice_clips_sent_index').on(table.sentAt, table.id),
    index('voice_clips_audio_index').on(table.audioUrl),
    check('voice_clips_sender_role_valid', isOneOf(table.senderRole, ACCOUNT_ROLES)),
    check(
      'voice_clips_duration_in_range',
      isInRange(table.durationMs, MIN_CLIP_DURATION_MS, MAX_CLIP_DURATION_MS),
    ),
  ],
);
export type VoiceClipRow = typeof voiceClips.$inferSelect;
