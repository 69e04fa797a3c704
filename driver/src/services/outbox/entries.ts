import { TRIP_ACTIONS } from '@amberlane/contracts';
import { z } from 'zod';

const baseEntrySchema = z.object({ id: z.string(), sessionId: z.string(), occurredAt: z.string() });

const breakEntrySchema = baseEntrySchema.extend({
  type: z.literal('break'),
  action: z.enum(['start', 'end']),
  breakPeriodId: z.string(),
});

const endDutyEntrySchema = baseEntrySchema.extend({ type: z.literal('end_duty'), endOdometerKm: z.number() });

const tripCodeEntrySchema = baseEntrySchema.extend({
  type: z.literal('trip_code'),
  tripId: z.string(),
  passengerName: z.string(),
  action: z.enum(TRIP_ACTIONS),
  code: z.string(),
  /** Whether `code` matched the cached digest. */
  isCorrect: z.boolean(),
  /** The trip's wrong-code count after this entry. A total, so that applying it twice is harmless. */
  codeAttempts: z.number(),
});

export const outboxEntrySchema = z.discriminatedUnion('type', [
  breakEntrySchema,
  endDutyEntrySchema,
  tripCodeEntrySchema,
]);

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type TripCodeEntry = z.infer<typeof tripCodeEntrySchema>;
export type DutyEntry = Exclude<OutboxEntry, TripCodeEntry>;
