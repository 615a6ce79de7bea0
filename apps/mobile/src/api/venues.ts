import { api } from './client';
import { useApiQuery, type Query } from './hooks';
import type { Reply } from './types';

export type FacilityPage = Reply<'/facilities/{facilityId}'>;
export type InstructorPage = Reply<'/instructors/{instructorId}'>;

export const useFacilityPage = (facilityId: string): Query<FacilityPage> =>
  useApiQuery(['facilityPage', facilityId], () =>
    api.GET('/facilities/{facilityId}', { params: { path: { facilityId } } }),
  );

export const useInstructorPage = (instructorId: string): Query<InstructorPage> =>
  useApiQuery(['instructorPage', instructorId], () =>
    api.GET('/instructors/{instructorId}', { params: { path: { instructorId } } }),
  );
