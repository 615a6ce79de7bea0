import { daysBetween } from '@facility/domain/calendar';
import { closureOn } from '@facility/domain/closures';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { day } from '../../http/fields';
import { pageFields, readCursor, writeCursor } from '../../http/paging';
import { route } from '../../http/route';
import { closedDaysOf } from '../../records/facilities/closedDays';
import { slotPosition } from '../../records/slots/daySlots';
import { slotsIn } from '../../records/slots/listSlots';
import { answerFromTimetable } from '../../records/slots/rememberedSlots';
import { narrowing, publicDaySlots, slotDays } from '../../records/slots/schemas';
import { slotDaysIn } from '../../records/slots/slotDays';

const LONGEST_RANGE_DAYS = 42;

export const slotRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/slots',
    access: 'public',
    summary: 'One day’s sessions, free space and free private lessons',
    query: z.object({ day: day.optional(), ...narrowing, cursor: pageFields.cursor }),
    response: publicDaySlots,
    handle: ({ context, params: { facilityId }, query: { day, instructorId, classTypeId, cursor } }) =>
      answerFromTimetable(context, {
        facilityId,
        key: `slots ${day} ${instructorId} ${classTypeId} ${cursor}`,
        filterOf({ timeZone }, now) {
          const from = day ?? dayAt(now, timeZone);
          return { from, to: from, instructorId, classTypeId };
        },
        answer(timetable, facility, filter, now) {
          const start = readCursor(cursor, slotPosition);
          const { days, next } = slotsIn(timetable, facility, filter, now, { start });
          return {
            day: filter.from,
            sessions: [],
            free: [],
            ...days[0],
            closure: closureOn(closedDaysOf(facility), filter.from) ?? null,
            nextCursor: next && writeCursor(next),
            today: dayAt(now, facility.timeZone),
            currency: facility.currency,
            canPayInApp: context.payments !== null,
          };
        },
      }),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/slot-days',
    access: 'public',
    summary: 'The days that have an open slot, with their class types’ colours',
    query: z.object({ from: day, to: day, ...narrowing }),
    response: slotDays,
    async handle({ context, params: { facilityId }, query: { from, to, instructorId, classTypeId } }) {
      const length = daysBetween(from, to) + 1;
      if (length < 1 || length > LONGEST_RANGE_DAYS) {
        throw invalid({ code: 'badRange', limit: LONGEST_RANGE_DAYS }, 'to');
      }
      return answerFromTimetable(context, {
        facilityId,
        key: `days ${from} ${to} ${instructorId} ${classTypeId}`,
        filterOf({ timeZone }, now) {
          const today = dayAt(now, timeZone);
          return { from: from < today ? today : from, to, instructorId, classTypeId };
        },
        answer: slotDaysIn,
      });
    },
  }),
];
