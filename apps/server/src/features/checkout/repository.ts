import type { Day } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';

export async function getPassTypeById(db: Db, passTypeId: string): Promise<Row<'passTypes'>> {
  const row = await db.selectFrom('passTypes').selectAll().where('id', '=', passTypeId).executeTakeFirst();
  return found(row, 'pass type', 'passTypeId');
}

export async function findLastDayHeld(db: Db, memberId: string, passTypeId: string): Promise<Day | null> {
  const { lastDay } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.max<Day | null>('endsOn').as('lastDay'))
    .where('memberId', '=', memberId)
    .where('passTypeId', '=', passTypeId)
    .where('state', '=', 'active')
    .executeTakeFirstOrThrow();
  return lastDay;
}

export async function insertCheckout(
  tx: Tx,
  payment: NewRow<'payments'>,
  hold: Pick<Row<'holds'>, 'sessionId' | 'offer' | 'expiresAt'>,
  couponId: string | undefined,
): Promise<void> {
  const owner = { paymentId: payment.id, memberId: payment.memberId };
  await tx.insertInto('payments').values(payment).execute();
  await tx
    .insertInto('holds')
    .values({ ...owner, ...hold })
    .execute();
  if (couponId)
    await tx
      .insertInto('couponUses')
      .values({ ...owner, couponId, usedAt: payment.createdAt })
      .execute();
}

export const findHold = (db: Db, paymentId: string): Promise<Row<'holds'> | undefined> =>
  db.selectFrom('holds').selectAll().where('paymentId', '=', paymentId).executeTakeFirst();

export const removeHold = (tx: Tx, paymentId: string): Promise<Row<'holds'> | undefined> =>
  tx.deleteFrom('holds').where('paymentId', '=', paymentId).returningAll().executeTakeFirst();

export async function returnCoupon(tx: Tx, paymentId: string): Promise<void> {
  await tx.deleteFrom('couponUses').where('paymentId', '=', paymentId).execute();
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

export const getBuyer = (db: Db, memberId: string): Promise<Row<'members'>> =>
  db.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirstOrThrow();

export async function findTicketBookingId(
  db: Db,
  memberId: string,
  membershipId: string,
): Promise<string | null> {
  const booking = await db
    .selectFrom('bookings')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select('bookings.id')
    .where('bookings.memberId', '=', memberId)
    .where('membershipId', '=', membershipId)
    .where('memberships.kind', '=', 'oneTime')
    .orderBy('bookings.id')
    .limit(1)
    .executeTakeFirst();
  return booking?.id ?? null;
}
