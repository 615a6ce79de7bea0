import { addDays, formatDate } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { applyLastDay } from '@facility/domain/payRules/edits';
import { quoteRules } from '@facility/domain/payRules/history';
import { invalid } from '@facility/domain/refusal';
import { CLASS_COLOURS } from '@facility/domain/vocabulary';
import { clockTimeAt, dayAt, instantOf } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { day } from '../../http/fields';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { StaffActor } from '../auth/access';
import { saveRules, writeStaff } from '../payRules/editRules';
import { recordPayChange } from '../payRules/history';
import { listClassTypeNames, listPayRules } from '../payRules/repository';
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
    const { tx, facility, now } = write;
    const instructor = await getInstructor(tx, facility.id, instructorId);
    if (lastDay === instructor.lastDay) return toInstructorView(context, actor, instructor);
    if (lastDay && instructor.hiredOn && lastDay < instructor.hiredOn) {
      const message = `The last day cannot be before the hire date, ${formatDate(instructor.hiredOn)}.`;
      throw invalid('datesReversed', message, 'lastDay');
    }
    const rules = await listPayRules(tx, facility.id, instructorId);
    const { removed, from } = await saveRules(
      write,
      instructor,
      rules,
      applyLastDay(rules, lastDay, facility),
    );
    const wording = { ...facility, classTypes: await listClassTypeNames(tx, facility.id) };
    const summary =
      (lastDay ? `Set the last day to ${formatDate(lastDay)}.` : 'Took back the last day.') +
      (removed.length > 0 ? ` That deleted ${quoteRules(removed, wording, true)}.` : '');
    await recordPayChange(write, instructorId, from ?? dayAt(now, facility.timeZone), summary);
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
