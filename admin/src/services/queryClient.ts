import { QueryClient } from '@tanstack/react-query';

// In the default network mode, a request made offline would wait instead of showing an error.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
