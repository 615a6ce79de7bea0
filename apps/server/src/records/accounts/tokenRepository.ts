import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { preparedRow } from '../../database/prepared';
import type { NewRow, Row } from '../../database/tables';

export const findToken = preparedRow((db, hash: string, now: Instant) =>
  db.selectFrom('tokens').selectAll().where('hash', '=', hash).where('expiresAt', '>', now),
);

export async function insertToken(db: Db, token: NewRow<'tokens'>): Promise<void> {
  await db.insertInto('tokens').values(token).execute();
}

/** Never extends a token's life. Returns the token only if it was still alive, which a sign-out may have changed. */
export function shortenRefreshToken(
  db: Db,
  hash: string,
  now: Instant,
  until: Instant,
): Promise<Row<'tokens'> | undefined> {
  return db
    .updateTable('tokens')
    .set({ expiresAt: sql`case when "expiresAt" > ${until} then ${until} else "expiresAt" end` })
    .where('hash', '=', hash)
    .where('kind', '=', 'refresh')
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteSignIn(db: Db, userId: string, signInId: string): Promise<void> {
  await db.deleteFrom('tokens').where('userId', '=', userId).where('signInId', '=', signInId).execute();
}

export async function deleteExpiredTokens(db: Db, userId: string, now: Instant): Promise<void> {
  await db.deleteFrom('tokens').where('userId', '=', userId).where('expiresAt', '<=', now).execute();
}

/** Signs everyone out, and forgets every code and attempt. */
export async function deleteAllCredentials(db: Db): Promise<void> {
  await db.deleteFrom('tokens').execute();
  await db.deleteFrom('signInCodes').execute();
  await db.deleteFrom('attempts').execute();
}
