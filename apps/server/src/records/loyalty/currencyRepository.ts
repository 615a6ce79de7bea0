import type { Tx } from '../../database/database';
import { shifted } from '../../database/decimalPoint';
import { recountMileage } from '../members/repository';

/** For a correction of the facility's currency. */
export async function shiftBenefits(tx: Tx, facilityId: string, places: number): Promise<void> {
  await tx
    .updateTable('coupons')
    .set({ discountAmount: shifted('discountAmount', places) })
    .where('facilityId', '=', facilityId)
    .execute();
  const members = tx.selectFrom('members').select('id').where('facilityId', '=', facilityId);
  await tx
    .updateTable('mileageEntries')
    .set({ delta: shifted('delta', places) })
    .where('memberId', 'in', members)
    .execute();
  // Each entry is rounded on its own.
  await recountMileage(tx, facilityId);
}
