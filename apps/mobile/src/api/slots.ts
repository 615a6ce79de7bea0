import type { Day } from '@facility/domain/calendar';
import { api } from './client';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from './hooks';
import type { ItemOf, Reply } from './types';

const SLOTS = '/facilities/{facilityId}/slots';
const SLOT_DAYS = '/facilities/{facilityId}/slot-days';
const PASS_SLOTS = '/me/memberships/{membershipId}/slots';

export type DaySlots = ItemOf<typeof PASS_SLOTS>;
export type PublicDaySlots = Reply<typeof SLOTS>;

/** With no day, the facility's today. */
export const useDaySlots = (
  facilityId: string,
  query: { day?: Day; instructorId?: string },
): Query<PublicDaySlots> =>
  useApiQuery(['slots', facilityId, query], () =>
    api.GET(SLOTS, { params: { path: { facilityId }, query } }),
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

export const usePassSlots = (membershipId: string): PagedQuery<DaySlots> =>
  usePagedQuery(['passSlots', membershipId], (cursor) =>
    api.GET(PASS_SLOTS, { params: { path: { membershipId }, query: { cursor } } }),
  );
