import { sql, SqliteAdapter } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from './database';

export interface PackedRows<Row> {
  /** An expression for all the rows of `query`, in no set order, as one text. */
  pack(db: Db, query: RawBuilder<unknown>): RawBuilder<string>;
  unpack(text: string): Row[];
}

/** One text costs a quarter of what the driver takes to hand over its rows, and can be compared with another. */
export function packedRows<Row>(columns: readonly (keyof Row & string)[]): PackedRows<Row> {
  const list = columns.map((column) => `"${column}"`).join();
  const onSqlite = sql.raw(`json_group_array(json_array(${list}))`);
  const onPostgres = sql.raw(`coalesce(json_agg(json_build_array(${list})), '[]')::text`);
  return {
    pack: (db, query) =>
      sql`(select ${db.getExecutor().adapter instanceof SqliteAdapter ? onSqlite : onPostgres} from (${query}) as packed)`,
    unpack: (text) =>
      (JSON.parse(text) as unknown[][]).map((values) => {
        const row: Record<string, unknown> = {};
        columns.forEach((column, index) => (row[column] = values[index]));
        return row as Row;
      }),
  };
}
