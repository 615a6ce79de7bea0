import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { prepared, preparedRow } from '../../database/prepared';
import { mayBe, seenBy } from '../../records/members/sightRepository';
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
    .select(['timeZone', 'lockedThrough', 'closedAt', 'approval'])
    .where('sessions.id', '=', sessionId)
    .where('facilityId', '=', facilityId),
);

type Clash = RawBuilder<{ sessionId: string }>;

/** The overlapping bookings `b` and holds `h` of the records `m`. */
const overlapping = (
  { bookings, holds }: Record<'bookings' | 'holds', RawBuilder<unknown>>,
  ...[from, until, now]: Instant[]
): Clash => sql`
  select b."sessionId" from members m join bookings b on b."memberId" = m.id
  where ${bookings} and b."endsAt" > ${from} and b."startsAt" < ${until}
    and b."endsAt" < cast(${until} as bigint) + ${sql.lit(MAX_SESSION_MINUTES * MINUTE)} and b.status <> 'cancelled'
  union all
  select s.id from holds h join members m on m.id = h."memberId" join sessions s on s.id = h."sessionId"
  where ${holds} and s."endsAt" > ${from} and s."startsAt" < ${until}
    and h."expiresAt" > ${now} and s."cancelledAt" is null`;

const clashOfRecord = preparedRow(
  (_db, memberId: string, from: Instant, until: Instant, now: Instant, exceptSessionId: string): Clash => {
    const here = {
      bookings: sql`m.id = ${memberId} and b."sessionId" <> ${exceptSessionId}`,
      holds: sql`m.id = ${memberId} and s.id <> ${exceptSessionId}`,
    };
    return sql`${overlapping(here, from, until, now)} limit 1`;
  },
);

const clashOfPerson = preparedRow(
  (
    _db,
    memberId: string,
    from: Instant,
    until: Instant,
    now: Instant,
    userId: string,
    facilityId: string,
  ): Clash => {
    const here = { bookings: sql`m.id = ${memberId}`, holds: sql`m.id = ${memberId}` };
    const theirs = sql`${seenBy(userId, 'm.id')} and m."facilityId" <> ${facilityId}
      and ${mayBe(userId, sql`m.id`)} and ${mayBe(userId, sql`${memberId}`)}`;
    const elsewhere = {
      bookings: sql`${theirs} and b."bookedBy" = ${userId}`,
      holds: sql`${theirs} and (select "createdBy" from payments where id = h."paymentId") = ${userId}`,
    };
    return sql`${overlapping(here, from, until, now)} union all ${overlapping(elsewhere, from, until, now)} limit 1`;
  },
);

/** A session that the record has booked, or is paying for, during `span`. `exceptSessionId` is one being moved. */
export const findClash = async (
  db: Db,
  memberId: string,
  { startsAt, endsAt }: Span,
  now: Instant,
  exceptSessionId = '',
): Promise<string | undefined> =>
  (await clashOfRecord(db, memberId, startsAt, endsAt, now, exceptSessionId))?.sessionId;

/**
 * The same for someone who is booking, with what they booked for themself at other facilities. What staff booked
 * there never counts, or any facility could fill a stranger's days.
 */
export const findOwnClash = async (
  db: Db,
  { userId, memberId, facilityId }: Record<'userId' | 'memberId' | 'facilityId', string>,
  { startsAt, endsAt }: Span,
  now: Instant,
): Promise<string | undefined> =>
  (await clashOfPerson(db, memberId, startsAt, endsAt, now, userId, facilityId))?.sessionId;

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
