import type { Month } from '@facility/domain/calendar';
import type { ReviewKind } from '@facility/domain/settlement/review';
import type { IncomeGroup } from '@facility/domain/settlement/settle';
import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf, Reply } from './types';

const MONTH = '/facilities/{facilityId}/settlement/{month}';
const CHART = `${MONTH}/chart`;
const INCOME = `${MONTH}/income`;
const EXPENSES = `${MONTH}/expenses`;
const EXPENSE = `${EXPENSES}/{expenseId}`;
const REVIEW = `${MONTH}/review`;

export type MonthOverview = Reply<typeof MONTH>;
export type PayrollEntry = MonthOverview['instructors'][number];
export type MonthPayment = ItemOf<typeof INCOME>;
export type Expense = ItemOf<typeof EXPENSES>;
export type ExpenseInput = Body<typeof EXPENSES>;
export type FindingGroup = Reply<typeof REVIEW>['groups'][number];
export type Finding = FindingGroup['items'][number];

const useMonthPath = (month: Month) => ({ facilityId: useFacility().facilityId, month });

export function useMonthOverview(month: Month): Query<MonthOverview> {
  const path = useMonthPath(month);
  return useApiQuery(['settlement', path], () => api.GET(MONTH, { params: { path } }));
}

/** The twelve months that end with this one. */
export function useYearChart(month: Month): Query<Reply<typeof CHART>> {
  const path = useMonthPath(month);
  return useApiQuery(['settlementChart', path], () => api.GET(CHART, { params: { path } }));
}

export function useMonthPayments(month: Month, group: IncomeGroup, enabled = true): PagedQuery<MonthPayment> {
  const path = useMonthPath(month);
  return usePagedQuery(
    ['income', path, group],
    (cursor) => api.GET(INCOME, { params: { path, query: { group, cursor } } }),
    { enabled },
  );
}

export function useExpenses(month: Month): Query<Expense[]> {
  const path = useMonthPath(month);
  return useApiQuery(['expenses', path], () => api.GET(EXPENSES, { params: { path } }), {
    select: ({ items }) => items,
  });
}

/** Adds an expense, or changes the one named. */
export function useSaveExpense(month: Month, expenseId?: string): Write<ExpenseInput> {
  const path = useMonthPath(month);
  return useApiMutation((body) =>
    expenseId
      ? api.PUT(EXPENSE, { params: { path: { ...path, expenseId } }, body })
      : api.POST(EXPENSES, { params: { path }, body }),
  );
}

export function useRemoveExpense(month: Month): Write<string> {
  const path = useMonthPath(month);
  return useApiMutation((expenseId) => api.DELETE(EXPENSE, { params: { path: { ...path, expenseId } } }));
}

/** Answers with the month's whole list. */
export function useCopyExpenses(month: Month): Write<void, { items: Expense[] }> {
  const path = useMonthPath(month);
  return useApiMutation(() => api.POST(`${EXPENSES}/copy`, { params: { path } }));
}

export function useMonthReview(month: Month): Query<Reply<typeof REVIEW>> {
  const path = useMonthPath(month);
  return useApiQuery(['monthReview', path], () => api.GET(REVIEW, { params: { path } }));
}

export function useFindings(month: Month, kind: ReviewKind): PagedQuery<Finding> {
  const path = useMonthPath(month);
  return usePagedQuery(['findings', path, kind], (cursor) =>
    api.GET(`${REVIEW}/items`, { params: { path, query: { kind, cursor } } }),
  );
}

/** Takes the fingerprint of the draft on screen. */
export function useLockMonth(month: Month): Write<string> {
  const path = useMonthPath(month);
  return useApiMutation((fingerprint) =>
    api.POST(`${MONTH}/lock`, { params: { path }, body: { fingerprint } }),
  );
}
