import type { Tx } from '../../database/database';

/** For a merge. Naming `endsOn` fires the trigger that keeps the holder's `passesEndOn`. */
export async function movePasses(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await tx
    .updateTable('memberships')
    .set((eb) => ({ memberId: keptId, endsOn: eb.ref('endsOn') }))
    .where('memberId', '=', memberId)
    .execute();
}
