import { found } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import type { NewRow, Row, RowChanges } from '../../database/tables';

export const listInstructors = (db: Db, facilityId: string): Promise<Row<'instructors'>[]> =>
  db.selectFrom('instructors').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export async function getInstructor(
  db: Db,
  facilityId: string,
  instructorId: string,
  field?: string,
): Promise<Row<'instructors'>> {
  const instructor = await db
    .selectFrom('instructors')
    .selectAll()
    .where('id', '=', instructorId)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();
  return found(instructor, 'instructor', field);
}

export const insertInstructor = (db: Db, row: NewRow<'instructors'>): Promise<Row<'instructors'>> =>
  db.insertInto('instructors').values(row).returningAll().executeTakeFirstOrThrow();

export async function updateInstructor(
  db: Db,
  instructorId: string,
  changes: RowChanges<'instructors'>,
): Promise<Row<'instructors'>> {
  if (!isEmpty(changes))
    await db.updateTable('instructors').set(changes).where('id', '=', instructorId).execute();
  return db.selectFrom('instructors').selectAll().where('id', '=', instructorId).executeTakeFirstOrThrow();
}

export async function deleteInstructor(db: Db, instructorId: string): Promise<void> {
  await db.deleteFrom('instructors').where('id', '=', instructorId).execute();
}
