import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';

export type Standing = Pick<Row<'members'>, 'id' | 'facilityId' | 'levelId' | 'mileage'> &
  Pick<Row<'facilities'>, 'currency' | 'timeZone'> & {
    facilityName: string;
    levelName: string | null;
    mileageBasisPoints: number | null;
  };

export const listStandings = (db: Db, userId: string): Promise<Standing[]> =>
  db
    .selectFrom('members')
    .innerJoin('facilities', 'facilities.id', 'members.facilityId')
    .leftJoin('levels', (on) =>
      on.onRef('levels.id', '=', 'members.levelId').on('levels.archivedAt', 'is', null),
    )
    .select(['members.id', 'members.facilityId', 'members.levelId', 'members.mileage'])
    .select(['facilities.name as facilityName', 'facilities.currency', 'facilities.timeZone'])
    .select(['levels.name as levelName', 'levels.mileageBasisPoints'])
    .where(seenBy(userId))
    .where('members.listed', '=', 1)
    .orderBy('members.id')
    .execute();
