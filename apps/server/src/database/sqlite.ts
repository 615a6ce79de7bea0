import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import type {
  DatabaseConnection,
  Dialect,
  Driver,
  SqliteDialectConfig,
  SqliteStatement,
  TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { timedOut, within } from '../within';
import { toRows } from './rows';
import { CONNECTION_WAIT_MS, LOCK_WAIT_MS } from './waits';

class ImmediateDriver extends SqliteDriver {
  /** Whoever has the connection, and those who wait for it. */
  private users = 0;

  /** There is one connection, and a transaction keeps it to its end. */
  override acquireConnection(): Promise<DatabaseConnection> {
    const turn = super.acquireConnection();
    if (this.users++ === 0) return turn;
    return within(CONNECTION_WAIT_MS, turn, () => {
      void turn.then(() => this.releaseConnection());
      return timedOut('SQLite’s connection was not free in time');
    });
  }

  override releaseConnection(): Promise<void> {
    this.users -= 1;
    return super.releaseConnection();
  }

  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class ImmediateDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): Driver {
    return new ImmediateDriver(this.config);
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

export function sqliteDialect(file: string, readonly = false): Dialect {
  const connection = new Sqlite(file, { readonly, timeout: LOCK_WAIT_MS });
  if (!readonly) connection.pragma('journal_mode = WAL');
  // 2 MB in place of 16. Any write empties a reader's cache, and the system keeps the file's pages anyway.
  if (readonly) connection.pragma('cache_size = -2000');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // A page that many commits touch is then copied out of the log once, and savepoints need no file.
  connection.pragma('wal_autocheckpoint = 8000');
  connection.pragma('temp_store = MEMORY');
  // Erased names must not linger in free pages.
  connection.pragma('secure_delete = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  return new ImmediateDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => connection.close(),
      // Tells Kysely that a disk error has already rolled back, so that it reports that error and not its own.
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
}
