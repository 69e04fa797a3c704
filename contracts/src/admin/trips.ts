import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import { coordinatesSchema } from '../location';
import { MINUTE_MS } from '../time';
import { PASSENGER_TYPES, type Trip } from '../trips';
import { createRequiredTextSchema } from './fields';
import { overrideRequestSchema } from './overrides';

/** Two open trips of one driver overlap when their pickups are less than this far apart. */
export const TRIP_OVERLAP_WINDOW_MS = 45 * MINUTE_MS;

export const tripStopSchema = coordinatesSchema.extend({
  /** When empty, the first part of `address` is displayed instead. */
  area: createTextSchema(100),
  address: createRequiredTextSchema(300, 'Enter the address'),
});
export type TripStop = z.infer<typeof tripStopSchema>;

export const tripDetailsSchema = z.object({
  scheduledAt: timestampSchema,
  pickup: tripStopSchema,
  drop: tripStopSchema,
  passengerType: z.enum(PASSENGER_TYPES),
  passengerName: createRequiredTextSchema(100, "Enter the passenger's name"),
  passengerCount: z.int('Enter a whole number').min(1, 'Enter at least 1').max(50, 'Enter at most 50'),
  notes: createTextSchema(1000),
});
export type TripDetails = z.infer<typeof tripDetailsSchema>;

/** A repeated request with the same `id` returns the stored trip. */
export const createTripRequestSchema = tripDetailsSchema.extend({
  id: idSchema.optional(),
  driverId: idSchema,
});
export type CreateTripRequest = z.infer<typeof createTripRequestSchema>;

export const reassignTripRequestSchema = overrideRequestSchema.extend({ driverId: idSchema });
export type ReassignTripRequest = z.infer<typeof reassignTripRequestSchema>;

export interface AdminTrip
  extends
    TripDetails,
    Pick<Trip, 'id' | 'driverId' | 'status' | 'startedAt' | 'finishedAt' | 'codeAttempts'> {
  driverName: string;
  startCode: string;
  finishCode: string;
  /** True when the phone accepted a code at least a minute before the server could check it. */
  isConfirmedOffline: boolean;
}

export const adminTripQuerySchema = pageQuerySchema.extend({
  date: dateSchema,
  driverId: idSchema.optional(),
});
export type AdminTripQuery = z.infer<typeof adminTripQuerySchema>;

export const tripOverlapQuerySchema = z.object({ driverId: idSchema, scheduledAt: timestampSchema });
export type TripOverlapQuery = z.infer<typeof tripOverlapQuerySchema>;

export const recentTripQuerySchema = z.object({ search: createTextSchema(100).default('') });

export interface RecentBookings {
  /** The latest trip of each passenger and route whose passenger name contains `search`. */
  trips: AdminTrip[];
  /** The stops whose area or address contains `search`, most used first. */
  stops: TripStop[];
}
