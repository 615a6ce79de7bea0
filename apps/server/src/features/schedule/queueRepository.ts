import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export interface Listed extends Pick<Row<'members'>, 'name' | 'deletedAt'> {
  id: string;
  memberId: string;
  passName: string;
}

const PERSON = [
  'members.id as memberId',
  'members.name',
  'deletedAt',
  'memberships.name as passName',
] as const;

export const listQueue = (db: Db, sessionId: string): Promise<Listed[]> =>
  db
    .selectFrom('waitlist')
    .innerJoin('members', 'members.id', 'waitlist.memberId')
    .innerJoin('memberships', 'memberships.id', 'waitlist.membershipId')
    .select(['waitlist.id', ...PERSON])
    .where('sessionId', '=', sessionId)
    .orderBy('turn')
    .execute();

/** The bookings of those who said that they cannot come, in the order in which they did. */
export const listForfeited = (db: Db, sessionId: string): Promise<Listed[]> =>
  db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select(['bookings.id', ...PERSON])
    .where('sessionId', '=', sessionId)
    .where('forfeited', '=', 1)
    .orderBy('bookings.cancelledAt')
    .execute();
