import type { BookingStatus, CheckInMethod } from '../../../vocabulary';
import type { CancelCause, ClassChange, ClassThen } from '../../activityValues';
import { classAt, classChanged } from './phrases';
import type { Formats } from '../../../formats';

const STATUSES: Record<BookingStatus, string> = {
  reserved: 'reserved',
  attended: 'attended',
  noShow: 'no-show',
  cancelled: 'cancelled',
};

const CHECK_INS: Record<CheckInMethod, string> = {
  last4: 'by phone number',
  qr: 'by QR code',
  staff: 'at the desk',
};

const CANCELLATIONS: Record<CancelCause, (session: string) => string> = {
  member: (session) => `Cancelled ${session}`,
  declined: (session) => `Declined the change to ${session}`,
  removed: (session) => `Taken off the roster of ${session}`,
  sessionCancelled: (session) => `${session} was called off`,
  notCovered: (session) => `Cancelled ${session}, which the pass does not cover`,
  leftBehind: (session) => `Cancelled ${session}, as the booking could not follow the class to its new time`,
  passEnded: (session) => `Cancelled ${session}, as the pass was ended`,
  passFrozen: (session) => `Cancelled ${session}, as the pass is frozen then`,
  passShortened: (session) => `Cancelled ${session}, as the pass is no longer valid on that day`,
  merged: (session) => `Cancelled a second seat in ${session}, as two records were merged`,
};

interface Cancellation extends ClassThen {
  /** Unknown for some bookings from format 1. */
  cause?: CancelCause;
  /** Given if attendance had been taken. */
  was?: BookingStatus;
}

export const bookings = {
  'booking.made': (session: ClassThen, formats: Formats): string => `Booked ${classAt(session, formats)}.`,
  'booking.changed': ({ from, to }: ClassChange, formats: Formats): string =>
    `Changed ${classAt(from, formats)} to ${classAt(to, formats)}.`,
  'booking.cancelled': ({ cause = 'member', was, ...session }: Cancellation, formats: Formats): string =>
    `${CANCELLATIONS[cause](classAt(session, formats))}${was ? ` (was ${STATUSES[was]})` : ''}.`,
  'booking.forfeited': (session: ClassThen, formats: Formats): string =>
    `Could not come to ${classAt(session, formats)}, and gave up the seat.`,
  'booking.checkedIn': (
    { method, ...session }: ClassThen & { method: CheckInMethod },
    formats: Formats,
  ): string => `Checked in ${CHECK_INS[method]} for ${classAt(session, formats)}.`,
  'booking.marked': (
    { was, is, ...session }: ClassThen & Record<'was' | 'is', BookingStatus>,
    formats: Formats,
  ): string => `${classAt(session, formats)}: changed from ${STATUSES[was]} to ${STATUSES[is]}.`,
  'booking.sessionChanged': classChanged,
  'booking.leftPass': (session: ClassThen, formats: Formats): string =>
    `${classAt(session, formats)} went over to the new pass.`,
  'booking.joinedPass': (session: ClassThen, formats: Formats): string =>
    `${classAt(session, formats)} came over from the old pass.`,

  // Format 1 kept only a booking's last class, which need not be the one that was booked or changed.
  'booking.madeEarlier': (last: ClassThen, formats: Formats): string =>
    `Made a booking, on record as ${classAt(last, formats)}.`,
  'booking.sessionChangedEarlier': (last: ClassThen, formats: Formats): string =>
    `The class or its time changed. The booking is on record as ${classAt(last, formats)}.`,
};
