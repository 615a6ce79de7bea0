import { api } from './client';
import { everyPage } from './everyPage';
import { useApiQuery, useOwnQuery, usePagedQuery, type PagedQuery, type Query } from './hooks';
import { KEPT, startingFromKept } from './offlineCopy';
import type { ItemOf } from './types';

const HISTORY = '/me/memberships/{membershipId}/history';

export type Membership = ItemOf<'/me/memberships'>;
export type HistoryEntry = ItemOf<typeof HISTORY>;
export type Benefits = ItemOf<'/me/benefits'>;
export type OwnCoupon = Benefits['coupons'][number];

const LIST = [KEPT, 'memberships'];

/** All of them, current ones first. */
export const useMemberships = (): Query<Membership[]> =>
  useOwnQuery(LIST, () => everyPage((query) => api.GET('/me/memberships', { params: { query } })));

export const useMembership = (membershipId: string): Query<Membership> =>
  useApiQuery(
    ['membership', membershipId],
    () => api.GET('/me/memberships/{membershipId}', { params: { path: { membershipId } } }),
    startingFromKept<Membership>(LIST, membershipId),
  );

export const useMembershipHistory = (membershipId: string): PagedQuery<HistoryEntry> =>
  usePagedQuery([KEPT, 'history', membershipId], (cursor) =>
    api.GET(HISTORY, { params: { path: { membershipId }, query: { cursor } } }),
  );

export const useBenefits = (): Query<Benefits[]> =>
  useApiQuery([KEPT, 'benefits'], () => everyPage((query) => api.GET('/me/benefits', { params: { query } })));
