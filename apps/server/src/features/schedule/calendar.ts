import { daysBetween } from '@facility/domain/calendar';
import { invalid } from '@facility/domain/refusal';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { assertOwnOrOperator } from '../../http/access';
import type { StaffActor } from '../../http/access';
import { id } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { listClassTypeRows } from '../../records/catalog/repository';
import { listCalendarRows, listStarts } from './calendarRepository';
import type { CalendarFilter } from './calendarRepository';
import type { DayMarks, ScheduleRange, StaffSessionView } from './schemas';
import { toStaffViews } from './staffView';

const MAX_RANGE_DAYS = 62;

function filterFor(actor: StaffActor, range: ScheduleRange): CalendarFilter {
  const days = daysBetween(range.from, range.to) + 1;
  if (days < 1 || days > MAX_RANGE_DAYS) {
    throw invalid({ code: 'badRange', limit: MAX_RANGE_DAYS }, 'to');
  }
  const instructorId = range.instructorId ?? (actor.isOperator ? null : actor.instructorId);
  assertOwnOrOperator(actor, instructorId);
  return {
    facilityId: actor.facility.id,
    instructorId: instructorId ?? undefined,
    ...spanOfDays(range.from, range.to, actor.facility.timeZone),
  };
}

export async function listSchedule(
  { database, clock }: Context,
  actor: StaffActor,
  request: ScheduleRange & PageRequest,
): Promise<Page<StaffSessionView>> {
  const rows = await listCalendarRows(database.db, filterFor(actor, request), {
    after: readCursor(request.cursor, z.tuple([z.int(), id])),
    limit: request.limit + 1,
    now: clock.now(),
  });
  const page = toPage(rows, request.limit, (row) => [row.startsAt, row.id]);
  return { ...page, items: await toStaffViews(database.db, actor.facility, page.items) };
}

/** What a calendar draws under each day, without the sessions themselves. */
export async function listDayMarks(
  { database, clock }: Context,
  actor: StaffActor,
  range: ScheduleRange,
): Promise<DayMarks> {
  const { id: facilityId, timeZone } = actor.facility;
  const starts = await listStarts(database.db, filterFor(actor, range));
  const classTypes = await listClassTypeRows(database.db, facilityId);
  const colourOf = new Map(classTypes.map((classType) => [classType.id, classType.colour]));

  const days: DayMarks['days'] = [];
  let dayEndsAt = 0;
  for (const { startsAt, classTypeId } of starts) {
    let mark = days.at(-1);
    if (!mark || startsAt >= dayEndsAt) {
      mark = { day: dayAt(startsAt, timeZone), sessions: 0, colours: [] };
      dayEndsAt = spanOfDays(mark.day, mark.day, timeZone).endsAt;
      days.push(mark);
    }
    mark.sessions += 1;
    const colour = colourOf.get(classTypeId);
    if (colour && !mark.colours.includes(colour)) mark.colours.push(colour);
  }
  return { today: dayAt(clock.now(), timeZone), days };
}
