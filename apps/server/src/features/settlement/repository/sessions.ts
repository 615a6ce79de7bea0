import { found } from '@facility/domain/refusal';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { SessionRecord, Tally, Visit, VisitStatus } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';
import { listClassTypeRows } from '../../catalog/repository';
import { datedIn, dayFinder, namesInstructor } from './scope';
import type { Scope } from './scope';

// Finding a session's bookings costs more than counting them, so the three counts are digits of one sum.
const BASE = 2 ** 16;
const HEAD_COUNTS = sql<number | null>`(
  select sum(case status when 'attended' then 1 when 'noShow' then ${sql.lit(BASE)}
    when 'reserved' then ${sql.lit(BASE ** 2)} end)
  from bookings where "sessionId" = sessions.id)`;
const digitOf = (counts: number | null, place: number): number =>
  Math.floor((counts ?? 0) / BASE ** place) % BASE;

const NOBODY: readonly string[] = [];
const tallyOf = (count: number): Tally => ({ count, value: 0, memberIds: NOBODY });

const sessionsIn = (db: Db, scope: Scope) =>
  db
    .selectFrom('sessions')
    .where(datedIn(scope, 'sessions', 'startsAt'))
    .where(namesInstructor(scope, 'sessions'));

/** With head counts only: `completeTallies` fills in the rest where a rule needs it. */
export async function listSessions(db: Db, scope: Scope): Promise<SessionRecord[]> {
  const rows = await sessionsIn(db, scope)
    .select(['id', 'classTypeId', 'instructorId', 'startsAt', 'endsAt', 'cancelledAt'])
    .select(HEAD_COUNTS.as('counts'))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const kinds = new Map((await listClassTypeRows(db, scope.facilityId)).map(({ id, kind }) => [id, kind]));
  const dayOf = dayFinder(scope);
  return rows.map((row) => ({
    id: row.id,
    classTypeId: row.classTypeId,
    kind: found(kinds.get(row.classTypeId), 'class type'),
    instructorId: row.instructorId,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    day: dayOf(row.startsAt),
    cancelled: row.cancelledAt !== null,
    attended: tallyOf(digitOf(row.counts, 0)),
    noShow: tallyOf(digitOf(row.counts, 1)),
    reserved: tallyOf(digitOf(row.counts, 2)),
  }));
}

// A range, because for `=` SQLite goes to the table, at twice the cost of the index that holds the value.
const VISIT_VALUE = sql`(select "visitValue" from memberships where id >= bookings."membershipId" order by id limit 1)`;

const VISITS = {
  value: (status: VisitStatus) => sql`(
    select sum(${VISIT_VALUE}) from bookings
    where "sessionId" = sessions.id and status = ${sql.lit(status)})`,
  memberIds: (status: VisitStatus) => sql`(
    select string_agg("memberId", ',') from bookings
    where "sessionId" = sessions.id and status = ${sql.lit(status)})`,
};

/** Fills in one part of the tallies of these statuses, for the sessions of the scope's instructors. */
export async function completeTallies(
  db: Db,
  scope: Scope,
  sessions: ReadonlyMap<string, SessionRecord>,
  part: keyof typeof VISITS,
  statuses: readonly VisitStatus[],
): Promise<void> {
  const rows = await sessionsIn(db, scope)
    .select(['sessions.id', ...statuses.map((status) => VISITS[part](status).as(status))])
    .execute();
  for (const row of rows) {
    const session = sessions.get(row.id);
    for (const status of statuses) {
      const tallied = row[status];
      if (!session || tallied === null) continue;
      if (part === 'value') session[status].value = Number(tallied);
      else session[status].memberIds = String(tallied).split(',');
    }
  }
}

/** By session. */
export async function listVisits(db: Db, scope: Scope): Promise<Map<string, Visit[]>> {
  const rows = await sessionsIn(db, scope)
    .innerJoin('bookings', 'bookings.sessionId', 'sessions.id')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select(['bookings.sessionId', 'bookings.memberId', 'bookings.status', 'memberships.visitValue as value'])
    .where('bookings.status', '<>', 'cancelled')
    .$narrowType<{ status: VisitStatus }>()
    .execute();
  const bySession = groupBy(rows, (row) => row.sessionId);
  for (const visits of bySession.values()) visits.sort((a, b) => (a.memberId < b.memberId ? -1 : 1));
  return bySession;
}

/** By session: how many of its visits its own instructor marked, as attended or as a no-show. */
export async function countSelfMarked(db: Db, scope: Scope): Promise<Map<string, number>> {
  const rows = await sessionsIn(db, scope)
    .innerJoin('instructors', 'instructors.id', 'sessions.instructorId')
    .innerJoin('bookings', 'bookings.sessionId', 'sessions.id')
    .select(({ fn }) => ['sessions.id', fn.countAll<number>().as('count')])
    .whereRef('bookings.markedBy', '=', 'instructors.userId')
    .where('bookings.status', 'in', ['attended', 'noShow'])
    .groupBy('sessions.id')
    .execute();
  return new Map(rows.map(({ id, count }) => [id, count]));
}
