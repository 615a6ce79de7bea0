import { isLocked } from '@facility/domain/openMonth';
import { isRenewal } from '@facility/domain/passes/sale';
import { monthAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { toFlag } from '../../database/tables/columns';
import type { Facility } from '../facilities/facility';
import { deriveJoining } from '../members/repository';
import { updateSale } from '../payments/saleRepository';
import { listPassesWithSales } from './renewalRepository';

/**
 * Works out when a member joined, and which of their sales in open months are renewals, so that the order of typing
 * decides nothing. Call it under the member's lock whenever a pass is sold, carried over, voided, re-dated or merged in.
 */
export async function deriveFromPasses(tx: Tx, facility: Facility, memberId: string): Promise<void> {
  await deriveJoining(tx, memberId);
  const held = (await listPassesWithSales(tx, memberId)).map((pass) => ({
    ...pass,
    carriedOver: pass.origin === 'carriedOver',
    since: pass.origin === 'change' ? pass.createdAt : (pass.paidAt ?? pass.createdAt),
  }));
  for (const sold of held) {
    if (sold.saleId === null || sold.paidAt === null || sold.renewalStated) continue;
    const renewal = toFlag(isRenewal(sold, held));
    if (renewal !== sold.renewal && !isLocked(facility, monthAt(sold.paidAt, facility.timeZone))) {
      await updateSale(tx, sold.saleId, { renewal });
    }
  }
}
