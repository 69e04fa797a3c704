import { useAccount } from '../context/ServicesContext';

/** Returns a function that refetches every observed query and resolves when all have settled. */
export function useRefreshAll(): () => Promise<void> {
  const { queryCache } = useAccount();
  return () => queryCache.refresh();
}
