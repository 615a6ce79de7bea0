import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import type { Dialect, Driver, SqliteDialectConfig, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { syncLogOf } from './logSync';
import type { LogSync } from './logSync';
import { toRows } from './rows';
import { ImmediateDriver } from './sqliteDriver';
import { LOCK_WAIT_MS } from './waits';

class ImmediateDialect extends SqliteDialect {
  constructor(
    private readonly config: SqliteDialectConfig,
    private readonly log?: LogSync,
  ) {
    super(config);
  }

  override createDriver(): Driver {
    return new ImmediateDriver(this.config, this.log);
  }
}

/** better-sqlite3 takes twice as long to make a row's object as it takes to hand over its values. */
function withQuickRows(statement: Sqlite.Statement<[readonly unknown[]], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  const columns = statement
    .raw()
    .columns()
    .map(({ name }) => name);

  return {
    reader: true,
    all: (parameters) => toRows(columns, statement.all(parameters)),
    // A backup streams whole tables through this.
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield* toRows(columns, [values]);
    },
    run: (parameters) => statement.run(parameters),
  };
}

const CHECKPOINT = /^pragma wal_checkpoint/;

export function sqliteDialect(file: string, readonly = false): Dialect {
  const connection = new Sqlite(file, { readonly, timeout: LOCK_WAIT_MS });
  if (!readonly) connection.pragma('journal_mode = WAL');
  // In kilobytes. The system keeps the file's pages anyway, and any write empties a reader's cache.
  connection.pragma(`cache_size = ${readonly ? -2000 : -8000}`);
  connection.pragma('foreign_keys = ON');
  // Only if `watchLog` has fallen far behind, or in a command that has none.
  connection.pragma('wal_autocheckpoint = 20000');
  // Savepoints then need no file.
  connection.pragma('temp_store = MEMORY');
  // Erased names must not linger in free pages.
  connection.pragma('secure_delete = ON');
  const log = readonly || connection.memory ? undefined : syncLogOf(connection);
  const statements = new LRUCache<string, { statement: SqliteStatement; writes: boolean }>({
    max: 500,
    memoMethod(text) {
      const statement = connection.prepare<[readonly unknown[]], unknown[]>(text);
      // A checkpoint counts as a write, but syncs for itself.
      return { statement: withQuickRows(statement), writes: !statement.readonly && !CHECKPOINT.test(text) };
    },
  });
  const database = {
    prepare(text: string) {
      const { statement, writes } = statements.memo(text);
      if (writes) log?.noteWrite();
      return statement;
    },
    close: () => connection.close(),
    // Tells Kysely that a disk error has already rolled back, so that it reports that error and not its own.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return new ImmediateDialect({ database }, log);
}
