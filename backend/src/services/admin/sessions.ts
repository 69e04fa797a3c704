import {
  formatDateTime,
  formatKilometres,
  MAX_SESSION_DISTANCE_KM,
  validateEndOdometer,
} from '@amberlane/contracts';
import type { EndSessionRequest, SessionOdometerRequest } from '@amberlane/contracts/admin';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { Queryable } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { dutySessions, vehicles } from '../../models';
import { getSession, lockDriver, lockSession, type SessionRecord } from '../dutySessions';
import { createConflictError, createFieldError, requireFound, ServiceError } from '../serviceError';
import { hasTripInProgress } from '../trips';
import { type OverrideContext, runOverride } from './overrides';

type Readings = Pick<SessionRecord, 'startOdometerKm' | 'endOdometerKm'>;

/** Locks the driver before the session, in the same order as the driver's own writes. */
async function lockSessionWithDriver(
  transaction: Queryable,
  sessionId: string,
): Promise<SessionRecord & { driverName: string }> {
  const { driverId } = await getSession(transaction, sessionId);
  const { fullName } = await lockDriver(transaction, driverId);
  return { ...requireFound(await lockSession(transaction, driverId, sessionId)), driverName: fullName };
}

function requireValidReadings({ startOdometerKm, endOdometerKm }: Readings): void {
  if (endOdometerKm === null || !validateEndOdometer(startOdometerKm, endOdometerKm)) return;
  const range = formatReadings({ startOdometerKm, endOdometerKm: startOdometerKm + MAX_SESSION_DISTANCE_KM });
  throw createFieldError('endOdometerKm', `Must be from ${range}`);
}

function formatReadings({ startOdometerKm, endOdometerKm }: Readings): string {
  const startText = formatKilometres(startOdometerKm);
  return endOdometerKm === null ? startText : `${startText} to ${formatKilometres(endOdometerKm)}`;
}

export function endSession(
  dependencies: Dependencies,
  sessionId: string,
  request: EndSessionRequest & OverrideContext,
): Promise<void> {
  const { endOdometerKm } = request;
  return runOverride(dependencies, request, async (transaction) => {
    const session = await lockSessionWithDriver(transaction, sessionId);
    if (session.endedAt) throw new ServiceError('session_ended');
    if (await hasTripInProgress(transaction, session.driverId)) {
      throw createConflictError(`${session.driverName} has a trip in progress. Complete or cancel it first.`);
    }
    requireValidReadings({ ...session, endOdometerKm });

    await transaction
      .update(dutySessions)
      .set({ state: 'ended', endOdometerKm })
      .where(eq(dutySessions.id, sessionId));
    const startText = formatDateTime(session.startedAt, dependencies.config.salon.timeZone);
    return {
      action: 'end_duty',
      subjectId: session.driverId,
      summary: `${session.driverName}, on duty since ${startText}`,
    };
  });
}

export function correctSessionOdometer(
  dependencies: Dependencies,
  sessionId: string,
  request: SessionOdometerRequest & OverrideContext,
): Promise<void> {
  const { startOdometerKm, endOdometerKm } = request;
  return runOverride(dependencies, request, async (transaction) => {
    const session = await lockSessionWithDriver(transaction, sessionId);
    if (!session.endedAt && endOdometerKm !== null)
      throw createFieldError('endOdometerKm', 'End this duty first');
    if (session.endOdometerKm !== null && endOdometerKm === null)
      throw createFieldError('endOdometerKm', 'Enter the closing reading');
    requireValidReadings(request);

    // The session's trigger raises the vehicle's reading, so the vehicle is read first and written last.
    const isVehicle = eq(vehicles.id, session.vehicleId);
    const [vehicle] = await transaction.select().from(vehicles).where(isVehicle).for('no key update');
    const laterReadingCount = await transaction.$count(
      dutySessions,
      and(
        eq(dutySessions.vehicleId, session.vehicleId),
        gt(dutySessions.startedAt, session.startedAt),
        isNotNull(dutySessions.endOdometerKm),
      ),
    );
    const lastOdometerKm =
      laterReadingCount > 0 ? requireFound(vehicle).lastOdometerKm : (endOdometerKm ?? startOdometerKm);
    await transaction
      .update(dutySessions)
      .set({ startOdometerKm, endOdometerKm })
      .where(eq(dutySessions.id, sessionId));
    await transaction.update(vehicles).set({ lastOdometerKm }).where(isVehicle);

    const summary = `${session.vehicle.plate}, ${session.driverName}: was ${formatReadings(session)}, now ${formatReadings(request)}`;
    return { action: 'correct_odometer', subjectId: session.vehicleId, summary };
  });
}
