import type { Tx } from '../database';

export type Engine = 'sqlite' | 'postgres';

/** One statement that both databases accept, or each one's own, as triggers need. */
export type Statement = string | Record<Engine, string[]>;

/** A function converts rows where SQL will not do. It adds none to an empty database, since a copy fills that. */
export type Step = Statement | ((tx: Tx) => Promise<void>);

// "C" makes PostgreSQL order text by its bytes, as SQLite does.
const inPostgresTypes = (statement: string): string =>
  statement.replace(/\btext\b/g, 'text collate "C"').replace(/\bblob\b/g, 'bytea');

export function sqlFor(engine: Engine, statement: Statement): string[] {
  if (typeof statement !== 'string') return statement[engine];
  return [engine === 'postgres' ? inPostgresTypes(statement) : statement];
}
