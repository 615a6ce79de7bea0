import { found } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export const listClassTypeRows = (db: Db, facilityId: string): Promise<Row<'classTypes'>[]> =>
  db.selectFrom('classTypes').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export const listPassTypeRows = (db: Db, facilityId: string): Promise<Row<'passTypes'>[]> =>
  db.selectFrom('passTypes').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export async function saveClassType(db: Db, row: Row<'classTypes'>): Promise<void> {
  await db
    .insertInto('classTypes')
    .values(row)
    .onConflict((on) => on.column('id').doUpdateSet({ ...row, id: undefined }))
    .execute();
}

export async function savePassType(db: Db, row: Row<'passTypes'>): Promise<void> {
  await db
    .insertInto('passTypes')
    .values(row)
    .onConflict((on) => on.column('id').doUpdateSet({ ...row, id: undefined }))
    .execute();
}

export async function hasSessions(db: Db, { id, facilityId }: Row<'classTypes'>): Promise<boolean> {
  for (const table of ['sessions', 'plannedSessions'] as const) {
    const session = await db
      .selectFrom(table)
      .select('id')
      .where('facilityId', '=', facilityId)
      .where((eb) => eb('classTypeId', '=', id).or('spaceId', '=', id))
      .limit(1)
      .executeTakeFirst();
    if (session) return true;
  }
  return false;
}

export async function getPassType(db: Db, facilityId: string, passTypeId: string): Promise<Row<'passTypes'>> {
  const passType = await db
    .selectFrom('passTypes')
    .selectAll()
    .where('id', '=', passTypeId)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();
  return found(passType, 'pass type', 'passTypeId');
}
