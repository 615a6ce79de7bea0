// What the public may see, written once for every query.
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import { preparedRow } from '../../database/prepared';

/** For a query that reads `facilities`. */
export const facilityIsPublic = sql<SqlBool>`facilities.approval = 'approved'`;

export const isNotHidden = (table: 'photos' | 'reviews'): RawBuilder<SqlBool> =>
  sql`${sql.ref(`${table}.hiddenAt`)} is null`;

type FindFacility = (db: Db, id: string) => Promise<{ facilityId: string } | undefined>;

const finderOf = (table: 'instructors' | 'photos' | 'reviews'): FindFacility =>
  preparedRow(
    (_db, id: string) => sql<{ facilityId: string }>`
      select "facilityId" from ${sql.table(table)} join facilities on facilities.id = "facilityId"
      where ${sql.ref(`${table}.id`)} = ${id} and ${facilityIsPublic}
        ${table === 'instructors' ? sql`` : sql`and ${isNotHidden(table)}`}`,
  );

/** Each finds the facility behind a thing, but only if the public may see that thing. */
export const FIND_PUBLIC = {
  facility: preparedRow((db, id: string) =>
    db.selectFrom('facilities').select('id as facilityId').where('id', '=', id).where(facilityIsPublic),
  ),
  instructor: finderOf('instructors'),
  photo: finderOf('photos'),
  review: finderOf('reviews'),
} satisfies Record<string, FindFacility>;
