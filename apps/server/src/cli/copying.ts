// Backup, restore and the move to PostgreSQL are one copy between different places.
import { sql } from 'kysely';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { copyDatabase } from '../database/copy';
import type { Progress } from '../database/copy';
import type { Database, DatabaseAddress } from '../database/database';
import { StartupError } from '../startupError';
import { databaseAddressOf, sqliteFileOf } from './environment';
import type { Environment } from './environment';
import { withDatabase } from './openDatabase';

function printProgress(): Progress {
  let printedAt = performance.now();
  return (copied, all) => {
    if (performance.now() - printedAt < 1000) return;
    printedAt = performance.now();
    console.error(`${Math.floor((copied / all) * 100)}% of ${all.toLocaleString('en')} rows`);
  };
}

function copy(
  from: DatabaseAddress,
  to: DatabaseAddress,
  finish?: (target: Database) => Promise<unknown>,
): Promise<string> {
  return withDatabase(from, {}, (source) =>
    withDatabase(to, { create: true }, async (target) => {
      const rows = await copyDatabase(source, target, printProgress());
      await finish?.(target);
      return `${rows.toLocaleString('en')} rows`;
    }),
  );
}

/** A backup is a SQLite file, whichever database it came from. It takes its name only once it is whole. */
export async function backup(environment: Environment, name: string): Promise<string> {
  const file = resolve(name);
  if (existsSync(file)) throw new StartupError(`${file} already exists. Name a new file.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    // Out of WAL mode it is one file, which opens on read-only storage too.
    const rows = await copy(databaseAddressOf(environment), { engine: 'sqlite', file: partial }, ({ db }) =>
      sql`pragma journal_mode = delete`.execute(db),
    );
    renameSync(partial, file);
    return `Backed up ${rows} to ${file}.`;
  } finally {
    rmSync(partial, { force: true });
  }
}

export async function restore(environment: Environment, name: string): Promise<string> {
  const rows = await copy(
    { engine: 'sqlite', file: resolve(name), readOnly: true },
    databaseAddressOf(environment),
  );
  return `Restored ${rows}.`;
}

export async function copyToPostgres(environment: Environment): Promise<string> {
  if (!environment.DATABASE_URL)
    throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database to copy into.');
  const rows = await copy(
    { engine: 'sqlite', file: sqliteFileOf(environment) },
    databaseAddressOf(environment),
  );
  return `Copied ${rows}. Start the server with the same DATABASE_URL.`;
}
