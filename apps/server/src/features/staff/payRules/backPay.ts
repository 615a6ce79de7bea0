import { backPayAdjustments, reckonBackPay } from '../../../records/pay/backPay';
import type { PlanChange } from '../../../records/pay/backPay';
import { saveCorrectedCommissions } from '../../../records/pay/correctionRepository';
import { insertAdjustment } from '../../../records/pay/entryRepository';
import type { PayWrite } from './history';

/** In the edit's own transaction, under the facility's lock, so that no difference is posted twice. */
export async function postBackPay(write: PayWrite, instructorId: string, change: PlanChange): Promise<void> {
  const { tx, facility, userId, now } = write;
  const owed = await reckonBackPay(tx, facility, instructorId, change);
  for (const { month, commissionRules } of owed) {
    if (commissionRules)
      await saveCorrectedCommissions(tx, { facilityId: facility.id, instructorId, month }, commissionRules);
  }
  const by = { instructorId, createdBy: userId, createdAt: now };
  for (const adjustment of backPayAdjustments(owed, facility, by)) await insertAdjustment(tx, adjustment);
}
