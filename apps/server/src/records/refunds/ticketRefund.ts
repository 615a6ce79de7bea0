import type { Instant } from '@facility/domain/calendar';
import { refundableOf } from '@facility/domain/passes/value';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import type { Facility } from '../facilities/facility';
import { readPassSnapshot } from '../passChanges/lockPass';
import { reserveRefund } from './reserveRefund';
import type { RefundOrder } from './reserveRefund';

export interface TicketRefund {
  /** From `lockFacility`. */
  facility: Facility;
  membershipId: string;
  by: RefundOrder['by'];
  now: Instant;
}

/**
 * Refunds a one-time ticket in full, once its booking is cancelled. Any other pass is left alone. Give the id that
 * it returns, if any, to `completeRefund` after the commit.
 */
export async function reserveTicketRefund(
  tx: Tx,
  { facility, membershipId, by, now }: TicketRefund,
): Promise<string | null> {
  await takeLocks(tx, { passes: [membershipId] });
  const held = await readPassSnapshot(tx, facility, membershipId, now);
  const { kind, state } = held.pass;
  if (kind !== 'oneTime' || state !== 'active' || held.refundPending || held.bookings.length > 0) return null;
  return reserveRefund(tx, held, { amount: refundableOf(held.pass), endsPass: true, by });
}
