import { sql } from 'kysely';
import { tablesOf } from '../database/copy';
import type { Db } from '../database/database';
import { MIGRATIONS } from '../database/migrations';

let tables: ReturnType<typeof tablesOf> | undefined;

/** Every row, of any table, in which the pattern appears. */
export async function rowsMatching(db: Db, pattern: RegExp) {
  const matching: { table: string; row: string }[] = [];
  for (const table of await (tables ??= tablesOf(MIGRATIONS))) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(db);
    const texts = rows.map((row) => JSON.stringify(row)).filter((row) => pattern.test(row));
    matching.push(...texts.sort().map((row) => ({ table, row })));
  }
  return matching;
}

export async function rowCounts(db: Db): Promise<Record<string, number>> {
  const counts = (await (tables ??= tablesOf(MIGRATIONS))).map(
    (table) => sql`(select count(*) from ${sql.table(table)}) as ${sql.id(table)}`,
  );
  return (await sql`select ${sql.join(counts)}`.execute(db)).rows[0];
}
