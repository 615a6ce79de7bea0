import { useFacility } from '../session';
import { api } from './client';
import { usePagedQuery, type PagedQuery } from './hooks';
import { KEPT } from './offlineCopy';
import type { ItemOf } from './types';

const OWN_PASS = '/me/memberships/{membershipId}/activity';
const DESK_PASS = '/facilities/{facilityId}/memberships/{membershipId}/activity';
const MEMBER = '/facilities/{facilityId}/members/{memberId}/activity';
const CANCELLED_ROSTER = '/facilities/{facilityId}/sessions/{sessionId}/cancelled-roster';

export type ActivityEntry = ItemOf<typeof MEMBER>;
export type LostSeat = ItemOf<typeof CANCELLED_ROSTER>;

/** The timeline shares its page with the member's passes and details. */
const TIMELINE_PAGE = 8;

export const useOwnPassActivity = (membershipId: string): PagedQuery<ActivityEntry> =>
  usePagedQuery([KEPT, 'activity', membershipId], (cursor) =>
    api.GET(OWN_PASS, { params: { path: { membershipId }, query: { cursor } } }),
  );

export function useDeskPassActivity(membershipId: string): PagedQuery<ActivityEntry> {
  const path = { facilityId: useFacility().facilityId, membershipId };
  return usePagedQuery(['deskPassActivity', path], (cursor) =>
    api.GET(DESK_PASS, { params: { path, query: { cursor } } }),
  );
}

export function useMemberActivity(memberId: string): PagedQuery<ActivityEntry> {
  const path = { facilityId: useFacility().facilityId, memberId };
  return usePagedQuery(['memberActivity', path], (cursor) =>
    api.GET(MEMBER, { params: { path, query: { cursor, limit: cursor ? undefined : TIMELINE_PAGE } } }),
  );
}

export function useCancelledRoster(sessionId: string): PagedQuery<LostSeat> {
  const path = { facilityId: useFacility().facilityId, sessionId };
  return usePagedQuery(
    ['cancelledRoster', path],
    (cursor) => api.GET(CANCELLED_ROSTER, { params: { path, query: { cursor } } }),
    // Its messages go out after the cancellation is answered.
    { refetchInterval: 10_000 },
  );
}
