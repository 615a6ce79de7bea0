import type { Tx } from '../../database/database';

/** For a merge. The use of a coupon that `keptId` has used too stays behind, since a member has only one. */
export async function moveBenefits(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await tx.updateTable('coupons').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
  await tx.updateTable('mileageEntries').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
  const used = tx.selectFrom('couponUses').select('couponId').where('memberId', '=', keptId);
  await tx
    .updateTable('couponUses')
    .set({ memberId: keptId })
    .where('couponId', 'not in', used)
    .where('memberId', '=', memberId)
    .execute();
}
