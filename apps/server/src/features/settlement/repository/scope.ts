import { DAY, daysFrom, firstDayOf, lastDayOf } from '@facility/domain/calendar';
import type { Day, Instant, Month, Span } from '@facility/domain/calendar';
import { instantOf, spanOfMonth } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { LRUCache } from 'lru-cache';
import type { Facility } from '../../../records/facilities/facility';

/** See `keptRows.ts`. */
export type KeptRows = LRUCache<string, { version: string; items: readonly unknown[] }>;

/** A facility's month, for every instructor or for some. */
export interface Scope extends Span {
  facilityId: string;
  timeZone: string;
  month: Month;
  instructorIds?: readonly string[];
  keptRows?: KeptRows;
}

export const scopeOf = (facility: Facility, month: Month, instructorIds?: readonly string[]): Scope => ({
  ...spanOfMonth(month, facility.timeZone),
  facilityId: facility.id,
  timeZone: facility.timeZone,
  month,
  instructorIds,
});

/** The rows of `table` that belong to the scope's facility and whose `column` falls in its month. */
export const datedIn = (scope: Scope, table: string, column: string): RawBuilder<SqlBool> => {
  const at = sql.ref(`${table}.${column}`);
  return sql`${sql.ref(`${table}.facilityId`)} = ${scope.facilityId}
    and ${at} >= ${scope.startsAt} and ${at} < ${scope.endsAt}`;
};

export function namesInstructor({ instructorIds }: Scope, table: string): RawBuilder<SqlBool> {
  if (!instructorIds) return sql`1 = 1`;
  if (instructorIds.length === 0) return sql`1 = 0`;
  return sql`${sql.ref(`${table}.instructorId`)} in (${sql.join(instructorIds)})`;
}

/** Written as literals, which is how SQLite knows that a partial index applies. */
export const isPaid = (table: string, type: 'purchase' | 'refund'): RawBuilder<SqlBool> =>
  sql`${sql.ref(`${table}.type`)} = ${sql.lit(type)} and ${sql.ref(`${table}.status`)} = 'paid'`;

/** `dayAt` for instants within the month, quick enough to ask of every session and payment. */
export function dayFinder({ month, timeZone, startsAt }: Scope): (instant: Instant) => Day {
  const days = daysFrom(firstDayOf(month), lastDayOf(month));
  const starts = days.map((day) => instantOf(day, '00:00', timeZone));
  return (instant) => {
    // Daylight saving puts the estimate at most a day out.
    let index = Math.floor((instant - startsAt) / DAY) + 1;
    while (index > 0 && instant < (starts[index] ?? Infinity)) index -= 1;
    return days[index] ?? firstDayOf(month);
  };
}
