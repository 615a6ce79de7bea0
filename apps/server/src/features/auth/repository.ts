import type { Instant } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import type { Role } from '@facility/domain/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { newId } from '../../database/ids';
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

export type Standing = Row<'facilities'> & {
  managerId: string | null;
  instructorId: string | null;
  lastDay: string | null;
};

export const findStanding = preparedRow((db, userId: string, facilityId: string) =>
  db
    .selectFrom('facilities')
    .leftJoin('managers', (on) =>
      on.onRef('managers.facilityId', '=', 'facilities.id').on('managers.userId', '=', userId),
    )
    .leftJoin('instructors', (on) =>
      on.onRef('instructors.facilityId', '=', 'facilities.id').on('instructors.userId', '=', userId),
    )
    .selectAll('facilities')
    .select(['managers.id as managerId', 'instructors.id as instructorId', 'instructors.lastDay'])
    .where('facilities.id', '=', facilityId),
);

/** The user who has verified this contact. A record that staff add for it is theirs from the start. */
export async function findUserIdByContact(db: Db, contact: Contact): Promise<string | null> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where(contact.kind, '=', contact.value)
    .executeTakeFirst();
  return user?.id ?? null;
}

export const upsertUser = (db: Db, contact: Contact, role: Role, now: Instant): Promise<Row<'users'>> =>
  db
    .insertInto('users')
    .values({ id: newId(), role, [contact.kind]: contact.value, createdAt: now })
    .onConflict((on) => on.column(contact.kind).doUpdateSet({ role }))
    .returningAll()
    .executeTakeFirstOrThrow();
