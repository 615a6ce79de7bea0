import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

const LONGEST_WAIT_MS = 10_000;

/** Repeats a read while it throws, resting while offline. Gives undefined if the user signs out first. */
export const askUntilAnswered = <Answer>(
  queryKey: QueryKey,
  queryFn: () => Promise<Answer>,
): Promise<Answer | undefined> =>
  queryClient
    .fetchQuery({
      queryKey,
      queryFn,
      gcTime: 0,
      networkMode: 'online',
      retry: true,
      retryDelay: (failures) => Math.min(LONGEST_WAIT_MS, 1000 + failures * 250),
    })
    .catch(() => undefined);
