import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { prepared, preparedRow } from '../../database/prepared';
import { MAX_SESSION_MINUTES } from '../catalog/schemas';

export interface Booker {
  id: string;
  userId: string | null;
}

export const findSession = preparedRow((db, facilityId: string, sessionId: string) =>
  db.selectFrom('sessions').selectAll().where('id', '=', sessionId).where('facilityId', '=', facilityId),
);

/** Only what the booking rules ask of a session and its facility, as each column slows PostgreSQL's driver. */
export const findSessionToBook = preparedRow((db, facilityId: string, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('facilities', 'facilities.id', 'sessions.facilityId')
    .select(['sessions.id', 'classTypeId', 'startsAt', 'endsAt', 'cancelledAt', 'onDemand', 'bookedCount'])
    .select(['timeZone', 'lockedThrough', 'closedAt'])
    .where('sessions.id', '=', sessionId)
    .where('facilityId', '=', facilityId),
);

const clashBy = (column: 'm.id' | 'm.userId') =>
  preparedRow((_db, id: string, from: Instant, until: Instant, now: Instant, exceptSessionId: string) => {
    const records = sql`${sql.ref(column)} = ${id}`;
    return sql<{ sessionId: string }>`
      select b."sessionId" from members m join bookings b on b."memberId" = m.id
      where ${records} and b."endsAt" > ${from} and b."startsAt" < ${until}
        and b."endsAt" < cast(${until} as bigint) + ${sql.lit(MAX_SESSION_MINUTES * MINUTE)}
        and b.status <> 'cancelled' and b."sessionId" <> ${exceptSessionId}
      union all
      select s.id from holds h join members m on m.id = h."memberId" join sessions s on s.id = h."sessionId"
      where ${records} and s."endsAt" > ${from} and s."startsAt" < ${until}
        and h."expiresAt" > ${now} and s."cancelledAt" is null and s.id <> ${exceptSessionId}
      limit 1`;
  });

const [clashOfMember, clashOfUser] = [clashBy('m.id'), clashBy('m.userId')];

/**
 * A session that the person has booked, or is paying for, during `span`: at any facility, through any of their
 * member records. `exceptSessionId` leaves out a session that is being moved.
 */
export async function findClash(
  db: Db,
  member: Booker,
  { startsAt, endsAt }: Span,
  now: Instant,
  exceptSessionId = '',
): Promise<string | undefined> {
  const find = member.userId === null ? clashOfMember : clashOfUser;
  return (await find(db, member.userId ?? member.id, startsAt, endsAt, now, exceptSessionId))?.sessionId;
}

const takeSeat = prepared(
  (_db, sessionId: string) => sql`
    update sessions set "bookedCount" = "bookedCount" + 1 where id = ${sessionId} and "bookedCount" < capacity`,
);

export const takeSeatIfFree = async (tx: Tx, sessionId: string): Promise<boolean> =>
  (await takeSeat(tx, sessionId)).numAffectedRows === 1n;

/** A session made for a free slot gives its time back with its last seat. */
export async function giveSeatsBack(tx: Tx, sessionId: string, seats: number, now: Instant): Promise<void> {
  await sql`
    update sessions set "bookedCount" = "bookedCount" - ${seats},
      "cancelledAt" = case when "onDemand" = 1 and "bookedCount" = ${seats}
        then coalesce("cancelledAt", ${now}) else "cancelledAt" end
    where id = ${sessionId}`.execute(tx);
}

/** Takes the seats from checkouts that have outlived their deadline. The caller holds the session's lock. */
export async function reclaimLapsedSeats(tx: Tx, sessionId: string, now: Instant): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('holds')
    .set({ sessionId: null })
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '<=', now)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) await giveSeatsBack(tx, sessionId, Number(numUpdatedRows), now);
}

/** The seats that checkouts hold at the facility. With a join, SQLite would read all of its sessions. */
export const listHeldSeats = (
  db: Db,
  facilityId: string,
): Promise<{ sessionId: string; expiresAt: Instant }[]> =>
  db
    .selectFrom('holds')
    .select(['sessionId', 'expiresAt'])
    .where(
      (eb) => eb.selectFrom('sessions').select('facilityId').whereRef('sessions.id', '=', 'holds.sessionId'),
      '=',
      facilityId,
    )
    .$narrowType<{ sessionId: string }>()
    .execute();
