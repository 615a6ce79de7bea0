import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useIsGuest } from '../session';
import { dataOf, type Call } from './client';
import { isOffline } from './errors';
import { moveOn, useFollowUp } from './followUp';
import { queryClient } from './queryClient';

export type Query<Data> = UseQueryResult<Data>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
export type Write<Input = void, Output = unknown> = UseMutationResult<Output, Error, Input>;

/** True outside any screen too, which the navigation library's own hook does not allow. */
export function useIsInSight(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

interface SharedOptions {
  enabled?: boolean;
  /** Keeps the last result on screen while the next loads: for a search, never for money. */
  keepPrevious?: boolean;
}

interface PagedOptions extends SharedOptions {
  refetchInterval?: number;
}

type QueryOptions<Data, Selected> = SharedOptions &
  Omit<UseQueryOptions<Data, Error, Selected>, 'queryKey' | 'queryFn' | 'enabled'>;

/** A read. It rests while its screen is covered, and refetches when the screen comes back into sight. */
export function useApiQuery<Data, Selected = Data>(
  queryKey: QueryKey,
  call: () => Call<Data>,
  { keepPrevious, ...options }: QueryOptions<Data, Selected> = {},
): Query<Selected> {
  return useQuery({
    queryKey,
    queryFn: () => dataOf(call()),
    subscribed: useIsInSight(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

/** A read of the user's own, for a screen that guests open too. A guest has no data, and asks for none. */
export const useOwnQuery = <Data>(queryKey: QueryKey, call: () => Call<Data>): Query<Data> =>
  useApiQuery(queryKey, call, { enabled: !useIsGuest() });

/** An answer that comes in pages. Its `data` is what `join` makes of those loaded so far. */
export function useJoinedPages<Page extends { nextCursor: string | null }, Joined>(
  queryKey: QueryKey,
  call: (cursor: string | undefined) => Call<Page>,
  join: (loaded: { pages: Page[] }) => Joined,
  { keepPrevious, ...options }: PagedOptions = {},
): UseInfiniteQueryResult<Joined> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => dataOf(call(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: join,
    subscribed: useIsInSight(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

const itemsOf = <Item>({ pages }: { pages: { items: Item[] }[] }): Item[] =>
  pages.flatMap((page) => page.items);

/** A paged list, whose `data` is all the items loaded so far. */
export const usePagedQuery = <Item>(
  queryKey: QueryKey,
  call: (cursor: string | undefined) => Call<{ items: Item[]; nextCursor: string | null }>,
  options?: PagedOptions,
): PagedQuery<Item> => useJoinedPages(queryKey, call, itemsOf<Item>, options);

interface WriteOptions<Input, Output> {
  /** The keys to refetch. By default all, since one sale moves members, pay and the dashboard alike. */
  invalidates?: QueryKey[];
  /** The user did not ask for it, as with marking something read, and is told nothing of it. */
  unprompted?: boolean;
  onSuccess?: (output: Output, input: Input) => unknown;
}

/** A write. A refusal refetches too: it often means that what is on screen is out of date. */
export function useApiMutation<Input = void, Output = unknown>(
  call: (input: Input) => Call<Output>,
  { invalidates = [[]], unprompted, onSuccess }: WriteOptions<Input, Output> = {},
): Write<Input, Output> {
  const followUp = useFollowUp();
  return useMutation({
    mutationFn: (input: Input) => dataOf(call(input)),
    onSuccess,
    onSettled: (_output, error) => {
      if (!unprompted) {
        if (error) followUp(error);
        else moveOn();
      }
      if (isOffline(error)) return;
      for (const queryKey of invalidates) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

const watchOnline = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export const useIsOnline = (): boolean => useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
