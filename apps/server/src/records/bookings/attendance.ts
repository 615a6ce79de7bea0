import { bookingStatusAt } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import type { CheckInMethod } from '@facility/domain/vocabulary';
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { asMember, recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { classThen, getClass } from '../sessions/classRepository';
import { aboutBooking, statementsOf } from './bookingEntry';
import type { BookingKey } from './bookingEntry';
import { updateBooking } from './repository';

type Seat = BookingKey & Pick<Row<'bookings'>, 'sessionId'>;

/** At the kiosk. */
export async function checkIn(tx: Tx, booking: Seat, method: CheckInMethod, now: Instant): Promise<void> {
  await updateBooking(tx, booking.id, {
    status: 'attended',
    checkInMethod: method,
    checkInAt: now,
    markedBy: null,
  });
  const session = await getClass(tx, booking.sessionId);
  await recordActivity(tx, {
    ...aboutBooking(booking, session),
    what: { code: 'booking.checkedIn', method, ...classThen(session) },
    by: asMember(null),
    at: now,
  });
}

/** From a roster. Without a status of its own, the booking has only just been made. */
export async function markAttendance(
  tx: Tx,
  booking: Seat & Partial<Pick<Row<'bookings'>, 'status'>>,
  status: 'reserved' | 'attended' | 'noShow',
  { by, now }: { by: Author; now: Instant },
): Promise<void> {
  await updateBooking(tx, booking.id, {
    status,
    markedBy: by.userId,
    checkInAt: status === 'attended' ? now : null,
    checkInMethod: status === 'attended' ? 'staff' : null,
  });
  const session = await getClass(tx, booking.sessionId);
  const was = booking.status && bookingStatusAt({ ...session, status: booking.status }, now);
  const is = bookingStatusAt({ ...session, status }, now);
  if (was === is) return;
  await recordActivity(tx, {
    ...aboutBooking(booking, session),
    what: was
      ? { code: 'booking.marked', was, is, ...classThen(session) }
      : { code: 'booking.checkedIn', method: 'staff', ...classThen(session) },
    statements: statementsOf(session),
    by,
    at: now,
  });
}
