import type { Instant, Month } from '@facility/domain/calendar';
import type { Activity } from '@facility/domain/words/activity';
import type { NameOf } from '@facility/domain/words/activityValues';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { staffName } from './authorRepository';

export interface Entry extends Omit<Row<'activity'>, 'kind' | 'details'> {
  what: Activity;
}

export const whatOf = ({ kind, details }: Pick<Row<'activity'>, 'kind' | 'details'>): Activity =>
  ({ ...fromJson(details), code: kind }) as Activity;

const toEntry = <More>(row: Row<'activity'> & More): Entry & More => ({ ...row, what: whatOf(row) });

/**
 * The indexes by subject and by member leave out `booking.made`, which has its booking's id. Written as a literal,
 * which is how SQLite knows that they apply.
 */
export const IS_INDEXED = sql<boolean>`activity.kind <> 'booking.made'`;

/** A member goes by their record's name. Null once it is erased. */
const AUTHOR_NAME = sql<string | null>`nullif(case when activity."byMember" = 1
  then (select name from members where id = activity."memberId" and "deletedAt" is null)
  else ${staffName(sql.ref('activity.userId'), sql.ref('activity.facilityId'))} end, '')`;

export type AuthoredEntry = Entry & { authorName: string | null };

/** The last entry of the page before. */
export type Position = [at: Instant, id: string];

export type EntrySelection =
  | { subjectId: string }
  /** Those of records that were merged into this one too. */
  | { memberId: string; membershipId?: string };

type Listed = { id: string; at: Instant };

async function entriesOfMember(
  db: Db,
  { memberId, membershipId }: { memberId: string; membershipId?: string },
): Promise<RawBuilder<Listed>> {
  const merged = await db.selectFrom('members').select('id').where('mergedInto', '=', memberId).execute();
  const records = sql.join([memberId, ...merged.map(({ id }) => id)]);
  const ofPass = membershipId ? sql`and activity."membershipId" = ${membershipId}` : sql``;
  return sql`
    select id, at from activity where "memberId" in (${records}) and ${IS_INDEXED} ${ofPass}
    union all
    select activity.id, at from bookings join activity on activity.id = bookings.id
    where bookings."memberId" in (${records}) and not ${IS_INDEXED} ${ofPass}`;
}

/** Latest first. */
export async function listActivity(
  db: Db,
  which: EntrySelection,
  { before, limit }: { before?: Position; limit?: number } = {},
): Promise<AuthoredEntry[]> {
  const entries =
    'subjectId' in which
      ? sql<Listed>`select id, at from activity where "subjectId" = ${which.subjectId} and ${IS_INDEXED}`
      : await entriesOfMember(db, which);
  const { rows } = await sql<Row<'activity'> & Pick<AuthoredEntry, 'authorName'>>`
    select activity.*, ${AUTHOR_NAME} as "authorName" from (
      select id from (${entries}) as listed ${before ? sql`where (at, id) < (${before[0]}, ${before[1]})` : sql``}
      order by at desc, id desc ${limit ? sql`limit ${limit}` : sql``}
    ) as page join activity on activity.id = page.id
    order by at desc, activity.id desc`.execute(db);
  return rows.map(toEntry);
}

/** Latest first, once for each statement that lists it. */
export async function listStatementActivity(
  db: Db,
  { facilityId, month, instructorId }: { facilityId: string; month: Month; instructorId?: string },
): Promise<(Entry & { instructorId: string })[]> {
  const rows = await db
    .selectFrom('statementActivity as link')
    .innerJoin('activity', 'activity.id', 'link.activityId')
    .selectAll('activity')
    .select('link.instructorId')
    .where('link.facilityId', '=', facilityId)
    .where('link.month', '=', month)
    .$if(instructorId !== undefined, (query) => query.where('link.instructorId', '=', instructorId ?? ''))
    .orderBy('link.activityId', 'desc')
    .execute();
  return rows.map(toEntry);
}

export async function instructorNamesAt(db: Db, facilityIds: readonly string[]): Promise<NameOf> {
  if (facilityIds.length === 0) return () => null;
  const rows = await db
    .selectFrom('instructors')
    .select(['id', 'name'])
    .where('facilityId', 'in', [...new Set(facilityIds)])
    .execute();
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? null;
}
