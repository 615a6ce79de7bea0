import { monthOf } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { mileageForRefund, mileageShare } from '@facility/domain/passes/mileage';
import { remainingValueOf } from '@facility/domain/passes/value';
import type { Tx } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { addMileage } from '../loyalty/mileageRepository';
import { returnCoupon } from '../loyalty/repository';
import { endPass, usageOf } from '../passChanges/lockPass';
import type { PassSnapshot } from '../passChanges/lockPass';
import { replacePass } from '../passChanges/replacePass';
import { listLineage } from '../passes/repository';
import { creditedIds } from '../payments/credits';
import { aboutPayment, saleThen } from '../payments/paymentEntry';
import { listRefundParts } from '../payments/refundRepository';
import { getPayment, updatePayment } from '../payments/repository';
import type { Payment } from '../payments/repository';

/** Mileage moves on the buyer's balance, whoever holds the pass now. */
async function reverseMileage(
  tx: Tx,
  { memberId, mileageEarned, mileageUsed }: Payment,
  shareOf: (mileage: number) => number,
  entry: { paymentId: string; at: number },
): Promise<void> {
  await addMileage(tx, { ...entry, memberId, delta: -shareOf(mileageEarned), cause: 'takenBack' });
  await addMileage(tx, { ...entry, memberId, delta: shareOf(mileageUsed), cause: 'returned' });
}

export async function endAsRefunded(tx: Tx, held: PassSnapshot, by: Author): Promise<void> {
  const { pass, now } = held;
  if (pass.state !== 'active') return;
  await endPass(tx, held, 'refunded', by);
  if (!pass.purchaseId) return;

  const purchase = await getPayment(tx, pass.purchaseId);
  const { unused, total } = remainingValueOf(pass, usageOf(held));
  // With no money paid there is no refunded share to follow, so mileage follows what is unused.
  // After a change of pass, that no longer says how much of the purchase was used.
  if (purchase.amount === 0 && !(await listLineage(tx, pass)).some(({ origin }) => origin === 'change')) {
    const entry = { paymentId: purchase.id, at: now };
    await reverseMileage(tx, purchase, (mileage) => mileageShare(mileage, unused, total), entry);
  }
  if (pass.kind === 'oneTime' && unused === total && purchase.refundedAmount === purchase.amount) {
    await returnCoupon(tx, purchase.id);
  }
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
    await reverseMileage(tx, purchase, (mileage) => mileageForRefund(mileage, share), {
      paymentId: id,
      at: now,
    });
  }
  if (first.passChange) await replacePass(tx, held, fromJson(first.passChange), held.pass.purchaseId, by);
  else if (first.endsPass) await endAsRefunded(tx, held, by);
}
