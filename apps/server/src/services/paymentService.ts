import type { Currency } from '@facility/domain/money';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Charge {
  reference: string;
  amount: number;
  currency: string;
}

export const isSameCharge = (one: Charge, other: Charge): boolean =>
  one.reference === other.reference && one.amount === other.amount && one.currency === other.currency;

export interface PaymentResult {
  providerRef: string;
  /** `pending` means that the outcome is not known yet. */
  status: 'paid' | 'failed' | 'pending';
  /** With a purchase's `pending`: the provider's page, where the buyer pays. */
  payUrl?: string;
  /** With the `paid` of such a purchase: what the provider says that it took. */
  charged?: Charge;
}

export interface PurchaseOptions {
  reference: string;
  currency: Currency;
  description: string;
  /** The same for all of one account's purchases. It tells nothing about them. */
  payerId: string;
  /** Where a provider's page sends the buyer afterwards, however it went. */
  returnUrl: string;
}

/** What the buyer's browser came back with. Anyone could have written it. */
export type ReturnQuery = Record<string, string>;

/** Some providers send the buyer back with a form. */
export const returnQueryOf = (path: string, form?: string): ReturnQuery =>
  Object.fromEntries([...new URL(path, 'http://localhost').searchParams, ...new URLSearchParams(form)]);

/** Called on the server only, and never inside a transaction. One reference moves money at most once. */
export interface PaymentService {
  purchase(passTypeId: string, amount: number, options?: PurchaseOptions): Promise<PaymentResult>;
  /** For a provider that charges only when told to, once the buyer is back from its page. */
  confirm?(query: ReturnQuery, expected: Charge): Promise<PaymentResult>;
  /** `paymentId` is the reference that the purchase was made with. With no options, all of it is refunded. */
  refund(paymentId: string, options?: { reference: string; amount: number }): Promise<PaymentResult>;
  /** What became of a purchase or a refund. Null if the service never received it. */
  lookup(reference: string): Promise<PaymentResult | null>;
}

export const UNKNOWN_OUTCOME: PaymentResult = { providerRef: '', status: 'pending' };

/** A call that throws or outlasts `timeoutMs` may still have moved money, so it reads as `pending`. */
export async function outcomeWithin<T>(
  timeoutMs: number,
  call: () => Promise<T>,
): Promise<T | PaymentResult> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<PaymentResult>((resolve) => {
    timer = setTimeout(resolve, timeoutMs, UNKNOWN_OUTCOME);
  });
  try {
    return await Promise.race([call(), timeout]);
  } catch {
    return UNKNOWN_OUTCOME;
  } finally {
    clearTimeout(timer);
  }
}

const POLLS_PER_TIMEOUT = 30;

/** Asks again while the answer is `pending`, for about as long as one payment may take. */
export async function untilDecided<Answer extends { status: string }>(
  timeoutMs: number,
  first: Answer,
  askAgain: () => Promise<Answer | null>,
): Promise<Answer> {
  let answer = first;
  for (let polls = 0; answer.status === 'pending' && polls < POLLS_PER_TIMEOUT; polls += 1) {
    await sleep(timeoutMs / POLLS_PER_TIMEOUT);
    answer = (await askAgain()) ?? answer;
  }
  return answer;
}
