import { DAY } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { JobHandler } from '../../records/jobs/handler';
import { describePayment } from '../../records/payments/describeRepository';
import { endFollowUp, FOLLOW_UP_PATIENCE } from '../../records/payments/followUp';
import { getPayment, updatePayment } from '../../records/payments/repository';
import type { Payment } from '../../records/payments/repository';
import { outcomeWithin } from '../../services/paymentService';
import type { PaymentResult, PaymentService } from '../../services/paymentService';
import { releaseHold } from './closeHold';
import { endHoldIfDecided, findLiveHold, keepWaiting } from './payOnPage';

/** A request that the payment service has not seen by then never reached it. */
const LOST_AFTER = DAY;

/** Several times what the follow-up makes before it gives up. */
const MOST_REFUND_ATTEMPTS = 1000;

/** A reference moves money once at most, so a new one is used only after the last has clearly failed. */
async function giveMoneyBack(
  payments: PaymentService,
  timeoutMs: number,
  { id, amount }: Pick<Payment, 'id' | 'amount'>,
): Promise<boolean> {
  for (let attempt = 1; attempt <= MOST_REFUND_ATTEMPTS; attempt += 1) {
    const reference = `${id}-back-${attempt}`;
    const known = await outcomeWithin(timeoutMs, () => payments.lookup(reference));
    if (known?.status === 'failed') continue;
    const outcome =
      known ?? (await outcomeWithin(timeoutMs, () => payments.refund(id, { reference, amount })));
    return outcome.status === 'paid';
  }
  return false;
}

/** Releases the purchase's hold if it still has one, and gives back any money that was taken for it. */
export async function followUpPurchase(context: Context, paymentId: string): Promise<'done' | 'notYet'> {
  const { database, clock, payments, paymentTimeoutMs } = context;
  await database.write((tx) => releaseHold(tx, paymentId, clock.now()));
  const payment = await getPayment(database.db, paymentId);
  if (payment.status !== 'failed' || payment.amount === 0) return 'done';
  if (!payments) return 'notYet';
  const purchase: PaymentResult | null =
    payment.providerRef === null
      ? await outcomeWithin(paymentTimeoutMs, () => payments.lookup(paymentId))
      : { status: 'paid', providerRef: payment.providerRef };
  if (!purchase) return clock.now() - payment.createdAt >= LOST_AFTER ? 'done' : 'notYet';
  if (purchase.status === 'failed') return 'done';
  const taken = { id: paymentId, amount: purchase.charged?.amount ?? payment.amount };
  if (purchase.status !== 'paid' || !(await giveMoneyBack(payments, paymentTimeoutMs, taken)))
    return 'notYet';
  await database.write(async (tx) => {
    await updatePayment(tx, paymentId, { status: 'reversed', providerRef: purchase.providerRef });
    await endFollowUp(tx, payment);
  });
  return 'done';
}

export const purchaseFollowUp: JobHandler<'purchase'> = {
  patience: FOLLOW_UP_PATIENCE,
  describe: describePayment,
  async run(context, { subjectId }) {
    const isHeld = await findLiveHold(context.database.db, subjectId, context.clock.now());
    if (!isHeld) return followUpPurchase(context, subjectId);
    // Each of these ends this job, or replaces it with the next.
    if (!(await endHoldIfDecided(context, subjectId))) await keepWaiting(context, subjectId);
    return 'notYet';
  },
  prepareDrop: ({ clock }, { subjectId }) =>
    Promise.resolve(async (tx) => {
      await releaseHold(tx, subjectId, clock.now());
      await updatePayment(tx, subjectId, { droppedAt: clock.now() });
    }),
};
