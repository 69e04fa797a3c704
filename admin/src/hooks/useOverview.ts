import type { LocationPoint } from '@amberlane/contracts';
import type { TodayOverview } from '@amberlane/contracts/admin';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchJson } from '../services/apiClient';
import { type ListQuery, useList } from './useList';

const OVERVIEW_POLL_INTERVAL_MS = 5000;
const TRACK_POLL_INTERVAL_MS = 10_000;

const overviewOptions = queryOptions({
  queryKey: ['today'],
  queryFn: () => fetchJson<TodayOverview>('/today'),
});

/** Each caller adds a timer, so only the layout calls this. A hidden tab polls too, for the count in its title. */
export function usePolledOverview(): UseQueryResult<TodayOverview> {
  return useQuery({
    ...overviewOptions,
    refetchInterval: OVERVIEW_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

export function useOverview(): UseQueryResult<TodayOverview> {
  return useQuery({ ...overviewOptions, refetchOnMount: false });
}

export function useTrack(sessionId: string | undefined): ListQuery<LocationPoint> {
  return useList(`/sessions/${sessionId}/track`, {
    enabled: sessionId !== undefined,
    refetchInterval: TRACK_POLL_INTERVAL_MS,
  });
}
