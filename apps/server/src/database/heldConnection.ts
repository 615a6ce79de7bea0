import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { Db, Tx } from './database';

const held = new WeakMap<Db, DatabaseConnection>();

/** A handle on `tx` for one write, which has SQLite's connection to itself. Locks are tracked by handle too. */
export function handleForWrite(tx: Tx, connection: DatabaseConnection): Tx {
  const handle = tx.withoutPlugins();
  held.set(handle, connection);
  return handle;
}

/** Runs a compiled query. A write that holds the connection need not queue for it. */
export const runCompiled = <Row>(db: Db, query: CompiledQuery<Row>): Promise<QueryResult<Row>> =>
  held.get(db)?.executeQuery<Row>(query) ?? db.executeQuery(query);
