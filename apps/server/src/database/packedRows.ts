import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { engineOf } from './database';
import type { Db } from './database';
import { toRows } from './rows';

export interface PackedRows<Row> {
  /** An expression for all the rows of `query`, in no set order, as one text. */
  pack(db: Db, query: RawBuilder<unknown>): RawBuilder<string>;
  unpack(text: string): Row[];
}

/** Several lists can then come from one query, and each be compared with an earlier reading. */
export function packedRows<Row>(columns: readonly (keyof Row & string)[]): PackedRows<Row> {
  const list = columns.map((column) => `"${column}"`).join();
  const onSqlite = sql.raw(`json_group_array(json_array(${list}))`);
  const onPostgres = sql.raw(`coalesce(json_agg(json_build_array(${list})), '[]')::text`);
  return {
    pack: (db, query) =>
      sql`(select ${engineOf(db) === 'sqlite' ? onSqlite : onPostgres} from (${query}) as packed)`,
    unpack: (text) => toRows<Row>(columns, JSON.parse(text) as unknown[][]),
  };
}
