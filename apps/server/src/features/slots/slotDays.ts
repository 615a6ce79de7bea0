import { daysFrom } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import type { ClassColour } from '@facility/domain/vocabulary';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { z } from 'zod';
import type { Facility } from '../facilities/facility';
import { freeTimesOf, resourcesOf } from './freeTime';
import { isOffered, occupantsDuring } from './listSlots';
import type { SlotFilter } from './listSlots';
import type { Timetable } from './repository';
import type { slotDays } from './schemas';

/** The days with an open slot. A colour that a day already has is not looked for again, which skips most work. */
export function slotDaysIn(
  timetable: Timetable,
  facility: Facility,
  { from, to, instructorId }: Omit<SlotFilter, 'classTypeIds'>,
  now: Instant,
): z.infer<typeof slotDays> {
  const { timeZone, closedAt } = facility;
  const isWanted = (id: string | null | undefined): boolean =>
    closedAt === null && (!instructorId || id === instructorId);
  const colourOf = new Map(timetable.classTypes.map(({ id, colour }) => [id, colour]));
  const resources = resourcesOf(facility, timetable).filter(({ instructor }) => isWanted(instructor?.id));

  const days = daysFrom(from, to).flatMap((day) => {
    const span = spanOfDays(day, day, timeZone);
    const occupants = occupantsDuring(timetable, span);
    const colours = new Set<ClassColour>();
    for (const session of occupants) {
      const colour = colourOf.get(session.classTypeId);
      const isOpen = session.bookedCount < session.capacity && isOffered(session, span, now);
      if (colour && isOpen && isWanted(session.instructorId)) colours.add(colour);
    }
    for (const resource of resources) {
      const { colour } = resource.classType;
      if (!colours.has(colour) && freeTimesOf(resource, { day, timeZone, occupants, now }).length > 0)
        colours.add(colour);
    }
    return colours.size > 0 ? { day, colours: [...colours] } : [];
  });
  return { today: dayAt(now, timeZone), days };
}
