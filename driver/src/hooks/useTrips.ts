import {
  getTodayWindow,
  isTripInScope,
  MINUTE_MS,
  type TodayWindow,
  type Trip,
  type TripAction,
  type TripScope,
} from '@amberlane/contracts';
import { useInfiniteQuery, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../context/ServicesContext';
import { type PagedResource, type Resource, toPagedResource, toResource } from './resource';
import { useClockValue } from './useClock';
import { useSalon } from './useProfile';

export interface CodeSubmission {
  tripId: string;
  action: TripAction;
  code: string;
}

/** Completed trips sort newest first; other lists sort by pickup time, after the trip in progress. */
function getSortKey(trip: Trip, scope: TripScope): number {
  if (scope === 'completed') return -Date.parse(trip.finishedAt ?? trip.scheduledAt);
  return trip.status === 'in_progress' ? 0 : Date.parse(trip.scheduledAt);
}

function selectTrips(trips: Trip[], scope: TripScope, today: TodayWindow): Trip[] {
  return trips
    .filter((trip) => isTripInScope(trip, scope, today))
    .sort((first, second) => getSortKey(first, scope) - getSortKey(second, scope));
}

/** The scope is applied to all cached trips, so a trip also moves between lists while offline. */
export function useTrips(scope: TripScope): PagedResource<Trip> {
  const { clock, trips } = useAccount();
  const { timeZone } = useSalon();
  const selectCurrentTrips = (cachedTrips: Trip[]): Trip[] =>
    selectTrips(cachedTrips, scope, getTodayWindow(clock.getNowMs(), timeZone));

  // Re-renders when the passing of time alone changes the list, as it does at midnight.
  useClockValue(
    () =>
      selectCurrentTrips(trips.store.getState())
        .map(({ id }) => id)
        .join(),
    MINUTE_MS,
  );
  const items = useStore(trips.store, useShallow(selectCurrentTrips));
  return toPagedResource(useInfiniteQuery(trips.getListOptions(scope)), items);
}

/** The data is null when the office has reassigned or deleted the trip. */
export function useTrip(tripId: string): Resource<Trip | null> {
  const { trips } = useAccount();
  const trip = useStore(trips.store, (cachedTrips) => cachedTrips.find(({ id }) => id === tripId));
  const isListed = useStore(trips.store, () => trips.isTripListed(tripId));
  const listQuery = useInfiniteQuery(trips.getListOptions('today'));
  const detailQuery = useQuery({ ...trips.getDetailOptions(tripId), enabled: !isListed });
  return toResource(isListed ? listQuery : detailQuery, trip ?? detailQuery.data);
}

export function useTripInProgress(): Trip | undefined {
  return useStore(useAccount().trips.store, (cachedTrips) =>
    cachedTrips.find(({ status }) => status === 'in_progress'),
  );
}

/** Resolves to whether the code matched, without waiting for the network. */
export function useSubmitCode(): UseMutationResult<boolean, Error, CodeSubmission> {
  const { trips } = useAccount();
  return useMutation({ mutationFn: ({ tripId, action, code }) => trips.submitCode(tripId, action, code) });
}
