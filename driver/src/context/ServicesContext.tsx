import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import type { Adapters } from '../adapters';
import type { Account } from '../services/account';
import type { Services } from '../services/createServices';

const ServicesContext = createContext<Services | null>(null);
const AccountContext = createContext<Account | null>(null);

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  // Runs the mutations of signed-out screens. Each account brings its own client.
  const [signedOutClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  );
  useEffect(() => void services.start(), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={signedOutClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryCache.client}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider ancestor');
  return account;
}
