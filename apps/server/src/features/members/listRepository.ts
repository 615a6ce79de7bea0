import type { Instant } from '@facility/domain/calendar';
import type { MemberSort, SortOrder } from '@facility/domain/passes/memberStatus';
import { dayAt } from '@facility/domain/zones';
import { expressionBuilder, sql } from 'kysely';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Tables } from '../../database/tables';
import { lastDayAt } from '../../records/members/groupRepository';
import type { Place } from '../../records/members/groupRepository';
import type { Member } from '../../records/members/repository';

const eb = expressionBuilder<Tables, 'members'>();

type SortKey = string | number;

/** A day that members are sorted by, before their name. */
interface SortDay {
  facilityId: string;
  key: RawBuilder<SortKey>;
  /** Those who have no such day get a key that is not between these, and so come last either way round. */
  lowest: SortKey;
  highest: SortKey;
  /** Has an index, and is the key of most members. */
  column: 'heldUntil' | 'joinedAt';
  /** The key of those who have such a day, if it is just a column, whose index then gives the order. */
  plainKey?: RawBuilder<SortKey>;
  /** From that index, at least the members whose key is within these. */
  mayBeWithin(low: SortKey, high: SortKey): RawBuilder<SqlBool>;
}

export interface Sorting {
  day?: SortDay;
  order: SortOrder;
}

export function sortingBy(sort: MemberSort, order: SortOrder, facility: Place, now: Instant): Sorting {
  const isUp = order === 'asc';
  const days: Partial<Record<MemberSort, SortDay>> = {
    lastDay: {
      facilityId: facility.id,
      key: sql`coalesce(${lastDayAt(facility, now)}, ${sql.lit(isUp ? 'none' : '')})`,
      lowest: dayAt(now, facility.timeZone),
      highest: '9999-12-31',
      column: 'heldUntil',
      mayBeWithin: (low, high) => sql`"heldUntil" >= ${low} and coalesce("usableUntil", '') <= ${high}`,
    },
    joined: {
      facilityId: facility.id,
      key: sql`coalesce(members."joinedAt", ${sql.lit(isUp ? Number.MAX_SAFE_INTEGER : 0)})`,
      lowest: isUp ? Number.MIN_SAFE_INTEGER : 0,
      highest: Number.MAX_SAFE_INTEGER,
      column: 'joinedAt',
      plainKey: sql.ref('joinedAt'),
      mayBeWithin: (low, high) => sql`"joinedAt" >= ${low} and "joinedAt" <= ${high}`,
    },
  };
  return { day: days[sort], order };
}

interface Part {
  /** The sort's key if it has one, a name and an id. */
  after?: SortKey[];
  limit: number;
}

const SAMPLED_PAGES = 4;

/**
 * Saves sorting every member. If the next few in the day's index hold a page of matches, the last of them ending on
 * 3 March, then nobody on the real page ends after 3 March. Where they hold less, nothing is ruled out.
 */
async function narrowToPage(
  db: Db,
  conditions: Expression<SqlBool>[],
  { day, order }: Required<Sorting>,
  { after: [start] = [], limit }: Part,
): Promise<Expression<SqlBool>[]> {
  const isUp = order === 'asc';
  const [low, high] = isUp ? [start ?? day.lowest, day.highest] : [day.lowest, start ?? day.highest];
  const isWithin = (value: Expression<unknown>): RawBuilder<SqlBool> =>
    sql`${value} > ${low} and ${value} < ${high}`;
  const sample = db
    .selectFrom('members')
    .selectAll()
    .where('facilityId', '=', day.facilityId)
    .where(isWithin(sql.ref(day.column)))
    .orderBy(day.column, order)
    .limit(SAMPLED_PAGES * limit);
  const last = await db
    .selectFrom(sample.as('members'))
    .select(day.key.as('key'))
    .where(eb.and([...conditions, isWithin(day.key)]))
    .orderBy('key', order)
    .limit(1)
    .offset(limit - 1)
    .executeTakeFirst();
  if (!last) return [];
  return [isUp ? day.mayBeWithin(low, last.key) : day.mayBeWithin(last.key, high)];
}

const keysAfter = (key?: RawBuilder<SortKey>): RawBuilder<unknown>[] => [
  ...(key ? [key] : []),
  sql.ref('searchName'),
  sql.ref('id'),
];

export const isBeyond = (
  position: SortKey[],
  order: SortOrder,
  key?: RawBuilder<SortKey>,
): RawBuilder<SqlBool> =>
  sql`(${sql.join(keysAfter(key))}) ${order === 'asc' ? sql`>` : sql`<`} (${sql.join(position)})`;

export interface ListedMember extends Pick<
  Member,
  'id' | 'name' | 'searchName' | 'phone' | 'phoneLast4' | 'levelId' | 'joinedAt'
> {
  sortKey?: SortKey;
}

/** With a day to sort by, `db` must be a snapshot. */
export async function listMembers(
  db: Db,
  conditions: Expression<SqlBool>[],
  { day, order }: Sorting,
  { after, limit }: Part,
): Promise<ListedMember[]> {
  const narrowing = day ? await narrowToPage(db, conditions, { day, order }, { after, limit }) : [];
  const key = (narrowing.length > 0 && day?.plainKey) || day?.key;
  const keys = keysAfter(key);
  const sorted = keys.reduce((query, one) => query.orderBy(one, order), db.selectFrom('members'));
  // The page is found in the index alone. Asked for other columns too, PostgreSQL reads every row that it passes.
  const page = sorted
    .select('id')
    .where(eb.and([...narrowing, ...conditions, ...(after ? [isBeyond(after, order, key)] : [])]))
    .limit(limit);
  return sorted
    .select(['id', 'name', 'searchName', 'phone', 'phoneLast4', 'levelId', 'joinedAt'])
    .select(key ? [key.as('sortKey')] : [])
    .where('id', 'in', page)
    .execute();
}
