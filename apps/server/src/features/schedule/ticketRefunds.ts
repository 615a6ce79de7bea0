import type { Instant } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { LiveBooking } from '../../records/bookings/repository';
import type { Facility } from '../../records/facilities/facility';
import { getPayment } from '../../records/payments/repository';
import { completeRefund } from '../../records/refunds/completeRefund';
import { reserveTicketRefund } from '../../records/refunds/ticketRefund';
import type { TicketRefunds } from './schemas';

const REFUNDS_AT_ONCE = 10;

/** For the one-time tickets among bookings that the facility has just cancelled. */
export async function reserveTicketRefunds(
  tx: Tx,
  facility: Facility,
  cancelled: LiveBooking[],
  { userId, at: now }: { userId: string; at: Instant },
): Promise<string[]> {
  const refundIds: string[] = [];
  for (const { membershipId } of cancelled.filter(({ passKind }) => passKind === 'oneTime')) {
    const refundId = await reserveTicketRefund(tx, { facility, membershipId, by: { userId }, now });
    if (refundId) refundIds.push(refundId);
  }
  return refundIds;
}

/** After the commit. A ticket whose refund fails keeps its session, so its holder or the desk can try again. */
export async function sendTicketRefunds(context: Context, refundIds: string[]): Promise<TicketRefunds> {
  const tally = { refunded: 0, notRefunded: 0, owedAtDesk: 0 };
  const send = async (refundId: string): Promise<void> => {
    const outcome = await completeRefund(context, refundId);
    const { method, amount } = await getPayment(context.database.db, refundId);
    tally[outcome === 'failed' ? 'notRefunded' : 'refunded'] += 1;
    if (method !== 'app') tally.owedAtDesk += amount;
  };
  for (const batch of inBatches(refundIds, REFUNDS_AT_ONCE)) await Promise.all(batch.map(send));
  return tally;
}
