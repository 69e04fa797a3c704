import {
  isTripLocked,
  type Trip,
  type TripAction,
  type TripCodeRequest,
  validateTripAction,
} from '@amberlane/contracts';
import { and, eq } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type CodeAttemptOutcome, tripCodeAttempts, type TripRow, trips } from '../models';
import { type ActionContext, getActionContext, lockSession, runDriverTransaction } from './dutySessions';
import { createIdConflictError, ServiceError } from './serviceError';
import { hasTripInProgress, lockTrip, toTrip } from './trips';

export interface CodeAttempt extends TripCodeRequest {
  driverId: string;
  tripId: string;
  action: TripAction;
}

interface AttemptResult {
  outcome: CodeAttemptOutcome;
  trip: TripRow;
}

interface Evaluation {
  outcome: CodeAttemptOutcome;
  tripChanges?: Partial<Pick<TripRow, 'status' | 'startedAt' | 'finishedAt' | 'codeAttempts'>>;
}

/** Also finds a trip that was the driver's before a reassignment, so that the attempt reaches the office. */
async function lockAttemptedTrip(
  transaction: Queryable,
  { driverId, tripId }: CodeAttempt,
): Promise<TripRow> {
  const trip = await lockTrip(transaction, tripId);
  if (![trip.driverId, ...trip.previousDriverIds].includes(driverId)) throw new ServiceError('not_found');
  return trip;
}

async function findStoredOutcome(
  transaction: Queryable,
  { codeAttemptId, driverId, tripId, action }: CodeAttempt,
): Promise<CodeAttemptOutcome | undefined> {
  if (!codeAttemptId) return undefined;
  const storedAttempt = await transaction.query.tripCodeAttempts.findFirst({
    where: and(
      eq(tripCodeAttempts.id, codeAttemptId),
      eq(tripCodeAttempts.driverId, driverId),
      eq(tripCodeAttempts.tripId, tripId),
      eq(tripCodeAttempts.action, action),
    ),
  });
  return storedAttempt?.outcome;
}

function evaluateCode(trip: TripRow, { action, code }: CodeAttempt, occurredAt: Date): Evaluation {
  if (code !== (action === 'start' ? trip.startCode : trip.finishCode)) {
    const tripChanges = { codeAttempts: trip.codeAttempts + 1 };
    return { outcome: isTripLocked({ ...trip, ...tripChanges }) ? 'trip_locked' : 'wrong_code', tripChanges };
  }
  if (action === 'start') {
    return { outcome: 'accepted', tripChanges: { status: 'in_progress', startedAt: occurredAt } };
  }
  return { outcome: 'accepted', tripChanges: { status: 'completed', finishedAt: occurredAt } };
}

async function evaluateAttempt(
  transaction: Queryable,
  trip: TripRow,
  attempt: CodeAttempt,
  { occurredAt, dutyState }: ActionContext,
): Promise<Evaluation> {
  if (trip.driverId !== attempt.driverId) return { outcome: 'trip_reassigned' };
  const errorCode = validateTripAction(trip, attempt.action, {
    dutyState,
    hasTripInProgress: await hasTripInProgress(transaction, attempt.driverId),
  });
  if (errorCode === 'not_on_duty' && attempt.sessionId) return { outcome: 'session_ended' };
  return errorCode ? { outcome: errorCode } : evaluateCode(trip, attempt, occurredAt);
}

async function applyAttempt(transaction: Queryable, attempt: CodeAttempt): Promise<AttemptResult> {
  const { codeAttemptId, driverId, tripId, action } = attempt;
  const session = await lockSession(transaction, driverId, attempt.sessionId);
  const trip = await lockAttemptedTrip(transaction, attempt);
  const storedOutcome = await findStoredOutcome(transaction, attempt);
  if (storedOutcome) return { outcome: storedOutcome, trip };
  if (attempt.sessionId && !session) throw new ServiceError('not_found', { field: 'sessionId' });

  const context: ActionContext = session
    ? await getActionContext(transaction, session, attempt.occurredAt)
    : { occurredAt: new Date(), dutyState: 'off_duty' };
  const { outcome, tripChanges } = await evaluateAttempt(transaction, trip, attempt, context);

  // The attempt comes first: the trip's trigger reads it to tell a handover from a completion by the office.
  const insertedRows = await transaction
    .insert(tripCodeAttempts)
    .values({
      id: codeAttemptId,
      tripId,
      driverId,
      sessionId: session?.id,
      action,
      outcome,
      occurredAt: context.occurredAt,
      receivedAt: new Date(),
    })
    .onConflictDoNothing()
    .returning({ id: tripCodeAttempts.id });
  if (insertedRows.length === 0) throw createIdConflictError('codeAttemptId');

  if (!tripChanges) return { outcome, trip };
  const updatedRows = await transaction
    .update(trips)
    .set(tripChanges)
    .where(eq(trips.id, tripId))
    .returning();
  return { outcome, trip: getFirstRow(updatedRows) };
}

/** Throws a rejection only after the commit, so that a rejected attempt is stored and counted. */
export async function submitTripCode({ database }: Dependencies, attempt: CodeAttempt): Promise<Trip> {
  const { outcome, trip } = await runDriverTransaction(database, attempt.driverId, (transaction) =>
    applyAttempt(transaction, attempt),
  );
  if (outcome === 'accepted') return toTrip(trip);
  if (outcome === 'trip_reassigned') {
    throw new ServiceError('not_found', { message: 'The office gave this trip to another driver.' });
  }
  throw new ServiceError(outcome, { trip: trip.driverId === attempt.driverId ? toTrip(trip) : undefined });
}
