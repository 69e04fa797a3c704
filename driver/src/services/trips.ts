import {
  DEFAULT_PAGE_SIZE,
  type DutySession,
  getDutyState,
  isCorrectCode,
  MAX_PAGE_SIZE,
  type Rejection,
  type Trip,
  TRIP_SCOPES,
  type TripAction,
  tripPageSchema,
  tripSchema,
  type TripScope,
  validateTripAction,
} from '@amberlane/contracts';
import { type QueryObserverOptions, replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { assertValid, createRuleError, getRejection, ignoreNotFound } from '../utils/appError';
import type { AccountContext } from './accountContext';
import { applyEntriesToTrip } from './outbox/applyEntries';
import type { TripCodeEntry } from './outbox/entries';
import {
  createPagedQueryOptions,
  getPagedItems,
  type PagedData,
  type PagedQueryOptions,
  prependPagedItem,
  replacePagedItem,
} from './pagedQuery';
import type { ReadonlyStore } from './persistedStore';
import { UNLISTED_RECORD_OPTIONS } from './queryCache';

export const TRIPS_KEY = 'trips';
const LIST_KEY = [TRIPS_KEY, 'list'];
const DETAIL_KEY = [TRIPS_KEY, 'detail'];

// The first pages of today and upcoming hold every trip that a driver can reach while offline.
const PAGE_SIZES: Record<TripScope, number> = {
  today: MAX_PAGE_SIZE,
  upcoming: 50,
  completed: DEFAULT_PAGE_SIZE,
};

export interface TripService {
  /** Every cached trip once, with pending entries applied. */
  store: ReadonlyStore<Trip[]>;
  getListOptions(scope: TripScope): PagedQueryOptions<Trip>;
  /** For a trip that no cached list holds. The data is null when the trip is not this driver's. */
  getDetailOptions(tripId: string): QueryObserverOptions<Trip | null>;
  fetchTrip(tripId: string): Promise<Trip | null>;
  isTripListed(tripId: string): boolean;
  hasTripInProgress(): boolean;
  /** Checks `code` against the cached digest, queues the attempt, and resolves to whether it matched. */
  submitCode(tripId: string, action: TripAction, code: string): Promise<boolean>;
  sendEntry(entry: TripCodeEntry): Promise<void>;
}

export function createTripService(context: AccountContext, requireSession: () => DutySession): TripService {
  const { adapters, api, clock, notices, outbox, queryCache } = context;
  const { client } = queryCache;
  const store = createStore<Trip[]>(() => []);

  function getListedTrips(): Trip[] {
    return TRIP_SCOPES.flatMap((scope) =>
      getPagedItems(client.getQueryData<PagedData<Trip>>([...LIST_KEY, scope])),
    );
  }

  function updateStore(): void {
    const unlistedTrips = client
      .getQueriesData<Trip | null>({ queryKey: DETAIL_KEY })
      .flatMap(([, trip]) => trip ?? []);
    const tripsById = new Map([...unlistedTrips, ...getListedTrips()].map((trip) => [trip.id, trip]));
    const trips = [...tripsById.values()].map((trip) => applyEntriesToTrip(trip, outbox.entries.getState()));
    store.setState((previousTrips) => replaceEqualDeep(previousTrips, trips), true);
  }

  queryCache.subscribe(TRIPS_KEY, updateStore);
  outbox.entries.subscribe(updateStore);

  async function replaceCachedTrip(tripId: string, trip: Trip | null): Promise<void> {
    client.setQueriesData<PagedData<Trip>>({ queryKey: LIST_KEY }, (data) =>
      replacePagedItem(data, tripId, trip),
    );
    client.setQueriesData({ queryKey: [...DETAIL_KEY, tripId] }, trip);
    if (trip?.status === 'in_progress') {
      // A trip that only Upcoming holds would leave the cache if that list refreshed and Today did not.
      client.setQueryData<PagedData<Trip>>([...LIST_KEY, 'today'], (data) => prependPagedItem(data, trip));
    }
    await queryCache.save();
  }

  async function fetchTrip(tripId: string, signal?: AbortSignal): Promise<Trip | null> {
    await outbox.drain();
    return api.get(`/trips/${tripId}`, tripSchema, { signal }).catch(ignoreNotFound);
  }

  function hasTripInProgress(): boolean {
    return store.getState().some((trip) => trip.status === 'in_progress');
  }

  function requireTrip(tripId: string): Trip {
    const trip = store.getState().find(({ id }) => id === tripId);
    if (!trip) throw createRuleError('not_found');
    return trip;
  }

  async function handleRejection(entry: TripCodeEntry, { code, message, trip }: Rejection): Promise<void> {
    const isUnassigned = code === 'not_found';
    if (trip || isUnassigned) await replaceCachedTrip(entry.tripId, trip ?? null);

    const isAlreadyShown = !entry.isCorrect && (code === 'wrong_code' || code === 'trip_locked');
    if (isAlreadyShown) return;
    await notices.addNotice({
      id: entry.tripId,
      title: `The code for ${entry.passengerName}'s trip was not accepted`,
      message: isUnassigned ? 'The office took this trip off your list.' : message,
    });
  }

  return {
    store,
    getListOptions: (scope) =>
      createPagedQueryOptions([...LIST_KEY, scope], async (cursor, signal) => {
        await outbox.drain();
        return api.get('/trips', tripPageSchema, {
          params: { scope, cursor, limit: PAGE_SIZES[scope] },
          signal,
        });
      }),
    getDetailOptions: (tripId) => ({
      ...UNLISTED_RECORD_OPTIONS,
      queryKey: [...DETAIL_KEY, tripId],
      queryFn: ({ signal }) => fetchTrip(tripId, signal),
    }),
    fetchTrip,
    isTripListed: (tripId) => getListedTrips().some(({ id }) => id === tripId),
    hasTripInProgress,
    async submitCode(tripId, action, code) {
      const isCorrect = isCorrectCode(requireTrip(tripId), action, code);
      await outbox.enqueue(() => {
        const session = requireSession();
        const trip = requireTrip(tripId);
        const activity = { dutyState: getDutyState(session), hasTripInProgress: hasTripInProgress() };
        assertValid(validateTripAction(trip, action, activity));
        return {
          type: 'trip_code',
          id: adapters.createUuid(),
          sessionId: session.id,
          occurredAt: clock.getTimestamp(),
          tripId,
          passengerName: trip.passengerName,
          action,
          code,
          isCorrect,
          codeAttempts: isCorrect ? trip.codeAttempts : trip.codeAttempts + 1,
        };
      });
      return isCorrect;
    },
    async sendEntry(entry) {
      const { id: codeAttemptId, tripId, action, code, sessionId, occurredAt } = entry;
      try {
        const request = { code, codeAttemptId, sessionId, occurredAt };
        await replaceCachedTrip(tripId, await api.post(`/trips/${tripId}/${action}`, tripSchema, request));
      } catch (error) {
        const rejection = getRejection(error);
        if (!rejection) throw error;
        await handleRejection(entry, rejection);
      }
    },
  };
}
