import type { Salon } from '@amberlane/contracts';
import type { DispatcherAccount } from '@amberlane/contracts/admin';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { fetchJson } from '../services/apiClient';
import { authStore } from '../services/authStore';

export const AccountContext = createContext<DispatcherAccount | null>(null);

export function useIsSignedIn(): boolean {
  return useStore(authStore, ({ token }) => token !== null);
}

export function useAccountQuery(): UseQueryResult<DispatcherAccount> {
  return useQuery({
    queryKey: ['account'],
    queryFn: () => fetchJson<DispatcherAccount>('/account'),
    staleTime: 'static',
  });
}

export function useAccount(): DispatcherAccount {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

export function useSalon(): Salon {
  return useAccount().salon;
}
