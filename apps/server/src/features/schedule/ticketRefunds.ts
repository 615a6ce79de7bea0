// A refund costs as much as ten other bookings, so tickets wait in a table and each batch takes a few.
import type { Instant } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { whileTimeLasts } from '../../database/pace';
import type { HasTime } from '../../database/pace';
import type { LiveBooking } from '../../records/bookings/repository';
import type { Facility } from '../../records/facilities/facility';
import { completeRefund } from '../../records/refunds/completeRefund';
import { reserveTicketRefund } from '../../records/refunds/ticketRefund';
import {
  addCancelledTickets,
  closeTicket,
  listUnrefundedTickets,
} from '../../records/sessions/changeRepository';
import type { ScheduleChange } from '../../records/sessions/changeRepository';

const TICKETS_A_BATCH = 10;

export const noteTickets = (tx: Tx, change: ScheduleChange, cancelled: LiveBooking[]): Promise<void> =>
  addCancelledTickets(
    tx,
    cancelled
      .filter(({ passKind }) => passKind === 'oneTime')
      .map(({ id, membershipId }) => ({ bookingId: id, changeId: change.id, membershipId })),
  );

export async function reserveTicketRefunds(
  tx: Tx,
  facility: Facility,
  { id, userId, refundsTickets }: ScheduleChange,
  now: Instant,
  hasTime: HasTime,
): Promise<string[]> {
  const refundIds: string[] = [];
  for (const ticket of whileTimeLasts(await listUnrefundedTickets(tx, id, TICKETS_A_BATCH), hasTime)) {
    const { membershipId } = ticket;
    const refundId = refundsTickets
      ? await reserveTicketRefund(tx, { facility, membershipId, by: { userId }, now })
      : null;
    await closeTicket(tx, ticket, refundId);
    if (refundId) refundIds.push(refundId);
  }
  return refundIds;
}

/** After the commit. A ticket whose refund fails keeps its session, so its holder or the desk can try again. */
export async function sendTicketRefunds(context: Context, refundIds: string[]): Promise<void> {
  await Promise.all(refundIds.map((refundId) => completeRefund(context, refundId)));
}
