import { addDays, weekdayOf } from '@facility/domain/calendar';
import type { Day, Instant, Span, WeeklyBlock } from '@facility/domain/calendar';
import { commonBlocks, FREE_SLOT_DAYS_AHEAD, freeSpans, mergeBlocks } from '@facility/domain/slots';
import { dayAt, instantOf } from '@facility/domain/zones';
import { fromJson } from '../../database/tables/columns';
import type { Facility } from '../facilities/facility';
import type { ClassType, Occupant, Teacher, Timetable } from './repository';

/** A space, or a private class type with one instructor who gives it. */
export interface Resource {
  classType: ClassType;
  instructor: Teacher | null;
  hours: WeeklyBlock[];
}

function teaches(instructor: Teacher, { sport }: ClassType): boolean {
  const sports = fromJson(instructor.sports);
  return sports.length === 0 || sports.includes(sport);
}

export const resourcesOf = ({ openHours }: Facility, { classTypes, instructors }: Timetable): Resource[] =>
  classTypes.flatMap((classType): Resource[] => {
    if (classType.archivedAt !== null || classType.kind === 'group') return [];
    if (classType.kind === 'space') return [{ classType, instructor: null, hours: mergeBlocks(openHours) }];
    return instructors
      .filter((instructor) => teaches(instructor, classType))
      .map((instructor) => ({
        classType,
        instructor,
        hours: commonBlocks(openHours, fromJson(instructor.availability)),
      }));
  });

/** What is still free of a resource on a day. `occupants` covers at least that day. */
export function freeTimesOf(
  { classType, instructor, hours }: Resource,
  {
    day,
    timeZone,
    occupants,
    now,
  }: { day: Day; timeZone: string; occupants: readonly Occupant[]; now: Instant },
): Span[] {
  const weekday = weekdayOf(day);
  const blocks = hours.filter((block) => block.weekday === weekday);
  if (blocks.length === 0 || day < (instructor?.hiredOn ?? day) || day > (instructor?.lastDay ?? day))
    return [];
  if (day > addDays(dayAt(now, timeZone), FREE_SLOT_DAYS_AHEAD)) return [];
  return freeSpans({
    blocks,
    instantAt: (time) => instantOf(day, time, timeZone),
    minutes: classType.minutes,
    busy: occupants.filter((session) =>
      instructor ? session.instructorId === instructor.id : session.spaceId === classType.id,
    ),
  }).filter((span) => span.startsAt > now);
}
