import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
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

export async function hideReviewsOf(tx: Tx, bookingIds: string[], hiddenAt: Instant): Promise<void> {
  for (const batch of inBatches(bookingIds)) {
    await tx
      .updateTable('reviews')
      .set({ hiddenAt })
      .where('bookingId', 'in', batch)
      .where('hiddenAt', 'is', null)
      .execute();
  }
}
