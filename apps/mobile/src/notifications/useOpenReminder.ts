import { useNav } from '../navigation';
import { markReminders } from './marks';
import type { ReminderTarget } from './reminder';

export function useOpenReminder(): (id: string, target: ReminderTarget) => void {
  const nav = useNav();
  return (id, target) => {
    markReminders([id], 'read');
    if ('bookingId' in target) nav.go('BookingDetail', target);
    else nav.go('MembershipDetail', target);
  };
}
