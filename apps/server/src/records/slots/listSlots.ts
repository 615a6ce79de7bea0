import { opensLater } from '@facility/domain/bookingLimits';
import { daysFrom } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import type { Facility } from '../facilities/facility';
import { slotLister } from './daySlots';
import type { Narrowing, PlacedSlot, SlotPosition } from './daySlots';
import { readTimetable } from './repository';
import type { Timetable } from './repository';
import type { DaySlots } from './schemas';

export interface SlotFilter extends Narrowing {
  from: Day;
  to: Day;
}

/** What one answer holds. It takes all of one instructor's day: 200 class types with 50 times each, and 288 sessions. */
export const ANSWER_BYTES = 1_500_000;

/** The most that a slot takes as JSON, with names of 80 characters at three bytes each. */
const bytesOf = ({ slot }: PlacedSlot): number => 900 + ('times' in slot ? 80 * slot.times.length : 0);

interface Part {
  start?: SlotPosition;
  /** In bytes. */
  room?: number;
}

export interface ListedSlots {
  /** Only those with a slot. */
  days: DaySlots[];
  /** The first slot that did not fit. */
  next: SlotPosition | null;
  roomLeft: number;
}

export function slotsIn(
  timetable: Timetable,
  facility: Facility,
  filter: SlotFilter,
  now: Instant,
  { start, room = ANSWER_BYTES }: Part = {},
): ListedSlots {
  const listed: ListedSlots = { days: [], next: null, roomLeft: room };
  if (facility.closedAt !== null) return listed;
  const slotsOn = slotLister(timetable, facility, filter, now);
  const today = dayAt(now, facility.timeZone);
  for (const day of daysFrom(filter.from, filter.to)) {
    const opensOn = opensLater(facility, day, today);
    const slots: DaySlots = { day, opensOn, sessions: [], free: [] };
    for (const placed of slotsOn(day, start?.day === day ? start : undefined)) {
      if (bytesOf(placed) > listed.roomLeft) return { ...listed, next: placed.position };
      listed.roomLeft -= bytesOf(placed);
      if (listed.days.at(-1) !== slots) listed.days.push(slots);
      if ('times' in placed.slot) slots.free.push(placed.slot);
      else slots.sessions.push(placed.slot);
    }
  }
  return listed;
}

export async function listSlots(
  db: Db,
  facility: Facility,
  { vacated, ...filter }: SlotFilter & { /** A session whose time counts as free. */ vacated?: string },
  now: Instant,
  part?: Part,
): Promise<ListedSlots> {
  const span = spanOfDays(filter.from, filter.to, facility.timeZone);
  const timetable = await readTimetable(db, facility.id, span, now);
  const occupants = timetable.occupants.filter(({ id }) => id !== vacated);
  return slotsIn({ ...timetable, occupants }, facility, filter, now, part);
}
