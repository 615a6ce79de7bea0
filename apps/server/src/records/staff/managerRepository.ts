import type { Db } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';

export const listManagers = (db: Db, facilityId: string): Promise<Row<'managers'>[]> =>
  db.selectFrom('managers').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export const insertManager = (db: Db, row: NewRow<'managers'>): Promise<Row<'managers'>> =>
  db.insertInto('managers').values(row).returningAll().executeTakeFirstOrThrow();

/** The facility cannot be on offer to the front desk, so moving there withdraws an offer. */
export async function setDeskOnly(db: Db, ids: string[], deskOnly: boolean): Promise<void> {
  await db
    .updateTable('managers')
    .set(deskOnly ? { deskOnly: 1, offeredAt: null } : { deskOnly: 0 })
    .where('id', 'in', ids)
    .execute();
}

/** Removes the manager's record and returns it. */
export const takeManager = (db: Db, facilityId: string, id: string): Promise<Row<'managers'> | undefined> =>
  db
    .deleteFrom('managers')
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .returningAll()
    .executeTakeFirst();
