import { refundableOf } from '@facility/domain/passes/value';
import { conflict, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { assertNoRefundPending, lockPass } from '../../records/passChanges/lockPass';
import { assertAsQuoted } from '../../records/passChanges/quoted';
import { readMembership } from '../../records/passes/membershipView';
import type { Pass } from '../../records/passes/repository';
import { completeRefundOrRefuse } from '../../records/refunds/completeRefund';
import { reserveRefund } from '../../records/refunds/reserveRefund';
import { freeKeyIfItFails } from '../../records/repeats/countOnce';
import type { NewRefund, RefundResult } from './schemas';

/** A pass that a refund has ended can still have the rest of its price returned, such as the fee. */
export function assertRefundable({ state }: Pass): void {
  if (state !== 'active' && state !== 'refunded') throw conflict(`passEnded.${state}`);
}

export async function refundPass(
  context: Context,
  { facility, userId }: StaffActor,
  membershipId: string,
  { quoted, ...input }: NewRefund,
): Promise<RefundResult> {
  const { database, clock } = context;
  if (input.amount === 0 && !input.endsPass) {
    throw invalid('nothingToRefund', 'amount');
  }
  const id = await database.write(async (tx) => {
    const held = await lockPass(tx, clock, facility.id, membershipId);
    assertRefundable(held.pass);
    assertNoRefundPending(held);
    assertAsQuoted(held, quoted);
    const refundable = refundableOf(held.pass);
    if (input.amount > refundable) {
      throw conflict({ code: 'refundTooLarge', amount: refundable, currency: facility.currency }, 'amount');
    }
    const refundId = await reserveRefund(tx, held, { ...input, by: { userId } });
    freeKeyIfItFails(tx, refundId);
    return refundId;
  });
  const status = await completeRefundOrRefuse(context, id);
  return { id, status, membership: await readMembership(database.db, membershipId, clock.now()) };
}
