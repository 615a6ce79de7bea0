import type { Tx } from '../../database/database';

/** Erases these members' and users' names from every locked month. No amount is touched. */
export async function eraseLockedNames(tx: Tx, personIds: readonly string[]): Promise<void> {
  if (personIds.length === 0) return;
  await tx
    .updateTable('lockedNames')
    .set({ name: null })
    .where('personId', 'in', personIds)
    // Naming the months lets the key find the rows, which spares each lock a second index to write.
    .where(({ eb, refTuple, selectFrom }) =>
      eb(
        refTuple('facilityId', 'month'),
        'in',
        selectFrom('lockedMonths').select(['facilityId', 'month']).$asTuple('facilityId', 'month'),
      ),
    )
    .execute();
}
