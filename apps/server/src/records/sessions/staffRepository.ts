// Conditions on `sessions`. Use them beside the facility and a range of time.
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { contains } from '../../database/expressions';

/** Saying that it is not null lets the database use the small index of assisted sessions. */
export const isAssistedBy = (instructorId: string): RawBuilder<SqlBool> =>
  sql`(sessions."assistantIds" is not null and ${contains('sessions.assistantIds', JSON.stringify(instructorId))})`;

/** As its instructor or as an assistant. */
export const isTaughtBy = (instructorId: string): RawBuilder<SqlBool> =>
  sql`(sessions."instructorId" = ${instructorId} or ${isAssistedBy(instructorId)})`;
