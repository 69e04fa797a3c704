import assert from 'node:assert';
import type { TestServer } from '@amberlane/backend/test/support/testServer';
import { expect, vi } from 'vitest';
import type { Account } from '../../../src/services/account';
import type { OutboxEntry } from '../../../src/services/outbox/entries';
import { AppError } from '../../../src/utils/appError';
import { startTestPhone, waitUntil } from '../../support/startTestPhone';
import { type Step, TRIP_COUNT } from './steps';

/** Two wrong codes lock a trip. */
export const INITIAL_CODE_ATTEMPT_COUNT = 3;
const CONSTRAINT_VIOLATION_CLASS = '23';

interface DeliveredPosition {
  /** Unique within a simulation. */
  lat: number;
  timestampMs: number;
  /** The session that the phone showed as tracked. */
  trackedSessionId: string | undefined;
  /** The sessions that the driver had ended and not continued. */
  endedSessionIds: string[];
}

/** The driver sees an AppError at once, so the action counts as reported. */
function ignoreAppError(error: unknown) {
  if (!(error instanceof AppError)) throw error;
}

/** Plays a driver, the network and the office, and logs what the phone accepted. */
export async function startSimulation(server: TestServer, otherDriverId: string) {
  const { driver, login, vehicle } = await server.createOnDutyDriver();
  const tripRows = await Promise.all(
    Array.from({ length: TRIP_COUNT }, () =>
      server.createTrip({ driverId: driver.id, codeAttempts: INITIAL_CODE_ATTEMPT_COUNT }),
    ),
  );
  const phone = await startTestPhone(server, login);
  const acceptedEntries: OutboxEntry[] = [];
  const positions: DeliveredPosition[] = [];
  const endedSessionIds = new Set<string>();
  let odometerKm = 1005;

  function getTripRow(tripIndex: number) {
    const tripRow = tripRows[tripIndex];
    assert(tripRow);
    return tripRow;
  }

  async function runDriverAction(action: (account: Account) => Promise<unknown>) {
    await phone.services.auth.signIn(login).catch(ignoreAppError);
    if (phone.authState.status === 'signed_in') await action(phone.account).catch(ignoreAppError);
  }

  function runQueuedAction(action: (account: Account) => Promise<unknown>) {
    return runDriverAction(async (account) => {
      await action(account);
      const entry = account.outbox.entries.getState().at(-1);
      assert(entry);
      acceptedEntries.push(entry);
      if (entry.type === 'end_duty') endedSessionIds.add(entry.sessionId);
    });
  }

  function enterCode({ trips }: Account, tripIndex: number, isCorrect: boolean) {
    const { id, startCode, finishCode } = getTripRow(tripIndex);
    const isStarted = trips.store.getState().some((trip) => trip.id === id && trip.status === 'in_progress');
    const correctCode = isStarted ? finishCode : startCode;
    return trips.submitCode(id, isStarted ? 'finish' : 'start', isCorrect ? correctCode : '0000');
  }

  async function startOrContinueDuty({ duty }: Account) {
    const { session, isTrackingSuspended } = duty.store.getState();
    if (session && isTrackingSuspended) {
      await duty.continueDuty();
      endedSessionIds.delete(session.id);
    } else if (session === null) {
      const { id: faceCheckId } = await server.createFaceCheck({ driverId: driver.id });
      await duty.startDuty({ qrCode: vehicle.qrCode, startOdometerKm: odometerKm, faceCheckId });
    }
  }

  async function deliverPosition() {
    const authState = await phone.services.auth.restore();
    const duty = authState.status === 'signed_in' ? authState.account.duty.store.getState() : undefined;
    const position = {
      lat: positions.length,
      timestampMs: Math.max(Date.now(), (positions.at(-1)?.timestampMs ?? 0) + 1),
    };
    positions.push({
      ...position,
      trackedSessionId: duty?.isTrackingSuspended ? undefined : duty?.session?.id,
      endedSessionIds: [...endedSessionIds],
    });
    await phone.adapters.locationProvider.deliverPositions([position]);
  }

  async function waitForRequests() {
    if (phone.authState.status === 'signed_in') await phone.account.queryCache.refresh();
  }

  /** The process dies after it has stored a response but before it removes the entry. */
  async function restartBeforeDequeue() {
    const { keyValueStore } = phone.adapters;
    const { setItem } = keyValueStore;
    const setItemSpy = vi
      .spyOn(keyValueStore, 'setItem')
      .mockImplementation((key, value) =>
        key.endsWith('/outbox') ? Promise.reject(new Error('Process died')) : setItem(key, value),
      );
    await waitForRequests();
    await phone.restart({ isHeadless: true });
    setItemSpy.mockRestore();
    await phone.services.start();
  }

  /** The database refuses some writes, such as the reassignment of a trip in progress. */
  async function updateOpenTrip(tripIndex: number, column: 'status' | 'driver_id', value: string) {
    const sql = `update trips set ${column} = $2 where id = $1 and status in ('assigned', 'in_progress')`;
    await server.runSql(sql, [getTripRow(tripIndex).id, value]).catch((error) => {
      if (!error.code?.startsWith(CONSTRAINT_VIOLATION_CLASS)) throw error;
    });
  }

  async function runStep(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'toggle_break':
        return runQueuedAction(({ duty }) =>
          duty.store.getState().session?.state === 'break' ? duty.endBreak() : duty.startBreak(),
        );
      case 'enter_correct_code':
        return runQueuedAction((account) => enterCode(account, step.tripIndex, true));
      case 'enter_wrong_code':
        return runQueuedAction((account) => enterCode(account, step.tripIndex, false));
      case 'end_duty':
        return runQueuedAction(({ duty }) => duty.endDuty(++odometerKm));
      case 'start_or_continue_duty':
        return runDriverAction(startOrContinueDuty);
      case 'deliver_position':
        return deliverPosition();
      case 'set_network':
        return phone.setNetwork(step.networkMode);
      case 'wait_for_requests':
        return waitForRequests();
      case 'restart':
        return phone.restart();
      case 'restart_headless':
        await phone.restart({ isHeadless: true });
        await deliverPosition();
        return phone.services.start();
      case 'restart_before_dequeue':
        return restartBeforeDequeue();
      case 'revoke_token':
        return server.runSql('update drivers set token_version = token_version + 1 where id = $1', [
          driver.id,
        ]);
      case 'office_cancels_trip':
        return updateOpenTrip(step.tripIndex, 'status', 'cancelled');
      case 'office_reassigns_trip':
        return updateOpenTrip(step.tripIndex, 'driver_id', otherDriverId);
      case 'office_starts_trip':
        return updateOpenTrip(step.tripIndex, 'status', 'in_progress');
      case 'office_ends_duty':
        return server.runSql(
          `update duty_sessions set state = 'ended' where driver_id = $1 and ended_at is null`,
          [driver.id],
        );
    }
  }

  /** Restores the network, signs in if needed, and waits until the phone has nothing left to send. */
  async function synchronize() {
    phone.setNetwork('online');
    await waitUntil(async () => {
      await phone.services.auth.signIn(login);
      await waitForRequests();
      const { outbox, queryCache, tracker } = phone.account;
      expect(outbox.entries.getState()).toEqual([]);
      expect(tracker.store.getState().unsentPointCount).toBe(0);
      for (const query of queryCache.client.getQueryCache().findAll({ type: 'active' })) {
        expect(query.state).toMatchObject({ status: 'success', fetchStatus: 'idle' });
      }
    });
  }

  return { driverId: driver.id, phone, tripRows, acceptedEntries, positions, runStep, synchronize };
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;
