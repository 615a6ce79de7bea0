// The two ways out of a booking that stay open after the cancel deadline.
import { whyCannotDecline, whyCannotForfeit } from '@facility/domain/lateChanges';
import { found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { fromJson } from '../../database/tables/columns';
import { asMember } from '../../records/activity/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { forfeitBooking } from '../../records/bookings/forfeitBooking';
import { getPass } from '../../records/passes/repository';
import { completeRefund } from '../../records/refunds/completeRefund';
import { reserveTicketRefund } from '../../records/refunds/ticketRefund';
import { assertChangeable } from '../../records/sessions/changeable';
import { findSessionRow } from '../../records/sessions/viewRepository';
import type { Clock } from '../../services/clock';
import { lockOwnBooking } from './ownBooking';

/** A change or cancellation that is on its way to the session may give more back, so it goes first. */
async function lockSeat(tx: Tx, clock: Clock, userId: string, bookingId: string) {
  const { facility, booking } = await lockOwnBooking(tx, userId, bookingId);
  await takeLocks(tx, { sessions: [booking.sessionId] });
  const now = clock.now();
  const session = found(await findSessionRow(tx, facility.id, booking.sessionId, now), 'session');
  if (booking.status !== 'cancelled') assertChangeable(facility, session);
  const seat = {
    ...booking,
    ...fromJson(booking.terms),
    kind: session.kind,
    declinable: booking.declinable === 1,
  };
  return { facility, seat, now };
}

export function forfeitOwnBooking(
  { database, clock }: Context,
  userId: string,
  bookingId: string,
): Promise<void> {
  return database.write(async (tx) => {
    const { seat, now } = await lockSeat(tx, clock, userId, bookingId);
    const refusal = whyCannotForfeit(seat, now);
    if (refusal) throw refusal;
    await forfeitBooking(tx, seat, { by: asMember(userId), now });
  });
}

/** A ticket bought in the app is refunded. If that fails it keeps its session, and its holder can try again. */
export async function declineChange(context: Context, userId: string, bookingId: string): Promise<void> {
  const refundId = await context.database.write(async (tx) => {
    const { facility, seat, now } = await lockSeat(tx, context.clock, userId, bookingId);
    const refusal = whyCannotDecline(seat, now);
    if (refusal) throw refusal;
    const by = asMember(userId);
    await cancelBookings(tx, { ids: [bookingId] }, { by, now, cause: 'declined' });
    const { membershipId } = seat;
    const { origin } = await getPass(tx, facility.id, membershipId);
    return origin === 'app' ? reserveTicketRefund(tx, { facility, membershipId, by, now }) : null;
  });
  if (refundId) await completeRefund(context, refundId);
}
