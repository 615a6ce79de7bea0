import { formatMoney } from '@facility/domain/money';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { addMileage } from '../../records/loyalty/mileageRepository';
import { readPassSnapshot } from '../../records/passChanges/lockPass';
import { voidUnusedPass } from '../../records/passChanges/voidPass';
import { updatePass } from '../../records/passes/repository';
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
    await voidUnusedPass(tx, held);
    if (held.pass.previousId) await updatePass(tx, held.pass.previousId, { state: 'active', endedAt: null });
    await updatePayment(tx, sale.id, { status: 'voided', reason });
    await addMileage(tx, {
      memberId: sale.memberId,
      delta: -sale.mileageEarned,
      reason: `Taken back for the voided sale of ${sale.passName}`,
      paymentId: sale.id,
      at: now,
    });
    const amount = formatMoney(sale.amount, facility.currency);
    await note({ summary: `Voided the sale of ${sale.passName} for ${amount}. Reason: ${reason}` });
  });
