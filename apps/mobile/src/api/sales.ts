import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf, Reply } from './types';

const SALES = '/facilities/{facilityId}/sales';
const SALE = `${SALES}/{paymentId}` as const;
const VOID = `${SALE}/void` as const;
const CREDIT = `${SALE}/credit` as const;
const MEMBER_SALES = '/facilities/{facilityId}/members/{memberId}/sales';

export type Sale = Reply<typeof SALE>;
export type NewSale = Body<typeof SALES>;
export type SaleCorrection = Body<typeof SALE, 'patch'>;
export type DeskMethod = NewSale['method'];

function useSaleParams(paymentId: string): { path: { facilityId: string; paymentId: string } } {
  return { path: { facilityId: useFacility().facilityId, paymentId } };
}

/** A refund's id finds its sale. */
export function useSale(paymentId: string): Query<Sale> {
  const params = useSaleParams(paymentId);
  return useApiQuery(['sale', params], () => api.GET(SALE, { params }));
}

export function useMemberSales(memberId: string): Query<ItemOf<typeof MEMBER_SALES>[]> {
  const path = { facilityId: useFacility().facilityId, memberId };
  return useApiQuery(['memberSales', path], () => api.GET(MEMBER_SALES, { params: { path } }), {
    select: ({ items }) => items,
  });
}

export function useSellPass(): Write<NewSale, Sale> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(SALES, { params: { path: { facilityId } }, body }));
}

export function useCorrectSale(paymentId: string): Write<SaleCorrection> {
  const params = useSaleParams(paymentId);
  return useApiMutation((body) => api.PATCH(SALE, { params, body }));
}

export function useVoidSale(paymentId: string): Write<Body<typeof VOID>> {
  const params = useSaleParams(paymentId);
  return useApiMutation((body) => api.POST(VOID, { params, body }));
}

export function useCreditSale(paymentId: string): Write<string | null> {
  const params = useSaleParams(paymentId);
  return useApiMutation((instructorId) => api.PUT(CREDIT, { params, body: { instructorId } }));
}
