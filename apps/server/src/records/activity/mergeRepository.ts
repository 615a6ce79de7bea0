import type { Tx } from '../../database/database';

/** For a merge of two member records. */
export async function moveChanges(
  tx: Tx,
  { id: memberId, facilityId }: { id: string; facilityId: string },
  keptId: string,
): Promise<void> {
  await tx
    .updateTable('changes')
    .set({ memberId: keptId })
    .where('facilityId', '=', facilityId)
    .where('memberId', '=', memberId)
    .execute();
}
