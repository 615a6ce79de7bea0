import { api } from './client';
import { useApiMutation, usePagedQuery, type PagedQuery, type Write } from './hooks';
import { queryClient } from './queryClient';
import type { ItemOf } from './types';

export type MemberAlert = ItemOf<'/me/alerts'>;

const ALERTS = ['alerts'];

export const useAlerts = (options?: { refetchInterval: number }): PagedQuery<MemberAlert> =>
  usePagedQuery(ALERTS, (cursor) => api.GET('/me/alerts', { params: { query: { cursor } } }), options);

/** What a facility did can show anywhere: in a booking, a pass's balance, its history or a list of slots. */
export const refreshAfterAlert = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== ALERTS[0] });

/** Takes the newest alert that was seen. */
export const useMarkAlertsRead = (): Write<string> =>
  useApiMutation((throughId) => api.POST('/me/alerts/read', { body: { throughId } }), {
    invalidates: [ALERTS],
    unprompted: true,
  });
