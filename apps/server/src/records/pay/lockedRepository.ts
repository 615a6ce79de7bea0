import type { Month } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { NewRow, Tables } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import { staffName } from '../activity/authorRepository';
import { updateFacility } from '../facilities/repository';
import type { StatementKey } from './entryRepository';
import type { LockedList } from './locked/lists';

export const PART_SIZE = 200;

const version = 2;

type Unversioned<Table extends 'lockedStatements' | 'lockedMonths'> = Omit<NewRow<Table>, 'version'>;

export type MonthKey = Pick<StatementKey, 'facilityId' | 'month'>;

export async function insertList<Item>(
  tx: Tx,
  key: MonthKey,
  list: LockedList<Item>,
  items: readonly Item[],
): Promise<void> {
  // A part is tens of kilobytes, and SQLite copies the rows of one insert to a temporary table if there are several.
  for (const [part, some] of inBatches(items, PART_SIZE).entries()) {
    await tx
      .insertInto('lockedLists')
      .values({ ...key, version, list: list.name, part, items: toJson(some) })
      .execute();
  }
}

export async function insertStatement(tx: Tx, row: Unversioned<'lockedStatements'>): Promise<void> {
  await tx
    .insertInto('lockedStatements')
    .values({ ...row, version })
    .execute();
}

export async function sealMonth(tx: Tx, row: Unversioned<'lockedMonths'>): Promise<void> {
  await tx
    .insertInto('lockedMonths')
    .values({ ...row, version })
    .execute();
  await updateFacility(tx, row.facilityId, { lockedThrough: row.month });
}

/** The names that these members and authors go by at a facility. Whoever has deleted their account is left out. */
export const namesOfLiving = (
  db: Db,
  facilityId: string,
  ids: readonly string[],
): SelectQueryBuilder<Tables, 'members', { id: string; name: string | null }> => {
  const living = (table: 'members' | 'users') =>
    db.selectFrom(table).select('id').where('id', 'in', ids).where('deletedAt', 'is', null);
  const authors = living('users').select(staffName(sql.ref('users.id'), sql.val(facilityId)).as('name'));
  return living('members').select('name').$castTo<{ id: string; name: string | null }>().unionAll(authors);
};

export async function storeNames(tx: Tx, facilityId: string, month: Month, ids: Set<string>): Promise<void> {
  for (const batch of inBatches([...ids].sort())) {
    await sql`insert into "lockedNames" ("facilityId", month, "personId", name)
      select ${facilityId}, ${month}, id, name from ${namesOfLiving(tx, facilityId, batch)} as people`.execute(
      tx,
    );
  }
}
