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

const bookingsDuring = (from: Instant, until: Instant): Clash => sql`
  select b."sessionId" from bookings b
  where b."endsAt" > ${from} and b."startsAt" < ${until}
    and b."endsAt" < cast(${until} as bigint) + ${sql.lit(MAX_SESSION_MINUTES * MINUTE)} and b.status <> 'cancelled'`;

// Holds are few. With a join, the planners would start from the sessions.
const holdsDuring = (from: Instant, until: Instant, now: Instant): Clash => sql`
  select h."sessionId" from holds h
  where h."expiresAt" > ${now} and (select s."endsAt" > ${from} and s."startsAt" < ${until} and s."cancelledAt" is null
    from sessions s where s.id = h."sessionId")`;

const clashOfRecord = preparedRow(
  (_db, memberId: string, from: Instant, until: Instant, now: Instant, exceptSessionId: string): Clash => sql`
    ${bookingsDuring(from, until)} and b."memberId" = ${memberId} and b."sessionId" <> ${exceptSessionId}
    union all
    ${holdsDuring(from, until, now)} and h."memberId" = ${memberId} and h."sessionId" <> ${exceptSessionId}
    limit 1`,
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
    const bothAreThem = (otherId: string) =>
      sql`${mayBe(userId, sql.ref(otherId))} and ${mayBe(userId, sql`${memberId}`)}`;
    // The inner select keeps these rare checks out of the join, which PostgreSQL would plan anew for every booking.
    return sql`
      ${bookingsDuring(from, until)} and b."memberId" = ${memberId}
      union all
      ${bookingsDuring(from, until)} and b."bookedBy" = ${userId} and b."facilityId" <> ${facilityId}
        and (select ${seenBy(userId, 'b.memberId')} and ${bothAreThem('b.memberId')})
      union all
      ${holdsDuring(from, until, now)} and (h."memberId" = ${memberId} or (
        select "createdBy" = ${userId} and "facilityId" <> ${facilityId} and ${bothAreThem('h.memberId')}
        from payments where id = h."paymentId"))
      limit 1`;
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
