import type { Tx } from '../../database/database';
import { shifted } from '../../database/decimalPoint';

/** For a correction of the facility's currency. */
export async function shiftPrices(tx: Tx, facilityId: string, places: number): Promise<void> {
  await tx
    .updateTable('passTypes')
    .set({ price: shifted('price', places) })
    .where('facilityId', '=', facilityId)
    .execute();
}
