// Who works on which session. The conditions are on `sessions`, for use beside the facility and a range of time.
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import { contains } from '../../database/expressions';

/** Saying that it is not null lets the database use the small index of assisted sessions. */
export const isAssistedBy = (instructorId: string): RawBuilder<SqlBool> =>
  sql`(sessions."assistantIds" is not null and ${contains('sessions.assistantIds', JSON.stringify(instructorId))})`;

/** As its instructor or as an assistant. */
export const isTaughtBy = (instructorId: string): RawBuilder<SqlBool> =>
  sql`(sessions."instructorId" = ${instructorId} or ${isAssistedBy(instructorId)})`;

/** Whether a session names them, or will once an edit has reached it. */
export async function isOnSchedule(db: Db, facilityId: string, instructorId: string): Promise<boolean> {
  for (const table of ['sessions', 'plannedSessions']) {
    // Asked apart, since each question has an index of its own.
    const named = sql`select 1 from ${sql.table(table)} as sessions where`;
    const { rows } = await sql`${named} "instructorId" = ${instructorId}
      union all ${named} "facilityId" = ${facilityId} and ${isAssistedBy(instructorId)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}
