import type { Instant } from '@facility/domain/calendar';
import { spellingsOf } from '@facility/domain/contact';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import type { Db, Tx } from '../../database/database';
import { hasJsonString } from '../../database/expressions';
import { prepared, preparedRow } from '../../database/prepared';
import type { Row } from '../../database/tables';

export interface Repeat extends Row<'repeats'> {
  /** Its payment failed, so the next request with this key is a new attempt. */
  isFreed: boolean;
}

const idOf = (userId: string, key: string): string => hash('sha256', `${userId} ${key}`, 'base64url');

const paymentFailed = sql<boolean>`exists (
  select 1 from payments
  where payments.id = repeats."paymentId" and status in ('failed', 'reversed') and "droppedAt" is null)`;

const selectRepeat = preparedRow((db, id: string) =>
  db.selectFrom('repeats').selectAll().select(paymentFailed.as('isFreed')).where('id', '=', id),
);

export async function findRepeat(db: Db, userId: string, key: string): Promise<Repeat | undefined> {
  const row = await selectRepeat(db, idOf(userId, key));
  return row && { ...row, isFreed: Boolean(row.isFreed) };
}

type Kept = Omit<Row<'repeats'>, 'id' | 'knownFields'>;

const insertUnlessTaken = prepared(
  (
    db,
    id: string,
    userId: string,
    requestHash: Kept['requestHash'],
    written: Kept['written'],
    hasText: Kept['hasText'],
    paymentId: Kept['paymentId'],
    expiresAt: Kept['expiresAt'],
  ) => {
    const kept = { requestHash, knownFields: null, written, hasText, paymentId, expiresAt };
    return db
      .insertInto('repeats')
      .values({ id, userId, ...kept })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(kept).where(paymentFailed));
  },
);

/** False if another request has the key. One that has not committed yet is waited for. */
export async function takeKey(tx: Tx, key: string, kept: Kept): Promise<boolean> {
  const { userId, requestHash, written, hasText, paymentId, expiresAt } = kept;
  const id = idOf(userId, key);
  const taken = await insertUnlessTaken(tx, id, userId, requestHash, written, hasText, paymentId, expiresAt);
  return taken.numAffectedRows === 1n;
}

export async function deleteExpiredRepeats(db: Db, now: Instant, most: number): Promise<void> {
  const expired = db.selectFrom('repeats').select('id').where('expiresAt', '<=', now).limit(most);
  await db.deleteFrom('repeats').where('id', 'in', expired).execute();
}

/** The ids and contacts that an answer about this person would hold. */
async function tracesOf(db: Db, userId: string): Promise<string[]> {
  const idsIn = (table: 'members' | 'instructors' | 'managers') =>
    db.selectFrom(table).select('id').where('userId', '=', userId);
  const records = await idsIn('members')
    .unionAll(db.selectFrom('members').select('id').where('mergedInto', 'in', idsIn('members')))
    .unionAll(idsIn('instructors'))
    .unionAll(idsIn('managers'))
    .execute();
  const { phone, email } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const signIns = [phone, email].filter((value) => value !== null);
  // Someone else's record, such as a child's, goes on showing a contact that the account has since changed.
  const shown = await db
    .selectFrom('memberContacts')
    .select('contact')
    .where('opensWith', 'in', signIns)
    .execute();
  const contacts = [...new Set([...signIns, ...shown.map(({ contact }) => contact)])].flatMap(spellingsOf);
  return [userId, ...records.map(({ id }) => id), ...contacts];
}

/**
 * Drops the kept answers that the person was given or is named in. Their keys stay, so a repeat still changes
 * nothing. Call it while the person's records are still linked to their account.
 */
export async function forgetInRepeats(tx: Tx, userId: string): Promise<void> {
  const traces = await tracesOf(tx, userId);
  await tx
    .updateTable('repeats')
    .set({ written: null, hasText: 0 })
    .where('hasText', '=', sql.lit(1))
    .where((eb) =>
      eb.or([eb('userId', '=', userId), ...traces.map((trace) => hasJsonString('written', trace))]),
    )
    .execute();
}
