import { sql } from 'kysely';
import type { Database } from './database';

/** Out of WAL mode a SQLite database is one file, which opens on read-only storage too. */
export async function makeSingleFile({ db }: Database): Promise<void> {
  await sql`pragma journal_mode = delete`.execute(db);
}
