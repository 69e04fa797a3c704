import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from './common';
import { DUTY_STATES } from './duty';
import type { ErrorCode } from './errors';
import { mediaUrlSchema } from './media';

export const MIN_CLIP_DURATION_MS = 500;
export const MAX_CLIP_DURATION_MS = 60_000;
export const CLIP_HISTORY_SIZE = 50;

export const ACCOUNT_ROLES = ['driver', 'dispatcher'] as const;
export type AccountRole = (typeof ACCOUNT_ROLES)[number];

export const voiceClipSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  senderName: z.string(),
  senderRole: z.enum(ACCOUNT_ROLES),
  audioUrl: z.string(),
  durationMs: z.number(),
  sentAt: timestampSchema,
});
export type VoiceClip = z.infer<typeof voiceClipSchema>;

export const voiceClipPageSchema = createPageSchema(voiceClipSchema);

export const sendClipRequestSchema = z.object({
  id: idSchema,
  audioUrl: mediaUrlSchema,
  durationMs: z.number().min(0),
});
export type SendClipRequest = z.infer<typeof sendClipRequestSchema>;

/** The id of the single member that represents the office. It is online while a console is connected. */
export const OFFICE_MEMBER_ID = 'office';

export const channelMemberSchema = z.object({ id: z.string(), name: z.string(), state: z.enum(DUTY_STATES) });
export type ChannelMember = z.infer<typeof channelMemberSchema>;

export function validateClipDuration(durationMs: number): ErrorCode | null {
  if (durationMs < MIN_CLIP_DURATION_MS) return 'clip_too_short';
  return durationMs > MAX_CLIP_DURATION_MS ? 'clip_too_long' : null;
}
