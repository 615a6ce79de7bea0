import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, usePagedQuery, type PagedQuery, type Write } from './hooks';
import type { ItemOf } from './types';

const STOPPED = '/facilities/{facilityId}/stopped-jobs';

export type StoppedJob = ItemOf<typeof STOPPED>;
export type Decision = 'resume' | 'drop';

export function useStoppedJobs(): PagedQuery<StoppedJob> {
  const { facilityId } = useFacility();
  return usePagedQuery(['stoppedJobs', facilityId], (cursor) =>
    api.GET(STOPPED, { params: { path: { facilityId }, query: { cursor } } }),
  );
}

export function useDecideJob(jobId: string): Write<Decision> {
  const params = { path: { facilityId: useFacility().facilityId, jobId } };
  return useApiMutation((decision) =>
    decision === 'resume'
      ? api.POST(`${STOPPED}/{jobId}/resume`, { params })
      : api.DELETE(`${STOPPED}/{jobId}`, { params }),
  );
}
