import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import type { DaySlots, PassSlotFilter } from './slots';
import type { Body, ItemOf, Reply } from './types';

const CARRY_OVERS = '/facilities/{facilityId}/carry-overs';
const PASS = '/facilities/{facilityId}/memberships/{membershipId}';
const HISTORY = `${PASS}/history` as const;
const SLOTS = `${PASS}/slots` as const;
const QUOTE = `${PASS}/refund-quote` as const;
const REFUNDS = `${PASS}/refunds` as const;
const FREEZES = `${PASS}/freezes` as const;
const FREEZE_END = `${FREEZES}/{freezeId}/end` as const;
const ADJUSTMENTS = `${PASS}/adjustments` as const;
const TRANSFER = `${PASS}/transfer` as const;
const CHANGE = `${PASS}/change` as const;
const VOID = `${PASS}/void` as const;

export type DeskPass = Reply<typeof PASS>;
export type RefundQuote = Reply<typeof QUOTE>;
export type RefundResult = Reply<typeof REFUNDS, 'post'>;
export type ChangeResult = Reply<typeof CHANGE, 'post'>;

function usePassParams(membershipId: string): { path: { facilityId: string; membershipId: string } } {
  return { path: { facilityId: useFacility().facilityId, membershipId } };
}

export function useDeskPass(membershipId: string): Query<DeskPass> {
  const params = usePassParams(membershipId);
  return useApiQuery(['deskPass', params], () => api.GET(PASS, { params }));
}

export function useDeskPassHistory(membershipId: string): PagedQuery<ItemOf<typeof HISTORY>> {
  const { path } = usePassParams(membershipId);
  return usePagedQuery(['deskPassHistory', path], (cursor) =>
    api.GET(HISTORY, { params: { path, query: { cursor } } }),
  );
}

export function useDeskPassSlots(membershipId: string, filter: PassSlotFilter): PagedQuery<DaySlots> {
  const { path } = usePassParams(membershipId);
  return usePagedQuery(['deskPassSlots', path, filter], (cursor) =>
    api.GET(SLOTS, { params: { path, query: { ...filter, cursor } } }),
  );
}

/** Never kept once its screen closes, since a form starts from these amounts. */
export function useRefundQuote(membershipId: string): Query<RefundQuote> {
  const params = usePassParams(membershipId);
  return useApiQuery(['refundQuote', params], () => api.GET(QUOTE, { params }), { gcTime: 0 });
}

export function useCarryOver(): Write<Body<typeof CARRY_OVERS>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(CARRY_OVERS, { params: { path: { facilityId } }, body }));
}

export function useRefundPass(membershipId: string): Write<Body<typeof REFUNDS>, RefundResult> {
  const params = usePassParams(membershipId);
  return useApiMutation((body) => api.POST(REFUNDS, { params, body }));
}

export function useFreezePass(membershipId: string): Write<Body<typeof FREEZES>> {
  const params = usePassParams(membershipId);
  return useApiMutation((body) => api.POST(FREEZES, { params, body }));
}

export function useEndFreeze(membershipId: string): Write<string> {
  const { path } = usePassParams(membershipId);
  return useApiMutation((freezeId) => api.POST(FREEZE_END, { params: { path: { ...path, freezeId } } }));
}

export function useAdjustPass(membershipId: string): Write<Body<typeof ADJUSTMENTS>> {
  const params = usePassParams(membershipId);
  return useApiMutation((body) => api.POST(ADJUSTMENTS, { params, body }));
}

export function useTransferPass(membershipId: string): Write<Body<typeof TRANSFER>> {
  const params = usePassParams(membershipId);
  return useApiMutation((body) => api.POST(TRANSFER, { params, body }));
}

export function useChangePass(membershipId: string): Write<Body<typeof CHANGE>, ChangeResult> {
  const params = usePassParams(membershipId);
  return useApiMutation((body) => api.POST(CHANGE, { params, body }));
}

export function useVoidCarriedOver(membershipId: string): Write {
  const params = usePassParams(membershipId);
  return useApiMutation(() => api.POST(VOID, { params }));
}
