// One definition of each group of members, so that a dashboard count equals the list that it opens.
import { addDays, DAY } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { EXPIRING_WITHIN_DAYS, MEMBER_STATUSES, NEW_FOR_DAYS } from '@facility/domain/passes/memberStatus';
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

/** A member stands as well as their best pass. One that was used up, refunded or given away counts as expired. */
function statusConditions(
  facility: Place,
  now: Instant,
  holdsCurrent = holds(isCurrentAt(facility, now)),
): Record<MemberStatus, Condition> {
  const today = dayAt(now, facility.timeZone);
  const current = isCurrentAt(facility, now);
  const frozenIds = sql`(select "membershipId" from freezes where "endsOn" >= ${today} and "startsOn" <= ${today})`;
  const active = holds(sql`${current} and p.id not in ${frozenIds}`);
  const hasHeld = holds(sql`p.state <> 'voided'`);
  return {
    active,
    // CASE fixes the order, so that only the few members with a frozen pass have their passes read.
    frozen: sql`(case when members.id in (select "memberId" from memberships p where id in ${frozenIds} and ${current})
      then not ${active} else false end)`,
    expired: sql`(not ${holdsCurrent} and ${hasHeld})`,
    noPass: sql`(not ${hasHeld})`,
  };
}

/** The status of a row of `members`. */
export function statusAt(facility: Place, now: Instant): RawBuilder<MemberStatus> {
  const conditions = statusConditions(facility, now);
  const cases = MEMBER_STATUSES.map((status) => sql`when ${conditions[status]} then ${sql.lit(status)}`);
  return sql`(case ${sql.join(cases, sql` `)} end)`;
}

/** Their last current pass ends soon. A one-time ticket is no pass to renew. */
function isExpiring(facility: Place, now: Instant): Condition {
  const lastDay = addDays(dayAt(now, facility.timeZone), EXPIRING_WITHIN_DAYS);
  const renewable = sql<SqlBool>`p.kind <> 'oneTime' and ${isCurrentAt(facility, now)}`;
  return sql`members.id in (
    select "memberId" from memberships p where "facilityId" = ${facility.id} and "endsOn" <= ${lastDay} and ${renewable}
    ) and not ${holds(sql`p."endsOn" > ${lastDay} and ${renewable}`)}`;
}

/** A condition on `members`. */
export function matchesFilter(filter: MemberFilter, facility: Place, now: Instant): Expression<SqlBool> {
  if (filter === 'new') return eb('members.joinedAt', '>=', now - NEW_FOR_DAYS * DAY);
  if (filter === 'expiring') return isExpiring(facility, now);
  // A filter may go through every member, and then one list of the current passes costs a third of a look for each.
  const holdsCurrent: Condition = sql`members.id in (
    select "memberId" from memberships p where "facilityId" = ${facility.id} and ${isCurrentAt(facility, now)})`;
  return statusConditions(facility, now, holdsCurrent)[filter];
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

async function countMembers(db: Db, filter: MemberFilter, facility: Place, now: Instant): Promise<number> {
  const { count } = await db
    .selectFrom('members')
    .select(eb.fn.countAll<number>().as('count'))
    .where(visibleAt(facility.id))
    .where(matchesFilter(filter, facility, now))
    .executeTakeFirstOrThrow();
  return count;
}

export const countExpiringMembers = (db: Db, facility: Place, now: Instant): Promise<number> =>
  countMembers(db, 'expiring', facility, now);
