import type { Span } from '@facility/domain/calendar';
import { foldForSearch } from '@facility/domain/search';
import type { Sport } from '@facility/domain/vocabulary';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import { contains } from '../../database/expressions';
import type { Row } from '../../database/tables';
import { onPublicSale, SALE_COLUMNS } from '../../records/catalog/onSale';
import { listPassTypeRows } from '../../records/catalog/repository';
import { facilityIsPublic, isNotHidden } from '../../records/facilities/publicRepository';
import { INSTRUCTOR_IS_PUBLIC } from '../../records/staff/publicRepository';

export interface Filter {
  sport?: Sport;
  area?: string;
  search?: string;
  facilityId?: string;
  instructorId?: string;
  /** The sort name and id of the last row of the page before. */
  after?: [string, string];
  limit?: number;
}

export interface Stars {
  reviewCount: number;
  starTotal: number | null;
}

type Place = Pick<Row<'facilities'>, 'areaText' | 'lat' | 'lng'> & Stars & { sortName: string };

export type FacilityRow = Place &
  Pick<Row<'facilities'>, 'id' | 'name' | 'sports' | 'currency'> & {
    coverPhotoId: string | null;
  };

export type InstructorRow = Place &
  Pick<Row<'instructors'>, 'id' | 'name' | 'sports' | 'facilityId' | 'bio' | 'availability' | 'lastDay'> & {
    facilityName: string;
    timeZone: string;
  };

/** Every word must be found, in any order: "seoul mapo gu" finds "Mapo-gu, Seoul". */
function wordsOf(typed: string): string[] {
  const folded = foldForSearch(typed);
  return (folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [folded]).filter(Boolean);
}

/** So that "joes" and "hanriver" find "Joe’s Han River Gym". */
const JOINED_NAME = [' ', '-', "'", '’'].reduce(
  (name, mark) => sql<string>`replace(${name}, ${sql.lit(mark)}, '')`,
  sql<string>`facilities."searchName"`,
);

const inArea = (word: string): RawBuilder<SqlBool> => contains('facilities.searchArea', word);

const inAreaOrName = (word: string): RawBuilder<SqlBool> =>
  sql`(${inArea(word)} or ${contains(JOINED_NAME, word)})`;

function conditions(
  table: 'facilities' | 'instructors',
  sortName: RawBuilder<string>,
  { sport, area = '', search = '', facilityId, instructorId, after }: Filter,
): RawBuilder<SqlBool> {
  const id = sql.ref(`${table}.id`);
  const all = [
    facilityIsPublic,
    sql`facilities."closedAt" is null`,
    ...wordsOf(area).map(inArea),
    ...wordsOf(search).map(inAreaOrName),
    sport && contains(`${table}.sports`, `"${sport}"`),
    facilityId && sql`facilities.id = ${facilityId}`,
    instructorId && sql`${id} = ${instructorId}`,
    after && sql`(${sortName}, ${id}) > (${after[0]}, ${after[1]})`,
  ];
  return sql`${sql.join(all.filter(Boolean), sql` and `)}`;
}

const starsOf = (table: 'facilities' | 'instructors') => {
  const reviews = sql`reviews where ${isNotHidden('reviews')} and ${sql.ref(table === 'facilities' ? 'reviews.facilityId' : 'reviews.instructorId')} = ${sql.ref(`${table}.id`)}`;
  return [
    sql<number>`(select count(*) from ${reviews})`.as('reviewCount'),
    sql<number | null>`(select sum(stars) from ${reviews})`.as('starTotal'),
  ] as const;
};

export function listFacilities(db: Db, filter: Filter): Promise<FacilityRow[]> {
  const sortName = sql<string>`facilities."searchName"`;
  return db
    .selectFrom('facilities')
    .select(['id', 'name', 'sports', 'areaText', 'lat', 'lng', 'currency', sortName.as('sortName')])
    .select(starsOf('facilities'))
    .select(({ selectFrom }) => [
      selectFrom('photos')
        .select(({ fn }) => fn.min('photos.id').as('id'))
        .whereRef('facilityId', '=', 'facilities.id')
        .where(isNotHidden('photos'))
        .as('coverPhotoId'),
    ])
    .where(conditions('facilities', sortName, filter))
    .orderBy(sortName)
    .orderBy('id')
    .limit(filter.limit ?? 1)
    .execute();
}

/** Those who have left included, since a last day is judged in each facility's own zone. */
export function listInstructors(db: Db, filter: Filter): Promise<InstructorRow[]> {
  const sortName = sql<string>`lower(instructors.name)`;
  const query = db
    .selectFrom('instructors')
    .innerJoin('facilities', 'facilities.id', 'instructors.facilityId')
    .select(['instructors.id', 'instructors.name', 'instructors.sports', 'bio', 'availability', 'lastDay'])
    .select(['facilityId', 'facilities.name as facilityName', 'areaText', 'lat', 'lng', 'timeZone'])
    .select([sortName.as('sortName'), ...starsOf('instructors')])
    .where(INSTRUCTOR_IS_PUBLIC)
    .where(conditions('instructors', sortName, filter))
    .orderBy(sortName)
    .orderBy('instructors.id');
  return (filter.limit ? query.limit(filter.limit) : query).execute();
}

/** Whether an instructor who is not listed once was: they have left, or their facility has closed. */
export const findFormerInstructor = (
  db: Db,
  instructorId: string,
): Promise<Pick<Row<'facilities'>, 'closedAt'> | undefined> =>
  db
    .selectFrom('instructors')
    .innerJoin('facilities', 'facilities.id', 'instructors.facilityId')
    .select('facilities.closedAt')
    .where('instructors.id', '=', instructorId)
    .where(INSTRUCTOR_IS_PUBLIC)
    .executeTakeFirst();

export interface Offering {
  classTypes: Row<'classTypes'>[];
  passTypes: Row<'passTypes'>[];
}

export async function readOffering(db: Db, facilityId: string): Promise<Offering> {
  const classTypes = await db
    .selectFrom('classTypes')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
  return { classTypes, passTypes: onPublicSale(await listPassTypeRows(db, facilityId), classTypes) };
}

/** The "Ticket from" price of each of these facilities that has one. */
export async function readTicketPrices(db: Db, facilityIds: string[]): Promise<Map<string, number>> {
  const prices = new Map<string, number>();
  if (facilityIds.length === 0) return prices;
  const tickets = await db
    .selectFrom('passTypes')
    .select(['facilityId', ...SALE_COLUMNS])
    .where('facilityId', 'in', facilityIds)
    .where('kind', '=', 'oneTime')
    .execute();
  const classTypes = await db
    .selectFrom('classTypes')
    .select(['id', 'facilityId', 'archivedAt'])
    .where('facilityId', 'in', facilityIds)
    .execute();
  for (const id of facilityIds) {
    const isHere = ({ facilityId }: { facilityId: string }): boolean => facilityId === id;
    const [first] = onPublicSale(tickets.filter(isHere), classTypes.filter(isHere));
    if (first) prices.set(id, first.price);
  }
  return prices;
}

type GroupClass = Row<'sessions'> & Pick<Row<'classTypes'>, 'colour'> & { className: string };

export const listGroupClasses = (db: Db, instructorId: string, span: Span): Promise<GroupClass[]> =>
  db
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .selectAll('sessions')
    .select(['classTypes.name as className', 'colour'])
    .where('instructorId', '=', instructorId)
    .where('startsAt', '>=', span.startsAt)
    .where('startsAt', '<', span.endsAt)
    .where('cancelledAt', 'is', null)
    .where('kind', '=', 'group')
    .orderBy('startsAt')
    .execute();
