import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export const listClassTypeRows = (db: Db, facilityId: string): Promise<Row<'classTypes'>[]> =>
  db.selectFrom('classTypes').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export const listPassTypeRows = (db: Db, facilityId: string): Promise<Row<'passTypes'>[]> =>
  db.selectFrom('passTypes').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export async function saveRow<Table extends 'classTypes' | 'passTypes'>(
  db: Db,
  table: Table,
  row: Row<Table>,
): Promise<void> {
  const values = row as Row<'classTypes' | 'passTypes'>;
  await db
    .insertInto<'classTypes' | 'passTypes'>(table)
    .values(values)
    .onConflict((on) => on.column('id').doUpdateSet({ ...values, id: undefined }))
    .execute();
}

export async function hasSessions(db: Db, { id, facilityId }: Row<'classTypes'>): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where((eb) => eb('classTypeId', '=', id).or('spaceId', '=', id))
    .limit(1)
    .executeTakeFirst();
  return session !== undefined;
}
