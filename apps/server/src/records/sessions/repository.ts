import { DAY } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { insertRows } from '../../database/insertRows';
import type { Row, RowChanges, Tables } from '../../database/tables';

export type Session = Row<'sessions'>;

export const insertSessions = (db: Db, sessions: Session[]): Promise<void> =>
  insertRows(db, 'sessions', sessions);

/** How many of the facility's sessions start at each instant within `span`. */
export const countStarts = (
  db: Db,
  facilityId: string,
  span: Span,
): Promise<{ startsAt: Instant; count: number }[]> =>
  db
    .selectFrom('sessions')
    .select((eb) => ['startsAt', eb.fn.countAll<number>().as('count')])
    .where('facilityId', '=', facilityId)
    .where('startsAt', '>=', span.startsAt)
    .where('startsAt', '<', span.endsAt)
    .where('cancelledAt', 'is', null)
    .groupBy('startsAt')
    .execute();

/** The most sessions, cancelled ones too, that start within `span` on one day of UTC. */
export async function countBusiestDay(db: Db, facilityId: string, span: Span): Promise<number> {
  const busiest = await db
    .selectFrom('sessions')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('facilityId', '=', facilityId)
    .where('startsAt', '>=', span.startsAt)
    .where('startsAt', '<', span.endsAt)
    .groupBy(sql`"startsAt" / ${sql.lit(DAY)}`)
    .orderBy('count', 'desc')
    .limit(1)
    .executeTakeFirst();
  return busiest?.count ?? 0;
}

/** The sessions that start from `from` on and are not cancelled: one, those of a series, or a facility's. */
export interface SessionSelection {
  of: ['id' | 'seriesId' | 'facilityId', string];
  from: Instant;
  /** Leaves out those that start then or later. */
  until?: Instant;
}

export const isSelected =
  ({ of: [column, id], from, until = Number.MAX_SAFE_INTEGER }: SessionSelection) =>
  (eb: ExpressionBuilder<Tables, 'sessions'>): ExpressionWrapper<Tables, 'sessions', SqlBool> =>
    eb.and([
      eb(column, '=', id),
      eb('startsAt', '>=', from),
      eb('startsAt', '<', until),
      eb('cancelledAt', 'is', null),
    ]);

export const listSelected = (db: Db, selection: SessionSelection): Promise<Session[]> =>
  db.selectFrom('sessions').selectAll().where(isSelected(selection)).orderBy('startsAt').execute();

export const countSelected = (
  db: Db,
  selection: SessionSelection,
): Promise<Record<'sessions' | 'bookings' | 'changing', number>> =>
  db
    .selectFrom('sessions')
    .select(({ fn }) => [
      fn.countAll<number>().as('sessions'),
      sql<number>`coalesce(sum("bookedCount"), 0)`.as('bookings'),
      fn.count<number>('changeId').as('changing'),
    ])
    .where(isSelected(selection))
    .executeTakeFirstOrThrow();

export async function updateSessions(db: Db, ids: string[], changes: RowChanges<'sessions'>): Promise<void> {
  for (const batch of inBatches(ids)) {
    await db.updateTable('sessions').set(changes).where('id', 'in', batch).execute();
  }
}

export async function shiftSessions(db: Db, sessionIds: string[], by: number): Promise<void> {
  const shifted = { startsAt: sql<Instant>`"startsAt" + ${by}`, endsAt: sql<Instant>`"endsAt" + ${by}` };
  for (const ids of inBatches(sessionIds)) {
    await db.updateTable('sessions').set(shifted).where('id', 'in', ids).execute();
    await db.updateTable('plannedSessions').set(shifted).where('id', 'in', ids).execute();
  }
}
