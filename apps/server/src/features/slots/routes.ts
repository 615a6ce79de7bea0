import { daysBetween } from '@facility/domain/calendar';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { day, id } from '../../http/fields';
import { route } from '../../http/route';
import { getFacility } from '../facilities/facility';
import { slotsIn } from './listSlots';
import { answerFromTimetable } from './rememberedSlots';
import { publicDaySlots, slotDays } from './schemas';
import { slotDaysIn } from './slotDays';

const LONGEST_RANGE_DAYS = 42;

const narrowing = { instructorId: id.optional(), classTypeId: id.optional() };

export const slotRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/slots',
    access: 'public',
    summary: 'One day’s sessions, free space and free private lessons',
    query: z.object({ day: day.optional(), ...narrowing }),
    response: publicDaySlots,
    async handle({ context: { database, clock, payments }, params, query }) {
      const facility = await getFacility(database.db, params.facilityId);
      const now = clock.now();
      const today = dayAt(now, facility.timeZone);
      const { day = today, instructorId, classTypeId } = query;
      const filter = {
        from: day,
        to: day,
        instructorId,
        classTypeIds: classTypeId ? [classTypeId] : undefined,
      };
      const shop = { today, currency: facility.currency, canPayInApp: payments !== null };
      const request = { facility, filter, now, name: `day ${shop.canPayInApp}` };
      return answerFromTimetable(database.db, request, (timetable) => ({
        day,
        sessions: [],
        free: [],
        ...slotsIn(timetable, facility, filter, now)[0],
        ...shop,
      }));
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/slot-days',
    access: 'public',
    summary: 'The days that have an open slot, with their class types’ colours',
    query: z.object({ from: day, to: day, instructorId: id.optional() }),
    response: slotDays,
    async handle({ context: { database, clock }, params, query }) {
      const length = daysBetween(query.from, query.to) + 1;
      if (length < 1 || length > LONGEST_RANGE_DAYS) {
        throw invalid('badRange', `Ask for 1 to ${LONGEST_RANGE_DAYS} days at a time.`, 'to');
      }
      const facility = await getFacility(database.db, params.facilityId);
      const now = clock.now();
      const today = dayAt(now, facility.timeZone);
      const filter = { ...query, from: query.from < today ? today : query.from };
      return answerFromTimetable(database.db, { facility, filter, now, name: 'dots' }, (timetable) =>
        slotDaysIn(timetable, facility, filter, now),
      );
    },
  }),
];
