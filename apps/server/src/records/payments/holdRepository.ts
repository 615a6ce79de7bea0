import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';

/** Returns how many there were. */
export async function unseatLapsedHolds(tx: Tx, sessionId: string, now: Instant): Promise<number> {
  const { numUpdatedRows } = await tx
    .updateTable('holds')
    .set({ sessionId: null })
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '<=', now)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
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

export async function insertCheckout(
  tx: Tx,
  payment: NewRow<'payments'>,
  hold: Pick<Row<'holds'>, 'sessionId' | 'offer' | 'expiresAt'>,
): Promise<void> {
  const owner = { paymentId: payment.id, memberId: payment.memberId };
  await tx.insertInto('payments').values(payment).execute();
  await tx
    .insertInto('holds')
    .values({ ...owner, ...hold })
    .execute();
}

/** A hold that has lapsed stays so. */
export async function keepHoldForPage(
  tx: Tx,
  paymentId: string,
  now: Instant,
  page: Pick<Row<'holds'>, 'payUrl' | 'expiresAt'>,
): Promise<void> {
  await tx
    .updateTable('holds')
    .set(page)
    .where('paymentId', '=', paymentId)
    .where('expiresAt', '>', now)
    .execute();
}

export const findHold = (db: Db, paymentId: string): Promise<Row<'holds'> | undefined> =>
  db.selectFrom('holds').selectAll().where('paymentId', '=', paymentId).executeTakeFirst();

export const removeHold = (tx: Tx, paymentId: string): Promise<Row<'holds'> | undefined> =>
  tx.deleteFrom('holds').where('paymentId', '=', paymentId).returningAll().executeTakeFirst();
