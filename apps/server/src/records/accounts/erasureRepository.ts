import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import { preparedRow } from '../../database/prepared';

export const findDeletedAccount = preparedRow((db, userId: string) =>
  db.selectFrom('users').select('id').where('id', '=', userId).where('deletedAt', 'is not', null),
);

/** The row stays, because payments and statements point to it. */
export async function eraseAccount(tx: Tx, userId: string, now: Instant): Promise<void> {
  await tx
    .updateTable('users')
    .set({
      name: '',
      phone: null,
      email: null,
      kioskPhone: null,
      availability: '[]',
      locale: null,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
  // Afterwards, since that waited for any sign-in under way.
  await tx.deleteFrom('tokens').where('userId', '=', userId).execute();
}
