import { BOOK_CLASS_DAYS, whyPassCannotBook } from '@facility/domain/booking';
import { addDays, daysFrom } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { day } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { listBookablePasses } from '../bookings/passRepository';
import { getFacility } from '../facilities/facility';
import { listSlots } from '../slots/listSlots';
import type { DaySlots } from '../slots/schemas';

/**
 * What the pass covers in the next 14 days, or in its first 14 if it starts later. A page ends with the day on
 * which it reaches `limit` slots. A used-up pass still lists them, since its bookings can be changed.
 */
export async function listPassSlots(
  db: Db,
  { id, memberId, facilityId }: Row<'memberships'>,
  { cursor, limit }: PageRequest,
  now: Instant,
): Promise<Page<DaySlots>> {
  const facility = await getFacility(db, facilityId);
  const pass = { ...found((await listBookablePasses(db, memberId, id))[0], 'pass'), remainingSessions: null };
  const today = dayAt(now, facility.timeZone);
  const first = pass.startsOn > today ? pass.startsOn : today;
  const last = addDays(first, BOOK_CLASS_DAYS - 1);
  const after = readCursor(cursor, day);
  const classTypeIds = pass.allowedClassTypeIds;
  const days: DaySlots[] = [];
  let slots = 0;
  // Day by day, so that a busy facility's first page does not read its whole fortnight.
  for (const date of daysFrom(after && after >= first ? addDays(after, 1) : first, last)) {
    if (!classTypeIds.some((classTypeId) => !whyPassCannotBook(pass, { classTypeId, day: date }))) continue;
    const [listed] = await listSlots(db, facility, { from: date, to: date, classTypeIds }, now);
    if (!listed || listed.sessions.length + listed.free.length === 0) continue;
    if (slots >= limit) return toPage([...days, listed], days.length, (shown) => shown.day);
    days.push(listed);
    slots += listed.sessions.length + listed.free.length;
  }
  return { items: days, nextCursor: null };
}
