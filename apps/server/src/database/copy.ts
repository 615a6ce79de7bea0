import { sql } from 'kysely';
import { StartupError } from '../startupError';
import { connect } from './database';
import type { Database, Db, Tx } from './database';
import { applyMigrations, migrate, versionOf } from './migrate';
import { MIGRATIONS } from './migrations';
import type { Engine, Step } from './migrations/statement';
import type { Tables } from './tables';
import { allowLongWork } from './waits';

export type Progress = (copiedRows: number, allRows: number) => void;

export class TargetInUse extends StartupError {
  constructor() {
    super('The target database is already in use, and was left as it is. Name a new, empty one.');
  }
}

type TableName = keyof Tables;

// These rows can each be a megabyte.
const BULKY_TABLES: TableName[] = ['photos'];

/** In the order of their creation, which puts each after those that it points to. A copy's triggers make its marks and tallies. */
export async function tablesOf(migrations: Step[][]): Promise<TableName[]> {
  const scratch = await connect({ engine: 'sqlite', file: ':memory:' });
  await migrate(scratch, migrations);
  const { rows } = await sql<{ name: TableName }>`
    select name from sqlite_master where type = 'table' and 
      name not in ('migrations', 'changeMarks', 'sessionTallies') order by rowid`.execute(scratch.db);
  await scratch.close();
  return rows.map(({ name }) => name);
}

async function* batchesOf(db: Db, engine: Engine, table: TableName): AsyncGenerator<object[]> {
  const size = BULKY_TABLES.includes(table) ? 10 : 500;
  const everything = db.selectFrom(table).selectAll();
  if (engine === 'sqlite') {
    let batch: object[] = [];
    for await (const row of everything.stream()) {
      if (batch.push(row) < size) continue;
      yield batch;
      batch = [];
    }
    if (batch.length > 0) yield batch;
    return;
  }
  await sql`declare copying no scroll cursor for ${everything}`.execute(db);
  for (;;) {
    const { rows } = await sql<object>`fetch ${sql.lit(size)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

async function countRows(db: Db, tables: TableName[]): Promise<number> {
  let total = 0;
  for (const table of tables) {
    const counted = db.selectFrom(table).select((eb) => eb.fn.countAll<number>().as('rows'));
    total += (await counted.executeTakeFirstOrThrow()).rows;
  }
  return total;
}

export interface CopyOptions {
  onProgress?: Progress;
  /** Runs in the transaction that fills the target, so that the target never exists without it. */
  beforeCommit?: (tx: Tx) => Promise<void>;
}

/**
 * Copies one moment of `source` into an unused `target`, whole or not at all, between any two engines.
 * The copy keeps the source's format version. Returns the number of rows.
 */
export function copyDatabase(
  source: Database,
  target: Database,
  { onProgress, beforeCommit }: CopyOptions = {},
): Promise<number> {
  return source.snapshot(async (db) => {
    await allowLongWork(db, source.engine);
    const migrations = MIGRATIONS.slice(0, await versionOf(db, source.engine));
    if (migrations.length === 0) throw new StartupError('The source is not a Facility Booking database.');
    const tables = await tablesOf(migrations);
    const allRows = await countRows(db, tables);
    return target.write(async (tx) => {
      if ((await applyMigrations(tx, target.engine, migrations)) > 0) throw new TargetInUse();
      let copied = 0;
      for (const table of tables) {
        for await (const rows of batchesOf(db, source.engine, table)) {
          await tx.insertInto(table).values(rows).execute();
          copied += rows.length;
          onProgress?.(copied, allRows);
        }
      }
      // PostgreSQL alters no table that has checks outstanding.
      if (target.engine === 'postgres') await sql`set constraints all immediate`.execute(tx);
      await beforeCommit?.(tx);
      return copied;
    });
  });
}
