import { sql } from 'kysely';
import { StartupError } from '../startupError';
import type { Database, Db } from './database';

/** On SQLite this also keeps others out until the connection closes. */
async function isAloneOnSqlite(db: Db): Promise<boolean> {
  try {
    for (const statement of [
      'pragma busy_timeout = 0',
      'pragma locking_mode = exclusive',
      'begin exclusive',
      'commit',
    ]) {
      await sql.raw(statement).execute(db);
    }
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

async function isAloneOnPostgres(db: Db): Promise<boolean> {
  const { rows } = await sql`select 1 from pg_stat_activity where pid <> pg_backend_pid()
    and datname = current_database() and application_name = current_setting('application_name')`.execute(db);
  return rows.length === 0;
}

/** For work that a running server would undo or outrun. */
export async function assertNoServerRunning({ db, engine }: Database): Promise<void> {
  if (await (engine === 'sqlite' ? isAloneOnSqlite(db) : isAloneOnPostgres(db))) return;
  throw new StartupError('A server is still using this database. Stop it, then run this again.');
}
