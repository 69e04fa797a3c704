import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { SESSION_STATES } from './duty';

export const MAX_LOCATION_BATCH_SIZE = 500;
const EARTH_RADIUS_M = 6_371_000;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const locationPointSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0),
  recordedAt: timestampSchema,
});
export type LocationPoint = z.infer<typeof locationPointSchema>;

export const locationBatchRequestSchema = z.object({
  sessionId: idSchema,
  // The server validates each point separately, so that one bad point does not reject the batch.
  points: z.array(z.unknown()).max(MAX_LOCATION_BATCH_SIZE),
});
export type LocationBatchRequest = z.infer<typeof locationBatchRequestSchema>;

/** `acceptedCount` includes points that an earlier upload already stored. */
export const locationBatchResponseSchema = z.object({
  acceptedCount: z.number(),
  rejectedCount: z.number(),
  sessionState: z.enum(SESSION_STATES),
});
export type LocationBatchResponse = z.infer<typeof locationBatchResponseSchema>;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
