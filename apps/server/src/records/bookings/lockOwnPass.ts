import { found } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { rereadAfterLock, takeLocks } from '../../database/locks';
import { findOwnPass } from '../passes/balanceRepository';
import type { Booker } from './clashRepository';

/** Locks the facility of a pass that the account sees, and says whose the pass is. */
export async function lockOwnPass(
  tx: Tx,
  userId: string,
  membershipId: string,
  exclusive = false,
): Promise<{ facilityId: string; member: Booker }> {
  const read = async () => found(await findOwnPass(tx, userId, membershipId), 'pass', 'membershipId');
  const pass = await read();
  const { facilityId } = pass;
  // Until the facility is locked, a merge or a deletion can still change whose the pass is.
  await takeLocks(tx, { facilities: [facilityId], exclusive });
  const holder = await rereadAfterLock(tx, pass, read);
  return { facilityId, member: { id: holder.memberId, userId: holder.userId } };
}
