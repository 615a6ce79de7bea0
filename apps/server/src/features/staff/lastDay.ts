import { addDays, formatDate } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { invalid } from '@facility/domain/refusal';
import { CLASS_COLOURS } from '@facility/domain/vocabulary';
import { clockTimeAt, dayAt, instantOf } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { day } from '../../http/fields';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { StaffActor } from '../auth/access';
import { writeStaff } from '../payRules/editRules';
import { followLastDay } from '../payRules/followLastDay';
import { toInstructorView } from './instructors';
import type { InstructorView } from './instructors';
import { getInstructor, listSessionsFrom, updateInstructor } from './repository';

/** Ends their rules. Their availability and their access to rosters end by `lastDay` itself. Null takes it back. */
export const setLastDay = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  lastDay: Day | null,
): Promise<InstructorView> =>
  writeStaff(context, actor, async (write) => {
    const { tx, facility } = write;
    const instructor = await getInstructor(tx, facility.id, instructorId);
    if (lastDay === instructor.lastDay) return toInstructorView(context, actor, instructor);
    if (lastDay && instructor.hiredOn && lastDay < instructor.hiredOn) {
      const message = `The last day cannot be before the hire date, ${formatDate(instructor.hiredOn)}.`;
      throw invalid('datesReversed', message, 'lastDay');
    }
    await followLastDay(write, instructor, lastDay);
    return toInstructorView(context, actor, await updateInstructor(tx, instructorId, { lastDay }));
  });

export const laterSessionView = z.object({
  id: z.string(),
  seriesId: z.string().nullable(),
  className: z.string(),
  colour: z.enum(CLASS_COLOURS),
  bookedCount: z.number(),
  day,
  startTime: z.string(),
  endTime: z.string(),
});

/** The sessions that still name the instructor after their last day. */
export async function readLaterSessions(
  { database: { db } }: Context,
  { facility: { id: facilityId, timeZone } }: StaffActor,
  instructorId: string,
  page: PageRequest,
): Promise<Page<z.infer<typeof laterSessionView>> & { total: number }> {
  const instructor = await getInstructor(db, facilityId, instructorId);
  const sessions = instructor.lastDay
    ? await listSessionsFrom(db, instructor, instantOf(addDays(instructor.lastDay, 1), '00:00', timeZone))
    : [];
  const { items, nextCursor } = slicePage(sessions, page);
  return {
    total: sessions.length,
    nextCursor,
    items: items.map((session) => ({
      ...session,
      day: dayAt(session.startsAt, timeZone),
      startTime: clockTimeAt(session.startsAt, timeZone),
      endTime: clockTimeAt(session.endsAt, timeZone),
    })),
  };
}
