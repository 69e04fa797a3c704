import { MAX_PAGE_SIZE } from '@amberlane/contracts';
import type { AdminTrip, RecentBookings } from '@amberlane/contracts/admin';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchJson } from '../services/apiClient';
import { type ListQuery, useList } from './useList';

const SEARCH_DEBOUNCE_MS = 150;

export function useTrips(date: string, driverId?: string): ListQuery<AdminTrip> {
  return useList('/trips', { params: { date, driverId, limit: MAX_PAGE_SIZE } });
}

export function useTrip(tripId: string): UseQueryResult<AdminTrip> {
  return useQuery({
    queryKey: ['trips', tripId],
    queryFn: () => fetchJson<AdminTrip>(`/trips/${encodeURIComponent(tripId)}`),
  });
}

export function useOverlappingTrips(driverId: string, scheduledAt: string): ListQuery<AdminTrip> {
  return useList('/trips/overlaps', { params: { driverId, scheduledAt }, enabled: driverId !== '' });
}

/** Suggestions are optional, so a failed request yields none. */
export function useRecentBookings(input: string): RecentBookings {
  const [search, setSearch] = useState(input);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(input), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [input]);

  const { data } = useQuery({
    queryKey: ['recentBookings', search],
    queryFn: () => fetchJson<RecentBookings>('/trips/recent', { search }),
    placeholderData: keepPreviousData,
  });
  return data ?? { trips: [], stops: [] };
}
