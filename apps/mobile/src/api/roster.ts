import { useFacility } from '../session';
import type { SlotChoice } from './bookings';
import { api } from './client';
import { useApiMutation, type Write } from './hooks';
import type { Body, Reply } from './types';

const SESSION = '/facilities/{facilityId}/sessions/{sessionId}';
const WALK_INS = `${SESSION}/walk-ins` as const;
const ATTENDANCE = `${SESSION}/attendance` as const;

export type WalkIn = Body<typeof WALK_INS>;
export type SeatedWalkIn = Reply<typeof WALK_INS, 'post'>;

export function useSeatWalkIn(sessionId: string): Write<WalkIn, SeatedWalkIn> {
  const path = { facilityId: useFacility().facilityId, sessionId };
  return useApiMutation((body) => api.POST(WALK_INS, { params: { path }, body }));
}

export function useMarkAllAttended(sessionId: string): Write<string[], Reply<typeof ATTENDANCE, 'post'>> {
  const path = { facilityId: useFacility().facilityId, sessionId };
  return useApiMutation((bookingIds) => api.POST(ATTENDANCE, { params: { path }, body: { bookingIds } }));
}

export function useMoveBooking(): Write<{ sessionId: string; bookingId: string; slot: SlotChoice }> {
  const { facilityId } = useFacility();
  return useApiMutation(({ slot, ...seat }) =>
    api.POST(`${SESSION}/roster/{bookingId}/move`, {
      params: { path: { facilityId, ...seat } },
      body: { slot },
    }),
  );
}

export function useBookOnPass(): Write<{ memberId: string; membershipId: string; sessionId: string }> {
  const { facilityId } = useFacility();
  return useApiMutation(({ sessionId, ...body }) =>
    api.POST(`${SESSION}/roster`, { params: { path: { facilityId, sessionId } }, body }),
  );
}
