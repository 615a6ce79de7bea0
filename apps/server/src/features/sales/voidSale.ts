// For a sale or a payment that never happened.
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { returnBenefits } from '../../records/loyalty/benefits';
import { addMileage } from '../../records/loyalty/mileageRepository';
import { readPassSnapshot } from '../../records/passChanges/lockPass';
import { voidUnusedPass } from '../../records/passChanges/voidPass';
import { saleThen } from '../../records/payments/paymentEntry';
import { updatePayment } from '../../records/payments/repository';
import type { Sale } from '../../records/payments/saleRepository';
import { deriveFromPasses } from '../../records/sales/renewals';
import { assertDeskSale, assertStillOpen, editSale } from './editSale';
import type { SaleEdit } from './editSale';
import { restatePasses } from './restatePasses';
import type { SaleView } from './schemas';

async function strikeOut({ tx, now }: SaleEdit, payment: Sale, reason: string): Promise<void> {
  const { id, memberId, mileageEarned } = payment;
  await updatePayment(tx, id, { status: 'voided', reason });
  await addMileage(tx, { memberId, delta: -mileageEarned, cause: 'voided', paymentId: id, at: now });
}

/** Voiding the difference paid for a change of pass brings the old pass back. */
export const voidSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  reason: string,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { tx, facility, sale, payments, price, now } = edit;
    if (paymentId !== sale.id) throw conflict('notASale.payment');
    assertStillOpen(edit, payments);
    assertDeskSale(sale);
    await voidUnusedPass(tx, await readPassSnapshot(tx, facility, sale.membershipId, now), actor);
    for (const payment of payments) await strikeOut(edit, payment, reason);
    await returnBenefits(tx, sale, now);
    await deriveFromPasses(tx, facility, sale.memberId);
    await edit.note(
      { code: 'sale.voided', ...saleThen({ ...sale, amount: price }, facility), reason },
      payments,
    );
  });

/** Its amount is owed again. */
export const voidPayment = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  reason: string,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async (edit) => {
    const { facility, sale, payment } = edit;
    if (payment.id === sale.id) throw conflict('firstPayment');
    assertStillOpen(edit, [payment]);
    if (payment.refundedAmount > 0) throw conflict('paymentRefunded');
    await strikeOut(edit, payment, reason);
    await restatePasses(edit);
    await edit.note({ code: 'sale.paymentVoided', ...saleThen(payment, facility), reason }, [payment]);
  });
