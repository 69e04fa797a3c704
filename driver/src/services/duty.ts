import {
  type CurrentDuty,
  currentDutySchema,
  type DutySession,
  dutySessionSchema,
  findOpenBreak,
  getDutyState,
  type StartDutyRequest,
  validateEndOdometer,
  validateOnlineAndIdle,
  type Vehicle,
  vehicleSchema,
} from '@amberlane/contracts';
import { type QueryObserverOptions, replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { assertValid, createRuleError, getRejection } from '../utils/appError';
import type { AccountContext } from './accountContext';
import { applyEntriesToSession } from './outbox/applyEntries';
import type { DutyEntry } from './outbox/entries';
import { createPersistedStore, getStorageKey, type ReadonlyStore } from './persistedStore';

export const DUTY_KEY = 'duty';

export interface DutyStatus {
  /** The open session with pending entries applied; null when off duty; undefined until first loaded. */
  session: DutySession | null | undefined;
  /** True from a rejected End duty until the driver chooses to continue that duty. */
  isTrackingSuspended: boolean;
}

export interface DutyService {
  store: ReadonlyStore<DutyStatus>;
  queryOptions: QueryObserverOptions<CurrentDuty>;
  restore(): Promise<void>;
  /** Throws `not_on_duty` when there is no open session. */
  requireSession(): DutySession;
  lookUpVehicle(qrCode: string): Promise<Vehicle>;
  startDuty(request: StartDutyRequest): Promise<void>;
  startBreak(): Promise<void>;
  endBreak(): Promise<void>;
  endDuty(endOdometerKm: number): Promise<void>;
  continueDuty(): Promise<void>;
  handleRemoteEnd(sessionId: string): Promise<void>;
  sendEntry(entry: DutyEntry): Promise<void>;
}

export function createDutyService(context: AccountContext, hasTripInProgress: () => boolean): DutyService {
  const { driverId, adapters, api, clock, notices, outbox, queryCache } = context;
  const store = createStore<DutyStatus>(() => ({ session: undefined, isTrackingSuspended: false }));
  const suspendedSessionId = createPersistedStore(
    adapters.keyValueStore,
    getStorageKey(driverId, 'suspended-session'),
    z.string().nullable(),
    null,
  );

  function getCachedSession(): DutySession | null | undefined {
    return queryCache.client.getQueryData<CurrentDuty>([DUTY_KEY])?.session;
  }

  function updateStore(): void {
    const cachedSession = getCachedSession();
    const session = cachedSession && applyEntriesToSession(cachedSession, outbox.entries.getState());
    const isTrackingSuspended = session?.id === suspendedSessionId.getState();
    store.setState((status) => replaceEqualDeep(status, { session, isTrackingSuspended }), true);
  }

  queryCache.subscribe(DUTY_KEY, updateStore);
  outbox.entries.subscribe(updateStore);
  suspendedSessionId.subscribe(updateStore);

  /** Tells the driver when the session that they see as open is not the server's open session. */
  async function reportRemoteEnd(openSession: DutySession | null): Promise<void> {
    const { session } = store.getState();
    if (!session || session.id === openSession?.id) return;
    const notice = {
      id: session.id,
      title: 'The office ended your duty',
      message: 'Your location is no longer shared. Call the office if you did not expect this.',
    };
    // A full disk must not keep the session, and with it tracking, open.
    await notices.addNotice(notice).catch(() => undefined);
  }

  async function cacheSession(session: DutySession | null): Promise<void> {
    const openSession = session?.state === 'ended' ? null : session;
    await reportRemoteEnd(openSession);
    queryCache.client.setQueryData<CurrentDuty>([DUTY_KEY], { session: openSession });
    await queryCache.save();
  }

  /** Ignores a late response for a session that has left the cache, which would restart tracking. */
  async function replaceCachedSession(sessionId: string, session: DutySession | null): Promise<void> {
    if (getCachedSession()?.id === sessionId) await cacheSession(session);
  }

  function requireSession(): DutySession {
    const { session } = store.getState();
    if (!session) throw createRuleError('not_on_duty');
    return session;
  }

  function requireIdleSession(): DutySession {
    const session = requireSession();
    assertValid(validateOnlineAndIdle(getDutyState(session), hasTripInProgress()));
    return session;
  }

  function createBaseEntry(session: DutySession): Pick<DutyEntry, 'id' | 'sessionId' | 'occurredAt'> {
    return { id: adapters.createUuid(), sessionId: session.id, occurredAt: clock.getTimestamp() };
  }

  return {
    store,
    queryOptions: {
      queryKey: [DUTY_KEY],
      async queryFn({ signal }) {
        await outbox.drain();
        const currentDuty = await api.get('/duty/current', currentDutySchema, { signal });
        await reportRemoteEnd(currentDuty.session);
        return currentDuty;
      },
    },
    restore: suspendedSessionId.restore,
    requireSession,
    async lookUpVehicle(qrCode) {
      // A pending End duty changes the vehicle's last reading.
      await outbox.drain();
      return api.get('/vehicles/lookup', vehicleSchema, { params: { qrCode } });
    },
    async startDuty(request) {
      await outbox.drain();
      try {
        const session = await api.post('/duty/start', dutySessionSchema, request);
        await queryCache.client.cancelQueries({ queryKey: [DUTY_KEY] });
        await cacheSession(session);
      } finally {
        // After a lost response or `already_on_duty`, the server has a session that the cache lacks.
        void queryCache.refresh([DUTY_KEY]);
      }
    },
    startBreak: () =>
      outbox.enqueue(() => ({
        ...createBaseEntry(requireIdleSession()),
        type: 'break',
        action: 'start',
        breakPeriodId: adapters.createUuid(),
      })),
    endBreak: () =>
      outbox.enqueue(() => {
        const session = requireSession();
        const openBreak = findOpenBreak(session);
        if (!openBreak) throw createRuleError('not_on_break');
        return { ...createBaseEntry(session), type: 'break', action: 'end', breakPeriodId: openBreak.id };
      }),
    endDuty: (endOdometerKm) =>
      outbox.enqueue(() => {
        const session = requireIdleSession();
        assertValid(validateEndOdometer(session.startOdometerKm, endOdometerKm));
        return { ...createBaseEntry(session), type: 'end_duty', endOdometerKm };
      }),
    continueDuty: () => suspendedSessionId.update(() => null),
    async handleRemoteEnd(sessionId) {
      // A read that started before the end would reopen the session.
      await queryCache.client.cancelQueries({ queryKey: [DUTY_KEY] });
      // The session has ended in memory even when the cache cannot be saved.
      await replaceCachedSession(sessionId, null).catch(() => undefined);
      void queryCache.refresh();
    },
    async sendEntry({ id, type, ...request }) {
      try {
        const session = await api.post(
          type === 'break' ? '/duty/break' : '/duty/end',
          dutySessionSchema,
          request,
        );
        await replaceCachedSession(session.id, session);
      } catch (error) {
        const rejection = getRejection(error);
        if (!rejection) throw error;
        if (type === 'end_duty') await suspendedSessionId.update(() => request.sessionId);
        if (rejection.session) await replaceCachedSession(rejection.session.id, rejection.session);
        const title = type === 'break' ? 'Your break was not saved' : 'End duty was not accepted';
        await notices.addNotice({ id, title, message: rejection.message });
      }
    },
  };
}
