import type { Db } from '../../database/database';
import { preparedRow } from '../../database/prepared';
import type { Row } from '../../database/tables';
import type { Flag } from '../../database/tables/columns';

export type Standing = Row<'facilities'> & {
  managerId: string | null;
  /** Null with no manager's record. Of two, the one that allows more counts. */
  deskOnly: Flag | null;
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
    .select((eb) => {
      const record = eb
        .selectFrom('managers')
        .whereRef('managers.facilityId', '=', 'facilities.id')
        .where('managers.userId', '=', userId)
        .orderBy('managers.deskOnly')
        .limit(1);
      return [
        record.select('managers.id').as('managerId'),
        record.select('managers.deskOnly').as('deskOnly'),
      ];
    })
    .select(['instructors.id as instructorId', 'instructors.lastDay'])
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
    .select([
      'managers.id as managerId',
      'managers.deskOnly',
      'instructors.id as instructorId',
      'instructors.lastDay',
    ])
    .where('facilities.id', '=', facilityId)
    .orderBy('managers.deskOnly'),
);
