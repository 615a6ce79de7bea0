import { CompiledQuery } from 'kysely';
import { engineOf } from './database';
import type { Db } from './database';
import { inBatches } from './expressions';
import { runCompiled } from './heldConnection';
import type { Row, Tables } from './tables';

/** Statements of one small size are prepared once, which takes longer than running them. */
const ROWS_A_STATEMENT = 50;

/** For hundreds of rows in one write, where Kysely takes longer to build the statement than SQLite to run it. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row<Table> & string)[];
  const names = columns.map((column) => `"${column}"`).join();
  const isNumbered = engineOf(db) === 'postgres';
  for (const batch of inBatches(rows, ROWS_A_STATEMENT)) {
    const values: unknown[] = [];
    const placeOf = (value: unknown): string => {
      const number = values.push(value);
      return isNumbered ? `$${number}` : '?';
    };
    const tuples = batch.map((row) => `(${columns.map((column) => placeOf(row[column])).join()})`);
    await runCompiled(
      db,
      CompiledQuery.raw(`insert into "${table}" (${names}) values ${tuples.join()}`, values),
    );
  }
}
