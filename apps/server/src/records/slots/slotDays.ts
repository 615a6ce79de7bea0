import { daysFrom } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import type { ClassColour } from '@facility/domain/vocabulary';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { z } from 'zod';
import type { Facility } from '../facilities/facility';
import { isOffered, narrowed, occupantsDuring } from './daySlots';
import { FreeTime, longestMinutesIn } from './freeTime';
import type { Provider } from './freeTime';
import type { SlotFilter } from './listSlots';
import type { Timetable } from './repository';
import type { slotDays } from './schemas';

/** Stops at the first provider who is free. The private class types of a sport share a list, which fails only once. */
function freeTimeFinder(
  windowsOf: (provider: Provider) => Span[],
): (providers: readonly Provider[], minutes: number) => boolean {
  const longestAmong = new Map<readonly Provider[], number>();
  return (providers, minutes) => {
    if (minutes > (longestAmong.get(providers) ?? Infinity)) return false;
    let longest = 0;
    for (const provider of providers) {
      longest = Math.max(longest, longestMinutesIn(windowsOf(provider)));
      if (longest >= minutes) return true;
    }
    longestAmong.set(providers, longest);
    return false;
  };
}

/** The days with an open slot. A colour that a day already has is not looked for again, which skips most work. */
export function slotDaysIn(
  timetable: Timetable,
  facility: Facility,
  filter: SlotFilter,
  now: Instant,
): z.infer<typeof slotDays> {
  const { timeZone, closedAt } = facility;
  const { from, to, instructorId } = filter;
  const { classTypes, instructors } = narrowed(timetable, filter);
  const isWanted = (id: string | null | undefined): boolean =>
    closedAt === null && (!instructorId || id === instructorId);
  const colourOf = new Map(classTypes.map(({ id, colour }) => [id, colour]));
  const freeTime = new FreeTime(facility, instructors, now);
  const withFreeTime = classTypes.filter(({ kind }) => isWanted(kind === 'private' ? instructorId : null));

  const days = daysFrom(from, to).flatMap((day) => {
    const span = spanOfDays(day, day, timeZone);
    const occupants = occupantsDuring(timetable, span);
    const colours = new Set<ClassColour>();
    for (const session of occupants) {
      const colour = colourOf.get(session.classTypeId);
      const isOpen = session.bookedCount < session.capacity && isOffered(session, span, now);
      if (colour && isOpen && isWanted(session.instructorId)) colours.add(colour);
    }
    const isAnyFree = freeTimeFinder(freeTime.on(day, occupants));
    for (const classType of withFreeTime) {
      const { colour, minutes } = classType;
      if (!colours.has(colour) && isAnyFree(freeTime.providersOf(classType), minutes)) colours.add(colour);
    }
    return colours.size > 0 ? { day, colours: [...colours] } : [];
  });
  return { today: dayAt(now, timeZone), days };
}
