import { DAY } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from './database';

export { MARKED_TABLES } from './migrations/0002/changeMarks';

/**
 * If two readings are equal, nobody wrote between them to a row of `MARKED_TABLES` that is the facility's and is
 * dated before `end`. Triggers leave the marks, so this holds for any code and any process.
 */
export async function changeMarksBefore(db: Db, facilityId: string, end: Instant): Promise<string> {
  const { rows } = await sql<{ marks: string | null }>`
    select string_agg(cast(mark as text), ',' order by day, mark) as marks from "changeMarks"
    where "facilityId" = ${facilityId} and day <= ${Math.floor((end - 1) / DAY)}`.execute(db);
  return rows[0]?.marks ?? '';
}
