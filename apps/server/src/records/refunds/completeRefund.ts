import { Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { Clock } from '../../services/clock';
import { outcomeWithin } from '../../services/paymentService';
import type { PaymentResult, PaymentService } from '../../services/paymentService';
import { recordActivity } from '../activity/repository';
import { seesRecord } from '../members/sightRepository';
import { lockPass } from '../passChanges/lockPass';
import { endFollowUp, findFollowUp } from '../payments/followUp';
import { aboutPayment, saleThen } from '../payments/paymentEntry';
import { listRefundParts } from '../payments/refundRepository';
import { getPayment, updatePayment } from '../payments/repository';
import type { Payment } from '../payments/repository';
import { applyRefund } from './applyRefund';
import { countRefund } from './reserveRefund';

export type RefundOutcome = PaymentResult['status'];

const outcomeOf = ({ status }: Payment): RefundOutcome =>
  status === 'paid' || status === 'pending' ? status : 'failed';

export const NOT_REFUNDED: PaymentResult = { providerRef: '', status: 'failed' };

/** The refund's id is the reference, so asking again never moves the money twice. */
export const sendRefund = (payments: PaymentService, refund: Payment): Promise<PaymentResult> =>
  payments.refund(refund.refundOf ?? '', { reference: refund.id, amount: refund.amount });

/** For a result that is not `pending`. The first one to be recorded stands. */
export async function recordOutcome(
  tx: Tx,
  clock: Clock,
  { id, facilityId, membershipId }: Payment,
  { status, providerRef }: PaymentResult,
): Promise<RefundOutcome> {
  const held = await lockPass(tx, clock, facilityId, membershipId ?? '');
  const refund = await getPayment(tx, id);
  if (refund.status !== 'pending') return outcomeOf(refund);
  await updatePayment(tx, id, { providerRef: providerRef || null });
  const by = { userId: refund.createdBy, byMember: await seesRecord(tx, refund.createdBy, refund.memberId) };
  if (status === 'paid') {
    await applyRefund(tx, held, refund, by);
    return status;
  }
  for (const part of await listRefundParts(tx, refund)) {
    await updatePayment(tx, part.id, { status: 'failed' });
    await countRefund(tx, part, -1);
  }
  const what = { code: 'sale.refundFailed', ...saleThen(refund, held.facility) } as const;
  await recordActivity(tx, { ...aboutPayment(refund), what, by, at: held.now });
  return status;
}

/** Call after the transaction that reserved the refund has committed. `pending` is left to its job. */
export async function completeRefund(context: Context, refundId: string): Promise<RefundOutcome> {
  const { database, clock, payments, paymentTimeoutMs } = context;
  const { refund, job } = await database.snapshot(async (db) => {
    const payment = await getPayment(db, refundId);
    return { refund: payment, job: await findFollowUp(db, payment) };
  });
  if (refund.status !== 'pending') return outcomeOf(refund);
  // A repeated request comes here too, and must not send what waits for a person's decision.
  if (job?.stopped) return 'pending';
  const result = payments
    ? await outcomeWithin(paymentTimeoutMs, () => sendRefund(payments, refund))
    : NOT_REFUNDED;
  if (result.status === 'pending') return 'pending';
  return database.write(async (tx) => {
    const outcome = await recordOutcome(tx, clock, refund, result);
    await endFollowUp(tx, refund);
    return outcome;
  });
}

/** For a caller with someone waiting on the answer. */
export async function completeRefundOrRefuse(
  context: Context,
  refundId: string | null,
): Promise<'paid' | 'pending'> {
  const outcome = refundId ? await completeRefund(context, refundId) : 'paid';
  if (outcome !== 'failed') return outcome;
  throw new Refusal('paymentFailed', context.payments ? 'refundFailed' : 'refundFailed.noService');
}
