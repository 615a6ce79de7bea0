import type { MemberFilter, MemberSort, SortOrder } from '@facility/domain/passes/memberStatus';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useFacility } from '../session';
import { api } from './client';
import {
  useApiMutation,
  useApiQuery,
  useJoinedPages,
  usePagedQuery,
  type PagedQuery,
  type Query,
  type Write,
} from './hooks';
import type { Body, ItemOf, Reply } from './types';

const MEMBERS = '/facilities/{facilityId}/members';
const MEMBER = '/facilities/{facilityId}/members/{memberId}';
const MERGE = '/facilities/{facilityId}/members/{memberId}/merge';
const PASSES = '/facilities/{facilityId}/members/{memberId}/memberships';
const NAMES = '/facilities/{facilityId}/member-names';

export type Member = Reply<typeof MEMBER>;
export type MemberChanges = Body<typeof MEMBER, 'patch'>;
export type MemberRow = ItemOf<typeof MEMBERS>;
export type MemberName = ItemOf<typeof NAMES>;

type Listing = Reply<typeof MEMBERS>;

const asOneList = ({ pages }: { pages: Listing[] }): Omit<Listing, 'nextCursor'> => ({
  items: pages.flatMap(({ items }) => items),
  total: pages.at(-1)?.total ?? 0,
});

export function useMembers(filter: {
  search: string;
  status?: MemberFilter;
  levelId?: string;
  sort: MemberSort;
  order: SortOrder;
}): UseInfiniteQueryResult<Omit<Listing, 'nextCursor'>> {
  const { facilityId } = useFacility();
  return useJoinedPages(
    ['members', facilityId, filter],
    (cursor) => api.GET(MEMBERS, { params: { path: { facilityId }, query: { ...filter, cursor } } }),
    asOneList,
    { keepPrevious: true },
  );
}

export function useMemberNames(search: string): PagedQuery<MemberName> {
  const { facilityId } = useFacility();
  return usePagedQuery(
    ['memberNames', facilityId, search],
    (cursor) => api.GET(NAMES, { params: { path: { facilityId }, query: { search, cursor } } }),
    { keepPrevious: true },
  );
}

/** With no id it asks nothing. */
export function useMember(memberId = ''): Query<Member> {
  const { facilityId } = useFacility();
  return useApiQuery(
    ['member', facilityId, memberId],
    () => api.GET(MEMBER, { params: { path: { facilityId, memberId } } }),
    // A member can book or cancel on their phone while the desk has them open.
    { refetchInterval: 15_000, enabled: memberId !== '' },
  );
}

export function useMemberPasses(memberId: string, enabled: boolean): PagedQuery<ItemOf<typeof PASSES>> {
  const path = { facilityId: useFacility().facilityId, memberId };
  return usePagedQuery(
    ['memberPasses', path],
    (cursor) => api.GET(PASSES, { params: { path, query: { cursor } } }),
    {
      enabled,
    },
  );
}

export function useAddMember(): Write<Body<typeof MEMBERS>, Member> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(MEMBERS, { params: { path: { facilityId } }, body }));
}

export function useChangeMember(memberId: string): Write<MemberChanges, Member> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.PATCH(MEMBER, { params: { path: { facilityId, memberId } }, body }));
}

export function useMergeMembers(memberId: string): Write<Body<typeof MERGE>, Member> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(MERGE, { params: { path: { facilityId, memberId } }, body }));
}
