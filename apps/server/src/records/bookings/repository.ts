import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import { preparedInsert } from '../../database/prepared';
import type { Row, RowChanges } from '../../database/tables';
import { isSeenBy } from '../members/sightRepository';
import type { ClassRow } from '../sessions/classRepository';

export type TimedSession = Span & { id: string };
export type PlacedBooking = Pick<Row<'bookings'>, 'id' | 'sessionId' | 'memberId' | 'membershipId'>;

const insertReserved = preparedInsert('bookings', [
  'id',
  'facilityId',
  'sessionId',
  'startsAt',
  'endsAt',
  'status',
  'memberId',
  'membershipId',
  'bookedBy',
  'createdAt',
]);

export async function insertBooking(
  tx: Tx,
  { id: sessionId, facilityId, startsAt, endsAt }: TimedSession & { facilityId: string },
  seat: Pick<Row<'bookings'>, 'memberId' | 'membershipId' | 'bookedBy' | 'createdAt'>,
): Promise<PlacedBooking> {
  const id = newId();
  await insertReserved(tx, { id, facilityId, sessionId, startsAt, endsAt, status: 'reserved', ...seat });
  return { id, sessionId, memberId: seat.memberId, membershipId: seat.membershipId };
}

/** `forfeitedToo` takes in those whose holders could not come, and whose sessions are still spent. */
export type BookingSelection =
  { ids: readonly string[] } | { sessionIds: readonly string[]; forfeitedToo?: boolean };

/** A booking that has cost its pass a session. */
const IS_SPENT = sql<boolean>`(bookings.status <> 'cancelled' or bookings.forfeited = 1)`;

export interface LiveBooking
  extends
    ClassRow,
    Pick<Row<'bookings'>, 'id' | 'sessionId' | 'memberId' | 'membershipId' | 'status'>,
    Pick<Row<'memberships'>, 'totalSessions'>,
    Pick<Row<'facilities'>, 'lockedThrough'> {
  userId: string | null;
  passKind: Row<'memberships'>['kind'];
  passState: Row<'memberships'>['state'];
}

export async function listLiveBookings(db: Db, which: BookingSelection): Promise<LiveBooking[]> {
  const live = db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .innerJoin('facilities', 'facilities.id', 'bookings.facilityId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select([
      'bookings.id',
      'bookings.facilityId',
      'sessionId',
      'bookings.memberId',
      'membershipId',
      'status',
    ])
    .select([
      'bookings.startsAt',
      'bookings.endsAt',
      'instructorId',
      'assistantIds',
      'classTypes.name as className',
    ])
    .select(['memberships.kind as passKind', 'state as passState', 'totalSessions'])
    .select(['members.userId', 'timeZone', 'lockedThrough'])
    .where(
      'forfeitedToo' in which && which.forfeitedToo ? IS_SPENT : sql<boolean>`bookings.status <> 'cancelled'`,
    );
  const [column, values] =
    'ids' in which
      ? (['bookings.id', which.ids] as const)
      : (['bookings.sessionId', which.sessionIds] as const);
  const batches: LiveBooking[][] = [];
  for (const batch of inBatches(values)) batches.push(await live.where(column, 'in', batch).execute());
  return batches.flat();
}

/** Returns those of them that had not been given back already. */
export async function markCancelled(tx: Tx, bookingIds: string[], now: Instant): Promise<Set<string>> {
  const marked = new Set<string>();
  for (const batch of inBatches(bookingIds)) {
    const rows = await tx
      .updateTable('bookings')
      .set({ status: 'cancelled', cancelledAt: now, checkInAt: null, checkInMethod: null, forfeited: 0 })
      .where('id', 'in', batch)
      .where(IS_SPENT)
      .returning('id')
      .execute();
    for (const { id } of rows) marked.add(id);
  }
  return marked;
}

export async function reseatBooking(
  tx: Tx,
  bookingId: string,
  { id: sessionId, startsAt, endsAt }: TimedSession,
  bookedBy: string | null,
): Promise<void> {
  await tx
    .updateTable('bookings')
    .set({ sessionId, startsAt, endsAt, bookedBy, status: 'reserved', cancelledAt: null, declinable: 0 })
    .where('id', '=', bookingId)
    .execute();
}

export async function markDeclinable(tx: Tx, bookingIds: string[]): Promise<void> {
  for (const batch of inBatches(bookingIds)) {
    await tx.updateTable('bookings').set({ declinable: 1 }).where('id', 'in', batch).execute();
  }
}

export type OwnBooking = Row<'bookings'> &
  Pick<Row<'memberships'>, 'terms'> &
  Pick<Row<'members'>, 'userId'> & { sessionCancelledAt: Instant | null };

export const findOwnBooking = (db: Db, userId: string, bookingId: string): Promise<OwnBooking | undefined> =>
  db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('bookings')
    .select(['memberships.terms', 'members.userId', 'sessions.cancelledAt as sessionCancelledAt'])
    .where('bookings.id', '=', bookingId)
    .where(isSeenBy(userId))
    .executeTakeFirst();

export async function updateBooking(db: Db, id: string, changes: RowChanges<'bookings'>): Promise<void> {
  await db.updateTable('bookings').set(changes).where('id', '=', id).execute();
}
