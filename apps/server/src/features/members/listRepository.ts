import type { Instant } from '@facility/domain/calendar';
import type { MemberSort, SortOrder } from '@facility/domain/passes/memberStatus';
import { expressionBuilder, sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Tables } from '../../database/tables';
import { lastDayAt } from '../../records/members/groupRepository';
import type { Place } from '../../records/members/groupRepository';
import type { Member } from '../../records/members/repository';

const eb = expressionBuilder<Tables, 'members'>();

type SortKey = string | number;

export interface Sorting {
  /** Comes before the name. */
  key?: RawBuilder<SortKey>;
  order: SortOrder;
}

/** Those who have no such day come last, either way round. */
export function sortingBy(sort: MemberSort, order: SortOrder, facility: Place, now: Instant): Sorting {
  const isUp = order === 'asc';
  const keys = {
    name: undefined,
    lastDay: sql<string>`coalesce(${lastDayAt(facility, now)}, ${sql.lit(isUp ? 'none' : '')})`,
    joined: sql<number>`coalesce(members."joinedAt", ${sql.lit(isUp ? Number.MAX_SAFE_INTEGER : 0)})`,
  };
  return { key: keys[sort], order };
}

export interface ListedMember extends Pick<
  Member,
  'id' | 'name' | 'searchName' | 'phone' | 'phoneLast4' | 'levelId' | 'joinedAt'
> {
  sortKey?: SortKey;
}

/** From just after a position: the sort's key if it has one, a name and an id. */
export function listMembers(
  db: Db,
  conditions: Expression<SqlBool>[],
  { key, order }: Sorting,
  { after, limit }: { after?: SortKey[]; limit: number },
): Promise<ListedMember[]> {
  const keys = [...(key ? [key] : []), sql.ref('searchName'), sql.ref('id')];
  const sorted = keys.reduce((query, one) => query.orderBy(one, order), db.selectFrom('members'));
  const beyond = order === 'asc' ? sql`>` : sql`<`;
  // The page is found in the index alone. Asked for other columns too, PostgreSQL reads every row that it passes.
  const page = sorted
    .select('id')
    .where(eb.and(conditions))
    .$if(after !== undefined, (query) =>
      query.where(sql<SqlBool>`(${sql.join(keys)}) ${beyond} (${sql.join(after ?? [])})`),
    )
    .limit(limit);
  return sorted
    .select(['id', 'name', 'searchName', 'phone', 'phoneLast4', 'levelId', 'joinedAt'])
    .select(key ? [key.as('sortKey')] : [])
    .where('id', 'in', page)
    .execute();
}
