import { lastFourDigits } from '@facility/domain/contact';
import type { MemberSearch } from '@facility/domain/passes/memberSearch';
import { found } from '@facility/domain/refusal';
import { expressionBuilder, sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { contains } from '../../database/expressions';
import type { NewRow, Row, RowChanges, Tables } from '../../database/tables';
import type { Pass } from '../passes/repository';

export type Member = Row<'members'>;

const eb = expressionBuilder<Tables, 'members'>();

/** A member whom this facility's staff can see. */
export async function getMember(
  db: Db,
  facilityId: string,
  memberId: string,
  field?: string,
): Promise<Member> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .where('facilityId', '=', facilityId)
    .where('listed', '=', 1)
    .executeTakeFirst();
  return found(member, 'member', field);
}

/** Of several records that one user has claimed, the oldest that staff can see. */
export const findMemberRecord = (db: Db, facilityId: string, userId: string): Promise<Member | undefined> =>
  db
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', userId)
    .where('facilityId', '=', facilityId)
    .orderBy('listed', 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

// Korean names are written with and without a space, so the stored name's spaces are ignored.
const nameWithoutSpaces = sql<string>`replace(members."searchName", ' ', '')`;

export const matchesSearch = ({ words, digits, email }: MemberSearch): Expression<SqlBool> =>
  eb.or([
    eb.and(words.map((word) => contains(nameWithoutSpaces, word))),
    ...digits.map((needle) => contains('members.phone', needle)),
    ...(email ? [contains('members.contact', email)] : []),
  ]);

export const hasLevel = (levelId: string): Expression<SqlBool> => eb('members.levelId', '=', levelId);

export type ListedMember = Pick<Member, 'id' | 'name' | 'searchName' | 'phone' | 'phoneLast4' | 'levelId'>;

/** By name, from just after a name and id. */
export const listMembers = (
  db: Db,
  conditions: Expression<SqlBool>[],
  after: [string, string] | undefined,
  limit: number,
): Promise<ListedMember[]> =>
  db
    .selectFrom('members')
    .select(['id', 'name', 'searchName', 'phone', 'phoneLast4', 'levelId'])
    .where(eb.and(conditions))
    .$if(after !== undefined, (query) =>
      query.where(sql<SqlBool>`("searchName", id) > (${sql.join(after ?? [])})`),
    )
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit)
    .execute();

export type PassSummary = Pick<Pass, 'id' | 'memberId' | 'name' | 'state' | 'remainingSessions' | 'endsOn'>;

export const listPassSummaries = (db: Db, memberIds: string[]): Promise<PassSummary[]> =>
  memberIds.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('memberships')
        .select(['id', 'memberId', 'name', 'state', 'remainingSessions', 'endsOn'])
        .where('memberId', 'in', memberIds)
        .orderBy('endsOn', 'desc')
        .execute();

/** Another record that was added with this contact, or whose holder signs in with the number that it shows. */
export async function findTwin(
  db: Db,
  { id, facilityId }: Pick<Member, 'id' | 'facilityId'>,
  contact: string,
): Promise<Pick<Member, 'name'> | undefined> {
  const others = db
    .selectFrom('members')
    .select('members.name')
    .where('members.facilityId', '=', facilityId)
    .where('members.id', '<>', id)
    .where('members.listed', '=', 1);
  return (
    (await others.where('members.contact', '=', contact).executeTakeFirst()) ??
    others
      .innerJoin('users', 'users.id', 'members.userId')
      .where('members.phoneLast4', '=', lastFourDigits(contact))
      .where('members.phone', '=', contact)
      .where('users.phone', '=', contact)
      .executeTakeFirst()
  );
}

export const insertMember = (tx: Tx, member: NewRow<'members'>): Promise<Member> =>
  tx.insertInto('members').values(member).returningAll().executeTakeFirstOrThrow();

export async function updateMember(tx: Tx, id: string, changes: RowChanges<'members'>): Promise<void> {
  await tx
    .updateTable('members')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}
