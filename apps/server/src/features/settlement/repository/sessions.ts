import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { VisitsOf } from '@facility/domain/settlement/facts';
import { addTo, groupBy, VISIT_STATUSES } from '@facility/domain/settlement/inputs';
import type { SessionRecord, VisitStatus } from '@facility/domain/settlement/inputs';
import type { ReviewContext } from '@facility/domain/settlement/review';
import type { NotNull } from 'kysely';
import type { Db } from '../../../database/database';
import { inBatches } from '../../../database/expressions';
import { memoized } from '@facility/domain/memoized';
import { listClassTypeRows } from '../../../records/catalog/repository';
import { assistantsOf } from '../../../records/sessions/assistants';
import { isAssistedBy } from '../../../records/sessions/staffRepository';
import { listForfeits, withForfeits } from './forfeits';
import { readInParts } from './keptRows';
import { datedIn, dayFinder, namesInstructor } from './scope';
import type { Scope } from './scope';
import { BOOKING_VALUE, readTallies, selectTallies, STORED_TALLIES } from './tallies';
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
  const classTypes = new Map((await listClassTypeRows(db, scope.facilityId)).map((type) => [type.id, type]));
  const forfeits = await listForfeits(db, scope);
  const dayOf = dayFinder(scope);
  // Thousands of sessions have a few instructors between them, so each id is held once.
  const sameId = memoized((id: string | null) => id);
  const selectRows = (part: Scope) =>
    sessionsIn(db, part)
      .leftJoin(STORED_TALLIES, 'tallies.sessionId', 'sessions.id')
      .select(['id', 'classTypeId', 'instructorId', 'assistantIds', 'startsAt', 'endsAt', 'cancelledAt'])
      .select(selectTallies(details, now))
      .orderBy('startsAt')
      .orderBy('id')
      .execute();
  const sessionOf = (row: Awaited<ReturnType<typeof selectRows>>[number]): SessionRecord => {
    const { attended, noShow, reserved } = readTallies(row);
    const classType = found(classTypes.get(row.classTypeId), 'class type');
    return {
      id: row.id,
      classTypeId: classType.id,
      kind: classType.kind,
      instructorId: sameId(row.instructorId),
      assistantIds: assistantsOf(row),
      startsAt: row.startsAt,
      endsAt: row.endsAt,
      day: dayOf(row.startsAt),
      cancelled: row.cancelledAt !== null,
      attended,
      noShow,
      reserved,
    };
  };
  const sessions = await readInParts(db, scope, {
    name: 'sessions',
    read: async (part) => (await selectRows(part)).map(sessionOf),
    // The time decides which sessions have begun, so it counts only for the part that it lies in.
    dependsOn: ({ startsAt, endsAt }) => [details, Math.min(Math.max(now, startsAt), endsAt)],
  });
  return sessions.map((session) => {
    const own = forfeits.get(session.id);
    return own ? { ...session, noShow: withForfeits(session.noShow, own) } : session;
  });
}

/** Gives what reads the visits of some of the scope's sessions. */
export async function visitsReader(
  db: Db,
  scope: Scope,
): Promise<(sessions: readonly { id: string }[]) => Promise<VisitsOf>> {
  const forfeits = await listForfeits(db, scope);
  return async (sessions) => {
    const visits = new Map(sessions.map(({ id }) => [id, [...(forfeits.get(id) ?? [])]]));
    for (const ids of inBatches([...visits.keys()])) {
      const rows = await db
        .selectFrom('bookings')
        .select(['sessionId', 'memberId', 'status', BOOKING_VALUE.as('value')])
        .where('sessionId', 'in', ids)
        .where('status', 'in', VISIT_STATUSES)
        .$narrowType<{ status: VisitStatus }>()
        .execute();
      for (const row of rows) addTo(visits, row.sessionId, row);
    }
    for (const own of visits.values()) own.sort((a, b) => (a.memberId < b.memberId ? -1 : 1));
    return (sessionId) => visits.get(sessionId) ?? [];
  };
}

/** By session: how many of its visits each of these instructors marked, as attended or as a no-show. */
export async function countMarked(
  db: Db,
  scope: Scope,
  instructors: readonly { id: string; userId: string | null }[],
): Promise<ReviewContext['marked']> {
  const byUser = new Map(instructors.flatMap(({ id, userId }) => (userId === null ? [] : [[userId, id]])));
  if (byUser.size === 0) return new Map();
  const rows = await sessionsIn(db, scope)
    .innerJoin('bookings', 'bookings.sessionId', 'sessions.id')
    .select(({ fn }) => ['sessions.id', 'bookings.markedBy', fn.countAll<number>().as('count')])
    .where('bookings.markedBy', 'in', [...byUser.keys()])
    .where('bookings.status', 'in', ['attended', 'noShow'])
    .groupBy(['sessions.id', 'bookings.markedBy'])
    .$narrowType<{ markedBy: NotNull }>()
    .execute();
  const counts = rows.map(({ id, markedBy, count }) => ({
    id,
    count,
    instructorId: found(byUser.get(markedBy), 'instructor'),
  }));
  return groupBy(counts, ({ id }) => id);
}
