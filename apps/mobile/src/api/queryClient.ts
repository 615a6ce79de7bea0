import { QueryClient } from '@tanstack/react-query';
import { useShown } from '../locales/shown';
import { onSignOut } from '../session/store';

// With `networkMode: 'always'` a request fails at once offline. The default would pause it and replay it later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always', retry: false },
  },
});

onSignOut(() => queryClient.clear());

// The server words its answers for the reader.
useShown.subscribe(() => void queryClient.invalidateQueries());
