import { Kysely, SqliteAdapter } from 'kysely';
import type { Transaction } from 'kysely';
import { withAfterCommit } from './afterCommit';
import { groupCommit } from './groupCommit';
import { logFolder } from './logFolder';
import type { LogFolder } from './logFolder';
import type { Engine } from './migrations/statement';
import type { Tables } from './tables';

/** What a repository function takes: the database itself, or a transaction. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export type DatabaseAddress =
  { engine: 'sqlite'; file: string; readOnly?: boolean } | { engine: 'postgres'; url: string };

export interface Database {
  engine: Engine;
  /** For use outside transactions only: inside one it waits, in vain, for SQLite's one connection. */
  db: Db;
  /** One transaction. A throw undoes all of it. */
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** Several reads that see one moment's data. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** The same for reads that can take long, such as a draft. Other requests go on meanwhile. */
  longSnapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** On SQLite a read can see a write just before it is on the disk. This waits until all that was seen is there. */
  untilSynced(): Promise<void>;
  /** Only a SQLite file that is written to has one. */
  log?: LogFolder;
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
  const snapshots = db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read');
  const write: Database['write'] =
    address.engine === 'sqlite' ? groupCommit(db) : (work) => db.transaction().execute(work);
  const snapshot: Database['snapshot'] = (work) => snapshots.execute(work);
  const onDisk = address.engine === 'sqlite' && address.file !== ':memory:';
  const readers = onDisk ? (await import('./sqliteReaders')).sqliteReaders(address.file) : undefined;
  const log = onDisk && !address.readOnly ? logFolder(db, address.file) : undefined;
  async function closeConnections(): Promise<void> {
    // The last connection to close folds the log into the file, which a reader cannot.
    await readers?.close();
    await db.destroy();
  }
  return {
    engine: address.engine,
    db,
    write: withAfterCommit(write),
    snapshot,
    longSnapshot: readers?.longSnapshot ?? snapshot,
    // Syncs are made in order, so an empty write's comes after all others.
    untilSynced: async () => log && write(async () => {}),
    log,
    close: () => log?.close(closeConnections) ?? closeConnections(),
  };
}
