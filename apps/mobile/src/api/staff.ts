import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf, Reply } from './types';

const INSTRUCTORS = '/facilities/{facilityId}/instructors';
const INSTRUCTOR = '/facilities/{facilityId}/instructors/{instructorId}';
const LATER_SESSIONS = '/facilities/{facilityId}/instructors/{instructorId}/later-sessions';
const SHARED_TIMES = '/facilities/{facilityId}/instructors/{instructorId}/shared-times';
const MANAGERS = '/facilities/{facilityId}/managers';
const SLOT_BOOKINGS = '/facilities/{facilityId}/slot-bookings';

export type Instructor = Reply<typeof INSTRUCTOR>;
export type ListedInstructor = ItemOf<typeof INSTRUCTORS>;
export type Manager = ItemOf<typeof MANAGERS>;
export type LaterSession = ItemOf<typeof LATER_SESSIONS>;
export type SharedTimes = Reply<typeof SHARED_TIMES>;

export function useInstructorPath(instructorId: string): { facilityId: string; instructorId: string } {
  return { facilityId: useFacility().facilityId, instructorId };
}

/** By name, leavers too. An instructor gets only themselves. */
export function useInstructors(): Query<{ items: ListedInstructor[] }> {
  const { facilityId } = useFacility();
  return useApiQuery(['staff', facilityId], () => api.GET(INSTRUCTORS, { params: { path: { facilityId } } }));
}

export function useStaffInstructor(instructorId: string): Query<Instructor> {
  const path = useInstructorPath(instructorId);
  return useApiQuery(['staff', path], () => api.GET(INSTRUCTOR, { params: { path } }));
}

export function useAddInstructor(): Write<Body<typeof INSTRUCTORS>, Instructor> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(INSTRUCTORS, { params: { path: { facilityId } }, body }));
}

export function useChangeInstructor(instructorId: string): Write<Body<typeof INSTRUCTOR, 'patch'>> {
  const path = useInstructorPath(instructorId);
  return useApiMutation((body) => api.PATCH(INSTRUCTOR, { params: { path }, body }));
}

export function useDiscardInstructor(instructorId: string): Write {
  const path = useInstructorPath(instructorId);
  return useApiMutation(() => api.DELETE(INSTRUCTOR, { params: { path } }));
}

export function useSetLastDay(instructorId: string): Write<Body<`${typeof INSTRUCTOR}/last-day`, 'put'>> {
  const path = useInstructorPath(instructorId);
  return useApiMutation((body) => api.PUT(`${INSTRUCTOR}/last-day`, { params: { path }, body }));
}

export function useLaterSessions(instructorId: string): PagedQuery<LaterSession> {
  const path = useInstructorPath(instructorId);
  return usePagedQuery(['laterSessions', path], (cursor) =>
    api.GET(LATER_SESSIONS, { params: { path, query: { cursor, limit: 20 } } }),
  );
}

export function useSharedTimes(
  instructorId: string,
  query: { memberId: string; from: string },
): Query<SharedTimes> {
  const path = useInstructorPath(instructorId);
  return useApiQuery(['sharedTimes', path, query], () => api.GET(SHARED_TIMES, { params: { path, query } }));
}

export function useManagers(): Query<{ items: Manager[] }> {
  const { facilityId } = useFacility();
  return useApiQuery(['managers', facilityId], () => api.GET(MANAGERS, { params: { path: { facilityId } } }));
}

export function useAddManager(): Write<Body<typeof MANAGERS>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(MANAGERS, { params: { path: { facilityId } }, body }));
}

export function useChangeRole(managerId: string): Write<{ deskOnly: boolean }> {
  const { facilityId } = useFacility();
  return useApiMutation((body) =>
    api.PATCH(`${MANAGERS}/{managerId}`, { params: { path: { facilityId, managerId } }, body }),
  );
}

export function useRemoveManager(): Write<string> {
  const { facilityId } = useFacility();
  return useApiMutation((managerId) =>
    api.DELETE(`${MANAGERS}/{managerId}`, { params: { path: { facilityId, managerId } } }),
  );
}

export function useBookForMember(): Write<Body<typeof SLOT_BOOKINGS>> {
  const { facilityId } = useFacility();
  return useApiMutation((body) => api.POST(SLOT_BOOKINGS, { params: { path: { facilityId } }, body }));
}
