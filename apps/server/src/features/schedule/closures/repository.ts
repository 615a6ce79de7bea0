import { addDays } from '@facility/domain/calendar';
import type { Day, Instant, Span } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import { dayAt } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';
import type { Closure } from '../../../records/closures/repository';
import type { Facility } from '../../../records/facilities/facility';
import { countMembers, isCurrentAt, lastDayAt } from '../../../records/members/groupRepository';
import type { Pass } from '../../../records/passes/repository';
import type { Session } from '../../../records/sessions/repository';

/** Those who hold a current pass. */
export const countHolders = (db: Db, facility: Facility, now: Instant): Promise<number> =>
  countMembers(db, [sql`"facilityId" = ${facility.id} and ${lastDayAt(facility, now)} is not null`]);

const PASSES_A_COUNT = 4000;

/** The current passes that can be used on one of these days. It takes a statement for every few thousand. */
export async function countPassesDuring(
  db: Db,
  facility: Facility,
  { startsOn, endsOn }: DayRange,
  now: Instant,
): Promise<number> {
  const passes = db.selectFrom('memberships as p').where('p.facilityId', '=', facility.id);
  const usable = passes
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('p.startsOn', '<=', endsOn)
    .where('p.kind', '<>', 'oneTime')
    .where(
      sql<boolean>`p.id not in (
        select "membershipId" from freezes f where f."endsOn" >= ${endsOn} and f."startsOn" <= ${startsOn})`,
    );
  let total = 0;
  for (let from: Day | undefined = startsOn; from;) {
    const [through]: { endsOn: Day }[] = await passes
      .select('endsOn')
      .where('endsOn', '>=', from)
      .orderBy('endsOn')
      .limit(1)
      .offset(PASSES_A_COUNT)
      .execute();
    // This bound comes first, since SQLite searches the index by only one of the two.
    const ending = usable.where('endsOn', '>=', from).where(isCurrentAt(facility, now));
    total += (
      await (through ? ending.where('endsOn', '<=', through.endsOn) : ending).executeTakeFirstOrThrow()
    ).count;
    from = through && addDays(through.endsOn, 1);
  }
  return total;
}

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

/** By pass, when the last booking starts that these members still have ahead. */
export async function listLastBookings(
  db: Db,
  memberIds: string[],
  now: Instant,
): Promise<Map<string, Instant>> {
  const bookings = await db
    .selectFrom('bookings')
    .select(['membershipId', 'startsAt'])
    .where('memberId', 'in', memberIds)
    .where('endsAt', '>', now)
    .where('status', '=', 'reserved')
    .orderBy('startsAt')
    .execute();
  return new Map(bookings.map(({ membershipId, startsAt }) => [membershipId, startsAt]));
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
