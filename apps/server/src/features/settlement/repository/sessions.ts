import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { SessionRecord, Visit, VisitStatus } from '@facility/domain/settlement/inputs';
import type { Db } from '../../../database/database';
import { listClassTypeRows } from '../../../records/catalog/repository';
import { assistantsOf } from '../../../records/sessions/assistants';
import { isAssistedBy } from '../../../records/sessions/staffRepository';
import { datedIn, dayFinder, namesInstructor } from './scope';
import type { Scope } from './scope';
import { readTallies, selectTallies } from './tallies';
import type { Detail } from './tallies';

/** For some instructors, those that they lead or assist. */
const sessionsIn = (db: Db, scope: Scope) =>
  db
    .selectFrom('sessions')
    .where(datedIn(scope, 'sessions', 'startsAt'))
    .where((eb) =>
      eb.or([namesInstructor(scope, 'sessions'), ...(scope.instructorIds ?? []).map(isAssistedBy)]),
    );

export async function listSessions(
  db: Db,
  scope: Scope,
  details: readonly Detail[],
  now: Instant,
): Promise<SessionRecord[]> {
  const rows = await sessionsIn(db, scope)
    .select(['id', 'classTypeId', 'instructorId', 'assistantIds', 'startsAt', 'endsAt', 'cancelledAt'])
    .select(selectTallies(details, now))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const kinds = new Map((await listClassTypeRows(db, scope.facilityId)).map(({ id, kind }) => [id, kind]));
  const dayOf = dayFinder(scope);
  return rows.map((row) => {
    const { attended, noShow, reserved } = readTallies(row);
    return {
      id: row.id,
      classTypeId: row.classTypeId,
      kind: found(kinds.get(row.classTypeId), 'class type'),
      instructorId: row.instructorId,
      assistantIds: assistantsOf(row),
      startsAt: row.startsAt,
      endsAt: row.endsAt,
      day: dayOf(row.startsAt),
      cancelled: row.cancelledAt !== null,
      attended,
      noShow,
      reserved,
    };
  });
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
