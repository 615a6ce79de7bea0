import type { Credit } from '@facility/domain/credits';
import { useFacility } from '../session';
import { api } from './client';
import { everyPage } from './everyPage';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf, Reply } from './types';

const SALES = '/facilities/{facilityId}/sales';
const SALE = `${SALES}/{paymentId}` as const;
const VOID = `${SALE}/void` as const;
const CREDIT = `${SALE}/credit` as const;
const RENEWAL = `${SALE}/renewal` as const;
const PAYMENTS = `${SALE}/payments` as const;
const WRITE_OFFS = `${SALE}/write-offs` as const;
const WRITE_OFF = `${WRITE_OFFS}/{writeOffId}` as const;
const PAYMENT = '/facilities/{facilityId}/payments/{paymentId}';
const VOID_PAYMENT = `${PAYMENT}/void` as const;
const BALANCES = '/facilities/{facilityId}/balances';
const OWED = `${BALANCES}/total` as const;
const MEMBER_SALES = '/facilities/{facilityId}/members/{memberId}/sales';

export type Sale = Reply<typeof SALE>;
export type SalePayment = Sale['payments'][number];
export type NewSale = Body<typeof SALES>;
type SaleCorrection = Body<typeof SALE, 'patch'>;
export type DeskMethod = NewSale['method'];

function useSaleParams(paymentId: string): { path: { facilityId: string; paymentId: string } } {
  return { path: { facilityId: useFacility().facilityId, paymentId } };
}

/** The id of a later payment or a refund finds its sale. */
export function useSale(paymentId: string): Query<Sale> {
  const params = useSaleParams(paymentId);
  return useApiQuery(['sale', params], () => api.GET(SALE, { params }));
}

export function useMemberSales(memberId: string): Query<ItemOf<typeof MEMBER_SALES>[]> {
  const path = { facilityId: useFacility().facilityId, memberId };
  return useApiQuery(['memberSales', path], () =>
    everyPage((query) => api.GET(MEMBER_SALES, { params: { path, query } })),
  );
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

export function useCreditSale(paymentId: string): Write<Credit[]> {
  const params = useSaleParams(paymentId);
  return useApiMutation((credits) => api.PUT(CREDIT, { params, body: { credits } }));
}

/** Null lets the member's earlier passes decide. */
export function useStateRenewal(paymentId: string): Write<boolean | null> {
  const params = useSaleParams(paymentId);
  return useApiMutation((renewal) => api.PUT(RENEWAL, { params, body: { renewal } }));
}

export function useTakePayment(saleId: string): Write<Body<typeof PAYMENTS>> {
  const params = useSaleParams(saleId);
  return useApiMutation((body) => api.POST(PAYMENTS, { params, body }));
}

export function useCorrectPayment(paymentId: string): Write<Body<typeof PAYMENT, 'patch'>> {
  const params = useSaleParams(paymentId);
  return useApiMutation((body) => api.PATCH(PAYMENT, { params, body }));
}

export function useVoidPayment(paymentId: string): Write<Body<typeof VOID_PAYMENT>> {
  const params = useSaleParams(paymentId);
  return useApiMutation((body) => api.POST(VOID_PAYMENT, { params, body }));
}

export function useWriteOff(saleId: string): Write<Body<typeof WRITE_OFFS>> {
  const params = useSaleParams(saleId);
  return useApiMutation((body) => api.POST(WRITE_OFFS, { params, body }));
}

export function useUndoWriteOff(saleId: string): Write<string> {
  const { path } = useSaleParams(saleId);
  return useApiMutation((writeOffId) => api.DELETE(WRITE_OFF, { params: { path: { ...path, writeOffId } } }));
}

export function useBalances(): PagedQuery<ItemOf<typeof BALANCES>> {
  const path = { facilityId: useFacility().facilityId };
  return usePagedQuery(['balances', path], (cursor) =>
    api.GET(BALANCES, { params: { path, query: { cursor } } }),
  );
}

export function useOwedInAll(): Query<Reply<typeof OWED>> {
  const path = { facilityId: useFacility().facilityId };
  return useApiQuery(['owedInAll', path], () => api.GET(OWED, { params: { path } }));
}
