import { type DutySession, isTripOpen, type Trip } from '@amberlane/contracts';
import type { OutboxEntry } from './entries';

// An entry stays in the outbox until its response is cached, so each function here must leave a
// record unchanged when the record already reflects the entry.

function applyEntryToSession(session: DutySession | null, entry: OutboxEntry): DutySession | null {
  if (entry.type === 'trip_code' || entry.sessionId !== session?.id) return session;
  if (entry.type === 'end_duty') return null;

  const { breakPeriodId, occurredAt } = entry;
  if (entry.action === 'end') {
    const breaks = session.breaks.map((period) => ({ ...period, endedAt: period.endedAt ?? occurredAt }));
    return { ...session, state: 'online', breaks };
  }
  if (session.breaks.some((period) => period.id === breakPeriodId)) return session;
  const openBreak = { id: breakPeriodId, sessionId: session.id, startedAt: occurredAt, endedAt: null };
  return { ...session, state: 'break', breaks: [...session.breaks, openBreak] };
}

function applyEntryToTrip(trip: Trip, entry: OutboxEntry): Trip {
  if (entry.type !== 'trip_code' || entry.tripId !== trip.id || !isTripOpen(trip)) return trip;
  if (!entry.isCorrect) return { ...trip, codeAttempts: Math.max(trip.codeAttempts, entry.codeAttempts) };
  if (entry.action === 'finish') return { ...trip, status: 'completed', finishedAt: entry.occurredAt };
  return { ...trip, status: 'in_progress', startedAt: trip.startedAt ?? entry.occurredAt };
}

/** Returns the open session as it will be once the server accepts `entries`, or null if they end it. */
export function applyEntriesToSession(
  session: DutySession | null,
  entries: OutboxEntry[],
): DutySession | null {
  return entries.reduce(applyEntryToSession, session);
}

/** Returns the trip as it will be once the server accepts `entries`. */
export function applyEntriesToTrip(trip: Trip, entries: OutboxEntry[]): Trip {
  return entries.reduce(applyEntryToTrip, trip);
}
