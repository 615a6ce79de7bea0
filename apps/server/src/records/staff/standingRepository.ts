import type { Db } from '../../database/database';
import { preparedRow } from '../../database/prepared';
import type { Row } from '../../database/tables';

export type Standing = Row<'facilities'> & {
  managerId: string | null;
  instructorId: string | null;
  lastDay: string | null;
};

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

export const findStanding = preparedRow((db, userId: string, facilityId: string) =>
  db
    .selectFrom('facilities')
    .leftJoin('managers', (on) =>
      on.onRef('managers.facilityId', '=', 'facilities.id').on('managers.userId', '=', userId),
    )
    .leftJoin('instructors', (on) =>
      on.onRef('instructors.facilityId', '=', 'facilities.id').on('instructors.userId', '=', userId),
    )
    .selectAll('facilities')
    .select(['managers.id as managerId', 'instructors.id as instructorId', 'instructors.lastDay'])
    .where('facilities.id', '=', facilityId),
);
