import type { Day } from '@facility/domain/calendar';
import type { SeriesScope } from '@facility/domain/sessions/edit';
import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import { queryClient } from './queryClient';
import type { Body, ItemOf, Reply } from './types';

const SCHEDULE = '/facilities/{facilityId}/schedule';
const DAYS = '/facilities/{facilityId}/schedule/days';
const CHANGES = '/facilities/{facilityId}/schedule/changes';
const SESSIONS = '/facilities/{facilityId}/sessions';
const SESSION = '/facilities/{facilityId}/sessions/{sessionId}';
const ROSTER_ENTRY = '/facilities/{facilityId}/sessions/{sessionId}/roster/{bookingId}';

export type ScheduledSession = ItemOf<typeof SCHEDULE>;
export type SessionDetail = Reply<typeof SESSION>;
export type RosterEntry = SessionDetail['roster'][number];
export type Attendance = Body<typeof ROSTER_ENTRY, 'put'>['status'];
export type SessionEdit = Body<typeof SESSION, 'patch'>;
export type ScheduleChange = Reply<typeof CHANGES>['items'][number];
export type ScheduleOutcome = Reply<typeof SESSION, 'patch'>;

export interface ScheduleRange {
  from: Day;
  to: Day;
  instructorId?: string;
}

export function useSchedule(
  range: ScheduleRange & { limit?: number },
  options?: { refetchInterval: number },
): PagedQuery<ScheduledSession> {
  const { facilityId } = useFacility();
  return usePagedQuery(
    ['schedule', facilityId, range],
    (cursor) => api.GET(SCHEDULE, { params: { path: { facilityId }, query: { ...range, cursor } } }),
    options,
  );
}

export function useDayMarks(query: ScheduleRange): Query<Reply<typeof DAYS>> {
  const { facilityId } = useFacility();
  return useApiQuery(['dayMarks', facilityId, query], () =>
    api.GET(DAYS, { params: { path: { facilityId }, query } }),
  );
}

const PROGRESS_REFRESH_MS = 1000;

export function useScheduleChanges(): Query<Reply<typeof CHANGES>> {
  const { facilityId } = useFacility();
  return useApiQuery(
    ['scheduleChanges', facilityId],
    () => api.GET(CHANGES, { params: { path: { facilityId } } }),
    {
      refetchInterval: (query) =>
        query.state.data?.items.some(({ state }) => state === 'running') ? PROGRESS_REFRESH_MS : false,
    },
  );
}

export function refreshSchedule(): void {
  for (const name of ['schedule', 'dayMarks', 'session'])
    void queryClient.invalidateQueries({ queryKey: [name] });
}

export function useCreateSessions(): Write<Body<typeof SESSIONS>, Reply<typeof SESSIONS, 'post'>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(SESSIONS, { params: { path: { facilityId } }, body }));
}

const usePath = (sessionId: string): { facilityId: string; sessionId: string } => ({
  facilityId: useFacility().facilityId,
  sessionId,
});

/** The desk keeps a roster open while people check in at the kiosk. */
export const ROSTER_REFRESH_MS = 15_000;

export function useSessionDetail(sessionId: string): Query<SessionDetail> {
  const path = usePath(sessionId);
  return useApiQuery(['session', path], () => api.GET(SESSION, { params: { path } }), {
    refetchInterval: ROSTER_REFRESH_MS,
  });
}

export function useEditSession(sessionId: string): Write<SessionEdit, ScheduleOutcome> {
  const path = usePath(sessionId);
  return useApiMutation((body) => api.PATCH(SESSION, { params: { path }, body }));
}

export function useCancelSession(sessionId: string): Write<SeriesScope, ScheduleOutcome> {
  const path = usePath(sessionId);
  return useApiMutation((scope) => api.POST(`${SESSION}/cancel`, { params: { path }, body: { scope } }));
}

export function useAddToRoster(sessionId: string): Write<string> {
  const path = usePath(sessionId);
  return useApiMutation((memberId) =>
    api.POST(`${SESSION}/roster`, { params: { path }, body: { memberId } }),
  );
}

export function useSetAttendance(sessionId: string, bookingId: string): Write<Attendance> {
  const path = { ...usePath(sessionId), bookingId };
  return useApiMutation((status) => api.PUT(ROSTER_ENTRY, { params: { path }, body: { status } }));
}

export function useRemoveFromRoster(
  sessionId: string,
  bookingId: string,
): Write<void, Reply<typeof ROSTER_ENTRY, 'delete'>> {
  const path = { ...usePath(sessionId), bookingId };
  return useApiMutation(() => api.DELETE(ROSTER_ENTRY, { params: { path } }));
}
