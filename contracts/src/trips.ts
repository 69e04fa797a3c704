import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from './common';
import { dutySessionSchema } from './duty';
import { errorResponseSchema } from './errors';

export const TRIP_CODE_LENGTH = 4;

export const TRIP_STATUSES = ['assigned', 'in_progress', 'completed', 'cancelled'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const TRIP_STATUS_LABELS: Record<TripStatus, string> = {
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const PASSENGER_TYPES = ['technician', 'customer'] as const;
export type PassengerType = (typeof PASSENGER_TYPES)[number];

export const PASSENGER_TYPE_LABELS: Record<PassengerType, string> = {
  technician: 'Technician',
  customer: 'Customer',
};

export const TRIP_SCOPES = ['today', 'upcoming', 'completed'] as const;
export type TripScope = (typeof TRIP_SCOPES)[number];

export const TRIP_ACTIONS = ['start', 'finish'] as const;
export type TripAction = (typeof TRIP_ACTIONS)[number];

/** A trip as its driver receives it: the passenger's first name only, and digests instead of codes. */
export const tripSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  scheduledAt: timestampSchema,
  pickupArea: z.string(),
  pickupAddress: z.string(),
  pickupLat: z.number(),
  pickupLon: z.number(),
  dropArea: z.string(),
  dropAddress: z.string(),
  dropLat: z.number(),
  dropLon: z.number(),
  passengerType: z.enum(PASSENGER_TYPES),
  passengerName: z.string(),
  passengerCount: z.number(),
  notes: z.string(),
  startCodeDigest: z.string(),
  finishCodeDigest: z.string(),
  status: z.enum(TRIP_STATUSES),
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  codeAttempts: z.number(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripPageSchema = createPageSchema(tripSchema);

export const tripListQuerySchema = pageQuerySchema.extend({ scope: z.enum(TRIP_SCOPES) });
export type TripListQuery = z.infer<typeof tripListQuerySchema>;

export const tripCodeSchema = z.string().regex(/^\d{4}$/, 'Must be 4 digits');

export const tripCodeRequestSchema = z.object({
  code: tripCodeSchema,
  codeAttemptId: idSchema.optional(),
  sessionId: idSchema.optional(),
  occurredAt: timestampSchema.optional(),
});
export type TripCodeRequest = z.infer<typeof tripCodeRequestSchema>;

/** An error response with the current `session` or `trip` of a rejected write, or the number to call. */
export const rejectionSchema = errorResponseSchema.extend({
  session: dutySessionSchema.optional(),
  trip: tripSchema.optional(),
  officePhone: z.string().optional(),
});
export type Rejection = z.infer<typeof rejectionSchema>;
