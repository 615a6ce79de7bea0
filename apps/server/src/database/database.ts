import { Kysely, SqliteAdapter } from 'kysely';
import type { Transaction } from 'kysely';
import { groupCommit } from './groupCommit';
import type { Engine } from './migrations/statement';
import { pipelinedWrites } from './pipelinedWrites';
import type { Tables } from './tables';

/** What a repository function takes: the database itself, or a transaction. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export type DatabaseAddress =
  { engine: 'sqlite'; file: string; readOnly?: boolean } | { engine: 'postgres'; url: string };

export interface Database {
  engine: Engine;
  /** For use outside transactions only: inside one it waits for ever on SQLite. */
  db: Db;
  /** One transaction. A throw undoes all of it. */
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** Several reads that see one moment's data. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export const engineOf = (db: Db): Engine =>
  db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';

export async function connect(address: DatabaseAddress): Promise<Database> {
  const dialect =
    address.engine === 'sqlite'
      ? (await import('./sqlite')).sqliteDialect(address.file, address.readOnly)
      : (await import('./postgres')).postgresDialect(address.url);
  const db = new Kysely<Tables>({ dialect });
  return {
    engine: address.engine,
    db,
    write: address.engine === 'sqlite' ? groupCommit(db) : pipelinedWrites(db, dialect),
    snapshot: (work) =>
      db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work),
    close: () => db.destroy(),
  };
}
