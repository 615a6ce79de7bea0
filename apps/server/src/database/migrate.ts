import { sql } from 'kysely';
import { StartupError } from '../startupError';
import type { Database, Db, Tx } from './database';
import { MIGRATIONS } from './migrations';
import { sqlFor } from './migrations/statement';
import type { Engine } from './migrations/statement';
import { allowLongWork } from './waits';

/** How many migrations the database has run: 0 for a new one. One from a newer release is refused. */
export async function versionOf(db: Db, engine: Engine, known = MIGRATIONS.length): Promise<number> {
  const table =
    engine === 'sqlite'
      ? sql`select 1 from sqlite_master where name = 'migrations'`
      : sql`select 1 from pg_tables where tablename = 'migrations' and schemaname = current_schema()`;
  if ((await table.execute(db)).rows.length === 0) return 0;
  const version = (await sql`select version from migrations`.execute(db)).rows.length;
  if (version > known) {
    throw new StartupError(
      `The database is from a newer version (format ${version}; this one reads up to ${known}). Upgrade the server.`,
    );
  }
  return version;
}

async function assertHoldsAnyScript(tx: Tx): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(tx);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') {
    throw new StartupError(
      `The database at DATABASE_URL is encoded in ${encoding}, which cannot hold every name. Create it with the encoding UTF8.`,
    );
  }
}

/** Runs those that are missing, and returns the version that it found. Other processes wait their turn. */
export async function applyMigrations(tx: Tx, engine: Engine, migrations = MIGRATIONS): Promise<number> {
  await allowLongWork(tx, engine);
  if (engine === 'postgres') {
    await assertHoldsAnyScript(tx);
    await sql`select pg_advisory_xact_lock(hashtextextended('migrate ' || current_schema(), 0))`.execute(tx);
  }
  const found = await versionOf(tx, engine, migrations.length);
  if (found === 0) await sql`create table migrations (version integer primary key)`.execute(tx);
  for (const [index, steps] of migrations.slice(found).entries()) {
    for (const step of steps) {
      if (typeof step === 'function') await step(tx);
      else for (const text of sqlFor(engine, step)) await sql.raw(text).execute(tx);
    }
    await sql`insert into migrations (version) values (${found + index + 1})`.execute(tx);
  }
  return found;
}

/** One transaction, so an upgrade happens whole or not at all. */
export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  await database.write((tx) => applyMigrations(tx, database.engine, migrations));
}
