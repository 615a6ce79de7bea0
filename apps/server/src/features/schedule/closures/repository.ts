import type { Day, Instant, Span } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import { dayAt } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';
import type { Closure } from '../../../records/closures/repository';
import type { Facility } from '../../../records/facilities/facility';
import { isCurrentAt } from '../../../records/members/groupRepository';
import type { Pass } from '../../../records/passes/repository';
import type { Session } from '../../../records/sessions/repository';

export const countHolders = (
  db: Db,
  facility: Facility,
  { startsOn, endsOn }: DayRange,
  now: Instant,
): Promise<Record<'members' | 'passes', number>> =>
  db
    .selectFrom('memberships as p')
    .select([
      sql<number>`count(distinct p."memberId")`.as('members'),
      sql<number>`count(case when p.kind <> 'oneTime' and p."startsOn" <= ${endsOn} and p."endsOn" >= ${startsOn}
        and not exists (select 1 from freezes f
          where f."membershipId" = p.id and f."startsOn" <= ${startsOn} and f."endsOn" >= ${endsOn})
        then 1 end)`.as('passes'),
    ])
    .where('p.facilityId', '=', facility.id)
    .where(isCurrentAt(facility, now))
    .executeTakeFirstOrThrow();

export type PassWithHolder = Pass & { userId: string | null };

/**
 * The passes that were current at `actedAt`, and the tickets refunded since, by last day. So a pass comes before its
 * renewal, and one that is transferred or frozen meanwhile is still ahead.
 */
export function listPassesAfter(
  db: Db,
  facility: Facility,
  { actedAt }: Closure,
  after: [Day, string] | undefined,
  limit: number,
): Promise<PassWithHolder[]> {
  const [endsOn, id] = after ?? [dayAt(actedAt, facility.timeZone), ''];
  return db
    .selectFrom('memberships as p')
    .selectAll('p')
    .select(sql<string | null>`(select "userId" from members where id = p."memberId")`.as('userId'))
    .where('p.facilityId', '=', facility.id)
    .where('p.endsOn', '>=', endsOn)
    .where((eb) => eb('p.endsOn', '>', endsOn).or('p.id', '>', id))
    .where((eb) =>
      eb.or([isCurrentAt(facility, actedAt), eb('p.kind', '=', 'oneTime').and('p.endedAt', '>=', actedAt)]),
    )
    .orderBy('p.endsOn')
    .orderBy('p.id')
    .limit(limit)
    .execute();
}

/** Those of these members who have a period pass that starts after `day`. */
export async function findRenewing(db: Db, memberIds: string[], day: Day): Promise<Set<string>> {
  const rows = await db
    .selectFrom('memberships')
    .select('memberId')
    .where('memberId', 'in', memberIds)
    .where('endsOn', '>', day)
    .where('startsOn', '>', day)
    .where('state', '=', 'active')
    .where('kind', '=', 'period')
    .execute();
  return new Set(rows.map(({ memberId }) => memberId));
}

export async function findTold(db: Db, memberIds: string[], actionId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('members')
    .select('id')
    .where('id', 'in', memberIds)
    .where(
      sql<boolean>`${actionId} in (
        select "actionId" from alerts where "recipientId" = members.id and kind in ('closed', 'reopened'))`,
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function isEditMovingInto(db: Db, facilityId: string, span: Span): Promise<boolean> {
  const planned = await db
    .selectFrom('plannedSessions')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('startsAt', '>=', span.startsAt)
    .where('startsAt', '<', span.endsAt)
    .limit(1)
    .execute();
  return planned.length > 0;
}

/** The scheduled sessions within `span` that the closure cancelled, less those of a series that was ended since. */
export function listCancelledAfter(
  db: Db,
  { facilityId, createdAt }: Closure,
  span: Span,
  [startsAt, id]: [Instant, string] = [0, ''],
  limit: number,
): Promise<Session[]> {
  const inSeries = sql`select 1 from sessions other where other."seriesId" = sessions."seriesId"`;
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('startsAt', '>=', Math.max(startsAt, span.startsAt))
    .where('startsAt', '<', span.endsAt)
    .where((eb) => eb('startsAt', '>', startsAt).or('id', '>', id))
    .where('cancelledAt', '=', createdAt)
    .where('onDemand', '=', 0)
    .where(
      sql<boolean>`(exists (${inSeries} and other."startsAt" > sessions."startsAt" and other."cancelledAt" is null)
        or not exists (${inSeries} and other."startsAt" < sessions."startsAt" and other."cancelledAt" > ${createdAt}))`,
    )
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit)
    .execute();
}
