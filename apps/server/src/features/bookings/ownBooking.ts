// What a member can do with a booking of their own.
import { whyCannotCancel } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { personKey, rereadAfterLock, takeLocks } from '../../database/locks';
import { fromJson } from '../../database/tables/columns';
import { asMember } from '../../records/activity/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { changeBooking } from '../../records/bookings/changeBooking';
import { findOwnBooking } from '../../records/bookings/repository';
import type { OwnBooking } from '../../records/bookings/repository';
import type { Facility } from '../../records/facilities/facility';
import { getPass } from '../../records/passes/repository';
import { completeRefundOrRefuse } from '../../records/refunds/completeRefund';
import { reserveTicketRefund } from '../../records/refunds/ticketRefund';
import { freeKeyIfItFails } from '../../records/repeats/countOnce';
import { lockFacilityForSlot } from '../../records/slots/resolveSlot';
import type { SlotChoice } from '../../records/slots/schemas';

export async function lockOwnBooking(
  tx: Tx,
  userId: string,
  bookingId: string,
  nextSlot?: SlotChoice,
): Promise<{ facility: Facility; booking: OwnBooking }> {
  const read = async (): Promise<OwnBooking> => found(await findOwnBooking(tx, userId, bookingId), 'booking');
  const first = await read();
  const facility = await lockFacilityForSlot(tx, first.facilityId, nextSlot);
  const holder = await rereadAfterLock(tx, first, read);
  await takeLocks(tx, { people: [userId, personKey({ id: holder.memberId, userId: holder.userId })] });
  return { facility, booking: await rereadAfterLock(tx, holder, read) };
}

function assertInTime(booking: OwnBooking, now: Instant): void {
  const refusal = whyCannotCancel({ ...booking, ...fromJson(booking.terms) }, now);
  if (refusal) throw refusal;
}

export function cancelOwnBooking(
  { database, clock }: Context,
  userId: string,
  bookingId: string,
): Promise<void> {
  return database.write(async (tx) => {
    const { booking } = await lockOwnBooking(tx, userId, bookingId);
    const now = clock.now();
    // A large cancellation is on its way here, and refunds only the tickets that it finds booked.
    if (booking.sessionCancelledAt !== null && booking.status !== 'cancelled')
      throw conflict('sessionCancelled');
    assertInTime(booking, now);
    await cancelBookings(tx, { ids: [booking.id] }, { by: asMember(userId), now, cause: 'member' });
  });
}

export function changeOwnBooking(
  { database, clock }: Context,
  userId: string,
  bookingId: string,
  slot: SlotChoice,
): Promise<void> {
  return database.write(async (tx) => {
    const { facility, booking } = await lockOwnBooking(tx, userId, bookingId, slot);
    const now = clock.now();
    if ('sessionId' in slot) {
      if (slot.sessionId === booking.sessionId) throw conflict('sameSession', 'slot');
      await takeLocks(tx, { sessions: [booking.sessionId, slot.sessionId] });
    }
    assertInTime(booking, now);
    await changeBooking(tx, booking.id, slot, {
      facilityId: facility.id,
      member: { id: booking.memberId, userId: booking.userId },
      by: asMember(userId),
      clock,
    });
  });
}

export async function refundOwnTicket(context: Context, userId: string, bookingId: string): Promise<void> {
  const refundId = await context.database.write(async (tx) => {
    const { facility, booking } = await lockOwnBooking(tx, userId, bookingId);
    const { membershipId } = booking;
    await takeLocks(tx, { passes: [membershipId] });
    const ticket = await getPass(tx, facility.id, membershipId);
    if (ticket.state === 'refunded') return null;
    if (ticket.kind !== 'oneTime' || ticket.origin !== 'app' || ticket.state !== 'active') {
      throw conflict('refundAtDesk');
    }
    if (booking.status !== 'cancelled' || ticket.remainingSessions === 0) {
      throw conflict('ticketInUse');
    }
    const now = context.clock.now();
    const reserved = await reserveTicketRefund(tx, { facility, membershipId, by: asMember(userId), now });
    freeKeyIfItFails(tx, reserved);
    return reserved;
  });
  await completeRefundOrRefuse(context, refundId);
}
