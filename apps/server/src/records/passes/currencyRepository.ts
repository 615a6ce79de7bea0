import type { Tx } from '../../database/database';
import { shifted } from '../../database/decimalPoint';

/** For a correction of the facility's currency. */
export async function shiftPassValues(tx: Tx, facilityId: string, places: number): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({
      value: shifted('value', places),
      visitValue: shifted('visitValue', places),
      movedValue: shifted('movedValue', places),
    })
    .where('facilityId', '=', facilityId)
    .execute();
}
