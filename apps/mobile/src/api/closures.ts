import type { Day } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import { useFacility } from '../session';
import { api, dataOf } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { Body, Reply } from './types';

const CLOSURES = '/facilities/{facilityId}/closures';
const PREVIEW = '/facilities/{facilityId}/closures/preview';

const PROGRESS_REFRESH_MS = 1000;

export type Closure = Reply<typeof CLOSURES>['items'][number];
export type NewClosure = Body<typeof CLOSURES>;
export type ClosurePreview = Reply<typeof PREVIEW>;

export const isUnderWay = ({ state }: Closure): boolean => state === 'cancelling' || state === 'running';

export function useClosures(): Query<Reply<typeof CLOSURES>> {
  const { facilityId } = useFacility();
  return useApiQuery(
    ['closures', facilityId],
    () => api.GET(CLOSURES, { params: { path: { facilityId } } }),
    {
      refetchInterval: (query) => (query.state.data?.items.some(isUnderWay) ? PROGRESS_REFRESH_MS : false),
    },
  );
}

export const previewClosure = (facilityId: string, query: DayRange): Promise<ClosurePreview> =>
  dataOf(api.GET(PREVIEW, { params: { path: { facilityId }, query } }));

export function useCloseDays(): Write<NewClosure, Reply<typeof CLOSURES, 'post'>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(CLOSURES, { params: { path: { facilityId } }, body }));
}

export function useReopenDays(closureId: string): Write<{ day: Day }> {
  const path = { facilityId: useFacility().facilityId, closureId };
  return useApiMutation((body) => api.POST(`${CLOSURES}/{closureId}/reopen`, { params: { path }, body }));
}
