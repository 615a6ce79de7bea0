import type { Currency } from '@facility/domain/money';
import { newId } from '../database/ids';
import { untilDecided } from './paymentService';
import type { PaymentResult, PaymentService } from './paymentService';

export interface Clause {
  promise: string;
  kept: boolean;
}

const isPaid = (result: PaymentResult | null): boolean =>
  result?.status === 'paid' && Boolean(result.providerRef);
const isSame = (first: PaymentResult, again: PaymentResult | null): boolean =>
  isPaid(again) && again?.providerRef === first.providerRef;

/** Makes one purchase and refunds all of it, checking each thing that checkout and refunds rely on. */
export async function checkPaymentContract(
  service: PaymentService,
  amount: number,
  currency: Currency,
  timeoutMs: number,
): Promise<Clause[]> {
  const clauses: Clause[] = [];
  const check = (promise: string, kept: boolean): number => clauses.push({ promise, kept });
  const decided = async (reference: string, call: Promise<PaymentResult>): Promise<PaymentResult> =>
    untilDecided(timeoutMs, await call, () => service.lookup(reference));

  check('lookup gives null for a reference that it never received', (await service.lookup(newId())) === null);

  const [passTypeId, reference] = [newId(), newId()];
  const buy = (): Promise<PaymentResult> =>
    decided(reference, service.purchase(passTypeId, amount, { reference, currency }));
  const refund = (part: { reference: string; amount: number }): Promise<PaymentResult> =>
    decided(part.reference, service.refund(reference, part));
  const bought = await buy();
  check('purchase gives paid and a providerRef', isPaid(bought));
  check('a purchase repeated with its reference gives the first result', isSame(bought, await buy()));
  check('lookup finds the purchase', isSame(bought, await service.lookup(reference)));

  const part = { reference: newId(), amount: Math.floor(amount / 2) };
  const refunded = await refund(part);
  check('part of a purchase can be refunded', isPaid(refunded));
  check('a refund repeated with its reference gives the first result', isSame(refunded, await refund(part)));
  check('lookup finds the refund', isSame(refunded, await service.lookup(part.reference)));

  const rest = await refund({ reference: newId(), amount: amount - part.amount });
  check('the rest can be refunded too', isPaid(rest));
  return clauses;
}
