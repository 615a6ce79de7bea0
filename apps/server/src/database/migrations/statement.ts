export type Engine = 'sqlite' | 'postgres';

/** One statement that both databases accept, or each one's own, as triggers need. */
export type Statement = string | Record<Engine, string[]>;

// "C" makes PostgreSQL order text by its bytes, as SQLite does.
const inPostgresTypes = (statement: string): string =>
  statement.replace(/\btext\b/g, 'text collate "C"').replace(/\bblob\b/g, 'bytea');

export function sqlFor(engine: Engine, statement: Statement): string[] {
  if (typeof statement !== 'string') return statement[engine];
  return [engine === 'postgres' ? inPostgresTypes(statement) : statement];
}
