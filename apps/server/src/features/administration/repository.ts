import { foldForSearch } from '@facility/domain/search';
import type { ReportKind } from '@facility/domain/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { contains } from '../../database/expressions';
import type { Row } from '../../database/tables';
import { facilityIsPublic } from '../../records/facilities/publicRepository';
import type { FacilityFilter, SubjectView } from './schemas';

interface Part {
  skip: number;
  take: number;
}

export type OwnedFacility = Row<'facilities'> & Pick<Row<'users'>, 'phone' | 'email'> & { ownerName: string };

/** Newest first. A facility that closed while it waited no longer asks for a decision. */
export const listFacilitiesToJudge = (
  db: Db,
  { approval, search }: Pick<FacilityFilter, 'approval' | 'search'>,
  { skip, take }: Part,
): Promise<OwnedFacility[]> =>
  db
    .selectFrom('facilities')
    .innerJoin('users', 'users.id', 'facilities.ownerId')
    .selectAll('facilities')
    .select(['users.name as ownerName', 'users.phone', 'users.email'])
    .where((eb) => eb.and(approval ? { approval } : {}))
    .$if(approval === 'waiting', (query) => query.where('closedAt', 'is', null))
    .where(contains('facilities.searchName', foldForSearch(search ?? '')))
    .orderBy('facilities.id', 'desc')
    .limit(take)
    .offset(skip)
    .execute();

/** Oldest first, and only about what the public can still see. */
export const listReports = (db: Db, { skip, take }: Part): Promise<(Row<'reports'> & SubjectView)[]> =>
  db
    .selectFrom('reports')
    .innerJoin('facilities', 'facilities.id', 'reports.facilityId')
    .leftJoin('reviews', 'reviews.id', 'reports.subjectId')
    .leftJoin('photos', 'photos.id', 'reports.subjectId')
    .selectAll('reports')
    .select(['facilities.name as facilityName', 'reviews.stars', 'reviews.body as text'])
    .where(facilityIsPublic)
    .where((eb) => eb('reports.kind', '<>', 'photo').or('photos.id', 'is not', null))
    .orderBy('reports.id')
    .limit(take)
    .offset(skip)
    .execute();

/** The reviews and photos that are hidden, the latest first. */
export async function listHidden(db: Db, { skip, take }: Part): Promise<SubjectView[]> {
  const hidden = (table: 'reviews' | 'photos', kind: ReportKind) => sql`
    select ${sql.lit(kind)} as kind, hidden.id as "subjectId", "facilityId", name as "facilityName", "hiddenAt",
      ${table === 'reviews' ? sql`stars, body as "text"` : sql`null, null`}
    from ${sql.table(table)} hidden join facilities on facilities.id = "facilityId" where "hiddenAt" is not null`;
  const { rows } = await sql<SubjectView>`
    ${hidden('reviews', 'review')} union all ${hidden('photos', 'photo')}
    order by "hiddenAt" desc, "subjectId" limit ${take} offset ${skip}`.execute(db);
  return rows;
}
