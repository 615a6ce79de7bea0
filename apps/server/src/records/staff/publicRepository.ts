import { sql } from 'kysely';
import type { SqlBool } from 'kysely';

/** Whether the public may see the row of `instructors`: not after its account's deletion, until someone joins as it. */
export const INSTRUCTOR_IS_PUBLIC = sql<SqlBool>`(
  instructors."accountDeletedAt" is null or instructors."userId" is not null)`;
