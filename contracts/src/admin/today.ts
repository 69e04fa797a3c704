import type { DutyState, FaceFailureReason } from '../duty';
import type { LocationPoint } from '../location';
import type { DriverDocument } from '../profile';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { TripAction } from '../trips';
import type { AdminTrip } from './trips';

export const STALE_POSITION_AGE_MS = 5 * MINUTE_MS;
export const LATE_PICKUP_DELAY_MS = 10 * MINUTE_MS;
export const LONG_DUTY_DURATION_MS = 12 * HOUR_MS;

export interface DriverStatus {
  id: string;
  fullName: string;
  phone: string;
  dutyState: DutyState;
  hasTripInProgress: boolean;
  session: { id: string; startedAt: string; startOdometerKm: number; plate: string } | null;
  /** The latest point of the open session. */
  position: LocationPoint | null;
  /** The pickup time of today's first assigned trip. */
  nextTripAt: string | null;
}

/** What the office had done before a code that was entered offline reached the server. */
export const CONFLICT_OUTCOMES = [
  'trip_cancelled',
  'trip_completed',
  'trip_reassigned',
  'session_ended',
] as const;
export type ConflictOutcome = (typeof CONFLICT_OUTCOMES)[number];

type AlertDetails =
  | { type: 'locked_trip' | 'late_pickup' | 'disabled_driver_trip'; trip: AdminTrip }
  | {
      type: 'offline_conflict';
      trip: AdminTrip;
      action: TripAction;
      outcome: ConflictOutcome;
      occurredAt: string;
    }
  | {
      type: 'failed_face_check';
      faceCheckId: string;
      failureReason: FaceFailureReason | null;
      attemptNumber: number;
      selfieUrl: string | null;
      enrolmentPhotoUrls: string[];
    }
  | { type: 'long_duty'; session: NonNullable<DriverStatus['session']> }
  | { type: 'expiring_document'; document: DriverDocument };

/** `id` is unique among the alerts of one `type`. */
export type Alert = AlertDetails & { id: string; driverId: string; driverName: string };

export interface TodayOverview {
  drivers: DriverStatus[];
  /** Most urgent first. */
  alerts: Alert[];
  /** Today's trips, without cancelled ones. */
  tripCount: number;
  completedTripCount: number;
  submittedExpenseCount: number;
}
