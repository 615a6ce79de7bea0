import type { Month } from '@facility/domain/calendar';
import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { StatementKey } from './statements';
import type { Body, ItemOf, Reply } from './types';

const MONTH = '/facilities/{facilityId}/settlement/{month}';
const ADVANCES = `${MONTH}/statements/{instructorId}/advances`;
const TRANSFERS = `${MONTH}/transfers`;
const YEAR = `${MONTH}/year`;
const ACCOUNT = '/facilities/{facilityId}/instructors/{instructorId}/bank-account';

export type AdvanceInput = Body<typeof ADVANCES>;
export type BankAccount = Reply<typeof ACCOUNT>['account'];
export type BankAccountInput = Body<typeof ACCOUNT, 'put'>;
export type Transfer = ItemOf<typeof TRANSFERS>;
export type YearOfPay = Reply<typeof YEAR>;

const useAtFacility = <Key extends object>(key: Key) => ({ facilityId: useFacility().facilityId, ...key });

export function useAddAdvance(key: StatementKey): Write<AdvanceInput> {
  const path = useAtFacility(key);
  return useApiMutation((body) => api.POST(ADVANCES, { params: { path }, body }));
}

export function useRemoveAdvance(key: StatementKey): Write<string> {
  const path = useAtFacility(key);
  return useApiMutation((advanceId) =>
    api.DELETE(`${ADVANCES}/{advanceId}`, { params: { path: { ...path, advanceId } } }),
  );
}

export function useBankAccount(instructorId: string): Query<Reply<typeof ACCOUNT>> {
  const path = useAtFacility({ instructorId });
  return useApiQuery(['bankAccount', path], () => api.GET(ACCOUNT, { params: { path } }));
}

/** Null removes it. */
export function useSetBankAccount(instructorId: string): Write<BankAccountInput | null> {
  const params = { path: useAtFacility({ instructorId }) };
  return useApiMutation((body) =>
    body ? api.PUT(ACCOUNT, { params, body }) : api.DELETE(ACCOUNT, { params }),
  );
}

export function useTransfers(month: Month): Query<Transfer[]> {
  const path = useAtFacility({ month });
  return useApiQuery(['transfers', path], () => api.GET(TRANSFERS, { params: { path } }), {
    select: ({ items }) => items,
  });
}

/** The calendar year that the month is in. */
export function useYearOfPay(month: Month): Query<YearOfPay> {
  const path = useAtFacility({ month });
  return useApiQuery(['yearOfPay', path], () => api.GET(YEAR, { params: { path } }));
}
