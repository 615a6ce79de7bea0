import { scale } from '@facility/domain/money';
import { mapAmounts } from '@facility/domain/payRules/amounts';
import type { Tx } from '../../database/database';
import { shifted } from '../../database/decimalPoint';
import { listPayPlans, saveTimelines } from './ruleRepository';

/** For a correction of the facility's currency. */
export async function shiftPay(tx: Tx, facilityId: string, places: number): Promise<void> {
  const shift = (amount: number): number =>
    scale(amount, 10 ** Math.max(places, 0), 10 ** Math.max(-places, 0));
  for (const { instructorId, timelines } of await listPayPlans(tx, facilityId)) {
    const moved = timelines.map((timeline) => ({
      ...timeline,
      rates: timeline.rates.map((rate) => mapAmounts(rate, shift)),
    }));
    await saveTimelines(tx, { id: instructorId, facilityId }, timelines, moved);
  }
  await tx
    .updateTable('adjustments')
    .set({ amount: shifted('amount', places) })
    .where('facilityId', '=', facilityId)
    .execute();
  await tx
    .deleteFrom('advances')
    .where('facilityId', '=', facilityId)
    .where(shifted('amount', places), '=', 0)
    .execute();
  await tx
    .updateTable('advances')
    .set({ amount: shifted('amount', places) })
    .where('facilityId', '=', facilityId)
    .execute();
  await tx
    .updateTable('expenses')
    .set({ amount: shifted('amount', places) })
    .where('facilityId', '=', facilityId)
    .execute();
}
