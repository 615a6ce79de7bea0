import { daysFrom, overlaps } from '@facility/domain/calendar';
import type { Day, Instant, Span } from '@facility/domain/calendar';
import { clockTimeAt, spanOfDays } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { iso } from '../../http/fields';
import type { Facility } from '../facilities/facility';
import { freeTimesOf, resourcesOf } from './freeTime';
import { readTimetable } from './repository';
import type { ClassType, Occupant, Timetable } from './repository';
import type { DaySlots } from './schemas';

export interface SlotFilter {
  from: Day;
  to: Day;
  instructorId?: string;
  classTypeIds?: readonly string[];
}

type Slot = DaySlots['sessions'][number];
type Time = DaySlots['free'][number]['times'][number];

function offeringOf(
  { id, name, sport, kind, colour }: ClassType,
  { tickets }: Timetable,
): Pick<Slot, 'classType' | 'ticket'> {
  const ticket = tickets.find((candidate) => fromJson(candidate.allowedClassTypeIds).includes(id));
  return {
    classType: { id, name, sport, kind, colour },
    ticket: ticket ? { passTypeId: ticket.id, price: ticket.price } : null,
  };
}

/** Most slots of a day share their times with others, so each instant is written out once. */
function timeWriter(timeZone: string): (span: Span) => Time {
  const written = new Map<Instant, { instant: string; clock: string }>();
  const write = (at: Instant): { instant: string; clock: string } => {
    const text = written.get(at) ?? { instant: iso(at), clock: clockTimeAt(at, timeZone) };
    written.set(at, text);
    return text;
  };
  return ({ startsAt, endsAt }) => {
    const start = write(startsAt);
    return { startsAt: start.instant, startTime: start.clock, endTime: write(endsAt).clock };
  };
}

export const occupantsDuring = ({ occupants }: Timetable, span: Span): Occupant[] =>
  occupants.filter((session) => overlaps(session, span));

/** A session is offered on the day that it starts, until it starts, unless it is someone's own slot. */
export const isOffered = ({ onDemand, startsAt }: Occupant, day: Span, now: Instant): boolean =>
  !onDemand && startsAt > now && startsAt >= day.startsAt;

/** Each day's sessions that have not started, full ones too, and its free space and private lessons. */
export function slotsIn(
  timetable: Timetable,
  facility: Facility,
  filter: SlotFilter,
  now: Instant,
): DaySlots[] {
  const { timeZone } = facility;
  const days = daysFrom(filter.from, filter.to);
  if (facility.closedAt !== null) return days.map((day) => ({ day, sessions: [], free: [] }));
  const offerings = new Map(
    timetable.classTypes
      .filter(({ id }) => filter.classTypeIds?.includes(id) ?? true)
      .map((classType) => [classType.id, offeringOf(classType, timetable)]),
  );
  const instructors = new Map<string | null, Slot['instructor']>(
    timetable.instructors.map(({ id, name }) => [id, { id, name }]),
  );
  const offer = (
    classTypeId: string,
    instructorId: string | null,
  ): Pick<Slot, 'classType' | 'ticket' | 'instructor'> | undefined => {
    const offering = offerings.get(classTypeId);
    if (!offering || (filter.instructorId && filter.instructorId !== instructorId)) return undefined;
    const { classType, ticket } = offering;
    return { classType, ticket, instructor: instructors.get(instructorId) ?? null };
  };
  const resources = resourcesOf(facility, timetable);
  const toTime = timeWriter(timeZone);

  return days.map((day) => {
    const span = spanOfDays(day, day, timeZone);
    const occupants = occupantsDuring(timetable, span);
    const sessions = occupants.flatMap((session) => {
      const offered = offer(session.classTypeId, session.instructorId);
      if (!offered || !isOffered(session, span, now)) return [];
      return {
        sessionId: session.id,
        seatsLeft: session.capacity - session.bookedCount,
        ...offered,
        ...toTime(session),
      };
    });
    const free = resources.flatMap((resource) => {
      const offered = offer(resource.classType.id, resource.instructor?.id ?? null);
      if (!offered) return [];
      const times = freeTimesOf(resource, { day, timeZone, occupants, now }).map(toTime);
      return times.length > 0 ? { ...offered, minutes: resource.classType.minutes, times } : [];
    });
    return { day, sessions, free };
  });
}

export async function listSlots(
  db: Db,
  facility: Facility,
  filter: SlotFilter,
  now: Instant,
): Promise<DaySlots[]> {
  const span = spanOfDays(filter.from, filter.to, facility.timeZone);
  return slotsIn(await readTimetable(db, facility.id, span, now), facility, filter, now);
}
