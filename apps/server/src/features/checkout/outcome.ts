import { conflict, Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { findFollowUp } from '../../records/payments/followUp';
import { getPayment } from '../../records/payments/repository';
import type { Payment } from '../../records/payments/repository';
import { findRepeat } from '../../records/repeats/repository';
import { untilDecided } from '../../services/paymentService';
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

/** A second tap waits here for the first one's outcome. */
export async function awaitReceipt(
  { database: { db }, paymentTimeoutMs }: Context,
  paymentId: string,
): Promise<Receipt> {
  const read = (): Promise<Payment> => getPayment(db, paymentId);
  const payment = await untilDecided(paymentTimeoutMs, await read(), read);
  const receipt = await receiptOf(db, payment);
  if (!receipt) throw await refusalFor(db, payment);
  return receipt;
}

/** What became of the user's latest checkout with this key. */
export async function readOutcome(db: Db, userId: string, key: string): Promise<Outcome> {
  const paymentId = (await findRepeat(db, userId, key))?.paymentId;
  const payment = paymentId ? await getPayment(db, paymentId) : undefined;
  if (payment?.type !== 'purchase') return { status: 'notMade', receipt: null, failure: null };
  const receipt = await receiptOf(db, payment);
  if (receipt) return { status: 'paid', receipt, failure: null };
  const { code, message } = await refusalFor(db, payment);
  if (code === 'paymentInProgress') return { status: 'pending', receipt: null, failure: null };
  return { status: 'failed', receipt: null, failure: { code, message } };
}
