import { useEffect, useMemo } from 'react';
import { useUpcomingBookings } from '../api/bookings';
import { useMemberships } from '../api/memberships';
import { onForeground } from '../onForeground';
import { useFeature } from '../permissions';
import { onSignOut } from '../session';
import { deriveReminders } from './deriveReminders';
import { deliverDue, inAppPush } from './inAppPush';
import { useLeadMinutes } from './leadTime';
import { fitForSystem, reconcile } from './reconcile';
import { clearDelivered, systemPush } from './systemPush';

const CLOCK_TICK = 15_000;

onSignOut(() => Promise.allSettled([reconcile(inAppPush, []), reconcile(systemPush, []), clearDelivered()]));

/** Keeps what is scheduled, in the app and with the system, equal to what the user's bookings and passes call for. */
export function useReminderSync(): void {
  const bookings = useUpcomingBookings().data;
  const memberships = useMemberships().data;
  const leadMinutes = useLeadMinutes();
  const { isOn, state } = useFeature('reminders');
  const reminders = useMemo(
    () => deriveReminders(bookings ?? [], memberships ?? [], leadMinutes),
    [bookings, memberships, leadMinutes],
  );

  useEffect(() => void reconcile(inAppPush, reminders), [reminders]);
  useEffect(() => {
    const timer = setInterval(deliverDue, CLOCK_TICK);
    return () => clearInterval(timer);
  }, []);

  // Not knowing yet is not the same as having none: what the system holds stays until we do know.
  const isKnown = isOn ? bookings !== undefined && memberships !== undefined : state.kind !== 'checking';
  useEffect(() => {
    function sync(): void {
      deliverDue();
      if (isKnown) void reconcile(systemPush, isOn ? fitForSystem(reminders, Date.now()) : []);
    }
    sync();
    return onForeground(sync);
  }, [reminders, isOn, isKnown]);
}
