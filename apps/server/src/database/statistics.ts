import { sql } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

/**
 * PostgreSQL plans by what its tables held when it last looked, which it does once a minute at most. After thousands of
 * new rows it would go on reading them whole. SQLite plans by its indexes alone.
 */
export async function noteGrowth({ db, engine }: Database, tables: readonly (keyof Tables)[]): Promise<void> {
  if (engine === 'sqlite') return;
  await sql`analyze (skip_locked) ${sql.join(tables.map((table) => sql.table(table)))}`.execute(db);
}
