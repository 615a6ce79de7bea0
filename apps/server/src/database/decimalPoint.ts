import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

/** The amount with its decimal point `places` to the right, rounded half away from zero. */
export function shifted(column: string, places: number): RawBuilder<number> {
  const [amount, factor] = [sql.ref(column), sql.lit(10 ** Math.abs(places))];
  return places > 0
    ? sql`${amount} * ${factor}`
    : sql`(${amount} + (case when ${amount} < 0 then -1 else 1 end) * ${factor} / 2) / ${factor}`;
}
