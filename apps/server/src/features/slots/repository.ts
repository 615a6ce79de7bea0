import { DAY } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { seatsTaken } from './sessionView';

export type Teacher = Pick<
  Row<'instructors'>,
  'id' | 'name' | 'sports' | 'availability' | 'hiredOn' | 'lastDay'
>;
export type Ticket = Pick<Row<'passTypes'>, 'id' | 'price' | 'allowedClassTypeIds'>;

export interface Catalog {
  classTypes: Row<'classTypes'>[];
  instructors: Teacher[];
  /** Cheapest first. */
  tickets: Ticket[];
}

// Plain SQL throughout: a day's slots are the busiest read, and building queries would cost more than running them.
export async function readCatalog(db: Db, facilityId: string): Promise<Catalog> {
  const [classTypes, instructors, tickets] = await Promise.all([
    sql<Row<'classTypes'>>`select * from "classTypes" where "facilityId" = ${facilityId} order by id`.execute(
      db,
    ),
    sql<Teacher>`
      select id, name, sports, availability, "hiredOn", "lastDay" from instructors
      where "facilityId" = ${facilityId} order by id`.execute(db),
    sql<Ticket>`
      select id, price, "allowedClassTypeIds" from "passTypes"
      where "facilityId" = ${facilityId} and kind = 'oneTime' and "archivedAt" is null
      order by price, id`.execute(db),
  ]);
  return { classTypes: classTypes.rows, instructors: instructors.rows, tickets: tickets.rows };
}

export type Occupant = Omit<Row<'sessions'>, 'facilityId' | 'seriesId' | 'createdAt' | 'cancelledAt'>;

/** The sessions that take up time within `span`. None lasts longer than a day. */
export async function listOccupants(
  db: Db,
  facilityId: string,
  span: Span,
  now: Instant,
): Promise<Occupant[]> {
  const { rows } = await sql<Occupant>`
    select id, "classTypeId", "instructorId", "spaceId", "startsAt", "endsAt", capacity, "onDemand",
      ${seatsTaken(now)} as "bookedCount"
    from sessions
    where "facilityId" = ${facilityId} and "startsAt" > ${span.startsAt - DAY} and "startsAt" < ${span.endsAt}
      and "endsAt" > ${span.startsAt} and "cancelledAt" is null
    order by "startsAt", id`.execute(db);
  return rows.filter((session) => !session.onDemand || session.bookedCount > 0);
}

export async function listSessionsWithLapsedHolds(
  db: Db,
  facilityId: string,
  now: Instant,
): Promise<string[]> {
  const rows = await db
    .selectFrom('holds')
    .innerJoin('sessions', 'sessions.id', 'holds.sessionId')
    .select('sessions.id')
    .where('holds.expiresAt', '<=', now)
    .where('sessions.facilityId', '=', facilityId)
    .execute();
  return rows.map((row) => row.id);
}

export async function insertSession(tx: Tx, session: Row<'sessions'>): Promise<void> {
  await tx.insertInto('sessions').values(session).execute();
}
