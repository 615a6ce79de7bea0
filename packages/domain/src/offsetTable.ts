import type { Instant } from './calendar';

/** A zone's rules in a form that can be stored: each offset, and the instant at which it ends, if it does. */
export type OffsetTable = [until: Instant | null, offset: number][];

export const offsetIn = (table: OffsetTable, instant: Instant): number =>
  table.find(([until]) => until === null || instant < until)?.[1] ?? 0;
