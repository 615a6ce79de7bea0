import { sql } from 'kysely';
import type { Database, Db } from './database';
import { FEW_PAGES } from './logFolder';

const RETRY_MS = 1000;
const WATCH_MS = 100;
/** Fewer are copied sooner than a thread starts. */
const LEFT_TO_EMPTYING = 500;
/** Long work stops for the folding when the log is this far ahead. */
const MANY_PAGES = 2000;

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
  const { db, log } = database;
  if (!log) return;
  const mustRetry = await log
    .fold(LEFT_TO_EMPTYING)
    .then(() => log.betweenFolds(() => db.connection().execute(tryToEmpty)))
    .then(
      (emptied) => !emptied,
      () => false,
    );
  if (mustRetry) setTimeout(() => void emptyLog(database), RETRY_MS).unref();
}

/** Long work calls this between batches, so that it cannot write faster than the log is folded. */
export const foldLog = async ({ log }: Database): Promise<void> => log?.fold(MANY_PAGES);

/** Keeps the log short until the function that it returns is called. */
export function watchLog({ log }: Database): () => void {
  const timer = setInterval(() => void log?.fold(FEW_PAGES).catch(() => {}), WATCH_MS).unref();
  return () => clearInterval(timer);
}
