import { useEffect, useMemo, useRef } from 'react';
import { useUpcomingBookings } from '../api/bookings';
import { useMemberships } from '../api/memberships';
import { useShown } from '../locales/shown';
import { onForeground } from '../onForeground';
import { useFeature } from '../permissions';
import { onSignOut } from '../session';
import { deriveReminders } from './deriveReminders';
import { deliverDue, inAppPush } from './inAppPush';
import { useLeadMinutes } from './leadTime';
import { fitForSystem, reconcile } from './reconcile';
import { clearDelivered, systemPush } from './systemPush';

const CLOCK_TICK = 15_000;
/** How late Android may deliver without "Alarms & reminders". */
const INEXACT_MINUTES = 60;

onSignOut(() =>
  Promise.allSettled([reconcile(inAppPush, []), reconcile(systemPush, []), clearDelivered([])]),
);

/** Keeps what is scheduled, in the app and with the system, equal to what the user's bookings and passes call for. */
export function useReminderSync(): void {
  const bookings = useUpcomingBookings().data;
  const memberships = useMemberships().data;
  const { isOn, state } = useFeature('reminders');
  const alarms = useFeature('punctualReminders').state.kind;
  const isInexact = isOn && alarms !== 'granted' && alarms !== 'checking';
  const leadMinutes = useLeadMinutes() + (isInexact ? INEXACT_MINUTES : 0);
  // Another language or clock words the reminders anew, which schedules them again.
  const { formats } = useShown();
  const reminders = useMemo(
    () => deriveReminders(bookings ?? [], memberships ?? [], leadMinutes, formats),
    [bookings, memberships, leadMinutes, formats],
  );

  useEffect(() => void reconcile(inAppPush, reminders), [reminders]);
  useEffect(() => {
    const timer = setInterval(deliverDue, CLOCK_TICK);
    return () => clearInterval(timer);
  }, []);

  // Not knowing yet is not the same as having none: what the system holds stays until we do know.
  const isLoaded = bookings !== undefined && memberships !== undefined;
  const isKnown = isOn ? isLoaded && alarms !== 'checking' : state.kind !== 'checking';
  // Stopping the app by force, or withdrawing "Alarms & reminders", drops alarms that are still listed as pending.
  const isJustLaunched = useRef(true);
  useEffect(() => {
    function sync(): void {
      deliverDue();
      if (!isKnown) return;
      const wanted = isOn ? fitForSystem(reminders, Date.now()) : [];
      void reconcile(systemPush, wanted, { afresh: isJustLaunched.current });
      isJustLaunched.current = false;
    }
    sync();
    return onForeground(sync);
  }, [reminders, isOn, isKnown]);

  useEffect(() => {
    if (isLoaded) clearDelivered(reminders).catch(console.warn);
  }, [reminders, isLoaded]);
}
