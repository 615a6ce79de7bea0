import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { ScheduleOutcome } from './schedule';
import type { Body, ItemOf, Reply } from './types';
import { words } from '../locales/words';

const SETUP = '/facilities/{facilityId}/setup';
const CLOSE = '/facilities/{facilityId}/close';
const DASHBOARD = '/facilities/{facilityId}/dashboard';

export type FacilitySetup = Reply<typeof SETUP>;
export type FacilityChanges = Body<typeof SETUP, 'patch'>;
export type Dashboard = Reply<typeof DASHBOARD>;

/** For what stays on a desk's screen all day, while others sell and book. */
export const WHILE_OPEN = { refetchInterval: 30_000 };

const useParams = (): { path: { facilityId: string } } => ({
  path: { facilityId: useFacility().facilityId },
});

export const useTimeZones = (): Query<{ items: ItemOf<'/time-zones'>[] }> =>
  useApiQuery(['timeZones', words.formats.locale.language], () => api.GET('/time-zones'), {
    staleTime: 'static',
  });

export const useCreateFacility = (): Write<Body<'/facilities'>, FacilitySetup> =>
  useApiMutation((body) => api.POST('/facilities', { body }));

export function useFacilitySetup(enabled = true): Query<FacilitySetup> {
  const params = useParams();
  return useApiQuery(['facilitySetup', params], () => api.GET(SETUP, { params }), { enabled });
}

export function useChangeFacility(): Write<FacilityChanges> {
  const params = useParams();
  return useApiMutation((body) => api.PATCH(SETUP, { params, body }));
}

export function useAddPhoto(): Write<string> {
  const params = useParams();
  return useApiMutation((base64) =>
    api.POST('/facilities/{facilityId}/photos', { params, body: { base64 } }),
  );
}

export function useRemovePhoto(): Write<string> {
  const { path } = useParams();
  return useApiMutation((photoId) =>
    api.DELETE('/facilities/{facilityId}/photos/{photoId}', { params: { path: { ...path, photoId } } }),
  );
}

export function useHandOver(): Write<string> {
  const params = useParams();
  return useApiMutation((managerId) =>
    api.POST('/facilities/{facilityId}/hand-over', { params, body: { managerId } }),
  );
}

export function useWithdrawHandOver(): Write {
  const params = useParams();
  return useApiMutation(() => api.DELETE('/facilities/{facilityId}/hand-over', { params }));
}

export function useClosingPreview(): Query<Reply<typeof CLOSE>> {
  const params = useParams();
  return useApiQuery(['closing', params], () => api.GET(CLOSE, { params }), { gcTime: 0 });
}

export function useCloseFacility(): Write<void, ScheduleOutcome> {
  const params = useParams();
  return useApiMutation(() => api.POST(CLOSE, { params }));
}

export function useReopenFacility(): Write {
  const params = useParams();
  return useApiMutation(() => api.POST('/facilities/{facilityId}/reopen', { params }));
}

export function useDashboard(options?: typeof WHILE_OPEN): Query<Dashboard> {
  const params = useParams();
  return useApiQuery(['dashboard', params], () => api.GET(DASHBOARD, { params }), options);
}
