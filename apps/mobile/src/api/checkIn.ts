import { MINUTE } from '@facility/domain/calendar';
import { useEffect } from 'react';
import { forgetAddress } from '../navigation/address';
import {
  chooseFacility,
  chooseRole,
  enterKiosk,
  startSession,
  updateKiosk,
  useSession,
} from '../session/store';
import { apiUrl } from './address';
import { api, dataOf } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { Body, Reply } from './types';

export type MemberCode = Reply<'/bookings/{bookingId}/code'>;
export type CheckInEntry = Body<'/checkin'>;
export type CheckInResult = Reply<'/checkin', 'post'>;

/** Far inside the code's 60 seconds, so that a renewal can fail and the member soon sees "checked in". */
const RENEWAL_MS = 10_000;

export const useMemberCode = (bookingId: string): Query<MemberCode> =>
  useApiQuery(
    ['checkInCode', bookingId],
    () => api.GET('/bookings/{bookingId}/code', { params: { path: { bookingId } } }),
    { gcTime: 0, refetchInterval: ({ state }) => state.data?.code !== null && RENEWAL_MS },
  );

export const checkIn = (body: CheckInEntry): Promise<CheckInResult> => dataOf(api.POST('/checkin', { body }));

export const useStartKiosk = (facilityId: string): Write =>
  useApiMutation(() => api.POST('/facilities/{facilityId}/kiosk', { params: { path: { facilityId } } }), {
    invalidates: [],
    onSuccess: (kiosk) => {
      forgetAddress();
      enterKiosk(kiosk);
    },
  });

/** Keeps the facility's name current, and finds out that the kiosk has stopped before a member does. */
export function useKioskSync(): void {
  const { data, dataUpdatedAt } = useApiQuery(['kiosk'], () => api.GET('/kiosk'), {
    refetchInterval: MINUTE,
  });
  useEffect(() => data && updateKiosk({ ...data, hasStopped: false }), [data, dataUpdatedAt]);
}

const STAFF_SIGN_IN = '/facilities/{facilityId}/kiosk/sign-in';

/** Ends kiosk mode, and opens this facility's screens whatever role the person last used. */
export async function signInAtKiosk(facilityId: string, body: Body<typeof STAFF_SIGN_IN>): Promise<void> {
  const { role, ...tokens } = await dataOf(
    api.POST(STAFF_SIGN_IN, { params: { path: { facilityId } }, body }),
  );
  startSession(tokens);
  chooseRole(role);
  chooseFacility(facilityId);
}

// A sign-in has replaced the kiosk's token on this device, so the server should forget it too.
useSession.subscribe((now, { kiosk }) => {
  if (!kiosk || now.kiosk || !now.tokens) return;
  const headers = { authorization: `Bearer ${kiosk.token}` };
  fetch(apiUrl('/kiosk'), { method: 'DELETE', headers }).catch(() => undefined);
});
