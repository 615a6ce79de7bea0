import { api, dataOf, type Call } from './client';
import { everyPage } from './everyPage';
import {
  useApiMutation,
  useApiQuery,
  useOwnQuery,
  usePagedQuery,
  type PagedQuery,
  type Query,
  type Write,
} from './hooks';
import { KEPT, startingFromKept } from './offlineCopy';
import { queryClient } from './queryClient';
import type { Body, ItemOf, Reply } from './types';

export type Booking = ItemOf<'/me/bookings'>;
export type SlotChoice = Body<'/bookings'>['slot'];

const LISTS = [KEPT, 'bookings'];
const keyOf = (bookingId: string): string[] => ['booking', bookingId];
const at = (bookingId: string): { params: { path: { bookingId: string } } } => ({
  params: { path: { bookingId } },
});
const showsAtOnce = { onSuccess: (booking: Booking) => queryClient.setQueryData(keyOf(booking.id), booking) };

const UPCOMING = [...LISTS, 'upcoming'];
const PAST = [...LISTS, 'past'];

const readPast = (cursor?: string): Call<Reply<'/me/bookings'>> =>
  api.GET('/me/bookings', { params: { query: { when: 'past', cursor } } });

/** A booking that has left the upcoming ones is among the past, and the device's copy must have it in one of them. */
function followDepartures(upcoming: Booking[]): void {
  const before = queryClient.getQueryData<Booking[]>(UPCOMING) ?? [];
  if (before.every((known) => upcoming.some(({ id }) => id === known.id))) return;
  void queryClient.prefetchInfiniteQuery({
    queryKey: PAST,
    queryFn: ({ pageParam }) => dataOf(readPast(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Reply<'/me/bookings'>) => page.nextCursor,
  });
}

/** All of them, soonest first. */
export const useUpcomingBookings = (): Query<Booking[]> =>
  useOwnQuery(UPCOMING, async () => {
    const data = await dataOf(
      everyPage((page) => api.GET('/me/bookings', { params: { query: { when: 'upcoming', ...page } } })),
    );
    followDepartures(data);
    return { data };
  });

export const usePastBookings = (): PagedQuery<Booking> => usePagedQuery(PAST, readPast);

export const useBooking = (bookingId: string): Query<Booking> =>
  useApiQuery(
    keyOf(bookingId),
    () => api.GET('/bookings/{bookingId}', at(bookingId)),
    startingFromKept<Booking>(LISTS, bookingId),
  );

export const useBookWithPass = (): Write<Body<'/bookings'>, Reply<'/bookings', 'post'>> =>
  useApiMutation((body) => api.POST('/bookings', { body }));

export const useChangeBooking = (): Write<{ bookingId: string; slot: SlotChoice }, Booking> =>
  useApiMutation(
    ({ bookingId, slot }) => api.POST('/bookings/{bookingId}/change', { ...at(bookingId), body: { slot } }),
    showsAtOnce,
  );

export const useCancelBooking = (bookingId: string): Write<void, Booking> =>
  useApiMutation(() => api.POST('/bookings/{bookingId}/cancel', at(bookingId)), showsAtOnce);

export const useForfeitBooking = (bookingId: string): Write<void, Booking> =>
  useApiMutation(() => api.POST('/bookings/{bookingId}/cannot-come', at(bookingId)), showsAtOnce);

export const useDeclineChange = (bookingId: string): Write<void, Booking> =>
  useApiMutation(() => api.POST('/bookings/{bookingId}/decline', at(bookingId)), showsAtOnce);

export const useRefundTicket = (bookingId: string): Write<void, Booking> =>
  useApiMutation(() => api.POST('/bookings/{bookingId}/refund', at(bookingId)), showsAtOnce);
