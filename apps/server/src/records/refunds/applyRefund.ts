import { monthOf } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { mileageForRefund, mileageShare } from '@facility/domain/passes/mileage';
import { remainingValueOf } from '@facility/domain/passes/value';
import type { Tx } from '../../database/database';
import { fromJson, toFlag } from '../../database/tables/columns';
import { recordChange } from '../activity/repository';
import { addMileage } from '../loyalty/mileageRepository';
import { returnCoupon } from '../loyalty/repository';
import { seesRecord } from '../members/sightRepository';
import { endPass, usageOf } from '../passChanges/lockPass';
import type { PassSnapshot } from '../passChanges/lockPass';
import { replacePass } from '../passChanges/replacePass';
import { listLineage } from '../passes/repository';
import { listRefundParts } from '../payments/refundRepository';
import { getPayment, updatePayment } from '../payments/repository';
import type { Payment } from '../payments/repository';

/** Mileage moves on the buyer's balance, whoever holds the pass now. */
async function reverseMileage(
  tx: Tx,
  { memberId, passName, mileageEarned, mileageUsed }: Payment,
  shareOf: (mileage: number) => number,
  entry: { paymentId: string; at: number },
): Promise<void> {
  const earned = { delta: -shareOf(mileageEarned), reason: `Taken back for the refund of ${passName}` };
  const used = { delta: shareOf(mileageUsed), reason: `Returned with the refund of ${passName}` };
  await addMileage(tx, { ...entry, memberId, ...earned });
  await addMileage(tx, { ...entry, memberId, ...used });
}

export async function endAsRefunded(tx: Tx, held: PassSnapshot): Promise<void> {
  const { pass, now } = held;
  if (pass.state !== 'active') return;
  await endPass(tx, held, 'refunded');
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
export async function applyRefund(tx: Tx, held: PassSnapshot, first: Payment): Promise<void> {
  const { facility, now, today } = held;
  assertMonthOpen(facility, today);
  for (const { id, amount, refundOf, memberId, createdBy } of await listRefundParts(tx, first)) {
    await updatePayment(tx, id, { status: 'paid', paidAt: now });
    if (!refundOf) continue;
    const purchase = await getPayment(tx, refundOf);
    const share = { amountPaid: purchase.amount, before: purchase.refundedAmount - amount, amount };
    await reverseMileage(tx, purchase, (mileage) => mileageForRefund(mileage, share), {
      paymentId: id,
      at: now,
    });
    await recordChange(tx, {
      facilityId: facility.id,
      instructorIds: [purchase.instructorId],
      month: monthOf(today),
      subject: 'sale',
      subjectId: purchase.id,
      memberId,
      summary: `Refunded ${formatMoney(amount, facility.currency)} of the sale of ${purchase.passName}.`,
      userId: createdBy,
      byMember: toFlag(await seesRecord(tx, createdBy, memberId)),
      at: now,
    });
  }
  if (first.passChange) await replacePass(tx, held, fromJson(first.passChange), held.pass.purchaseId);
  else if (first.endsPass) await endAsRefunded(tx, held);
}
