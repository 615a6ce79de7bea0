import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Tx } from '../../database/database';
import { prepared, preparedRow } from '../../database/prepared';
import type { Flag } from '../../database/tables/columns';
import { unseatLapsedHolds } from '../payments/holdRepository';
import { planPromotion } from './promotionJob';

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
    .select(['bookAheadDays', 'classesPerDay'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.facilityId', '=', facilityId),
);

const HAS_QUEUE = sql`exists (select 1 from waitlist where "sessionId" = sessions.id)`;

const takeUnwantedSeat = prepared(
  (_db, sessionId: string) => sql`
    update sessions set "bookedCount" = "bookedCount" + 1
    where id = ${sessionId} and "bookedCount" < capacity and not ${HAS_QUEUE}`,
);

/** False if the session is full, or has a waitlist. */
export const takeSeatIfFree = async (tx: Tx, sessionId: string): Promise<boolean> =>
  (await takeUnwantedSeat(tx, sessionId)).numAffectedRows === 1n;

export async function takeSeat(tx: Tx, sessionId: string): Promise<void> {
  await sql`update sessions set "bookedCount" = "bookedCount" + 1 where id = ${sessionId}`.execute(tx);
}

/**
 * Every seat that is freed comes through here, and so is offered to the waitlist. A session made for a free slot
 * gives its time back with its last seat.
 */
export async function giveSeatsBack(tx: Tx, sessionId: string, seats: number, now: Instant): Promise<void> {
  const { rows } = await sql<{ facilityId: string; hasQueue: boolean | Flag }>`
    update sessions set "bookedCount" = "bookedCount" - ${seats},
      "cancelledAt" = case when "onDemand" = 1 and "bookedCount" = ${seats}
        then coalesce("cancelledAt", ${now}) else "cancelledAt" end
    where id = ${sessionId}
    returning "facilityId", ${HAS_QUEUE} as "hasQueue"`.execute(tx);
  const [session] = rows;
  if (session?.hasQueue) await planPromotion(tx, { id: sessionId, facilityId: session.facilityId }, now);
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
