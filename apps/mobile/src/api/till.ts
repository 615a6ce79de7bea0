import type { Day } from '@facility/domain/calendar';
import { useFacility } from '../session';
import { api } from './client';
import { WHILE_OPEN } from './facility';
import { useApiQuery, type Query } from './hooks';
import type { Reply } from './types';

const TILL = '/facilities/{facilityId}/till';

export type Till = Reply<typeof TILL>;

export function useTill(day: Day): Query<Till> {
  const params = { path: { facilityId: useFacility().facilityId }, query: { day } };
  return useApiQuery(['till', params], () => api.GET(TILL, { params }), WHILE_OPEN);
}
