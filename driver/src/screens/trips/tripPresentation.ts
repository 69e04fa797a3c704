import {
  formatDuration,
  isTripLocked,
  MAX_CODE_ATTEMPT_COUNT,
  MINUTE_MS,
  type PassengerType,
  type Trip,
  TRIP_STATUS_LABELS,
  type TripAction,
  type TripStatus,
} from '@amberlane/contracts';
import type { TripMapProps } from '../../adapters/tripMap';
import type { IconName } from '../../components/Icon';
import type { StatusChipProps } from '../../components/StatusChip';
import type { Tone } from '../../constants/tokens';

const TRIP_STATUS_TONES: Record<TripStatus, Tone> = {
  assigned: 'info',
  in_progress: 'primary',
  completed: 'success',
  cancelled: 'neutral',
};

export const PASSENGER_TYPE_ICONS: Record<PassengerType, IconName> = {
  technician: 'cut',
  customer: 'person',
};

export const TRIP_ACTION_LABELS: Record<TripAction, string> = { start: 'Start trip', finish: 'Finish trip' };

export const TRIP_LOCKED_MESSAGE = `Locked after ${MAX_CODE_ATTEMPT_COUNT} wrong codes`;

export function getTripStatusChip(trip: Trip): StatusChipProps {
  if (isTripLocked(trip)) return { label: 'Locked', tone: 'error', icon: 'lock-closed' };
  return { label: TRIP_STATUS_LABELS[trip.status], tone: TRIP_STATUS_TONES[trip.status] };
}

export function getTripEndpoints(trip: Trip): TripMapProps {
  return {
    pickup: { lat: trip.pickupLat, lon: trip.pickupLon },
    drop: { lat: trip.dropLat, lon: trip.dropLon },
  };
}

/** Rounds up, so the result is 0 throughout the scheduled minute and negative after it. */
function countMinutesUntilPickup(trip: Trip, nowMs: number): number {
  return Math.ceil((Date.parse(trip.scheduledAt) - nowMs) / MINUTE_MS);
}

export function isTripOverdue(trip: Trip, nowMs: number): boolean {
  return trip.status === 'assigned' && countMinutesUntilPickup(trip, nowMs) < 0;
}

/** Returns "in 34 min", "Due now" or "12 min overdue". */
export function formatPickupCountdown(trip: Trip, nowMs: number): string {
  const minuteCount = countMinutesUntilPickup(trip, nowMs);
  if (minuteCount === 0) return 'Due now';
  const duration = formatDuration(Math.abs(minuteCount) * MINUTE_MS);
  return minuteCount > 0 ? `in ${duration}` : `${duration} overdue`;
}
