import { splitRefund } from '@facility/domain/passes/value';
import type { DESK_METHODS } from '@facility/domain/vocabulary';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { toFlag, toJson } from '../../database/tables/columns';
import type { PassChange } from '../../database/tables/payments';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import type { PassSnapshot } from '../passChanges/lockPass';
import { addToRefundedValue } from '../passes/repository';
import { planFollowUp } from '../payments/followUp';
import { aboutPayment, saleThen } from '../payments/paymentEntry';
import { addToRefundedAmount, insertRefund } from '../payments/refundRepository';
import type { Payment } from '../payments/repository';
import { applyRefund, endAsRefunded } from './applyRefund';
import { listRefundSources } from './sources';

/** The request that reserves a refund sends it. Its job is for when that ends in doubt, or never ends. */
const FOLLOW_UP_AFTER_MS = 30_000;

export interface RefundOrder {
  amount: number;
  endsPass: boolean;
  by: Author & { userId: string };
  /** As staff typed it. */
  reason?: string;
  /** How the desk pays what does not go through the service. As it was paid, unless given. */
  method?: (typeof DESK_METHODS)[number];
  passChange?: PassChange;
}

type RefundRow = Pick<Payment, 'refundOf' | 'membershipId' | 'amount'>;

/** Counts a refund against its pass and its purchase, or with -1 frees it. Constraints cap both. */
export async function countRefund(tx: Tx, refund: RefundRow, sign: 1 | -1): Promise<void> {
  const amount = sign * refund.amount;
  await addToRefundedValue(tx, refund.membershipId, amount);
  await addToRefundedAmount(tx, refund.refundOf, amount);
}

/**
 * Writes a refund's rows. One paid over the desk is complete at once; one that needs the payment service is left
 * pending, for `completeRefund` after the commit. Returns its id, or null when there is no money to return.
 */
export async function reserveRefund(tx: Tx, held: PassSnapshot, order: RefundOrder): Promise<string | null> {
  const { pass, now } = held;
  const parts = splitRefund(order.amount, await listRefundSources(tx, pass));
  const viaService = parts.find(({ purchase }) => purchase?.throughService);

  let first: Payment | undefined;
  // The row that the service is told about comes first, and speaks for the others.
  for (const part of new Set([viaService ?? [], parts].flat())) {
    const paidBy = part.purchase?.method ?? 'cash';
    const refund = await insertRefund(tx, {
      id: newId(),
      facilityId: pass.facilityId,
      memberId: pass.memberId,
      membershipId: pass.id,
      passName: pass.name,
      amount: part.amount,
      method: part === viaService ? 'app' : (order.method ?? (paidBy === 'app' ? 'cash' : paidBy)),
      refundOf: part.purchase?.id,
      endsPass: toFlag(order.endsPass),
      reason: order.reason || null,
      createdBy: order.by.userId,
      createdAt: now,
      ...(first ? { partOf: first.id } : { passChange: order.passChange && toJson(order.passChange) }),
    });
    await countRefund(tx, refund, 1);
    first ??= refund;
  }

  if (!first && order.endsPass) await endAsRefunded(tx, held, order.by);
  if (first && !viaService) await applyRefund(tx, held, first, order.by);
  if (first && viaService) {
    await planFollowUp(tx, first, { now, runAt: now + FOLLOW_UP_AFTER_MS });
    const what = { code: 'sale.refundAsked', ...saleThen(first, held.facility) } as const;
    await recordActivity(tx, { ...aboutPayment(first), what, by: order.by, at: now });
  }
  return first?.id ?? null;
}
