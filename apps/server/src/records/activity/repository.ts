import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { NewRow } from '../../database/tables';

export interface Change extends Omit<NewRow<'changes'>, 'id' | 'instructorId'> {
  /** Whose statements it touches: before and after, for a substitute or a new credit. */
  instructorIds: (string | null)[];
}

export async function recordChange(tx: Tx, { instructorIds, ...change }: Change): Promise<void> {
  const named = [...new Set(instructorIds)].filter((instructorId) => instructorId !== null);
  const rows = (named.length > 0 ? named : [null]).map((instructorId) => ({
    ...change,
    id: newId(),
    instructorId,
  }));
  await tx.insertInto('changes').values(rows).execute();
}

/** For an instructor who is deleted. A session or sale that was once theirs keeps its own history. */
export async function forgetChangesOf(tx: Tx, facilityId: string, instructorId: string): Promise<void> {
  await tx
    .deleteFrom('changes')
    .where('facilityId', '=', facilityId)
    .where('instructorId', '=', instructorId)
    .where('subject', '=', 'rule')
    .execute();
  await tx
    .updateTable('changes')
    .set({ instructorId: null })
    .where('facilityId', '=', facilityId)
    .where('instructorId', '=', instructorId)
    .execute();
}
