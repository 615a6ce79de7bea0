import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';

/** Whether a column holds `needle` as plain text. Fold both first: the databases differ on letter case. */
export function contains(column: string | RawBuilder<string>, needle: string): RawBuilder<SqlBool> {
  const escaped = needle.replace(/[\\%_]/g, '\\$&');
  // With this clause PostgreSQL rewrites the pattern for every row.
  const clause = escaped === needle ? sql`` : sql`escape '\\'`;
  return sql`${typeof column === 'string' ? sql.ref(column) : column} like ${`%${escaped}%`} ${clause}`;
}

/**
 * Whether stored JSON has `value`, an id or a contact, as one of its strings. SQLite tries a pattern wherever it finds its
 * first character, and quotes are everywhere. So the part from a rarer character on is looked for first.
 */
export function hasJsonString(column: string, value: string): RawBuilder<SqlBool> {
  const tail = value.slice(Math.max(0, value.search(/[-+@]/)));
  return sql`(${sql.ref(column)} like ${`%${tail}"%`} and ${sql.ref(column)} like ${`%"${value}"%`})`;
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
