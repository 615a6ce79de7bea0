import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import type { Member } from './repository';

export type Seat = Row<'bookings'> & Pick<Row<'sessions'>, 'instructorId'>;

/** The bookings of these records that hold a seat. */
export const listSeats = (db: Db, memberIds: string[]): Promise<Seat[]> =>
  db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('bookings')
    .select('sessions.instructorId')
    .where('bookings.memberId', 'in', memberIds)
    .where('bookings.status', '<>', 'cancelled')
    .execute();

/** A seat or a coupon use that `keptId` has too stays behind, since a member can have only one. */
export async function moveBelongings(tx: Tx, { id, facilityId }: Member, keptId: string): Promise<void> {
  const moved = { memberId: keptId };
  for (const table of ['payments', 'holds', 'coupons', 'mileageEntries', 'alerts'] as const) {
    await tx.updateTable(table).set(moved).where('memberId', '=', id).execute();
  }
  for (const table of ['reviews', 'changes'] as const) {
    await tx
      .updateTable(table)
      .set(moved)
      .where('facilityId', '=', facilityId)
      .where('memberId', '=', id)
      .execute();
  }
  // Naming `endsOn` fires the trigger that keeps the holder's `passesEndOn`.
  await tx
    .updateTable('memberships')
    .set((eb) => ({ ...moved, endsOn: eb.ref('endsOn') }))
    .where('memberId', '=', id)
    .execute();
  const seats = tx
    .selectFrom('bookings')
    .select('sessionId')
    .where('memberId', '=', keptId)
    .where('status', '<>', 'cancelled');
  await tx
    .updateTable('bookings')
    .set(moved)
    .where('memberId', '=', id)
    .where((eb) => eb('status', '=', 'cancelled').or('sessionId', 'not in', seats))
    .execute();
  await tx
    .updateTable('couponUses')
    .set(moved)
    .where('memberId', '=', id)
    .where(
      'couponId',
      'not in',
      tx.selectFrom('couponUses').select('couponId').where('memberId', '=', keptId),
    )
    .execute();
  await tx.updateTable('members').set({ mergedInto: keptId }).where('mergedInto', '=', id).execute();
}

/** A condition on `bookings`: the member's own, and the second seats that a merge left on their other records. */
export const isBookedBy = (memberId: string): RawBuilder<SqlBool> =>
  sql`bookings."memberId" in (
    select id from members where id = ${memberId} union all select id from members where "mergedInto" = ${memberId})`;

export async function findMergedInto(db: Db, memberId: string): Promise<string | undefined> {
  const member = await db
    .selectFrom('members')
    .select('mergedInto')
    .where('id', '=', memberId)
    .executeTakeFirst();
  return member?.mergedInto ?? undefined;
}
