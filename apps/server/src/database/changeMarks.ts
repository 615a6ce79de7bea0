import { DAY } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from './database';
import { prepared } from './prepared';

export { MARKED_FOR_SLOTS, MARKED_TABLES } from './migrations/0002/changeMarks';

/**
 * If two readings are equal, nobody wrote between them to a row of `MARKED_TABLES` that is the facility's and is
 * dated before `end`. Triggers leave the marks, so this holds for any code and any process.
 */
export async function changeMarksBefore(db: Db, facilityId: string, end: Instant): Promise<string> {
  // In the index's order, which needs no sorting. Another order would only pass for a change.
  const { rows } = await sql<{ marks: string | null }>`
    select string_agg(cast(mark as text), ',') as marks from (
      select mark from "changeMarks" where "facilityId" = ${facilityId} and day between 0 and ${Math.floor((end - 1) / DAY)}
      order by day, mark) as ordered`.execute(db);
  return rows[0]?.marks ?? '';
}

const selectMarks = prepared((_db, facilityId: string, firstDay: number, lastDay: number) => {
  const marks = sql`select cast(mark as text) as mark from "changeMarks" where "facilityId" = ${facilityId}`;
  return sql<{
    mark: string;
  }>`${marks} and day <= 0 union all ${marks} and day between ${firstDay} and ${lastDay}`;
});

/** The same for the rows of `MARKED_FOR_SLOTS` that are dated within `span`, or have no date. */
export async function changeMarksDuring(db: Db, facilityId: string, span: Span): Promise<string> {
  const { rows } = await selectMarks(
    db,
    facilityId,
    Math.floor(span.startsAt / DAY),
    Math.floor((span.endsAt - 1) / DAY),
  );
  return rows
    .map(({ mark }) => mark)
    .sort()
    .join();
}
