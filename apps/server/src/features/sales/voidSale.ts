import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { addMileage } from '../../records/loyalty/mileageRepository';
import { readPassSnapshot } from '../../records/passChanges/lockPass';
import { voidUnusedPass } from '../../records/passChanges/voidPass';
import { saleThen } from '../../records/payments/paymentEntry';
import { updatePayment } from '../../records/payments/repository';
import { assertDeskSale, editSale } from './editSale';
import type { SaleView } from './schemas';

/** For a sale that never happened. Voiding the difference paid for a change of pass brings the old pass back. */
export const voidSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  reason: string,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async ({ tx, facility, sale, now, note }) => {
    assertDeskSale(sale);
    const held = await readPassSnapshot(tx, facility, sale.membershipId, now);
    await voidUnusedPass(tx, held, actor);
    await updatePayment(tx, sale.id, { status: 'voided', reason });
    await addMileage(tx, {
      memberId: sale.memberId,
      delta: -sale.mileageEarned,
      cause: 'voided',
      paymentId: sale.id,
      at: now,
    });
    await note({ code: 'sale.voided', ...saleThen(sale, facility), reason });
  });
