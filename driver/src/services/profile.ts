import {
  type LoginResponse,
  type MonthlyStats,
  monthlyStatsSchema,
  type Profile,
  profileSchema,
} from '@amberlane/contracts';
import type { QueryObserverOptions } from '@tanstack/react-query';
import type { AccountContext } from './accountContext';

export const PROFILE_KEY = 'profile';
export const STATS_KEY = 'stats';

/** What sign-in returned about the driver and the salon. */
export type Identity = Omit<LoginResponse, 'token'>;

export interface ProfileService {
  queryOptions: QueryObserverOptions<Profile>;
  getStatsOptions(month: string): QueryObserverOptions<MonthlyStats>;
  /** Never waits: until the profile is cached, it returns the identity from sign-in. */
  getIdentity(): Identity;
}

export function createProfileService(
  { api, queryCache }: AccountContext,
  identity: Identity,
): ProfileService {
  return {
    queryOptions: {
      queryKey: [PROFILE_KEY],
      queryFn: ({ signal }) => api.get('/profile', profileSchema, { signal }),
    },
    getStatsOptions: (month) => ({
      queryKey: [STATS_KEY, month],
      queryFn: ({ signal }) => api.get('/stats', monthlyStatsSchema, { params: { month }, signal }),
    }),
    getIdentity: () => queryCache.client.getQueryData<Profile>([PROFILE_KEY]) ?? identity,
  };
}
