import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { classThen, getClass } from '../sessions/classRepository';
import { giveSeatsBack } from '../sessions/seatRepository';
import { aboutBooking } from './bookingEntry';
import { updateBooking } from './repository';
import type { PlacedBooking } from './repository';

/** "I can't come": frees the seat and keeps the session spent. The caller holds the person's and the session's locks. */
export async function forfeitBooking(
  tx: Tx,
  booking: PlacedBooking,
  { by, now }: { by: Author; now: Instant },
): Promise<void> {
  await updateBooking(tx, booking.id, { status: 'cancelled', cancelledAt: now, forfeited: 1 });
  await giveSeatsBack(tx, booking.sessionId, 1, now);
  const session = await getClass(tx, booking.sessionId);
  await recordActivity(tx, {
    ...aboutBooking(booking, session),
    what: { code: 'booking.forfeited', ...classThen(session) },
    by,
    at: now,
  });
}
