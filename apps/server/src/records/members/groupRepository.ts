// One definition of each group of members, so that a dashboard count equals the list that it opens.
import { addDays, DAY } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import {
  EXPIRING_WITHIN_DAYS,
  LOW_SESSIONS,
  MEMBER_STATUSES,
  NEW_FOR_DAYS,
} from '@facility/domain/passes/memberStatus';
import type { MemberFilter, MemberStatus } from '@facility/domain/passes/memberStatus';
import { dayAt } from '@facility/domain/zones';
import { expressionBuilder, sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Tables } from '../../database/tables';

export interface Place {
  id: string;
  timeZone: string;
}

const eb = expressionBuilder<Tables, 'members'>();

export const visibleAt = (facilityId: string): Expression<SqlBool> =>
  eb.and([
    eb('members.facilityId', '=', facilityId),
    eb('members.listed', '=', 1),
    eb('members.deletedAt', 'is', null),
  ]);

/** Those who could sign in. Counting only those who have would tell staff which contacts have an account. */
export const canSignIn = (): Expression<SqlBool> =>
  eb.or([
    eb('members.userId', 'is not', null),
    eb.exists(eb.selectFrom('memberContacts').select('memberId').whereRef('memberId', '=', 'members.id')),
  ]);

type Condition = RawBuilder<SqlBool>;

/** How many bookings of the pass `p` are still to come. */
export const futureBookingsAt = (now: Instant): RawBuilder<number> => sql`(select count(*) from bookings b
  where b."memberId" = p."memberId" and b."endsAt" > ${now}
    and b."startsAt" >= ${now} and b."membershipId" = p.id and b.status = 'reserved')`;

/** `isCurrentPass` as a condition on the pass `p`, for lists that are too long to judge row by row. */
export const isCurrentAt = (facility: Place, now: Instant): Condition =>
  sql`(p."endsOn" >= ${dayAt(now, facility.timeZone)} and p.state = 'active'
    and (coalesce(p."remainingSessions", 1) > 0 or ${futureBookingsAt(now)} > 0))`;

const holds = (pass: Condition): Condition =>
  sql`exists (select 1 from memberships p where p."memberId" = members.id and ${pass})`;

/**
 * The last day of a member's current passes, or of those that meet `among`, which may leave out only tickets. Null if
 * there is none. Their passes are read only where a ticket or one with no session left ends last.
 */
export const lastDayAt = (
  facility: Place,
  now: Instant,
  among: Condition = sql`true`,
): RawBuilder<Day | null> =>
  sql`(case when coalesce(members."heldUntil", '') < ${dayAt(now, facility.timeZone)} then null
    when members."usableUntil" = members."heldUntil" then members."usableUntil"
    else (select max(p."endsOn") from memberships p
      where p."memberId" = members.id and ${among} and ${isCurrentAt(facility, now)}) end)`;

/** A member stands as well as their best pass. One that was used up, refunded or given away counts as expired. */
function statusConditions(facility: Place, now: Instant): Record<MemberStatus, Condition> {
  const today = dayAt(now, facility.timeZone);
  const current = isCurrentAt(facility, now);
  const frozenIds = sql`(select "membershipId" from freezes where "endsOn" >= ${today} and "startsOn" <= ${today})`;
  const hasFrozen = sql`members.id in (select "memberId" from memberships p where id in ${frozenIds} and ${current})`;
  // A renewal that waits for the frozen pass does not make them active.
  const hasUnfrozen = holds(sql`${current} and p."startsOn" <= ${today} and p.id not in ${frozenIds}`);
  const lastDay = lastDayAt(facility, now);
  // CASE fixes the order, so that only the few members with a frozen pass have their passes read.
  return {
    active: sql`(case when ${hasFrozen} then ${hasUnfrozen}
      when members."usableUntil" >= ${today} then true else ${lastDay} is not null end)`,
    frozen: sql`(case when ${hasFrozen} then not ${hasUnfrozen} else false end)`,
    expired: sql`(members."heldUntil" is not null and ${lastDay} is null)`,
    noPass: sql`(members."heldUntil" is null)`,
  };
}

/** The status of a row of `members`. */
export function statusAt(facility: Place, now: Instant): RawBuilder<MemberStatus> {
  const conditions = statusConditions(facility, now);
  const cases = MEMBER_STATUSES.map((status) => sql`when ${conditions[status]} then ${sql.lit(status)}`);
  return sql`(case ${sql.join(cases, sql` `)} end)`;
}

/** A one-time ticket is no pass to renew. */
const RENEWABLE: Condition = sql`p.kind <> 'oneTime'`;

/** Their only current pass has few sessions left. */
function isRunningLow(facility: Place, now: Instant): Condition {
  const today = dayAt(now, facility.timeZone);
  return sql`(case when members."lowUntil" >= ${today} and members."lowUntil" >= coalesce(members."usableUntil", '')
    then (select count(*) = 1 and coalesce(max(p."remainingSessions") <= ${LOW_SESSIONS}, false) from memberships p
      where p."memberId" = members.id and ${RENEWABLE} and ${isCurrentAt(facility, now)})
    else false end)`;
}

/** A condition on `members`. */
export function matchesFilter(filter: MemberFilter, facility: Place, now: Instant): Expression<SqlBool> {
  if (filter === 'new') return eb('members.joinedAt', '>=', now - NEW_FOR_DAYS * DAY);
  if (filter === 'runningLow') return isRunningLow(facility, now);
  if (filter !== 'expiring') return statusConditions(facility, now)[filter];
  const soon = addDays(dayAt(now, facility.timeZone), EXPIRING_WITHIN_DAYS);
  return sql`${lastDayAt(facility, now, RENEWABLE)} <= ${soon}`;
}

export async function readStatuses(
  db: Db,
  facility: Place,
  memberIds: string[],
  now: Instant,
): Promise<Map<string, MemberStatus>> {
  if (memberIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('members')
    .select(['id', statusAt(facility, now).as('status')])
    .where('id', 'in', memberIds)
    .execute();
  return new Map(rows.map(({ id, status }) => [id, status]));
}

export async function countMembers(db: Db, conditions: Expression<SqlBool>[]): Promise<number> {
  const { count } = await db
    .selectFrom('members')
    .select(eb.fn.countAll<number>().as('count'))
    .where(eb.and(conditions))
    .executeTakeFirstOrThrow();
  return count;
}

export const countExpiringMembers = (db: Db, facility: Place, now: Instant): Promise<number> =>
  countMembers(db, [visibleAt(facility.id), matchesFilter('expiring', facility, now)]);
