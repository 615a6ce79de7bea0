// What a member's page leads with.
import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { isCurrentAt } from '../../records/members/groupRepository';
import type { Place } from '../../records/members/groupRepository';

export interface Visit {
  bookingId: string;
  sessionId: string;
  className: string;
  startsAt: Instant;
}

const visitsOf = (db: Db, memberId: string) =>
  db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['bookings.id as bookingId', 'sessionId', 'classTypes.name as className', 'bookings.startsAt'])
    .where('bookings.memberId', '=', memberId)
    .where('sessions.cancelledAt', 'is', null)
    .limit(1);

/** One that has begun counts until it ends, as they may be late. */
export const findNextBooking = (db: Db, memberId: string, now: Instant): Promise<Visit | undefined> =>
  visitsOf(db, memberId)
    .where('bookings.status', '=', 'reserved')
    .where('bookings.endsAt', '>', now)
    .orderBy('bookings.endsAt')
    .executeTakeFirst();

export const findLastVisit = (db: Db, memberId: string): Promise<Visit | undefined> =>
  visitsOf(db, memberId)
    .where('bookings.status', '=', 'attended')
    .orderBy('bookings.endsAt', 'desc')
    .executeTakeFirst();

export const totalPasses = (db: Db, memberId: string): Promise<{ owed: number; passCount: number }> =>
  db
    .selectFrom('memberships')
    .select(({ fn }) => [
      fn.coalesce(fn.sum<number>('owed'), sql.lit(0)).as('owed'),
      fn.countAll<number>().as('passCount'),
    ])
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();

/** Current ones first, then those that are not paid for, and within each the one that ends last. */
export async function listPassIds(
  db: Db,
  facility: Place,
  memberId: string,
  now: Instant,
  { skip, take }: { skip: number; take: number },
): Promise<string[]> {
  const passes = await db
    .selectFrom('memberships as p')
    .select('id')
    .where('memberId', '=', memberId)
    .orderBy(sql`case when ${isCurrentAt(facility, now)} then 0 when p.owed > 0 then 1 else 2 end`)
    .orderBy('endsOn', 'desc')
    .orderBy('id', 'desc')
    .limit(take)
    .offset(skip)
    .execute();
  return passes.map(({ id }) => id);
}
