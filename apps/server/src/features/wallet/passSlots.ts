import { BOOK_CLASS_DAYS, whyPassCannotBook } from '@facility/domain/booking';
import { addDays, daysFrom } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { isFrozenOn } from '@facility/domain/passes/status';
import { found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { giveWay } from '../../database/giveWay';
import type { Row } from '../../database/tables';
import { readCursor, writeCursor } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { assertNotSuspended } from '../../records/facilities/approval';
import { getFacility } from '../../records/facilities/facility';
import { listBookablePasses } from '../../records/passes/balanceRepository';
import { slotPosition } from '../../records/slots/daySlots';
import type { Narrowing } from '../../records/slots/daySlots';
import { ANSWER_BYTES, listSlots } from '../../records/slots/listSlots';
import type { DaySlots } from '../../records/slots/schemas';
import { findOwnSlot } from './repository';

interface Wanted extends PageRequest, Narrowing {
  from?: Day;
  /** A booking that is being changed. */
  bookingId?: string;
}

/**
 * What the pass covers in 14 days, from the first day on or after today and `from` on which it is valid. A page ends with the day on
 * which it reaches `limit` slots, or within a day that has more than an answer holds. A used-up pass still lists
 * them, since its bookings can be changed.
 */
export async function listPassSlots(
  db: Db,
  { id, memberId, facilityId }: Row<'memberships'>,
  { cursor, limit, from, bookingId, ...narrowing }: Wanted,
  now: Instant,
): Promise<Page<DaySlots>> {
  const facility = await getFacility(db, facilityId);
  assertNotSuspended(facility);
  const pass = { ...found((await listBookablePasses(db, memberId, id))[0], 'pass'), remainingSessions: null };
  const today = dayAt(now, facility.timeZone);
  let first = [pass.startsOn, from ?? today].reduce((a, b) => (a > b ? a : b), today);
  if (first > pass.endsOn) return { items: [], nextCursor: null };
  while (isFrozenOn(pass.freezes, first)) first = addDays(first, 1);
  const vacated = bookingId && (await findOwnSlot(db, id, bookingId))?.id;
  const last = addDays(first, BOOK_CLASS_DAYS - 1);
  const start = readCursor(cursor, slotPosition);
  const among = pass.allowedClassTypeIds;
  const days: DaySlots[] = [];
  let room = ANSWER_BYTES;
  // Day by day, so that a busy facility's first page does not read its whole fortnight.
  for (const day of daysFrom(start && start.day > first ? start.day : first, last)) {
    if (!among.some((classTypeId) => !whyPassCannotBook(pass, { classTypeId, day }))) continue;
    const filter = { ...narrowing, among, vacated, from: day, to: day };
    const listed = await listSlots(db, facility, filter, now, { start, room });
    days.push(...listed.days);
    if (listed.next) return { items: days, nextCursor: writeCursor(listed.next) };
    const slots = days.reduce((count, { sessions, free }) => count + sessions.length + free.length, 0);
    room = slots < limit ? listed.roomLeft : 0;
    await giveWay();
  }
  return { items: days, nextCursor: null };
}
