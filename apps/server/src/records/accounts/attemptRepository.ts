import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export const findAttempts = (db: Db, key: string, now: Instant): Promise<Row<'attempts'> | undefined> =>
  db.selectFrom('attempts').selectAll().where('key', '=', key).where('resetsAt', '>', now).executeTakeFirst();

export async function deleteLapsedAttempts(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
}

/** False, with nothing counted, once `allowed` have been. */
export async function addAttempt(db: Db, key: string, allowed: number, resetsAt: Instant): Promise<boolean> {
  const counted = await db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt })
    .onConflict((on) =>
      on
        .column('key')
        .doUpdateSet({ count: sql`attempts.count + 1` })
        .where('attempts.count', '<', allowed),
    )
    .returning('key')
    .executeTakeFirst();
  return counted !== undefined;
}

export async function removeAttempt(db: Db, key: string): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`attempts.count - 1` })
    .where('key', '=', key)
    .where('count', '>', 0)
    .execute();
}

export async function resetAttemptsAt(db: Db, key: string, resetsAt: Instant): Promise<void> {
  await db.updateTable('attempts').set({ resetsAt }).where('key', '=', key).execute();
}

export async function deleteAttempts(db: Db, key: string): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', key).execute();
}
