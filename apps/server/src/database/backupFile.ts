// What makes a SQLite database a backup. SQLite keeps no checksums, and reads most damage as data.
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { StartupError } from '../startupError';
import { engineOf } from './database';
import type { Database, Db, Tx } from './database';

/** The header holds `user_version`, where the checksum is kept. */
const HEADER_BYTES = 100;

async function checksumOf(file: string): Promise<number> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, { start: HEADER_BYTES }), hash);
  return hash.digest().readInt32BE();
}

export async function sealBackup({ db }: Database, file: string): Promise<void> {
  // Out of WAL mode it is one file, which opens on read-only storage too.
  await sql`pragma journal_mode = delete`.execute(db);
  await sql`pragma user_version = ${sql.lit(await checksumOf(file))}`.execute(db);
}

const sealOf = async (db: Db): Promise<number | undefined> =>
  (await sql<{ user_version: number }>`pragma user_version`.execute(db)).rows[0]?.user_version;

/** Makes a backup an ordinary database. False if it was one already. */
export async function unsealBackup(tx: Tx): Promise<boolean> {
  if (engineOf(tx) !== 'sqlite' || (await sealOf(tx)) === 0) return false;
  await sql`pragma user_version = 0`.execute(tx);
  return true;
}

export async function assertWholeBackup({ db }: Database, file: string): Promise<void> {
  if ((await sealOf(db)) === (await checksumOf(file))) return;
  throw new StartupError(`Nothing was restored: ${file} is damaged, or was not made by \`backup\`.`);
}
