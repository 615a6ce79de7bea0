import type { Db } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import type { Row, RowChanges } from '../../database/tables';
import type { Standing } from '../auth/repository';

export const getUser = (db: Db, userId: string): Promise<Row<'users'>> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

export async function updateUser(db: Db, userId: string, changes: RowChanges<'users'>): Promise<void> {
  if (isEmpty(changes)) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/** Every facility that the user owns, manages or has taught at, and those in `invitedTo`. */
export const listWorkplaces = (db: Db, userId: string, invitedTo: string[] = []): Promise<Standing[]> =>
  db
    .selectFrom('facilities')
    .leftJoin('instructors', (on) =>
      on.onRef('instructors.facilityId', '=', 'facilities.id').on('instructors.userId', '=', userId),
    )
    .selectAll('facilities')
    .select((eb) => [
      'instructors.id as instructorId',
      'instructors.lastDay',
      eb
        .selectFrom('managers')
        .select('managers.id')
        .whereRef('managers.facilityId', '=', 'facilities.id')
        .where('managers.userId', '=', userId)
        .limit(1)
        .as('managerId'),
    ])
    .where(
      'facilities.id',
      'in',
      db
        .selectFrom('facilities')
        .select('id')
        .where((eb) => eb.or([eb('ownerId', '=', userId), ...invitedTo.map((id) => eb('id', '=', id))]))
        .union(db.selectFrom('managers').select('facilityId as id').where('userId', '=', userId))
        .union(db.selectFrom('instructors').select('facilityId as id').where('userId', '=', userId)),
    )
    .orderBy('facilities.id')
    .execute();
