import type { Month } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db, Tx } from '../../../database/database';
import { inBatches } from '../../../database/expressions';

/** Looks up members and users by id. Whoever has deleted their account is left out. */
export type NameSource = (ids: readonly string[]) => Promise<{ id: string; name: string | null }[]>;

const living = (db: Db, ids: readonly string[]) => {
  const from = (table: 'members' | 'users') =>
    db.selectFrom(table).select(['id', 'name']).where('id', 'in', ids).where('deletedAt', 'is', null);
  return from('members').unionAll(from('users'));
};

export const currentNames =
  (db: Db): NameSource =>
  (ids) =>
    living(db, ids).execute();

export const namesAtLock =
  (db: Db, facilityId: string, month: Month): NameSource =>
  (ids) =>
    db
      .selectFrom('lockedNames')
      .select(['personId as id', 'name'])
      .where('facilityId', '=', facilityId)
      .where('month', '=', month)
      .where('personId', 'in', ids)
      .execute();

export async function storeNames(tx: Tx, facilityId: string, month: Month, ids: Set<string>): Promise<void> {
  for (const batch of inBatches([...ids].sort())) {
    await sql`insert into "lockedNames" ("facilityId", month, "personId", name)
      select ${facilityId}, ${month}, id, name from ${living(tx, batch)} as people`.execute(tx);
  }
}

/** Erases these members' and users' names from every locked month. No amount is touched. */
export async function blankLockedNames(tx: Tx, personIds: readonly string[]): Promise<void> {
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
