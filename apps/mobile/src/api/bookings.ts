import { api } from './client';
import { everyPage } from './everyPage';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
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

/** All of them, soonest first. */
export const useUpcomingBookings = (): Query<Booking[]> =>
  useApiQuery([...LISTS, 'upcoming'], () =>
    everyPage((page) => api.GET('/me/bookings', { params: { query: { when: 'upcoming', ...page } } })),
  );

export const usePastBookings = (): PagedQuery<Booking> =>
  usePagedQuery([...LISTS, 'past'], (cursor) =>
    api.GET('/me/bookings', { params: { query: { when: 'past', cursor } } }),
  );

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
