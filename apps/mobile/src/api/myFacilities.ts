import { api } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { Reply } from './types';

const ONE = '/me/facilities/{facilityId}';
const at = (facilityId: string) => ({ params: { path: { facilityId } } });

export type MyFacility = Reply<'/me/facilities'>[number];
export type Holdings = Reply<typeof ONE>;
export type HeldPass = Holdings['records'][number]['passes'][number];

export const useMyFacilities = (): Query<MyFacility[]> =>
  useApiQuery(['myFacilities'], () => api.GET('/me/facilities'));

export const useHoldings = (facilityId: string): Query<Holdings> =>
  useApiQuery(['myFacilities', facilityId], () => api.GET(ONE, at(facilityId)));

export const useLeaveFacility = (): Write<string> =>
  useApiMutation((facilityId) => api.POST(`${ONE}/leave`, at(facilityId)));

export const useComeBack = (): Write<string> =>
  useApiMutation((facilityId) => api.POST(`${ONE}/come-back`, at(facilityId)));
