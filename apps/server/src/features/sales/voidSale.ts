import { formatMoney } from '@facility/domain/money';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { StaffActor } from '../auth/access';
import { addMileage } from '../loyalty/mileageRepository';
import { assertAlterable, endPass, readPassInHand } from '../passes/lockPass';
import type { PassInHand } from '../passes/lockPass';
import { updatePass } from '../passes/repository';
import { updatePayment } from './paymentRepository';
import { assertDeskSale, editSale } from './editSale';
import { forgetJoining } from './repository';
import type { SaleView } from './schemas';

export async function voidUnusedPass(tx: Tx, held: PassInHand): Promise<void> {
  assertAlterable(held);
  if (held.pass.refundedValue > 0) {
    throw conflict('passRefunded', 'Part of this pass was refunded, so it cannot be voided.');
  }
  if (held.bookings.length > held.future.length) {
    throw conflict('passUsed', 'This pass has been used, so it cannot be voided. Refund it instead.');
  }
  if (held.future.length > 0) {
    throw conflict('passBooked', 'This pass has bookings. Take the member off those rosters, then void it.');
  }
  await endPass(tx, held, 'voided');
  await forgetJoining(tx, held.pass.memberId);
}

/** For a sale that never happened. Voiding the difference paid for a change of pass brings the old pass back. */
export const voidSale = (
  context: Context,
  actor: StaffActor,
  paymentId: string,
  reason: string,
): Promise<SaleView> =>
  editSale(context, actor, paymentId, async ({ tx, facility, sale, now, note }) => {
    assertDeskSale(sale);
    const held = await readPassInHand(tx, facility, sale.membershipId, now);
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
