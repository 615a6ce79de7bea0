import { QueryClient } from '@tanstack/react-query';
import { onSignOut } from '../session/store';

// With `networkMode: 'always'` a request fails at once offline. The default would pause it and replay it later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always', retry: false },
  },
});

onSignOut(() => queryClient.clear());
