import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';

export interface Booker {
  id: string;
  userId: string | null;
}

// Plain SQL on the path of a booking: building these queries would cost more than running them.
export async function findSession(
  db: Db,
  facilityId: string,
  sessionId: string,
): Promise<Row<'sessions'> | undefined> {
  const { rows } = await sql<Row<'sessions'>>`
    select * from sessions where id = ${sessionId} and "facilityId" = ${facilityId}`.execute(db);
  return rows[0];
}

/**
 * A session that the person has booked, or is paying for, during `span`: at any facility, through any of their
 * member records. `exceptSessionId` leaves out a session that is being moved.
 */
export async function findClash(
  db: Db,
  member: Booker,
  span: Span,
  now: Instant,
  exceptSessionId = '',
): Promise<string | undefined> {
  const records = member.userId === null ? sql`m.id = ${member.id}` : sql`m."userId" = ${member.userId}`;
  const { rows } = await sql<{ sessionId: string }>`
    select b."sessionId" from members m join bookings b on b."memberId" = m.id
    where ${records} and b."endsAt" > ${span.startsAt} and b."startsAt" < ${span.endsAt}
      and b.status <> 'cancelled' and b."sessionId" <> ${exceptSessionId}
    union all
    select s.id from holds h join members m on m.id = h."memberId" join sessions s on s.id = h."sessionId"
    where ${records} and s."endsAt" > ${span.startsAt} and s."startsAt" < ${span.endsAt}
      and h."expiresAt" > ${now} and s."cancelledAt" is null and s.id <> ${exceptSessionId}
    limit 1`.execute(db);
  return rows[0]?.sessionId;
}

export async function takeSeatIfFree(tx: Tx, sessionId: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update sessions set "bookedCount" = "bookedCount" + 1
    where id = ${sessionId} and "bookedCount" < capacity`.execute(tx);
  return numAffectedRows === 1n;
}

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
