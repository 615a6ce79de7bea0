// The two ways in which a hold ends. Whichever takes the buyer's lock first wins, and the other finds no hold.
import type { Instant } from '@facility/domain/calendar';
import { mileageEarned } from '@facility/domain/passes/mileage';
import { isLocked } from '@facility/domain/openMonth';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import type { Json } from '../../database/tables/columns';
import { asMember, recordActivity } from '../../records/activity/repository';
import { findClash } from '../../records/bookings/clashRepository';
import { addBooking } from '../../records/bookings/placeBooking';
import { isOpenToPublic } from '../../records/facilities/approval';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { SHORTEST_WAIT_MS } from '../../records/jobs/runner';
import { returnBenefits } from '../../records/loyalty/benefits';
import { addMileage, mileageRateOf } from '../../records/loyalty/mileageRepository';
import { sendReceipt } from '../../records/messages/receipt';
import { addToBalance } from '../../records/passes/balanceRepository';
import { issuePass } from '../../records/passes/issuePass';
import { readFirstDay } from '../../records/passes/renewalDays';
import { endFollowUp, planFollowUp } from '../../records/payments/followUp';
import { findHold, removeHold } from '../../records/payments/holdRepository';
import { aboutPayment, saleThen } from '../../records/payments/paymentEntry';
import { getPayment, updatePayment } from '../../records/payments/repository';
import type { Payment } from '../../records/payments/repository';
import { getClass } from '../../records/sessions/classRepository';
import { deriveFromPasses } from '../../records/sales/renewals';
import { findSession, giveSeatsBack, removeUnbookedSlot } from '../../records/sessions/seatRepository';
import { deleteWaiterOf } from '../../records/waitlist/repository';
import type { Offer } from './offer';
import { getBuyer, isPrivateClass } from './repository';

interface Taken {
  facility: Facility;
  payment: Payment;
  hold: Row<'holds'> | undefined;
}

export async function lockHold(tx: Tx, paymentId: string): Promise<Facility> {
  const facility = await lockFacility(tx, (await getPayment(tx, paymentId)).facilityId);
  // Read again under the lock: a merge moves a payment to another member.
  const { memberId, createdBy } = await getPayment(tx, paymentId);
  await takeLocks(tx, { people: [createdBy, personKey(await getBuyer(tx, memberId))] });
  const sessionId = (await findHold(tx, paymentId))?.sessionId;
  if (sessionId) await takeLocks(tx, { sessions: [sessionId] });
  return facility;
}

async function takeHold(tx: Tx, paymentId: string): Promise<Taken> {
  const facility = await lockHold(tx, paymentId);
  return { facility, hold: await removeHold(tx, paymentId), payment: await getPayment(tx, paymentId) };
}

async function giveEverythingBack(tx: Tx, payment: Payment, hold: Row<'holds'>, now: Instant): Promise<void> {
  if (hold.sessionId) {
    await giveSeatsBack(tx, hold.sessionId, 1, now);
    await removeUnbookedSlot(tx, hold.sessionId);
  }
  await returnBenefits(tx, payment, now);
}

/** Returns the failed payment, or undefined if its hold had ended already. */
export async function releaseHold(tx: Tx, paymentId: string, now: Instant): Promise<Payment | undefined> {
  const { payment, hold } = await takeHold(tx, paymentId);
  if (!hold) return undefined;
  await giveEverythingBack(tx, payment, hold, now);
  await updatePayment(tx, paymentId, { status: 'failed' });
  return payment;
}

/** Unless the payment service has said that it took no money, it is asked again soon. */
export function failCheckout(
  { database, clock }: Context,
  paymentId: string,
  tookNothing: boolean,
): Promise<void> {
  return database.write(async (tx) => {
    const now = clock.now();
    const payment = await releaseHold(tx, paymentId, now);
    if (!payment) return;
    await (tookNothing
      ? endFollowUp(tx, payment)
      : planFollowUp(tx, payment, { now, runAt: now + SHORTEST_WAIT_MS }));
  });
}

/** A buyer on a provider's page may be late for the class. A group class may have been given a substitute. */
async function isStillAsSold(
  tx: Tx,
  facility: Facility,
  session: Row<'sessions'>,
  { startsAt, startsOn, taughtBy }: Offer,
  now: Instant,
): Promise<boolean> {
  if (session.cancelledAt !== null || session.startsAt !== startsAt) return false;
  if (session.endsAt <= now || isLocked(facility, startsOn)) return false;
  return session.instructorId === taughtBy || !(await isPrivateClass(tx, session.classTypeId));
}

/** Issues the pass, and a ticket's booking. False if that can no longer be done: the money is then owed back. */
export function confirmHold(
  { database, clock }: Context,
  paymentId: string,
  providerRef: string | null,
): Promise<boolean> {
  return database.write(async (tx) => {
    const { facility, payment, hold } = await takeHold(tx, paymentId);
    // The buyer's return and the follow-up can both hear that it was paid.
    if (payment.status === 'paid') return true;
    const now = clock.now();
    const refuse = async (): Promise<false> => {
      if (hold) await giveEverythingBack(tx, payment, hold, now);
      if (payment.status === 'reversed') return false;
      await updatePayment(tx, paymentId, { status: 'failed', providerRef });
      await planFollowUp(tx, payment, { now, runAt: now + SHORTEST_WAIT_MS });
      return false;
    };
    if (!hold || hold.expiresAt <= now || !isOpenToPublic(facility)) return refuse();
    const { memberId, amount: value } = payment;
    const buyer = await getBuyer(tx, memberId);
    if (buyer.deletedAt !== null) return refuse();
    const offer = fromJson(hold.offer as Json<Offer>);
    const session = hold.sessionId ? await findSession(tx, facility.id, hold.sessionId) : undefined;
    if (offer.startsAt !== null && !(session && (await isStillAsSold(tx, facility, session, offer, now))))
      return refuse();
    // A merge of the buyer's records can have brought them a booking meanwhile.
    if (session && (await findClash(tx, memberId, session, now))) return refuse();

    const by = asMember(payment.createdBy);
    const { passType, terms } = offer;
    // While they paid, midnight may have passed, or they may have got another pass that this one now follows.
    const startsOn = session
      ? offer.startsOn
      : await readFirstDay(tx, memberId, passType, dayAt(now, facility.timeZone));
    const pass = await issuePass(tx, {
      passType,
      terms,
      startsOn,
      facility,
      memberId,
      origin: 'app',
      purchaseId: paymentId,
      value,
      by,
      now,
    });
    const recorded = await recordActivity(tx, {
      ...aboutPayment({ ...payment, membershipId: pass.id }),
      what: { code: 'sale.paidInApp', ...saleThen(payment, facility) },
      by,
      at: now,
    });
    await sendReceipt(tx, recorded);
    if (session) {
      await addToBalance(tx, pass.id, -1);
      const seat = { session: await getClass(tx, session.id), membershipId: pass.id, tookSession: true };
      await addBooking(tx, seat, { memberId, by, now });
      await deleteWaiterOf(tx, session.id, memberId);
    }
    const earned = mileageEarned(value, await mileageRateOf(tx, memberId));
    await addMileage(tx, { memberId, delta: earned, cause: 'earned', paymentId, at: now });
    await updatePayment(tx, paymentId, {
      status: 'paid',
      paidAt: now,
      providerRef,
      membershipId: pass.id,
      instructorId: session?.instructorId ?? null,
      mileageEarned: earned,
    });
    await deriveFromPasses(tx, facility, memberId);
    await endFollowUp(tx, payment);
    return true;
  });
}
