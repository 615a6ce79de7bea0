import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';

export async function insertBooking(
  tx: Tx,
  { id: sessionId, facilityId, startsAt, endsAt }: Row<'sessions'>,
  holder: Pick<Row<'bookings'>, 'memberId' | 'membershipId' | 'createdAt'>,
): Promise<Row<'bookings'>> {
  const row = {
    id: newId(),
    facilityId,
    sessionId,
    startsAt,
    endsAt,
    status: 'reserved' as const,
    ...holder,
  };
  await sql`
    insert into bookings (id, "facilityId", "sessionId", "startsAt", "endsAt", status, "memberId", "membershipId", "createdAt")
    values (${row.id}, ${facilityId}, ${sessionId}, ${startsAt}, ${endsAt}, ${row.status}, ${row.memberId},
      ${row.membershipId}, ${row.createdAt})`.execute(tx);
  return { ...row, checkInAt: null, checkInMethod: null, markedBy: null, cancelledAt: null };
}

/** By id; by session; or a pass's reserved bookings that start from `from` and before `until`. */
export type BookingSelection =
  | { ids: readonly string[] }
  | { sessionIds: readonly string[] }
  | { memberId: string; membershipId: string; from: Instant; until?: Instant };

export interface LiveBooking extends Row<'bookings'>, Pick<Row<'facilities'>, 'timeZone' | 'lockedThrough'> {
  userId: string | null;
}

export async function listLiveBookings(db: Db, which: BookingSelection): Promise<LiveBooking[]> {
  const live = db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('facilities', 'facilities.id', 'bookings.facilityId')
    .selectAll('bookings')
    .select(['members.userId', 'facilities.timeZone', 'facilities.lockedThrough'])
    .where('bookings.status', '<>', 'cancelled');
  if ('membershipId' in which) {
    return live
      .where('bookings.memberId', '=', which.memberId)
      .where('bookings.membershipId', '=', which.membershipId)
      .where('bookings.status', '=', 'reserved')
      .where('bookings.startsAt', '>=', which.from)
      .where('bookings.startsAt', '<', which.until ?? Number.MAX_SAFE_INTEGER)
      .execute();
  }
  const [column, values] =
    'ids' in which
      ? (['bookings.id', which.ids] as const)
      : (['bookings.sessionId', which.sessionIds] as const);
  const bookings: LiveBooking[] = [];
  for (const batch of inBatches(values)) bookings.push(...(await live.where(column, 'in', batch).execute()));
  return bookings;
}

/** False if it was cancelled already. */
export async function markCancelled(tx: Tx, bookingId: string, now: Instant): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelledAt: now, checkInAt: null, checkInMethod: null })
    .where('id', '=', bookingId)
    .where('status', '<>', 'cancelled')
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function reseatBooking(
  tx: Tx,
  bookingId: string,
  { id: sessionId, startsAt, endsAt }: Row<'sessions'>,
): Promise<void> {
  await tx
    .updateTable('bookings')
    .set({ sessionId, startsAt, endsAt, status: 'reserved', cancelledAt: null })
    .where('id', '=', bookingId)
    .execute();
}

export type OwnBooking = Row<'bookings'> & Pick<Row<'memberships'>, 'terms'>;

export const findOwnBooking = (db: Db, userId: string, bookingId: string): Promise<OwnBooking | undefined> =>
  db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .selectAll('bookings')
    .select('memberships.terms')
    .where('bookings.id', '=', bookingId)
    .where('members.userId', '=', userId)
    .executeTakeFirst();
