import { DAY } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { RowChanges } from '../../database/tables';
import { outcomeWithin } from '../../services/paymentService';
import type { PaymentService } from '../../services/paymentService';
import { claimRecheck } from '../rechecks/repository';
import { settleDue } from '../rechecks/settleDue';
import { getPayment, updatePayment } from '../sales/paymentRepository';
import type { Payment } from '../sales/paymentRepository';
import { releaseHold } from './closeHold';

export const FIRST_RECHECK_MS = 5000;

/** A request that the payment service has not seen by then never reached it. */
const LOST_AFTER = DAY;

/** Attempts grow further apart, so this many take years. */
const MOST_REFUND_ATTEMPTS = 100;

/** A reference moves money once at most, so a new one is used only after the last has clearly failed. */
async function giveMoneyBack(
  payments: PaymentService,
  timeoutMs: number,
  { id, amount }: Payment,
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

/** What to record about a purchase that issued nothing, or undefined while that is still in doubt. */
async function findOutcome(
  { payments, paymentTimeoutMs, clock }: Context,
  payment: Payment,
): Promise<RowChanges<'payments'> | undefined> {
  if (payment.amount === 0) return {};
  if (!payments) return undefined;
  const purchase =
    payment.providerRef === null
      ? await outcomeWithin(paymentTimeoutMs, () => payments.lookup(payment.id))
      : { status: 'paid', providerRef: payment.providerRef };
  if (!purchase) return clock.now() - payment.createdAt >= LOST_AFTER ? {} : undefined;
  if (purchase.status === 'failed') return {};
  const returned = purchase.status === 'paid' && (await giveMoneyBack(payments, paymentTimeoutMs, payment));
  return returned ? { status: 'reversed', providerRef: purchase.providerRef } : undefined;
}

/** Releases the purchase's hold if it still has one, and gives back any money that was taken for it. */
export async function settlePurchase(context: Context, { id, createdAt }: Payment): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const next = now + Math.max(FIRST_RECHECK_MS, Math.floor((now - createdAt) / 4));
  if (!(await database.write((tx) => claimRecheck(tx, id, now, next)))) return;
  await releaseHold(context, id, next);
  const payment = await getPayment(database.db, id);
  if (payment.status !== 'failed') return;
  const outcome = await findOutcome(context, payment);
  if (outcome) await database.write((tx) => updatePayment(tx, id, { ...outcome, recheckAt: null }));
}

/** Safe to run at any time, from any number of processes. */
export const settlePurchasesInDoubt = (context: Context): Promise<void> =>
  settleDue(context, 'purchase', settlePurchase);
