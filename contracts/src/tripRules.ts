import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { type DutyState, validateOnline, validateOnlineAndIdle } from './duty';
import type { ErrorCode } from './errors';
import { getDayRange, getLocalDate, HOUR_MS, type TimeRange } from './time';
import type { Trip, TripAction, TripScope } from './trips';

export const MAX_CODE_ATTEMPT_COUNT = 5;
export const OVERDUE_TRIP_WINDOW_MS = 6 * HOUR_MS;

/** `tripId` is the salt, so equal codes of different trips have different digests. */
export function createCodeDigest(tripId: string, action: TripAction, code: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${tripId}:${action}:${code}`)));
}

export function isCorrectCode(trip: Trip, action: TripAction, code: string): boolean {
  const expectedDigest = action === 'start' ? trip.startCodeDigest : trip.finishCodeDigest;
  return createCodeDigest(trip.id, action, code) === expectedDigest;
}

export function isTripOpen(trip: Pick<Trip, 'status'>): boolean {
  return trip.status === 'assigned' || trip.status === 'in_progress';
}

export function isTripLocked(trip: Pick<Trip, 'status' | 'codeAttempts'>): boolean {
  return isTripOpen(trip) && trip.codeAttempts >= MAX_CODE_ATTEMPT_COUNT;
}

export interface DriverActivity {
  dutyState: DutyState;
  hasTripInProgress: boolean;
}

/** Checks everything that a start or finish requires, except the code itself. */
export function validateTripAction(
  trip: Pick<Trip, 'status' | 'codeAttempts'>,
  action: TripAction,
  { dutyState, hasTripInProgress }: DriverActivity,
): ErrorCode | null {
  if (trip.status === 'cancelled') return 'trip_cancelled';
  if (trip.status === 'completed') return 'trip_completed';
  if (isTripLocked(trip)) return 'trip_locked';
  if (action === 'finish') return trip.status === 'assigned' ? 'trip_not_started' : validateOnline(dutyState);
  if (trip.status === 'in_progress') return 'trip_already_started';
  return validateOnlineAndIdle(dutyState, hasTripInProgress);
}

/** Returns `area`, or the first part of `address` when the office entered no area. */
export function getAreaName(area: string | null, address: string): string {
  return (
    area?.trim() ||
    address
      .split(/[,،\n]/, 1)
      .join('')
      .trim()
  );
}

/** The current local day, plus the earliest pickup time at which an assigned trip still counts as today's. */
export interface TodayWindow extends TimeRange {
  overdueStart: Date;
}

export function getTodayWindow(nowMs: number, timeZone: string): TodayWindow {
  const { start, end } = getDayRange(getLocalDate(nowMs, timeZone), timeZone);
  return { start, end, overdueStart: new Date(Math.min(start.getTime(), nowMs - OVERDUE_TRIP_WINDOW_MS)) };
}

/** The phone applies this to cached trips; the server applies the equivalent SQL condition. */
export function isTripInScope(trip: Trip, scope: TripScope, today: TodayWindow): boolean {
  if (scope === 'completed') return trip.status === 'completed';
  if (trip.status === 'in_progress') return scope === 'today';

  const scheduledAt = new Date(trip.scheduledAt);
  if (scope === 'upcoming') return trip.status !== 'completed' && scheduledAt >= today.end;
  const start = trip.status === 'assigned' ? today.overdueStart : today.start;
  return scheduledAt >= start && scheduledAt < today.end;
}
