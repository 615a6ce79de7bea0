// Finding a session's bookings costs more than reading them, so all its tallies come from one look, as one text.
import type { Instant } from '@facility/domain/calendar';
import type { Tally, VisitStatus } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

/** A part of the tallies beyond the head count, and where a rule will read it. */
export interface Detail {
  part: 'value' | 'memberIds';
  instructorIds: readonly string[];
  statuses: readonly VisitStatus[];
}

/** The three head counts are the digits of one sum in this base, which is above any session's capacity. */
const BASE = 2 ** 16;
const COUNTS = sql`coalesce(sum(case status
  when 'attended' then 1 when 'noShow' then ${sql.lit(BASE)} when 'reserved' then ${sql.lit(BASE ** 2)} end), 0)`;

const AGGREGATES = {
  // A range, because for `=` SQLite goes to the table, at twice the cost of the index that holds the value.
  value: sql`sum((
    select "visitValue" from memberships where id between bookings."membershipId" and bookings."membershipId"))`,
  memberIds: sql`string_agg("memberId", ',')`,
};

/** The counts, then a field for each status of each detail. Those not `wanted` are left empty. */
function tallyText(details: readonly Detail[], wanted: readonly Detail[]): RawBuilder<string> {
  const fields = details.flatMap((detail) =>
    detail.statuses.map((status) =>
      wanted.includes(detail)
        ? sql`coalesce(cast(${AGGREGATES[detail.part]} filter (where status = ${sql.lit(status)}) as text), '')`
        : sql`''`,
    ),
  );
  return sql`(select concat_ws(';', ${sql.join([COUNTS, ...fields])}) from bookings where "sessionId" = sessions.id)`;
}

/** An expression on `sessions`. Details are read only for their instructors' sessions that have begun. */
export function selectTallies(details: readonly Detail[], now: Instant): RawBuilder<string> {
  const choose = ([next, ...rest]: readonly Detail[], wanted: Detail[]): RawBuilder<string> =>
    next
      ? sql`case when "startsAt" < ${now} and "instructorId" in (${sql.join(next.instructorIds)})
          then ${choose(rest, [...wanted, next])} else ${choose(rest, wanted)} end`
      : tallyText(wanted.length > 0 ? details : [], wanted);
  return choose(details, []);
}

const NOBODY: readonly string[] = [];
const tallyOf = (digits: number): Tally => ({ count: digits & (BASE - 1), value: 0, memberIds: NOBODY });

export function readTallies(text: string, details: readonly Detail[]): Record<VisitStatus, Tally> {
  const fields = text.split(';');
  const counts = Number(fields[0]);
  const tallies = {
    attended: tallyOf(counts),
    noShow: tallyOf(counts / BASE),
    reserved: tallyOf(counts / BASE / BASE),
  };
  let position = 1;
  for (const { part, statuses } of details) {
    for (const status of statuses) {
      const field = fields[position++];
      if (!field) continue;
      if (part === 'value') tallies[status].value = Number(field);
      else tallies[status].memberIds = field.split(',');
    }
  }
  return tallies;
}
