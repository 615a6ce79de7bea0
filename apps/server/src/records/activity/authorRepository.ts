import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';

/**
 * Staff go by the name that the facility gave them, also before they have joined it, and the owner by their
 * account's. Null once the account is deleted.
 */
export function staffName(
  userId: Expression<unknown>,
  facilityId: Expression<unknown>,
): RawBuilder<string | null> {
  const givenIn = (table: 'managers' | 'instructors') => sql`(
    select min(record.name) from ${sql.table(table)} record where record."facilityId" = ${facilityId}
      and (record."userId" = author.id or (record."userId" is null and record.contact in (author.phone, author.email))))`;
  return sql`(select coalesce(${givenIn('managers')}, ${givenIn('instructors')}, author.name)
    from users author where author.id = ${userId} and author."deletedAt" is null)`;
}
