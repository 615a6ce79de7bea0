import { lastFourDigits } from '@facility/domain/contact';
import type { MemberSearch } from '@facility/domain/passes/memberSearch';
import { expressionBuilder, sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { contains } from '../../database/expressions';
import type { NewRow, RowChanges, Tables } from '../../database/tables';
import type { Pass } from '../passes/issuePass';
import type { Member } from './memberRecord';

const eb = expressionBuilder<Tables, 'members'>();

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

export async function insertMember(tx: Tx, member: NewRow<'members'>): Promise<void> {
  await tx.insertInto('members').values(member).execute();
}

export async function updateMember(tx: Tx, id: string, changes: RowChanges<'members'>): Promise<void> {
  await tx
    .updateTable('members')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}
