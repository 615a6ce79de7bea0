import type { Currency } from '@facility/domain/money';
import { setTimeout as sleep } from 'node:timers/promises';

export interface PaymentResult {
  providerRef: string;
  /** `pending` means that the outcome is not known yet. */
  status: 'paid' | 'failed' | 'pending';
}

/** Called on the server only, and never inside a transaction. One reference moves money at most once. */
export interface PaymentService {
  purchase(
    passTypeId: string,
    amount: number,
    options?: { reference: string; currency: Currency },
  ): Promise<PaymentResult>;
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
