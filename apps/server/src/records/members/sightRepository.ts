// Which member records an account sees. Every query for a signed-in member goes through here.
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { notLeftBy } from './departureRepository';

/** The account's own records, and those that hold a contact which it has verified. */
const linkedTo = (userId: string): RawBuilder<{ id: string }> => {
  const holding = (contact: 'phone' | 'email') => sql`
    select "memberId", "facilityId" from "memberContacts"
    where "opensWith" = (select ${sql.ref(contact)} from users where id = ${userId})`;
  return sql`(select id, "facilityId" from members where "userId" = ${userId}
    union all ${holding('phone')} union all ${holding('email')}) as linked`;
};

/** The records linked to the account, but for those at a facility that it has left. One may be listed twice. */
export const seenRecords = (userId: string): RawBuilder<{ id: string; facilityId: string }> =>
  sql`(select linked.id, linked."facilityId" from ${linkedTo(userId)} where ${notLeftBy(userId, 'linked.facilityId')})`;

/** For a query that lists what the account sees. `column` holds a member's id. */
export const seenBy = (userId: string, column = 'members.id'): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} in (select seen.id from ${seenRecords(userId)} as seen)`;

/** The same for a query that has found its one row of `members` already: it stops at the first link. */
export const isSeenBy = (userId: string): RawBuilder<SqlBool> =>
  sql`exists (select 1 from ${seenRecords(userId)} as seen where seen.id = members.id)`;

/** Whether the account has not said that the record is someone else's, such as their child's. */
export const mayBe = (userId: string, memberId: RawBuilder<unknown>): RawBuilder<SqlBool> =>
  sql`not exists (select 1 from "memberAnswers" a
    where a."userId" = ${userId} and a."memberId" = ${memberId} and a."isMe" = 0)`;

export interface SeenRecord extends Row<'members'> {
  facilityName: string;
  /** Null until they have been asked. */
  isMe: boolean | null;
  /** The account has left its facility. */
  left: boolean;
}

/** Oldest first, with the hidden record of an unfinished checkout, and those at facilities that it has left. */
export async function listSeenRecords(db: Db, userId: string): Promise<SeenRecord[]> {
  const records = await db
    .selectFrom('members')
    .innerJoin('facilities', 'facilities.id', 'members.facilityId')
    .leftJoin('memberAnswers as a', (on) =>
      on.onRef('a.memberId', '=', 'members.id').on('a.userId', '=', userId),
    )
    .selectAll('members')
    .select(['facilities.name as facilityName', 'a.isMe as answer'])
    .select(notLeftBy(userId, 'members.facilityId').as('stays'))
    .where(sql<SqlBool>`members.id in (select linked.id from ${linkedTo(userId)})`)
    .orderBy('members.id')
    .execute();
  return records.map(({ answer, stays, ...record }) => ({
    ...record,
    left: !stays,
    isMe: record.userId === userId || (answer === null ? null : answer === 1),
  }));
}

export async function seesRecord(db: Db, userId: string, memberId: string): Promise<boolean> {
  const record = db.selectFrom('members').select('id').where('id', '=', memberId).where(isSeenBy(userId));
  return (await record.executeTakeFirst()) !== undefined;
}

/** Where the account's purchases go: the record that is them, else one not yet asked about, else a hidden one. */
export async function findBuyersRecord(
  db: Db,
  facilityId: string,
  userId: string,
): Promise<Row<'members'> | undefined> {
  const records = (await listSeenRecords(db, userId)).filter((record) => record.facilityId === facilityId);
  const shown = records.filter(({ listed }) => listed);
  return (
    shown.find(({ isMe }) => isMe) ??
    shown.find(({ isMe }) => isMe === null) ??
    records.find(({ listed }) => !listed)
  );
}

export async function saveAnswer(tx: Tx, answer: Omit<Row<'memberAnswers'>, 'overwritten'>): Promise<void> {
  await tx
    .insertInto('memberAnswers')
    .values(answer)
    .onConflict((clash) => clash.columns(['userId', 'memberId']).doUpdateSet({ isMe: answer.isMe }))
    .execute();
}

/** For a merge. "This is me" about either record holds for both. */
export async function moveAnswers(tx: Tx, fromId: string, memberId: string): Promise<void> {
  const answers = await tx
    .deleteFrom('memberAnswers')
    .where('memberId', '=', fromId)
    .returningAll()
    .execute();
  for (const { userId, isMe } of answers) if (isMe) await saveAnswer(tx, { userId, memberId, isMe });
}
