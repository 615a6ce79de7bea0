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
