import { api } from './client';
import { everyPage } from './everyPage';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import { ROSTER_REFRESH_MS } from './schedule';
import type { Body, ItemOf, Reply } from './types';

const QUEUE = '/facilities/{facilityId}/sessions/{sessionId}/waitlist';

export type Place = ItemOf<'/me/waitlist'>;
export type Queue = Reply<typeof QUEUE>;

/** All of them, soonest class first. */
export const usePlaces = (): Query<Place[]> =>
  useApiQuery(['waitlist'], () => everyPage((query) => api.GET('/me/waitlist', { params: { query } })));

export const useJoinWaitlist = (): Write<Body<'/waitlist'>, Reply<'/waitlist', 'post'>> =>
  useApiMutation((body) => api.POST('/waitlist', { body }));

export const useLeaveWaitlist = (placeId: string): Write =>
  useApiMutation(() => api.DELETE('/waitlist/{placeId}', { params: { path: { placeId } } }));

export const useQueue = (facilityId: string, sessionId: string): Query<Queue> =>
  useApiQuery(
    ['queue', facilityId, sessionId],
    () => api.GET(QUEUE, { params: { path: { facilityId, sessionId } } }),
    { refetchInterval: ROSTER_REFRESH_MS },
  );
