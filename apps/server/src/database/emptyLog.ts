import { sql } from 'kysely';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Database, Db } from './database';

const RETRY_MS = 1000;

/** False while another process, such as a backup, still reads from it. Waiting for that would stall every request. */
async function tryToEmpty(db: Db): Promise<boolean> {
  const { rows: settings } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(db);
  await sql`pragma busy_timeout = 0`.execute(db);
  try {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    return rows[0]?.busy === 0;
  } finally {
    await sql`pragma busy_timeout = ${sql.lit(settings[0]?.timeout ?? 0)}`.execute(db);
  }
}

/**
 * SQLite's write-ahead file keeps earlier copies of a page, and its main file the page as it was. This leaves only
 * today's, now or as soon as it can. After a failure, the next start or erasure does it.
 */
export async function emptyLog(database: Database): Promise<void> {
  if (database.engine !== 'sqlite') return;
  const mustRetry = await database.db
    .connection()
    .execute(tryToEmpty)
    .then(
      (emptied) => !emptied,
      () => false,
    );
  if (mustRetry) setTimeout(() => void emptyLog(database), RETRY_MS).unref();
}

/**
 * For between the batches of long work. Left alone, SQLite copies its log into the file once that has 8,000 pages,
 * and with pages as scattered as a batch's, every request then waits a tenth of a second.
 */
export async function foldLog({ engine, db }: Database): Promise<void> {
  if (engine !== 'sqlite') return;
  await yieldToOthers();
  await sql`pragma wal_checkpoint(passive)`.execute(db);
}
