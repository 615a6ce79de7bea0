import type { Currency } from '@facility/domain/money';
import { newId } from '../database/ids';
import { isSameCharge, untilDecided } from './paymentService';
import type { Charge, PaymentResult, PaymentService, ReturnQuery } from './paymentService';

export interface Clause {
  promise: string;
  kept: boolean;
}

/** Whoever pays, if the purchase is answered with a page. */
export interface Buyer {
  returnUrl: string;
  /** Gives what they came back with. */
  payAt(payUrl: string): Promise<ReturnQuery>;
}

const isPaid = (result: PaymentResult | null): boolean =>
  result?.status === 'paid' && Boolean(result.providerRef);
const isSame = (first: PaymentResult, again: PaymentResult | null): boolean =>
  isPaid(again) && again?.providerRef === first.providerRef;

/** Has the buyer pay on the page, as checkout would. */
async function checkPage(
  service: PaymentService,
  expected: Charge,
  pay: () => Promise<ReturnQuery>,
  check: (promise: string, kept: boolean) => unknown,
): Promise<void> {
  const isAsExpected = (result: PaymentResult | null): boolean =>
    isPaid(result) && !!result?.charged && isSameCharge(result.charged, expected);
  const forged = await service.confirm?.({ status: 'paid' }, expected).catch(() => null);
  const unpaid = (await service.lookup(expected.reference))?.status ?? 'pending';
  check(
    'a page stays pending until it is paid, whatever a return says',
    !isPaid(forged ?? null) && unpaid === 'pending',
  );
  const query = await pay();
  if (service.confirm) {
    const confirmed = await service.confirm(query, expected);
    check('confirm gives paid, and what was charged', isAsExpected(confirmed));
    check('a second return gives the same result', isSame(confirmed, await service.confirm(query, expected)));
  }
  check('lookup gives what was charged on the page', isAsExpected(await service.lookup(expected.reference)));
}

/** Makes one purchase and refunds all of it, checking each thing that checkout and refunds rely on. */
export async function checkPaymentContract(
  service: PaymentService,
  amount: number,
  currency: Currency,
  timeoutMs: number,
  buyer: Buyer,
): Promise<Clause[]> {
  const clauses: Clause[] = [];
  const check = (promise: string, kept: boolean): number => clauses.push({ promise, kept });
  const decided = async (reference: string, call: Promise<PaymentResult>): Promise<PaymentResult> =>
    untilDecided(timeoutMs, await call, () => service.lookup(reference));

  check('lookup gives null for a reference that it never received', (await service.lookup(newId())) === null);

  const [passTypeId, reference] = [newId(), newId()];
  const { returnUrl } = buyer;
  const options = { reference, currency, description: 'Test purchase', payerId: 'test-payer', returnUrl };
  const purchase = (): Promise<PaymentResult> => service.purchase(passTypeId, amount, options);
  const buy = (): Promise<PaymentResult> => decided(reference, purchase());
  const refund = (part: { reference: string; amount: number }): Promise<PaymentResult> =>
    decided(part.reference, service.refund(reference, part));
  const first = await purchase();
  const { payUrl } = first;
  if (payUrl) {
    check('a purchase repeated with its reference gives the same page', (await purchase()).payUrl === payUrl);
    await checkPage(service, { reference, amount, currency }, () => buyer.payAt(payUrl), check);
  }
  const bought = await decided(reference, Promise.resolve(first));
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
