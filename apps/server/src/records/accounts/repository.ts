import type { Instant } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import type { Role } from '@facility/domain/vocabulary';
import type { Db } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { Row, RowChanges } from '../../database/tables';

export const getUser = (db: Db, userId: string): Promise<Row<'users'>> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

export async function updateUser(db: Db, userId: string, changes: RowChanges<'users'>): Promise<void> {
  if (isEmpty(changes)) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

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
