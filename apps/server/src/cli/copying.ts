// Backup, restore and the move to PostgreSQL are one copy between different places.
import { existsSync, renameSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { copyDatabase } from '../database/copy';
import type { CopyOptions, Progress } from '../database/copy';
import type { Database, DatabaseAddress } from '../database/database';
import { assertNoServerRunning } from '../database/soleUse';
import { assertWholeBackup, sealBackup } from '../database/backupFile';
import { StartupError } from '../startupError';
import { databaseAddressOf, sqliteFileOf } from './environment';
import type { Environment } from './environment';
import { nameOf, withDatabase } from './openDatabase';
import { describeStoppedWork, stopWorkUnderWay } from './restored';

function printProgress(): Progress {
  let printedAt = performance.now();
  return (copied, all) => {
    if (performance.now() - printedAt < 1000) return;
    printedAt = performance.now();
    console.error(`${Math.floor((copied / all) * 100)}% of ${all.toLocaleString('en')} rows`);
  };
}

interface Steps extends Pick<CopyOptions, 'beforeCommit'> {
  before?: (source: Database) => Promise<void>;
  after?: (target: Database) => Promise<void>;
}

function copy(
  from: DatabaseAddress,
  to: DatabaseAddress,
  { before, beforeCommit, after }: Steps = {},
): Promise<string> {
  return withDatabase(from, {}, async (source) => {
    await before?.(source);
    return withDatabase(to, { create: true }, async (target) => {
      const rows = await copyDatabase(source, target, { onProgress: printProgress(), beforeCommit }).catch(
        (error: Error) => {
          throw error instanceof StartupError
            ? error
            : new StartupError(`Nothing was copied: ${error.message}.`);
        },
      );
      await after?.(target);
      return `${rows.toLocaleString('en')} rows`;
    });
  });
}

/** A new name is on the disk only once its folder is. Windows cannot sync a folder. */
async function syncFolderOf(file: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(dirname(file));
  await folder.sync().finally(() => folder.close());
}

/** A backup is a SQLite file, whichever database it came from. It takes its name only once it is whole. */
export async function backup(environment: Environment, name: string): Promise<string> {
  const file = resolve(name);
  if (existsSync(file)) throw new StartupError(`${file} already exists. Name a new file.`);
  const partial = `${file}.${process.pid}.partial`;
  const source = databaseAddressOf(environment);
  try {
    const rows = await copy(
      source,
      { engine: 'sqlite', file: partial },
      { after: (target) => sealBackup(target, partial) },
    );
    renameSync(partial, file);
    await syncFolderOf(file);
    return `Backed up ${rows} from ${nameOf(source)} to ${file}.`;
  } finally {
    if (existsSync(partial)) rmSync(partial);
  }
}

export async function restore(environment: Environment, name: string): Promise<string> {
  const file = resolve(name);
  const rows = await copy({ engine: 'sqlite', file, readOnly: true }, databaseAddressOf(environment), {
    before: (source) => assertWholeBackup(source, file),
    beforeCommit: stopWorkUnderWay,
  });
  const stopped = await withDatabase(databaseAddressOf(environment), {}, ({ db }) => describeStoppedWork(db));
  return `Restored ${rows}.\n${stopped}`;
}

export async function copyToPostgres(environment: Environment): Promise<string> {
  if (!environment.DATABASE_URL)
    throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database to copy into.');
  const file = sqliteFileOf(environment);
  const rows = await copy({ engine: 'sqlite', file }, databaseAddressOf(environment), {
    before: assertNoServerRunning,
  });
  // Under its own name, a nightly job that still names DATA_DIR would go on backing it up.
  const retired = `${file}.copied-${Date.now()}`;
  renameSync(file, retired);
  return `Copied ${rows}. Use the same DATABASE_URL for the server and for backups.
The old database is kept as ${retired}.`;
}
