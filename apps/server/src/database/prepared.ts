import { sql } from 'kysely';
import type { CompiledQuery, Compilable, QueryResult, RawBuilder } from 'kysely';
import { engineOf } from './database';
import type { Db } from './database';
import { runCompiled } from './heldConnection';
import type { Engine } from './migrations/statement';
import type { Row as TableRow, Tables } from './tables';

/** Only PostgreSQL takes a list. */
type Argument = string | number | null | string[] | boolean[];

class Place {
  constructor(readonly index: number) {}
}

/**
 * A query that is built once, for paths where building it would cost more than running it. `build` is handed a
 * `Place` for each argument, so it may only pass them on as values: it cannot compute with them or branch on them.
 */
export function prepared<Args extends Argument[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row> | RawBuilder<Row>,
  argumentCount = build.length - 1,
): (db: Db, ...args: Args) => Promise<QueryResult<Row>> {
  const places = Array.from({ length: argumentCount }, (_, index) => new Place(index));
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  return (db, ...args) => {
    const query = (compiled[engineOf(db)] ??= build(db, ...(places as unknown as Args)).compile(db));
    const parameters = query.parameters.map((value) => (value instanceof Place ? args[value.index] : value));
    return runCompiled(db, { sql: query.sql, query: query.query, queryId: query.queryId, parameters });
  };
}

const firstRow = <Row>({ rows }: QueryResult<Row>): Row | undefined => rows[0];

/** The same, for a query that finds one row or none. */
export function preparedRow<Args extends Argument[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row> | RawBuilder<Row>,
): (db: Db, ...args: Args) => Promise<Row | undefined> {
  const run = prepared(build);
  return (db, ...args) => run(db, ...args).then(firstRow);
}

/** The same, for inserting these columns of one row. */
export function preparedInsert<Table extends keyof Tables, Column extends keyof TableRow<Table> & string>(
  table: Table,
  columns: readonly Column[],
): (db: Db, row: Pick<TableRow<Table>, Column>) => Promise<unknown> {
  const names = sql.join(columns.map((column) => sql.ref(column)));
  const insert = prepared(
    (_db, ...values: Argument[]) =>
      sql`insert into ${sql.table(table)} (${names}) values (${sql.join(values)})`,
    columns.length,
  );
  return (db, row) => insert(db, ...columns.map((column) => row[column] as Argument));
}
