import type { Driver, MonthlyStats, Profile, Salon } from '@amberlane/contracts';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/ServicesContext';
import type { Identity } from '../services/profile';
import { type Resource, toResource } from './resource';

function useIdentity(): Identity {
  const { profile } = useAccount();
  // Disabled, so that mounting a list row does not start a request.
  return useQuery({ ...profile.queryOptions, enabled: false }).data ?? profile.getIdentity();
}

export function useDriver(): Driver {
  return useIdentity().driver;
}

export function useSalon(): Salon {
  return useIdentity().salon;
}

export function useProfile(): Resource<Profile> {
  const query = useQuery(useAccount().profile.queryOptions);
  return toResource(query, query.data);
}

export function useMonthlyStats(month: string): Resource<MonthlyStats> {
  const query = useQuery(useAccount().profile.getStatsOptions(month));
  return toResource(query, query.data);
}
