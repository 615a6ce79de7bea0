import { forgetAddress } from '../navigation/address';
import { enterKiosk, useSession } from '../session/store';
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

// A sign-in has replaced the kiosk's token on this device, so the server should forget it too.
useSession.subscribe((now, { kiosk }) => {
  if (!kiosk || now.kiosk || !now.tokens) return;
  const headers = { authorization: `Bearer ${kiosk.token}` };
  fetch(apiUrl('/kiosk'), { method: 'DELETE', headers }).catch(() => undefined);
});
