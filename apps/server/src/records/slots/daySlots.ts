// A day's slots, one at a time and in a fixed order, so that an answer works out only as many as it holds.
import { overlaps } from '@facility/domain/calendar';
import type { Day, Instant, Span } from '@facility/domain/calendar';
import { spansIn } from '@facility/domain/slots';
import { clockTimeAt, spanOfDays } from '@facility/domain/zones';
import { z } from 'zod';
import { fromJson } from '../../database/tables/columns';
import { day, id, iso } from '../../http/fields';
import { memoized } from '@facility/domain/memoized';
import { onPublicSale } from '../catalog/onSale';
import type { Facility } from '../facilities/facility';
import { FreeTime, longestMinutesIn } from './freeTime';
import type { Provider } from './freeTime';
import { withOverrun } from './repository';
import type { Occupant, Timetable } from './repository';
import type { DaySlots } from './schemas';

export interface Narrowing {
  instructorId?: string;
  classTypeId?: string;
  /** What a pass covers. */
  among?: readonly string[];
}

/** A place in that order: sessions by start and id, then free times by class type and provider. */
export const slotPosition = z.union([
  z.object({ day, session: z.tuple([z.int(), id]) }),
  z.object({ day, free: z.tuple([id, id]) }),
]);
export type SlotPosition = z.infer<typeof slotPosition>;

type SessionSlot = DaySlots['sessions'][number];
type FreeSlot = DaySlots['free'][number];

export interface PlacedSlot {
  position: SlotPosition;
  slot: SessionSlot | FreeSlot;
}

export const occupantsDuring = ({ occupants }: Timetable, span: Span): Occupant[] =>
  occupants.filter((session) => overlaps(session, withOverrun(span)));

/** A session is offered on the day that it starts, until it starts, unless it is someone's own slot. */
export const isOffered = ({ onDemand, startsAt }: Occupant, day: Span, now: Instant): boolean =>
  !onDemand && startsAt > now && startsAt >= day.startsAt && startsAt < day.endsAt;

export const narrowed = (
  { classTypes, instructors }: Timetable,
  { instructorId, classTypeId, among }: Narrowing,
): Pick<Timetable, 'classTypes' | 'instructors'> => ({
  classTypes: classTypes.filter(({ id }) => id === (classTypeId ?? id) && (among?.includes(id) ?? true)),
  instructors: instructors.filter(({ id }) => id === (instructorId ?? id)),
});

function cheapestTickets({ tickets, classTypes }: Timetable): Map<string, SessionSlot['ticket']> {
  return new Map(
    onPublicSale(tickets, classTypes)
      .reverse()
      .flatMap(({ id: passTypeId, price, allowedClassTypeIds }) => {
        const ticket = { passTypeId, price };
        return fromJson(allowedClassTypeIds).map((classTypeId) => [classTypeId, ticket] as const);
      }),
  );
}

/** Lists a day's sessions that have not started, full ones too, and its free space and private lessons. */
export function slotLister(
  timetable: Timetable,
  facility: Facility,
  narrowing: Narrowing,
  now: Instant,
): (day: Day, start?: SlotPosition) => Generator<PlacedSlot> {
  const { timeZone } = facility;
  const { instructorId } = narrowing;
  const { classTypes, instructors } = narrowed(timetable, narrowing);
  const freeTime = new FreeTime(facility, instructors, now);
  const tickets = cheapestTickets(timetable);
  const classLabels = new Map(
    classTypes.map(({ id, name, sport, kind, colour }) => [id, { id, name, sport, kind, colour }]),
  );
  const instructorLabels = new Map<string | null, SessionSlot['instructor']>(
    instructors.map(({ id, name }) => [id, { id, name }]),
  );
  const offer = (
    classTypeId: string,
    teacherId: string | null,
  ): Pick<FreeSlot, 'classType' | 'ticket' | 'instructor'> | undefined => {
    const classType = classLabels.get(classTypeId);
    if (!classType || (instructorId && instructorId !== teacherId)) return undefined;
    return {
      classType,
      ticket: tickets.get(classTypeId) ?? null,
      instructor: instructorLabels.get(teacherId) ?? null,
    };
  };
  // Most slots of a day share their times with others.
  const isoOf = memoized(iso);
  const clockOf = memoized((at: Instant) => clockTimeAt(at, timeZone));
  const toTime = ({ startsAt, endsAt }: Span): FreeSlot['times'][number] => ({
    startsAt: isoOf(startsAt),
    startTime: clockOf(startsAt),
    endTime: clockOf(endsAt),
  });

  function* sessionsOf(
    day: Day,
    span: Span,
    occupants: Occupant[],
    [fromTime, fromId]: [Instant, string] = [0, ''],
  ): Generator<PlacedSlot> {
    for (const session of occupants) {
      const { id: sessionId, startsAt } = session;
      if (startsAt < fromTime || (startsAt === fromTime && sessionId < fromId)) continue;
      const offered = offer(session.classTypeId, session.instructorId);
      if (!offered || !isOffered(session, span, now)) continue;
      yield {
        position: { day, session: [startsAt, sessionId] },
        slot: {
          sessionId,
          seatsLeft: session.capacity - session.bookedCount,
          ...offered,
          ...toTime(session),
        },
      };
    }
  }

  function* freeOf(
    day: Day,
    occupants: Occupant[],
    [fromClass, fromProvider]: [string, string] = ['', ''],
  ): Generator<PlacedSlot> {
    const windowsOf = freeTime.on(day, occupants);
    const longestOf = memoized((provider: Provider) => longestMinutesIn(windowsOf(provider)));
    for (const classType of classTypes.filter((one) => one.id >= fromClass)) {
      const { id: classTypeId, minutes } = classType;
      for (const provider of freeTime.providersOf(classType)) {
        if ((classTypeId === fromClass && provider.id < fromProvider) || longestOf(provider) < minutes)
          continue;
        const offered = offer(classTypeId, provider.instructor?.id ?? null);
        if (!offered) continue;
        yield {
          position: { day, free: [classTypeId, provider.id] },
          slot: { ...offered, minutes, times: spansIn(windowsOf(provider), minutes).map(toTime) },
        };
      }
    }
  }

  return function* (day, start) {
    const span = spanOfDays(day, day, timeZone);
    const occupants = occupantsDuring(timetable, span);
    if (start && 'free' in start) return yield* freeOf(day, occupants, start.free);
    yield* sessionsOf(day, span, occupants, start?.session);
    yield* freeOf(day, occupants);
  };
}
