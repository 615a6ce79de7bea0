import type { Currency } from '@facility/domain/money';
import type { Context } from '../../context';
import { getFacility } from '../../records/facilities/facility';
import { getPayment } from '../../records/payments/repository';
import { outcomeWithin, untilDecided } from '../../services/paymentService';
import type { PaymentResult, PaymentService } from '../../services/paymentService';
import { confirmHold, failCheckout } from './closeHold';
import { followUpPurchase } from './followUpPurchase';
import { openHold } from './openHold';
import { awaitReceipt } from './outcome';
import type { Order, Receipt } from './schemas';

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

export async function checkout(context: Context, userId: string, order: Order): Promise<Receipt> {
  const { database, payments, paymentTimeoutMs } = context;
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
    await failCheckout(context, paymentId, result.status === 'failed');
  } else if (!(await confirmHold(context, paymentId, result.providerRef))) {
    await followUpPurchase(context, paymentId);
  }
  return awaitReceipt(context, paymentId);
}
