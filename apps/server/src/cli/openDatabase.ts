import { closeSync, existsSync, mkdirSync, openSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { connect } from '../database/database';
import type { Database, DatabaseAddress } from '../database/database';
import { versionOf } from '../database/migrate';
import { StartupError } from '../startupError';

/** It will hold people's pay and phone numbers, so only its owner may read it. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true });
  closeSync(openSync(file, 'a', 0o600));
}

export const nameOf = (address: DatabaseAddress): string =>
  address.engine === 'sqlite' ? address.file : 'DATABASE_URL';

/** What the driver threw, as a sentence that names the setting to look at. */
export function databaseFault(
  address: DatabaseAddress,
  step: 'opened' | 'set up',
  error: unknown,
): StartupError {
  if (error instanceof StartupError) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  if (code === 'SQLITE_CORRUPT')
    return new StartupError(`The database at ${nameOf(address)} is damaged: ${message}.`);
  return new StartupError(`The database at ${nameOf(address)} could not be ${step}: ${message || code}.`);
}

/** Connects, and says what to put right if that fails. A SQLite file is made if `create` allows. */
export async function openDatabase(address: DatabaseAddress, { create = false } = {}): Promise<Database> {
  const name = nameOf(address);
  let database: Database | undefined;
  try {
    if (address.engine === 'sqlite' && !existsSync(address.file)) {
      if (!create) throw new StartupError(`There is no database at ${name}.`);
      createPrivately(address.file);
    }
    if (address.engine === 'sqlite' && statSync(address.file).isDirectory())
      throw new StartupError(`${name} is a folder. Name the database file in it.`);
    database = await connect(address);
    await versionOf(database.db, database.engine);
    return database;
  } catch (error) {
    await database?.close();
    throw databaseFault(address, 'opened', error);
  }
}

export async function withDatabase<T>(
  address: DatabaseAddress,
  options: { create?: boolean },
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(address, options);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
