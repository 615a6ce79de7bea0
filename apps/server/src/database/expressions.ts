import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';

/** Whether a column holds `needle` as plain text. Fold both first: the databases differ on letter case. */
export function contains(column: string | RawBuilder<string>, needle: string): RawBuilder<SqlBool> {
  const escaped = needle.replace(/[\\%_]/g, '\\$&');
  // With this clause PostgreSQL rewrites the pattern for every row.
  const clause = escaped === needle ? sql`` : sql`escape '\\'`;
  return sql`${typeof column === 'string' ? sql.ref(column) : column} like ${`%${escaped}%`} ${clause}`;
}

/** Splits rows or ids so that one statement stays under both databases' limit on parameters. */
export function inBatches<T>(items: readonly T[], size = 500): T[][] {
  const batches: T[][] = [];
  for (let start = 0; start < items.length; start += size) batches.push(items.slice(start, start + size));
  return batches;
}

/**
 * An update must set something, and setting the id to itself is no way round that: SQLite then reads every table
 * that points to the row.
 */
export const isEmpty = (changes: object): boolean =>
  Object.values(changes).every((value) => value === undefined);
