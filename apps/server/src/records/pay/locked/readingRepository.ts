import type { Db } from '../../../database/database';
import type { Row } from '../../../database/tables';
import { fromJson } from '../../../database/tables/columns';
import type { Json } from '../../../database/tables/columns';
import type { RecordedStatement, RecordedSummary } from '../../../database/tables/lockedRecord/version2';
import type { StatementKey } from '../entryRepository';
import { PART_SIZE } from '../lockedRepository';
import type { MonthKey } from '../lockedRepository';
import { fromVersion1 } from './fromVersion1';
import type { LockedList } from './lists';

function inTodaysVersion<Old, Today>(
  { version, json }: { version: number; json: Json<Old | Today> },
  upgrade: (stored: Old) => Today,
): Today {
  return version === 1 ? upgrade(fromJson(json) as Old) : (fromJson(json) as Today);
}

/** The lock that covers a month: its own, or for the empty months before the first lock, that one. */
export const findLock = (
  db: Db,
  { facilityId, month }: MonthKey,
): Promise<Pick<Row<'lockedMonths'>, 'month' | 'lockedAt' | 'lockedBy' | 'version'>> =>
  db
    .selectFrom('lockedMonths')
    .select(['month', 'lockedAt', 'lockedBy', 'version'])
    .where('facilityId', '=', facilityId)
    .where('month', '>=', month)
    .orderBy('month')
    .limit(1)
    .executeTakeFirstOrThrow();

export async function findSummary(db: Db, key: MonthKey): Promise<RecordedSummary | undefined> {
  const row = await db
    .selectFrom('lockedMonths')
    .select(['version', 'summary as json'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row && inTodaysVersion(row, fromVersion1.summary);
}

export async function findStatement(db: Db, key: StatementKey): Promise<RecordedStatement | undefined> {
  const row = await db
    .selectFrom('lockedStatements')
    .select(['version', 'body as json'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row && inTodaysVersion(row, fromVersion1.statement);
}

/** Up to `count` items of a list, from position `start`. */
export async function readList<Item>(
  db: Db,
  key: MonthKey,
  list: LockedList<Item>,
  start = 0,
  count = 1e9,
): Promise<Item[]> {
  const rows = await db
    .selectFrom('lockedLists')
    .select(['version', 'items as json'])
    .where((eb) => eb.and({ ...key, list: list.name }))
    .where('part', '>=', Math.floor(start / PART_SIZE))
    .where('part', '<', Math.ceil((start + count) / PART_SIZE))
    .orderBy('part')
    .execute();
  const upgrade = (stored: never[]): Item[] => (list.fromVersion1 ? stored.map(list.fromVersion1) : []);
  const skip = start % PART_SIZE;
  return rows
    .flatMap(({ version, json }) => inTodaysVersion({ version, json: json as Json<Item[]> }, upgrade))
    .slice(skip, skip + count);
}
