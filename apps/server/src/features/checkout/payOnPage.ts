// A hold whose buyer pays on the provider's own page. Only the payment service is believed about how that went.
import type { Instant } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { getFacility } from '../../records/facilities/facility';
import { findFollowUp, planFollowUp } from '../../records/payments/followUp';
import { PAGE_HOLD_LIFETIME } from '../../records/payments/holdLifetime';
import { findHold, keepHoldForPage } from '../../records/payments/holdRepository';
import { getPayment } from '../../records/payments/repository';
import { isSameCharge, outcomeWithin, UNKNOWN_OUTCOME } from '../../services/paymentService';
import type { Charge, PaymentResult, ReturnQuery } from '../../services/paymentService';
import { confirmHold, failCheckout, lockHold } from './closeHold';

const ASK_EVERY_MS = 15_000;

/** Leaves time for the last answer to arrive while the hold lasts. */
const LAST_ASK_BEFORE_MS = 10_000;

function nextAskAt(now: Instant, expiresAt: Instant): Instant {
  const lastAsk = expiresAt - LAST_ASK_BEFORE_MS;
  return now < lastAsk ? Math.min(now + ASK_EVERY_MS, lastAsk) : expiresAt;
}

/** Undefined once it has lapsed, and while its follow-up waits for a person, as it does in a restored database. */
export async function findLiveHold(
  db: Db,
  paymentId: string,
  now: Instant,
): Promise<Row<'holds'> | undefined> {
  const hold = await findHold(db, paymentId);
  if (!hold || hold.expiresAt <= now) return undefined;
  return (await findFollowUp(db, await getPayment(db, paymentId)))?.stopped ? undefined : hold;
}

/** Plans when `lookup` is next asked about a hold. With `payUrl`, it first gives the buyer time to pay there. */
export function keepWaiting({ database, clock }: Context, paymentId: string, payUrl?: string): Promise<void> {
  return database.write(async (tx) => {
    await lockHold(tx, paymentId);
    const now = clock.now();
    if (payUrl) await keepHoldForPage(tx, paymentId, now, { payUrl, expiresAt: now + PAGE_HOLD_LIFETIME });
    const hold = await findHold(tx, paymentId);
    if (!hold) return;
    await planFollowUp(tx, await getPayment(tx, paymentId), { now, runAt: nextAskAt(now, hold.expiresAt) });
  });
}

async function chargeOf(db: Db, reference: string): Promise<Charge> {
  const { amount, facilityId } = await getPayment(db, reference);
  return { reference, amount, currency: (await getFacility(db, facilityId)).currency };
}

async function askService(
  { payments, paymentTimeoutMs }: Context,
  expected: Charge,
  query?: ReturnQuery,
): Promise<PaymentResult> {
  if (!payments) return UNKNOWN_OUTCOME;
  if (query) {
    const confirmed = await outcomeWithin(paymentTimeoutMs, async () => payments.confirm?.(query, expected));
    // A made-up query can get `failed`, or another order's `paid`.
    if (confirmed?.status === 'paid' && confirmed.charged?.reference === expected.reference) return confirmed;
  }
  return (
    (await outcomeWithin(paymentTimeoutMs, () => payments.lookup(expected.reference))) ?? UNKNOWN_OUTCOME
  );
}

/** Ends the hold if the payment service has decided. `query` is what the buyer came back with. */
export async function endHoldIfDecided(
  context: Context,
  paymentId: string,
  query?: ReturnQuery,
): Promise<boolean> {
  const expected = await chargeOf(context.database.db, paymentId);
  const { status, providerRef, charged = expected } = await askService(context, expected, query);
  if (status === 'pending') return false;
  if (status === 'paid' && isSameCharge(charged, expected))
    await confirmHold(context, paymentId, providerRef);
  else await failCheckout(context, paymentId, status === 'failed');
  return true;
}

const isOnPage = async ({ database, clock }: Context, paymentId: string): Promise<boolean> =>
  Boolean((await findLiveHold(database.db, paymentId, clock.now()))?.payUrl);

/** Has a purchase that is still followed up asked about at once. Any other id changes nothing. */
export async function hurryFollowUp({ database, clock }: Context, id: string): Promise<void> {
  const job = await findFollowUp(database.db, { id, type: 'purchase' });
  if (!job || job.runAt === null || job.runAt <= clock.now()) return;
  await database.write(async (tx) => {
    const payment = await getPayment(tx, id);
    const now = clock.now();
    if (await findFollowUp(tx, payment)) await planFollowUp(tx, payment, { now, runAt: now });
  });
}

/** After the hold has lapsed `confirm` is not called, so a provider that charges only then takes nothing. */
export async function takeReturn(context: Context, paymentId: string, query: ReturnQuery): Promise<void> {
  if (await isOnPage(context, paymentId)) await endHoldIfDecided(context, paymentId, query);
  else await hurryFollowUp(context, paymentId);
}

/** A buyer who has paid after all keeps what they bought. The page may stay open, so it is still followed up. */
export async function giveUp(context: Context, paymentId: string | undefined): Promise<void> {
  // With nothing to give up, a write still stores the request's key, so that a repeat spares a later attempt.
  if (!paymentId || !(await isOnPage(context, paymentId))) return context.database.write(async () => {});
  if (!(await endHoldIfDecided(context, paymentId))) await failCheckout(context, paymentId, false);
}
