import type { Day } from '@facility/domain/calendar';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useApiQuery, useJoinedPages, usePagedQuery, type PagedQuery, type Query } from './hooks';
import type { ItemOf, Reply } from './types';

const SLOTS = '/facilities/{facilityId}/slots';
const SLOT_DAYS = '/facilities/{facilityId}/slot-days';
const PASS_SLOTS = '/me/memberships/{membershipId}/slots';

export type DaySlots = ItemOf<typeof PASS_SLOTS>;
export type PublicDaySlots = Reply<typeof SLOTS>;

export interface SlotFilter {
  instructorId?: string;
  classTypeId?: string;
}

export interface PassSlotFilter extends SlotFilter {
  from?: Day;
  /** The booking that is being changed. */
  bookingId?: string;
}

const asOneDay = ({ pages }: { pages: PublicDaySlots[] }): PublicDaySlots =>
  pages.reduce((earlier, page) => ({
    ...page,
    sessions: [...earlier.sessions, ...page.sessions],
    free: [...earlier.free, ...page.free],
  }));

/** Only a very large facility's day has more than one page. */
export const useDaySlots = (
  facilityId: string,
  query: SlotFilter & { day: Day },
): UseInfiniteQueryResult<PublicDaySlots> =>
  useJoinedPages(
    ['slots', facilityId, query],
    (cursor) => api.GET(SLOTS, { params: { path: { facilityId }, query: { ...query, cursor } } }),
    asOneDay,
  );

export const useSlotDays = (
  facilityId: string,
  query: { from: Day; to: Day; instructorId?: string },
): Query<Reply<typeof SLOT_DAYS>> =>
  useApiQuery(
    ['slotDays', facilityId, query],
    () => api.GET(SLOT_DAYS, { params: { path: { facilityId }, query } }),
    { keepPrevious: true },
  );

export const usePassSlots = (membershipId: string, filter: PassSlotFilter): PagedQuery<DaySlots> =>
  usePagedQuery(['passSlots', membershipId, filter], (cursor) =>
    api.GET(PASS_SLOTS, { params: { path: { membershipId }, query: { ...filter, cursor } } }),
  );
