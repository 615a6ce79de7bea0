import type { MemberAlert } from '../api/alerts';
import { useNav } from '../navigation';
import { isAtFrontDesk, useViewer } from '../session';

type Open = (() => void) | undefined;

/** How to open what a message is about. There is no way where today's role or facility has no screen for it. */
export function useAlertTarget(): (alert: MemberAlert) => Open {
  const { go } = useNav();
  const viewer = useViewer();

  function asInstructor({ kind, facilityId, sessionId, month }: MemberAlert, instructorId: string): Open {
    if (viewer.facility?.facilityId !== facilityId || kind === 'classTaken') return undefined;
    if (month) return isAtFrontDesk(viewer) ? undefined : () => go('Statement', { month, instructorId });
    return sessionId ? () => go('SessionDetail', { sessionId }) : () => go('Schedule');
  }

  return (alert) => {
    const { kind, facilityId, bookingId, membershipId, instructorId } = alert;
    if (instructorId) return asInstructor(alert, instructorId);
    if (bookingId) return () => go('BookingDetail', { bookingId });
    if (kind === 'reply') return () => go('Inquire', { facilityId });
    if (kind === 'facilityWaits' || kind === 'reported') {
      return viewer.profile.isAdministrator ? () => go('Administration') : undefined;
    }
    if (kind === 'paymentInDoubt') return undefined;
    if (kind === 'receipt' && membershipId) return () => go('MembershipDetail', { membershipId });
    return () => go('Bookings');
  };
}
