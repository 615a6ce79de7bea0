import type { Db } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';

export const listManagers = (db: Db, facilityId: string): Promise<Row<'managers'>[]> =>
  db.selectFrom('managers').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export const insertManager = (db: Db, row: NewRow<'managers'>): Promise<Row<'managers'>> =>
  db.insertInto('managers').values(row).returningAll().executeTakeFirstOrThrow();

/** Removes the manager's record and returns it. */
export const takeManager = (db: Db, facilityId: string, id: string): Promise<Row<'managers'> | undefined> =>
  db
    .deleteFrom('managers')
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .returningAll()
    .executeTakeFirst();
