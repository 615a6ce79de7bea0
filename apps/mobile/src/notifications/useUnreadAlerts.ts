import { useEffect, useEffectEvent, useRef } from 'react';
import { refreshAfterAlert, useAlerts, type MemberAlert } from '../api/alerts';
import { useUpcomingBookings } from '../api/bookings';

/** There is no push server, so the app asks. It rests while the app is in the background. */
const ASK_EVERY = 20_000;

/** Newest first. When an alert arrives the bookings are read again, and the reminders follow them. */
export function useUnreadAlerts(): MemberAlert[] {
  const { data: alerts, dataUpdatedAt: heardAt } = useAlerts({ refetchInterval: ASK_EVERY });
  const { isError: areBookingsBehind, refetch: readBookings } = useUpcomingBookings();
  const known = useRef<{ newestId?: string }>(undefined);

  const catchUp = useEffectEvent(() => {
    if (!alerts) return;
    const [newest] = alerts;
    // One that was read on another device is news here too, unless it was there at launch.
    const isNews = known.current ? newest?.id !== known.current.newestId : newest?.unread;
    known.current = { newestId: newest?.id };
    if (isNews) void refreshAfterAlert();
    else if (areBookingsBehind) void readBookings();
  });
  useEffect(() => catchUp(), [heardAt]);

  return alerts?.filter(({ unread }) => unread) ?? [];
}
