import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { Db } from '../../database/database';
import type { Row, Tables } from '../../database/tables';

export interface SessionRow
  extends Omit<Row<'sessions'>, 'createdAt'>, Pick<Row<'classTypes'>, 'sport' | 'kind' | 'colour'> {
  className: string;
  instructorName: string | null;
}

/** A lapsed hold counts as no seat, though nobody has released it yet. Mostly there is none to look for. */
export const seatsTaken = (now: Instant): RawBuilder<number> =>
  sql`sessions."bookedCount" - case when exists (select 1 from holds where "expiresAt" <= ${now})
    then (select count(*) from holds where "sessionId" = sessions.id and "expiresAt" <= ${now}) else 0 end`;

type SessionQuery = SelectQueryBuilder<Tables, 'sessions' | 'classTypes', SessionRow>;

/** Sessions with what `toSessionView` needs: add `where` and `orderBy`. */
export const selectSessions = (db: Db, now: Instant): SessionQuery =>
  db
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select([
      'sessions.id',
      'sessions.facilityId',
      'sessions.classTypeId',
      'sessions.instructorId',
      'sessions.assistantIds',
      'sessions.spaceId',
      'sessions.seriesId',
      'sessions.startsAt',
      'sessions.endsAt',
      'sessions.capacity',
      'sessions.onDemand',
      'sessions.cancelledAt',
      'sessions.changeId',
      'classTypes.name as className',
      'classTypes.sport',
      'classTypes.kind',
      'classTypes.colour',
      sql<string | null>`(select name from instructors where id = sessions."instructorId")`.as(
        'instructorName',
      ),
      seatsTaken(now).as('bookedCount'),
    ]);

export const findSessionRow = (
  db: Db,
  facilityId: string,
  id: string,
  now: Instant,
): Promise<SessionRow | undefined> =>
  selectSessions(db, now)
    .where('sessions.id', '=', id)
    .where('sessions.facilityId', '=', facilityId)
    .executeTakeFirst();
