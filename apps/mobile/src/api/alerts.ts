import { api } from './client';
import { useApiMutation, usePagedQuery, type PagedQuery, type Write } from './hooks';
import type { ItemOf } from './types';

export type MemberAlert = ItemOf<'/me/alerts'>;

const ALERTS = ['alerts'];

export const useAlerts = (): PagedQuery<MemberAlert> =>
  usePagedQuery(ALERTS, (cursor) => api.GET('/me/alerts', { params: { query: { cursor } } }));

/** Takes the newest alert that was seen. */
export const useMarkAlertsRead = (): Write<string> =>
  useApiMutation((throughId) => api.POST('/me/alerts/read', { body: { throughId } }), {
    invalidates: [ALERTS],
    unprompted: true,
  });
