import { DAY, MINUTE } from '@facility/domain/calendar';
import type { Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import { MAX_SESSION_MINUTES } from '../catalog/limits';
import type { Session } from './repository';

const COLUMNS = [
  'id',
  'classTypeId',
  'instructorId',
  'assistantIds',
  'spaceId',
  'startsAt',
  'endsAt',
] as const;

export type Occupying = Pick<Session, (typeof COLUMNS)[number]>;

/**
 * Whether a session overlaps one of `spans` by the clock, on whatever day. A two-year series at 10:00–11:00 has just
 * two such times in UTC, and need not read the evening's classes. One of 30 minutes overlaps it if it ends in the 90
 * minutes after 10:00.
 */
function atTheirTimesOfDay(spans: Span[]): RawBuilder<SqlBool> {
  const longestFrom = new Map<number, number>();
  for (const { startsAt, endsAt } of spans) {
    longestFrom.set(startsAt % DAY, Math.max(endsAt - startsAt, longestFrom.get(startsAt % DAY) ?? 0));
  }
  const times = [...longestFrom].map(
    ([time, length]) =>
      sql`("endsAt" - ${sql.lit(time)}) % ${sql.lit(DAY)} <= "endsAt" - "startsAt" + ${sql.lit(length)}`,
  );
  return sql`(${sql.join(times, sql` or `)})`;
}

/**
 * At least the sessions that take up any of these instructors or spaces during `spans`, some perhaps twice. One that
 * an edit has yet to reach takes up both its old place and its new one.
 */
export async function listOccupying(
  db: Db,
  facilityId: string,
  { instructorIds, spaceIds }: Record<'instructorIds' | 'spaceIds', string[]>,
  spans: Span[],
): Promise<Occupying[]> {
  const earliestStart = Math.min(...spans.map(({ startsAt }) => startsAt)) - MAX_SESSION_MINUTES * MINUTE;
  const until = Math.max(...spans.map(({ endsAt }) => endsAt));
  const sessions = db
    .selectFrom('sessions')
    .select(COLUMNS)
    .where('startsAt', '>', earliestStart)
    .where('startsAt', '<', until)
    .where('cancelledAt', 'is', null)
    .where(atTheirTimesOfDay(spans));
  const here = sessions.where('facilityId', '=', facilityId);
  // Apart, so that each has its own index.
  const queries = [
    db
      .selectFrom('plannedSessions')
      .select(COLUMNS)
      .where('facilityId', '=', facilityId)
      .where('startsAt', '>', earliestStart)
      .where('startsAt', '<', until),
    instructorIds.length > 0 && sessions.where('instructorId', 'in', instructorIds),
    instructorIds.length > 0 && here.where('assistantIds', 'is not', null),
    spaceIds.length > 0 && here.where('spaceId', 'in', spaceIds),
  ];
  const lists: Occupying[][] = [];
  for (const query of queries) if (query) lists.push(await query.execute());
  return lists.flat();
}
