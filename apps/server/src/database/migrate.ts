import { sql } from 'kysely';
import { StartupError } from '../startupError';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import { sqlFor } from './migrations/statement';

/** One transaction, so an upgrade happens whole or not at all, and a newer database is left untouched. */
export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  await database.write(async (tx) => {
    if (database.engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(hashtextextended('migrate ' || current_schema(), 0))`.execute(
        tx,
      );
    }
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const applied = (await sql`select version from migrations`.execute(tx)).rows.length;
    if (applied > migrations.length) {
      throw new StartupError(
        `The database is from a newer version (format ${applied}; this one reads up to ${migrations.length}). Upgrade the server.`,
      );
    }
    for (const [index, statements] of migrations.entries()) {
      if (index < applied) continue;
      for (const text of statements.flatMap((statement) => sqlFor(database.engine, statement))) {
        await sql.raw(text).execute(tx);
      }
      await sql`insert into migrations (version) values (${index + 1})`.execute(tx);
    }
  });
}
