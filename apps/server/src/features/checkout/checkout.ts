import type { Context } from '../../context';
import { getFacility } from '../../records/facilities/facility';
import { getPayment } from '../../records/payments/repository';
import type { Payment } from '../../records/payments/repository';
import { outcomeWithin, untilDecided } from '../../services/paymentService';
import type { PaymentResult, PurchaseOptions } from '../../services/paymentService';
import { confirmHold, failCheckout } from './closeHold';
import { followUpPurchase } from './followUpPurchase';
import { openHold } from './openHold';
import { awaitReceipt } from './outcome';
import { keepWaiting } from './payOnPage';
import { returnUrlOf } from './providerRoutes';
import type { Order, Receipt } from './schemas';

const MAX_DESCRIPTION_LENGTH = 100;

async function optionsFor(context: Context, payment: Payment, returnUrl: string): Promise<PurchaseOptions> {
  const { name, currency } = await getFacility(context.database.db, payment.facilityId);
  return {
    reference: payment.id,
    currency,
    description: [...`${payment.passName} · ${name}`].slice(0, MAX_DESCRIPTION_LENGTH).join(''),
    payerId: context.sign('payer', payment.createdBy).slice(0, 32),
    returnUrl,
  };
}

/** Undefined if there is nothing to pay. */
async function charge(
  context: Context,
  payment: Payment,
  { passTypeId, returnTo }: Order,
  origin: string,
): Promise<PaymentResult | undefined> {
  const { payments, paymentTimeoutMs, publicUrl = origin } = context;
  if (payment.amount === 0 || !payments) return undefined;
  const options = await optionsFor(context, payment, returnUrlOf(publicUrl, payment.id, returnTo));
  return outcomeWithin(paymentTimeoutMs, async () => {
    const first = await payments.purchase(passTypeId, payment.amount, options);
    return first.payUrl ? first : untilDecided(paymentTimeoutMs, first, () => payments.lookup(payment.id));
  });
}

export async function checkout(
  context: Context,
  userId: string,
  order: Order,
  origin = 'http://localhost',
): Promise<Receipt> {
  const paymentId = await openHold(context, userId, order);
  const result = await charge(context, await getPayment(context.database.db, paymentId), order, origin);
  if (result?.status === 'pending' && result.payUrl) {
    await keepWaiting(context, paymentId, result.payUrl);
  } else if (result && result.status !== 'paid') {
    await failCheckout(context, paymentId, result.status === 'failed');
  } else if (!(await confirmHold(context, paymentId, result?.providerRef ?? null))) {
    await followUpPurchase(context, paymentId);
  }
  return awaitReceipt(context, paymentId);
}
