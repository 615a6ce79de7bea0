import { addDays } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { found, Refusal } from '@facility/domain/refusal';
import { hasLeft } from '@facility/domain/staff';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { id } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page } from '../../http/paging';
import { getFacility } from '../../records/facilities/facility';
import { listPhotoIds } from '../../records/facilities/photoRepository';
import { passTermsOf } from '../../records/passes/issuePass';
import { toLocalSpan } from '../../records/sessions/sessionView';
import {
  findFormerInstructor,
  listFacilities,
  listGroupClasses,
  listInstructors,
  readOffering,
  readTicketPrices,
} from './repository';
import type { FacilityRow, Filter, InstructorRow, Stars } from './repository';
import type { FacilityCard, FacilityPage, InstructorCard, InstructorPage, Search } from './schemas';

const ratingOf = ({ reviewCount: count, starTotal }: Stars): FacilityCard['rating'] =>
  starTotal === null ? null : { average: Math.round((starTotal * 10) / count) / 10, count };

const toCard = <Listed extends FacilityRow | InstructorRow>(row: Listed) => ({
  ...row,
  sports: fromJson(row.sports) as FacilityCard['sports'],
  rating: ratingOf(row),
});

async function toFacilityCards(db: Db, rows: FacilityRow[]): Promise<FacilityCard[]> {
  const prices = await readTicketPrices(
    db,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...toCard(row), lowestTicketPrice: prices.get(row.id) ?? null }));
}

const stillTeaches = ({ lastDay, timeZone }: InstructorRow, now: Instant): boolean =>
  !hasLeft(lastDay, dayAt(now, timeZone));

const cursorShape = z.tuple([z.string().refine((name) => !name.includes('\0')), id]);

async function pageByName<Listed extends FacilityRow | InstructorRow>(
  list: (filter: Filter) => Promise<Listed[]>,
  { cursor, limit, ...filter }: Search,
): Promise<Page<Listed>> {
  const rows = await list({ ...filter, after: readCursor(cursor, cursorShape), limit: limit + 1 });
  return toPage(rows, limit, (last) => [last.sortName, last.id]);
}

export async function searchFacilities({ database }: Context, search: Search): Promise<Page<FacilityCard>> {
  const page = await pageByName((filter) => listFacilities(database.db, filter), search);
  return { ...page, items: await toFacilityCards(database.db, page.items) };
}

export async function searchInstructors(
  { database, clock }: Context,
  search: Search,
): Promise<Page<InstructorCard>> {
  const page = await pageByName((filter) => listInstructors(database.db, filter), search);
  return { ...page, items: page.items.filter((row) => stillTeaches(row, clock.now())).map(toCard) };
}

export async function readFacilityPage(context: Context, facilityId: string): Promise<FacilityPage> {
  const { db } = context.database;
  const now = context.clock.now();
  const [listed] = await toFacilityCards(db, await listFacilities(db, { facilityId }));
  const facility = await getFacility(db, facilityId);
  if (facility.closedAt !== null) throw new Refusal('notFound', 'notFound.closed');
  const card = found(listed, 'facility');
  const { description, timeZone, openHours } = facility;

  const { passTypes, ...offering } = await readOffering(db, facilityId);
  const instructors = await listInstructors(db, { facilityId });
  return {
    ...card,
    ...offering,
    description,
    timeZone,
    openHours,
    today: dayAt(now, timeZone),
    terms: passTermsOf(facility),
    photoIds: await listPhotoIds(db, facilityId),
    sellsInApp: context.payments !== null,
    instructors: instructors.filter((row) => stillTeaches(row, now)).map(toCard),
    passTypes: passTypes.map((row) => ({
      ...row,
      firstTimersOnly: row.firstTimersOnly === 1,
      allowedClassTypeIds: fromJson(row.allowedClassTypeIds),
    })),
  };
}

export async function readInstructorPage(context: Context, instructorId: string): Promise<InstructorPage> {
  const { db } = context.database;
  const now = context.clock.now();
  const rows = await listInstructors(db, { instructorId });
  const instructor = rows.find((row) => stillTeaches(row, now));
  if (!instructor) {
    const { closedAt } = found(await findFormerInstructor(db, instructorId), 'instructor');
    throw new Refusal('notFound', closedAt === null ? 'notFound.departed' : 'notFound.closed');
  }
  const zone = instructor.timeZone;
  const today = dayAt(now, zone);
  const { endsAt } = spanOfDays(today, addDays(today, 6), zone);
  const sessions = await listGroupClasses(db, instructorId, { startsAt: now + 1, endsAt });
  return {
    ...toCard(instructor),
    today,
    availability: fromJson(instructor.availability),
    classes: sessions.map((session) => ({
      ...session,
      ...toLocalSpan(session, zone),
      sessionId: session.id,
      seatsLeft: session.capacity - session.bookedCount,
    })),
  };
}
