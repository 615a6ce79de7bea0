import type { Currency } from '@facility/domain/money';
import { conflict, Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import { outcomeWithin, untilDecided } from '../../services/paymentService';
import type { PaymentResult, PaymentService } from '../../services/paymentService';
import { getFacility } from '../facilities/facility';
import { getPayment } from '../sales/paymentRepository';
import type { Payment } from '../sales/paymentRepository';
import { confirmHold, releaseHold } from './closeHold';
import { openHold } from './openHold';
import { findTicketBookingId } from './repository';
import type { Order, Receipt } from './schemas';
import { FIRST_RECHECK_MS, settlePurchase } from './settlePurchases';

const charge = (
  payments: PaymentService,
  timeoutMs: number,
  {
    passTypeId,
    total,
    ...options
  }: { passTypeId: string; total: number; reference: string; currency: Currency },
): Promise<PaymentResult> =>
  outcomeWithin(timeoutMs, async () =>
    untilDecided(timeoutMs, await payments.purchase(passTypeId, total, options), () =>
      payments.lookup(options.reference),
    ),
  );

function refusalFor({ status, providerRef, recheckAt, amount }: Payment): Refusal {
  if (status === 'pending')
    return new Refusal(
      'unavailable',
      'paymentInProgress',
      'This payment is still going through. Try again in a moment.',
    );
  if (status === 'reversed' || providerRef !== null || amount === 0) {
    const money =
      status === 'reversed' ? 'Your payment was given back.' : 'Anything you paid is being given back.';
    return conflict('offerGone', `That was no longer available when the payment went through. ${money}`);
  }
  return recheckAt === null
    ? new Refusal('paymentFailed', 'paymentFailed', 'The payment failed, and nothing was charged. Try again.')
    : new Refusal(
        'paymentFailed',
        'paymentTimedOut',
        'The payment timed out, and nothing was bought. If you were charged, it is refunded automatically. Try again.',
      );
}

export async function checkout(context: Context, userId: string, order: Order): Promise<Receipt> {
  const { database, payments, paymentTimeoutMs, clock } = context;
  const paymentId = await openHold(context, userId, order);
  const { amount: total, facilityId } = await getPayment(database.db, paymentId);
  const result =
    total > 0 && payments
      ? await charge(payments, paymentTimeoutMs, {
          passTypeId: order.passTypeId,
          total,
          reference: paymentId,
          currency: (await getFacility(database.db, facilityId)).currency,
        })
      : { status: 'paid', providerRef: null };
  if (result.status !== 'paid') {
    await releaseHold(context, paymentId, result.status === 'failed' ? null : clock.now() + FIRST_RECHECK_MS);
  } else if (!(await confirmHold(context, paymentId, result.providerRef))) {
    await settlePurchase(context, await getPayment(database.db, paymentId));
  }
  return awaitReceipt(context, paymentId);
}

/** A second tap waits here for the first one's outcome. */
export async function awaitReceipt(
  { database, paymentTimeoutMs }: Context,
  paymentId: string,
): Promise<Receipt> {
  const read = (): Promise<Payment> => getPayment(database.db, paymentId);
  const payment = await untilDecided(paymentTimeoutMs, await read(), read);
  const { membershipId } = payment;
  if (membershipId === null) throw refusalFor(payment);
  const bookingId = await findTicketBookingId(database.db, payment.memberId, membershipId);
  return { ...payment, paymentId, membershipId, bookingId };
}
