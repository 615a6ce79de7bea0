import type { Tx } from '../../database/database';
import type { NewRow } from '../../database/tables';

/** False if the booking has a review already. */
export async function insertReview(tx: Tx, review: NewRow<'reviews'>): Promise<boolean> {
  const inserted = await tx
    .insertInto('reviews')
    .values(review)
    .onConflict((clash) => clash.column('bookingId').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}
