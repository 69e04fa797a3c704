import { z } from 'zod';
import { idSchema, pageQuerySchema } from '../common';
import { createRequiredTextSchema } from './fields';

export const MAX_REASON_LENGTH = 500;

export const OVERRIDE_LABELS = {
  cancel_trip: 'Cancelled a trip',
  complete_trip: 'Completed a trip',
  reassign_trip: 'Reassigned a trip',
  unlock_trip: 'Unlocked a trip',
  resolve_conflict: 'Settled an offline conflict',
  approve_face_check: 'Approved a selfie',
  end_duty: 'Ended a duty',
  correct_odometer: 'Corrected an odometer',
  disable_driver: 'Disabled a driver',
  enable_driver: 'Enabled a driver',
  reset_password: 'Reset a password',
  approve_expense: 'Approved a bill',
  reject_expense: 'Rejected a bill',
} as const;
export type OverrideAction = keyof typeof OVERRIDE_LABELS;

export const overrideRequestSchema = z.object({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH, 'Give a reason'),
});
export type OverrideRequest = z.infer<typeof overrideRequestSchema>;

export interface Override {
  id: string;
  action: OverrideAction;
  dispatcherName: string;
  /** The id of the trip, driver, vehicle or expense. */
  subjectId: string;
  /** Describes the subject as it was at the time. */
  summary: string;
  /** Empty only for an approved expense. */
  reason: string;
  createdAt: string;
}

export const overrideQuerySchema = pageQuerySchema.extend({ subjectId: idSchema.optional() });
export type OverrideQuery = z.infer<typeof overrideQuerySchema>;
