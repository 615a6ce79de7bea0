import type { Instant } from '@facility/domain/calendar';
import { conflict, Refusal } from '@facility/domain/refusal';
import type { Words } from '@facility/domain/words/index';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { findFollowUp } from '../../records/payments/followUp';
import { getPayment } from '../../records/payments/repository';
import type { Payment } from '../../records/payments/repository';
import { findRepeat } from '../../records/repeats/repository';
import { untilDecided } from '../../services/paymentService';
import { findLiveHold } from './payOnPage';
import { findTicketBookingId } from './repository';
import type { Outcome, Receipt } from './schemas';

async function refusalFor(db: Db, payment: Payment): Promise<Refusal> {
  const { status, providerRef, amount } = payment;
  const followUp = await findFollowUp(db, payment);
  // Only a person can settle it now, which may take days.
  if (followUp?.stopped || payment.droppedAt !== null) return conflict('paymentInDoubt');
  if (status === 'pending') return new Refusal('unavailable', 'paymentInProgress');
  if (status === 'reversed' || providerRef !== null || amount === 0) {
    return conflict(status === 'reversed' ? 'offerGone.givenBack' : 'offerGone.beingGivenBack');
  }
  return new Refusal('paymentFailed', followUp ? 'paymentTimedOut' : 'paymentFailed');
}

async function receiptOf(db: Db, payment: Payment): Promise<Receipt | null> {
  const { id: paymentId, memberId, membershipId } = payment;
  if (membershipId === null) return null;
  return {
    ...payment,
    paymentId,
    membershipId,
    bookingId: await findTicketBookingId(db, memberId, membershipId),
  };
}

const findPayUrl = async (db: Db, { id, status }: Payment, now: Instant): Promise<string | undefined> =>
  status === 'pending' ? ((await findLiveHold(db, id, now))?.payUrl ?? undefined) : undefined;

/** A second tap waits here for the first one's outcome. */
export async function awaitReceipt(
  { database: { db }, clock, paymentTimeoutMs }: Context,
  paymentId: string,
): Promise<Receipt> {
  async function read(): Promise<Payment> {
    const payment = await getPayment(db, paymentId);
    if (await findPayUrl(db, payment, clock.now())) throw new Refusal('paymentFailed', 'payOnPage');
    return payment;
  }
  const payment = await untilDecided(paymentTimeoutMs, await read(), read);
  const receipt = await receiptOf(db, payment);
  if (!receipt) throw await refusalFor(db, payment);
  return receipt;
}

/** The user's latest checkout with this key. */
export async function findCheckout(db: Db, userId: string, key: string): Promise<Payment | undefined> {
  const paymentId = (await findRepeat(db, userId, key))?.paymentId;
  const payment = paymentId ? await getPayment(db, paymentId) : undefined;
  return payment?.type === 'purchase' ? payment : undefined;
}

async function outcomeOf(db: Db, payment: Payment | undefined, now: Instant, words: Words): Promise<Outcome> {
  if (!payment) return { status: 'notMade', receipt: null, failure: null };
  const receipt = await receiptOf(db, payment);
  if (receipt) return { status: 'paid', receipt, failure: null };
  const refusal = await refusalFor(db, payment);
  const { code } = refusal;
  if (code === 'paymentInProgress') {
    return { status: 'pending', receipt: null, failure: null, payUrl: await findPayUrl(db, payment, now) };
  }
  return { status: 'failed', receipt: null, failure: { code, message: refusal.wordedIn(words) } };
}

export const readOutcome = (
  { database, clock, words }: Context,
  userId: string,
  key: string,
): Promise<Outcome> =>
  database.snapshot(async (db) => outcomeOf(db, await findCheckout(db, userId, key), clock.now(), words));
