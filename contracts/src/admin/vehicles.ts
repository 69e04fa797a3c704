import { z } from 'zod';
import { type DutySession, odometerSchema } from '../duty';
import type { Vehicle } from '../profile';
import { createRequiredTextSchema } from './fields';
import { overrideRequestSchema } from './overrides';

export const vehicleDetailsSchema = z.object({
  plate: createRequiredTextSchema(20, 'Enter the plate'),
  make: createRequiredTextSchema(40, 'Enter the make'),
  model: createRequiredTextSchema(40, 'Enter the model'),
});
export type VehicleDetails = z.infer<typeof vehicleDetailsSchema>;

export const createVehicleRequestSchema = vehicleDetailsSchema.extend({ lastOdometerKm: odometerSchema });
export type CreateVehicleRequest = z.infer<typeof createVehicleRequestSchema>;

export interface AdminVehicle extends Vehicle {
  /** The driver who is on duty with the vehicle. */
  driverName: string | null;
}

export interface VehicleSession extends Pick<
  DutySession,
  'id' | 'startedAt' | 'endedAt' | 'startOdometerKm' | 'endOdometerKm'
> {
  driverName: string;
}

/** Changes only the vehicle, as after a typo at its creation or a replaced odometer. */
export const vehicleOdometerRequestSchema = overrideRequestSchema.extend({ lastOdometerKm: odometerSchema });
export type VehicleOdometerRequest = z.infer<typeof vehicleOdometerRequestSchema>;

export const endSessionRequestSchema = overrideRequestSchema.extend({
  endOdometerKm: odometerSchema.nullable(),
});
export type EndSessionRequest = z.infer<typeof endSessionRequestSchema>;

/** Changes the session and, unless a later session has a closing reading, its vehicle. */
export const sessionOdometerRequestSchema = endSessionRequestSchema.extend({
  startOdometerKm: odometerSchema,
});
export type SessionOdometerRequest = z.infer<typeof sessionOdometerRequestSchema>;
