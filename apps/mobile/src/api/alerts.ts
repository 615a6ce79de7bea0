import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import { queryClient } from './queryClient';
import type { ItemOf, Reply } from './types';

export type MemberAlert = ItemOf<'/me/alerts'>;

export const ALERTS = ['alerts'];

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

const SETTINGS = '/me/message-settings';

export const useMessageSettings = (): Query<Reply<typeof SETTINGS>> =>
  useApiQuery(['messageSettings'], () => api.GET(SETTINGS));

export const useTurnMessages = (): Write<boolean> =>
  useApiMutation((on) => api.PUT(SETTINGS, { body: { on } }), { invalidates: [['messageSettings']] });

const SENT = '/facilities/{facilityId}/messages';
export type SentMessage = ItemOf<typeof SENT>;

export const useSentMessages = (facilityId: string, show: 'all' | 'unreached'): PagedQuery<SentMessage> =>
  usePagedQuery(['sentMessages', facilityId, show], (cursor) =>
    api.GET(SENT, { params: { path: { facilityId }, query: { cursor, show } } }),
  );
