import type { Tx } from '../../database/database';
import { shifted } from '../../database/decimalPoint';

/** For a correction of the facility's currency. */
export async function shiftPay(tx: Tx, facilityId: string, places: number): Promise<void> {
  await tx
    .updateTable('payRules')
    .set({ amount: shifted('amount', places), aboveNetSales: shifted('aboveNetSales', places) })
    .where('facilityId', '=', facilityId)
    .execute();
  await tx
    .updateTable('payRules')
    .set({ threshold: shifted('threshold', places) })
    .where('facilityId', '=', facilityId)
    .where('kind', '=', 'excessSales')
    .execute();
  await tx
    .updateTable('adjustments')
    .set({ amount: shifted('amount', places) })
    .where('facilityId', '=', facilityId)
    .execute();
  await tx
    .updateTable('expenses')
    .set({ amount: shifted('amount', places) })
    .where('facilityId', '=', facilityId)
    .execute();
}
