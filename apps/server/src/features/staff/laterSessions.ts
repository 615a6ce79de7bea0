import { addDays } from '@facility/domain/calendar';
import { CLASS_COLOURS } from '@facility/domain/vocabulary';
import { instantOf } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { day } from '../../http/fields';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { toLocalSpan } from '../../records/sessions/sessionView';
import { getInstructor } from '../../records/staff/instructorRepository';
import { listSessionsFrom } from './repository';

export const laterSessionView = z.object({
  id: z.string(),
  seriesId: z.string().nullable(),
  className: z.string(),
  colour: z.enum(CLASS_COLOURS),
  bookedCount: z.number(),
  isAssisting: z.boolean(),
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
      ...toLocalSpan(session, timeZone),
      isAssisting: session.instructorId !== instructorId,
    })),
  };
}
