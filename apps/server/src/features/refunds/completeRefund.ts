import { Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { outcomeWithin } from '../../services/paymentService';
import type { PaymentResult, PaymentService } from '../../services/paymentService';
import { lockPass } from '../passes/lockPass';
import { claimRecheck } from '../rechecks/repository';
import { settleDue } from '../rechecks/settleDue';
import { getPayment, updatePayment } from '../sales/paymentRepository';
import type { Payment } from '../sales/paymentRepository';
import { applyRefund } from './applyRefund';
import { countRefund, listRefundParts } from './repository';
import { RECHECK_AFTER_MS } from './reserveRefund';

export type RefundOutcome = PaymentResult['status'];

const outcomeOf = ({ status }: Payment): RefundOutcome =>
  status === 'paid' || status === 'pending' ? status : 'failed';

const NO_SERVICE: PaymentResult = { providerRef: '', status: 'failed' };

/** The refund's id is the reference, so asking again never moves the money twice. */
const send = (payments: PaymentService, refund: Payment): Promise<PaymentResult> =>
  payments.refund(refund.refundOf ?? '', { reference: refund.id, amount: refund.amount });

function record(
  { database, clock }: Context,
  { id, facilityId, membershipId }: Payment,
  { status, providerRef }: PaymentResult,
): Promise<RefundOutcome> {
  if (status === 'pending') return Promise.resolve(status);
  return database.write(async (tx) => {
    const held = await lockPass(tx, clock, facilityId, membershipId ?? '');
    const refund = await getPayment(tx, id);
    if (refund.status !== 'pending') return outcomeOf(refund);
    await updatePayment(tx, id, { providerRef: providerRef || null });
    if (status === 'paid') {
      await applyRefund(tx, held, refund);
      return status;
    }
    for (const part of await listRefundParts(tx, refund)) {
      await updatePayment(tx, part.id, { status: 'failed', recheckAt: null });
      await countRefund(tx, part, -1);
    }
    return status;
  });
}

/** Call after the transaction that reserved the refund has committed. `pending` is settled later, unprompted. */
export async function completeRefund(context: Context, refundId: string): Promise<RefundOutcome> {
  const { database, payments, paymentTimeoutMs } = context;
  const refund = await getPayment(database.db, refundId);
  if (refund.status !== 'pending') return outcomeOf(refund);
  const result = payments ? await outcomeWithin(paymentTimeoutMs, () => send(payments, refund)) : NO_SERVICE;
  return record(context, refund, result);
}

/** For a caller with someone waiting on the answer. */
export async function completeRefundOrRefuse(
  context: Context,
  refundId: string | null,
): Promise<'paid' | 'pending'> {
  const outcome = refundId ? await completeRefund(context, refundId) : 'paid';
  if (outcome !== 'failed') return outcome;
  throw new Refusal(
    'paymentFailed',
    'refundFailed',
    context.payments
      ? 'The payment service refused the refund. Nothing was changed.'
      : 'This was paid in the app, and no payment service is set up to refund it. Nothing was changed.',
  );
}

async function settleRefund(context: Context, refund: Payment): Promise<void> {
  const { database, clock, payments, paymentTimeoutMs } = context;
  const now = clock.now();
  if (!payments || !(await database.write((tx) => claimRecheck(tx, refund.id, now, now + RECHECK_AFTER_MS))))
    return;
  const ask = async (): Promise<PaymentResult> =>
    (await payments.lookup(refund.id)) ?? send(payments, refund);
  await record(context, refund, await outcomeWithin(paymentTimeoutMs, ask));
}

/** Asks again about refunds whose outcome is still unknown. Safe to run in several processes at once. */
export const settleRefundsInDoubt = (context: Context): Promise<void> =>
  settleDue(context, 'refund', settleRefund);
