import { daysFrom } from '@facility/domain/calendar';
import { useQueries } from '@tanstack/react-query';
import { useFacility } from '../session';
import { api, dataOf } from './client';
import { useIsInSight, type Query } from './hooks';
import type { ScheduleRange } from './schedule';
import type { Reply } from './types';

const SCHEDULE = '/facilities/{facilityId}/schedule';
const LARGEST_PAGE = 200;

/** The first page of each day, so that a crowded Monday cannot leave Sunday empty. */
export function useEachDay({ from, to, instructorId }: ScheduleRange): Query<Reply<typeof SCHEDULE>>[] {
  const { facilityId } = useFacility();
  return useQueries({
    subscribed: useIsInSight(),
    queries: daysFrom(from, to).map((day) => {
      const query = { from: day, to: day, instructorId, limit: LARGEST_PAGE };
      return {
        queryKey: ['schedule', facilityId, 'firstPage', query],
        queryFn: () => dataOf(api.GET(SCHEDULE, { params: { path: { facilityId }, query } })),
      };
    }),
  });
}
