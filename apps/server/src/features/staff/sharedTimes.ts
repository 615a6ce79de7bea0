import { bestPassFor } from '@facility/domain/booking';
import { addDays, clockTimeOf, MINUTE, minutesOf, overlaps, weekdayOf } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { blocksOn, commonBlocks, mergeBlocks } from '@facility/domain/slots';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { fromJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { day, weeklyBlocks } from '../../http/fields';
import { getMember } from '../../records/members/repository';
import { listBookablePasses } from '../../records/passes/balanceRepository';
import { listSlots } from '../../records/slots/listSlots';
import { daySlots } from '../../records/slots/schemas';
import { reachInstructor } from './instructors';
import { listBookedSpans } from './repository';

const DAYS_SHOWN = 7;

export const sharedTimesView = z.object({
  /** A member who has stated none is offered all of the instructor's open times. */
  memberAvailability: weeklyBlocks,
  /** The hours of the week that suit both, booked or not. */
  sharedHours: weeklyBlocks,
  /** There are open times that suit the member, and their passes can book none of them. */
  needsPass: z.boolean(),
  /** Only the days with a time that can be booked. */
  days: z.array(z.object({ day, lessons: daySlots.shape.free })),
  /** Null unless the week has more than one answer holds. Then it is the first day that was left out. */
  nextFrom: day.nullable(),
});

/** The instructor's free private lessons that fit the member's week and passes, and clash with none of their bookings here. */
export async function readSharedTimes(
  { database: { db }, clock }: Context,
  actor: StaffActor,
  instructorId: string,
  query: { memberId: string; from?: Day },
): Promise<z.infer<typeof sharedTimesView>> {
  const { facility } = actor;
  const now = clock.now();
  const instructor = await reachInstructor(db, actor, instructorId);
  const member = await getMember(db, facility.id, query.memberId);
  const from = query.from ?? dayAt(now, facility.timeZone);
  const to = addDays(from, DAYS_SHOWN - 1);
  const stated = mergeBlocks(fromJson(member.availability));
  const booked = await listBookedSpans(db, member.id, spanOfDays(from, to, facility.timeZone));

  const suits = (date: Day, time: { startsAt: string; startTime: string }, minutes: number): boolean => {
    const startsAt = Date.parse(time.startsAt);
    if (booked.some((span) => overlaps(span, { startsAt, endsAt: startsAt + minutes * MINUTE })))
      return false;
    const end = clockTimeOf(minutesOf(time.startTime) + minutes);
    return (
      stated.length === 0 ||
      blocksOn(stated, weekdayOf(date)).some((block) => block.start <= time.startTime && end <= block.end)
    );
  };
  const { days: listed, next } = await listSlots(db, facility, { from, to, instructorId }, now);
  // One instructor's first day always fits.
  const days = listed
    .filter(({ day }) => day !== next?.day)
    .map(({ day, free }) => ({
      day,
      lessons: free
        .map((lesson) => ({
          ...lesson,
          times: lesson.times.filter((time) => suits(day, time, lesson.minutes)),
        }))
        .filter((lesson) => lesson.times.length > 0),
    }));
  const passes = await listBookablePasses(db, member.id);
  const covered = days
    .map(({ day, lessons }) => ({
      day,
      lessons: lessons.filter(({ classType }) => bestPassFor(passes, { classTypeId: classType.id, day })),
    }))
    .filter(({ lessons }) => lessons.length > 0);
  return {
    memberAvailability: stated,
    sharedHours: commonBlocks(stated, fromJson(instructor.availability)),
    needsPass: covered.length === 0 && days.some(({ lessons }) => lessons.length > 0),
    days: covered,
    nextFrom: next?.day ?? null,
  };
}
