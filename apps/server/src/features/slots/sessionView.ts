import { SESSION_STATUSES, sessionStatusOf } from '@facility/domain/booking';
import type { Instant, Span } from '@facility/domain/calendar';
import { CLASS_COLOURS, CLASS_KINDS, SPORTS } from '@facility/domain/vocabulary';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/database';
import type { Row, Tables } from '../../database/tables';
import { clockTime, day, instant, iso } from '../../http/fields';

/** A span as instants, and as the facility's own day and times. */
export const localSpan = z.object({
  startsAt: instant,
  endsAt: instant,
  day,
  startTime: clockTime,
  endTime: clockTime,
});

export const toLocalSpan = ({ startsAt, endsAt }: Span, timeZone: string): z.infer<typeof localSpan> => ({
  startsAt: iso(startsAt),
  endsAt: iso(endsAt),
  day: dayAt(startsAt, timeZone),
  startTime: clockTimeAt(startsAt, timeZone),
  endTime: clockTimeAt(endsAt, timeZone),
});

export const localMoment = z.object({ at: instant, day, time: clockTime });

export const toLocalMoment = (at: Instant, timeZone: string): z.infer<typeof localMoment> => ({
  at: iso(at),
  day: dayAt(at, timeZone),
  time: clockTimeAt(at, timeZone),
});

export const classTypeLabel = z.object({
  id: z.string(),
  name: z.string(),
  sport: z.enum(SPORTS),
  kind: z.enum(CLASS_KINDS),
  colour: z.enum(CLASS_COLOURS),
});

export const instructorLabel = z.object({ id: z.string(), name: z.string() });

export const sessionView = localSpan.extend({
  id: z.string(),
  classType: classTypeLabel,
  instructor: instructorLabel.nullable(),
  spaceId: z.string().nullable(),
  seriesId: z.string().nullable(),
  onDemand: z.boolean(),
  capacity: z.int(),
  bookedCount: z.int(),
  status: z.enum(SESSION_STATUSES),
});

export type SessionView = z.infer<typeof sessionView>;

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
      'sessions.spaceId',
      'sessions.seriesId',
      'sessions.startsAt',
      'sessions.endsAt',
      'sessions.capacity',
      'sessions.onDemand',
      'sessions.cancelledAt',
      'classTypes.name as className',
      'classTypes.sport',
      'classTypes.kind',
      'classTypes.colour',
      sql<string | null>`(select name from instructors where id = sessions."instructorId")`.as(
        'instructorName',
      ),
      seatsTaken(now).as('bookedCount'),
    ]);

export const toSessionView = (row: SessionRow, timeZone: string): SessionView => ({
  id: row.id,
  ...toLocalSpan(row, timeZone),
  classType: {
    id: row.classTypeId,
    name: row.className,
    sport: row.sport,
    kind: row.kind,
    colour: row.colour,
  },
  instructor: row.instructorId === null ? null : { id: row.instructorId, name: row.instructorName ?? '' },
  spaceId: row.spaceId,
  seriesId: row.seriesId,
  onDemand: row.onDemand === 1,
  capacity: row.capacity,
  bookedCount: row.bookedCount,
  status: sessionStatusOf(row),
});
