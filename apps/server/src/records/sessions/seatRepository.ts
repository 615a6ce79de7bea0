import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Tx } from '../../database/database';
import { prepared, preparedRow } from '../../database/prepared';
import { unseatLapsedHolds } from '../payments/holdRepository';

export const findSession = preparedRow((db, facilityId: string, sessionId: string) =>
  db.selectFrom('sessions').selectAll().where('id', '=', sessionId).where('facilityId', '=', facilityId),
);

/** Only what the booking rules ask of a session and its facility, as each column slows PostgreSQL's driver. */
export const findSessionToBook = preparedRow((db, facilityId: string, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('facilities', 'facilities.id', 'sessions.facilityId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['sessions.facilityId', 'instructorId', 'classTypes.name as className'])
    .select(['sessions.id', 'classTypeId', 'startsAt', 'endsAt', 'cancelledAt', 'onDemand', 'bookedCount'])
    .select(['assistantIds', 'changeId', 'timeZone', 'lockedThrough', 'closedAt', 'approval'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.facilityId', '=', facilityId),
);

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
  const seats = await unseatLapsedHolds(tx, sessionId, now);
  if (seats > 0) await giveSeatsBack(tx, sessionId, seats, now);
}

/** A free slot that was never paid for leaves no trace in the schedule or on a statement. */
export async function removeUnbookedSlot(tx: Tx, sessionId: string): Promise<void> {
  await tx
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('onDemand', '=', 1)
    .where('bookedCount', '=', 0)
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('bookings').select('id').where('sessionId', '=', sessionId))),
    )
    .execute();
}
