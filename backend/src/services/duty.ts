import {
  type BreakRequest,
  type DutySession,
  type DutyState,
  type EndDutyRequest,
  type ErrorCode,
  type StartDutyRequest,
  validateEndOdometer,
  validateOnlineAndIdle,
  validateStartOdometer,
} from '@amberlane/contracts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../config/database';
import type { Dependencies } from '../dependencies';
import { breakPeriods, dutySessions } from '../models';
import {
  findCurrentBreak,
  getActionContext,
  getSession,
  lockSession,
  runDriverTransaction,
  type SessionRecord,
  toDutySession,
} from './dutySessions';
import { consumeFaceCheck } from './faceChecks';
import { createIdConflictError, requireFound, ServiceError } from './serviceError';
import { hasTripInProgress } from './trips';
import { getAvailableVehicle, lockVehicle } from './vehicles';

function createRejection(code: ErrorCode, session: SessionRecord, field?: string): ServiceError {
  return new ServiceError(code, { field, session: toDutySession(session) });
}

export function startDuty(
  { database }: Dependencies,
  driverId: string,
  request: StartDutyRequest,
): Promise<DutySession> {
  const { id, qrCode, startOdometerKm, faceCheckId } = request;
  return runDriverTransaction(database, driverId, async (transaction) => {
    const replayedSession = id && (await lockSession(transaction, driverId, id));
    if (replayedSession) return toDutySession(replayedSession);

    const openSession = await lockSession(transaction, driverId);
    if (openSession) throw createRejection('already_on_duty', openSession);

    await lockVehicle(transaction, qrCode);
    const vehicle = await getAvailableVehicle(transaction, driverId, qrCode);
    const odometerError = validateStartOdometer(vehicle.lastOdometerKm, startOdometerKm);
    if (odometerError) throw new ServiceError(odometerError, { field: 'startOdometerKm' });
    const { selfieUrl } = await consumeFaceCheck(transaction, driverId, faceCheckId);

    const [session] = await transaction
      .insert(dutySessions)
      .values({
        id,
        driverId,
        vehicleId: vehicle.id,
        startOdometerKm,
        startedAt: new Date(),
        faceSelfieUrl: selfieUrl,
      })
      .onConflictDoNothing({ target: dutySessions.id })
      .returning({ id: dutySessions.id });
    if (!session) throw createIdConflictError('id');
    return toDutySession(await getSession(transaction, session.id));
  });
}

async function requireOnlineAndIdle(
  transaction: Queryable,
  session: SessionRecord,
  dutyState: DutyState,
): Promise<void> {
  if (dutyState === 'off_duty') throw createRejection('session_ended', session);
  const errorCode = validateOnlineAndIdle(dutyState, await hasTripInProgress(transaction, session.driverId));
  if (errorCode) throw createRejection(errorCode, session);
}

/** A queued break can apply to a session that the office has ended, which must stay ended. */
async function setStateIfOpen(
  transaction: Queryable,
  sessionId: string,
  state: 'online' | 'break',
): Promise<void> {
  await transaction
    .update(dutySessions)
    .set({ state })
    .where(and(eq(dutySessions.id, sessionId), isNull(dutySessions.endedAt)));
}

async function startBreak(
  transaction: Queryable,
  session: SessionRecord,
  request: BreakRequest,
): Promise<void> {
  const isReplay = session.breaks.some(({ id }) => id === request.breakPeriodId);
  if (isReplay) return;

  const { occurredAt, dutyState } = await getActionContext(transaction, session, request.occurredAt);
  await requireOnlineAndIdle(transaction, session, dutyState);
  const insertedRows = await transaction
    .insert(breakPeriods)
    .values({
      id: request.breakPeriodId,
      sessionId: session.id,
      startedAt: occurredAt,
      endedAt: session.endedAt,
    })
    .onConflictDoNothing({ target: breakPeriods.id })
    .returning({ id: breakPeriods.id });
  if (insertedRows.length === 0) throw createIdConflictError('breakPeriodId');
  await setStateIfOpen(transaction, session.id, 'break');
}

async function endBreak(
  transaction: Queryable,
  session: SessionRecord,
  request: BreakRequest,
): Promise<void> {
  const currentBreak = findCurrentBreak(session);
  const requestedBreak = session.breaks.find(({ id }) => id === request.breakPeriodId);
  const isAlreadyClosed = requestedBreak !== undefined && requestedBreak !== currentBreak;
  if (isAlreadyClosed) return;

  const { occurredAt, dutyState } = await getActionContext(transaction, session, request.occurredAt);
  if (dutyState === 'off_duty') throw createRejection('session_ended', session);
  if (request.breakPeriodId && !requestedBreak)
    throw createRejection('not_on_break', session, 'breakPeriodId');
  if (currentBreak) {
    await transaction
      .update(breakPeriods)
      .set({ endedAt: occurredAt, driverEndedAt: occurredAt })
      .where(eq(breakPeriods.id, currentBreak.id));
  }
  await setStateIfOpen(transaction, session.id, 'online');
}

/** Triggers close an open break and raise the vehicle's reading. */
async function endSession(
  transaction: Queryable,
  session: SessionRecord,
  request: EndDutyRequest,
): Promise<void> {
  const isReplay = session.driverEndedAt !== null;
  if (isReplay) return;

  const { occurredAt, dutyState } = await getActionContext(transaction, session, request.occurredAt);
  // Once the office has ended the session, a rejection for its state would only lose the reading.
  if (!session.endedAt) await requireOnlineAndIdle(transaction, session, dutyState);
  const odometerError = validateEndOdometer(session.startOdometerKm, request.endOdometerKm);
  if (odometerError) throw createRejection(odometerError, session, 'endOdometerKm');

  await transaction
    .update(dutySessions)
    .set({
      state: 'ended',
      endedAt: session.endedAt && session.endedAt < occurredAt ? session.endedAt : occurredAt,
      endOdometerKm: session.endOdometerKm ?? request.endOdometerKm,
      driverEndedAt: occurredAt,
    })
    .where(eq(dutySessions.id, session.id));
}

function updateSession<Request extends { sessionId: string }>(
  { database }: Dependencies,
  driverId: string,
  request: Request,
  applyRequest: (transaction: Queryable, session: SessionRecord, request: Request) => Promise<void>,
): Promise<DutySession> {
  return runDriverTransaction(database, driverId, async (transaction) => {
    const session = requireFound(await lockSession(transaction, driverId, request.sessionId));
    await applyRequest(transaction, session, request);
    return toDutySession(await getSession(transaction, session.id));
  });
}

export function applyBreakAction(
  dependencies: Dependencies,
  driverId: string,
  request: BreakRequest,
): Promise<DutySession> {
  return updateSession(dependencies, driverId, request, request.action === 'start' ? startBreak : endBreak);
}

export function endDuty(
  dependencies: Dependencies,
  driverId: string,
  request: EndDutyRequest,
): Promise<DutySession> {
  return updateSession(dependencies, driverId, request, endSession);
}
