import { monthOf } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { mileageForRefund, mileageShare } from '@facility/domain/passes/mileage';
import { remainingValueOf } from '@facility/domain/passes/value';
import type { Tx } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { addMileage, sumMileageGivenWith } from '../loyalty/mileageRepository';
import { returnCoupon } from '../loyalty/repository';
import { endPass } from '../passChanges/endPass';
import { usageOf } from '../passChanges/lockPass';
import type { PassSnapshot } from '../passChanges/lockPass';
import { replacePass } from '../passChanges/replacePass';
import { listLineage } from '../passes/repository';
import { creditedIds } from '../payments/credits';
import { aboutPayment, saleThen } from '../payments/paymentEntry';
import { listRefundParts } from '../payments/refundRepository';
import { getPayment, updatePayment } from '../payments/repository';
import type { Payment } from '../payments/repository';
import { isPaid, listPaymentsOf, listRefundsOf } from '../payments/saleRepository';

/**
 * The mileage that paid for a sale comes back in step with its money, whichever of its payments that comes from.
 * What is still `owed` is part of that money, so a deposit that is handed back does not bring all of it.
 */
async function returnMileage(tx: Tx, sale: Payment, owed: number, at: Instant): Promise<void> {
  const { id, memberId, mileageUsed } = sale;
  if (mileageUsed === 0) return;
  const payments = (await listPaymentsOf(tx, id)).filter(isPaid);
  const refunded = sum(payments.map(({ refundedAmount }) => refundedAmount));
  const due = mileageShare(mileageUsed, refunded, sum(payments.map(({ amount }) => amount)) + owed);
  const refundIds = (await listRefundsOf(tx, ...payments.map((payment) => payment.id))).map((one) => one.id);
  const delta = Math.max(0, due - (await sumMileageGivenWith(tx, memberId, refundIds)));
  await addMileage(tx, { memberId, delta, cause: 'returned', paymentId: refundIds.at(-1) ?? id, at });
}

export async function endAsRefunded(tx: Tx, held: PassSnapshot, by: Author): Promise<void> {
  const { pass, now } = held;
  if (pass.state !== 'active') return;
  await endPass(tx, held, 'refunded', by);
  if (!pass.purchaseId) return;

  const sale = await getPayment(tx, pass.purchaseId);
  if (pass.owed > 0) await returnMileage(tx, sale, 0, now);
  const { id: paymentId, memberId, mileageUsed } = sale;
  const payments = (await listPaymentsOf(tx, paymentId)).filter(isPaid);
  const { unused, total } = remainingValueOf(pass, usageOf(held));
  // With no money paid there is no refunded share to follow, so mileage follows what is unused.
  // After a change of pass, that no longer says how much of the purchase was used.
  const paidNothing = payments.every(({ amount }) => amount === 0);
  if (paidNothing && !(await listLineage(tx, pass)).some(({ origin }) => origin === 'change')) {
    const delta = mileageShare(mileageUsed, unused, total);
    await addMileage(tx, { memberId, delta, cause: 'returned', paymentId, at: now });
  }
  const isAllBack = payments.every(({ amount, refundedAmount }) => refundedAmount === amount);
  if (pass.kind === 'oneTime' && unused === total && isAllBack) await returnCoupon(tx, paymentId);
}

/** Everything that follows once the money has gone back. Until then a refund only reserves and blocks. */
export async function applyRefund(tx: Tx, held: PassSnapshot, first: Payment, by: Author): Promise<void> {
  const { facility, now, today } = held;
  assertMonthOpen(facility, today);
  for (const refund of await listRefundParts(tx, first)) {
    const { id, amount, refundOf } = refund;
    await updatePayment(tx, id, { status: 'paid', paidAt: now });
    const purchase = refundOf ? await getPayment(tx, refundOf) : undefined;
    await recordActivity(tx, {
      ...aboutPayment({ ...refund, refundOf: purchase?.saleId ?? refundOf }),
      what: { code: 'sale.refunded', ...saleThen(refund, facility) },
      statements: purchase && { instructorIds: creditedIds(purchase), months: [monthOf(today)] },
      by,
      at: now,
    });
    if (!purchase) continue;
    const share = { amountPaid: purchase.amount, before: purchase.refundedAmount - amount, amount };
    // Mileage moves on the buyer's balance, whoever holds the pass now.
    const delta = -mileageForRefund(purchase.mileageEarned, share);
    await addMileage(tx, { memberId: purchase.memberId, delta, cause: 'takenBack', paymentId: id, at: now });
    const sale = purchase.saleId ? await getPayment(tx, purchase.saleId) : purchase;
    await returnMileage(tx, sale, held.pass.owed, now);
  }
  if (first.passChange) await replacePass(tx, held, fromJson(first.passChange), held.pass.purchaseId, by);
  else if (first.endsPass) await endAsRefunded(tx, held, by);
}
