import type { ErrorResponse } from './errors';
import type { ChannelMember, SendClipRequest, VoiceClip } from './voiceClips';

/**
 * - `assigned`: created for, or reassigned to, this driver.
 * - `unassigned`: deleted, or reassigned to another driver.
 * - `edited`: the time, route, passenger, notes or codes changed.
 * - `completed`: completed by the office instead of by the finish code.
 * - `unlocked`: the office reset the wrong-code count.
 * - `progressed`: the driver's own code entry, or any other change that needs no notification.
 */
export type TripChangeKind =
  'assigned' | 'unassigned' | 'edited' | 'cancelled' | 'completed' | 'unlocked' | 'progressed';

export interface TripChange {
  tripId: string;
  kind: TripChangeKind;
}

export type SendClipResult = { clip: VoiceClip } | { error: ErrorResponse };

export interface ServerEvents {
  presence: (presence: { members: ChannelMember[] }) => void;
  'clip:new': (clip: VoiceClip) => void;
  'duty:ended': (change: { sessionId: string }) => void;
  'trip:changed': (change: TripChange) => void;
  'expense:changed': (change: { expenseId: string }) => void;
}

export interface ClientEvents {
  'clip:send': (request: SendClipRequest, acknowledge: (result: SendClipResult) => void) => void;
}

/** The `connect_error` message of a handshake whose token is missing, invalid or revoked. */
export const SOCKET_UNAUTHORIZED_MESSAGE = 'unauthorized';
