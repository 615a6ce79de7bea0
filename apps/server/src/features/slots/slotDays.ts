import { daysFrom } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import type { ClassColour } from '@facility/domain/vocabulary';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { z } from 'zod';
import { memoized } from '../../memoized';
import type { Facility } from '../facilities/facility';
import { isOffered, narrowed, occupantsDuring } from './daySlots';
import { FreeTime, longestMinutesIn } from './freeTime';
import type { Provider } from './freeTime';
import type { SlotFilter } from './listSlots';
import type { Timetable } from './repository';
import type { slotDays } from './schemas';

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
    const windowsOf = freeTime.on(day, occupants);
    // Such a list, and so its longest free time, is shared by all the private class types of a sport.
    const longestAmong = memoized((providers: readonly Provider[]) =>
      longestMinutesIn(providers.flatMap(windowsOf)),
    );
    for (const classType of withFreeTime) {
      const { colour, minutes } = classType;
      if (!colours.has(colour) && longestAmong(freeTime.providersOf(classType)) >= minutes)
        colours.add(colour);
    }
    return colours.size > 0 ? { day, colours: [...colours] } : [];
  });
  return { today: dayAt(now, timeZone), days };
}
