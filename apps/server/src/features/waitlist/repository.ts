import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';

export interface OwnPlace
  extends Row<'waitlist'>, Pick<Row<'facilities'>, 'timeZone'>, Pick<Row<'memberships'>, 'terms'> {
  facilityName: string;
  position: number;
}

const POSITION = sql<number>`(select count(*) from waitlist ahead
  where ahead."sessionId" = waitlist."sessionId" and ahead.turn <= waitlist.turn)`;

const ownPlaces = (db: Db, userId: string) =>
  db
    .selectFrom('waitlist')
    .innerJoin('sessions', 'sessions.id', 'waitlist.sessionId')
    .innerJoin('facilities', 'facilities.id', 'waitlist.facilityId')
    .innerJoin('memberships', 'memberships.id', 'waitlist.membershipId')
    .selectAll('waitlist')
    .select(['facilities.name as facilityName', 'timeZone', 'terms', POSITION.as('position')])
    .where(seenBy(userId, 'waitlist.memberId'));

export const findOwnPlace = (db: Db, userId: string, id: string): Promise<OwnPlace | undefined> =>
  ownPlaces(db, userId).where('waitlist.id', '=', id).executeTakeFirst();

/** In classes that are still to come, soonest first. */
export const listOwnPlaces = (
  db: Db,
  userId: string,
  now: Instant,
  { skip, take }: { skip: number; take: number },
): Promise<OwnPlace[]> =>
  ownPlaces(db, userId)
    .where('sessions.startsAt', '>', now)
    .where('sessions.cancelledAt', 'is', null)
    .orderBy('sessions.startsAt')
    .orderBy('waitlist.id')
    .limit(take)
    .offset(skip)
    .execute();
