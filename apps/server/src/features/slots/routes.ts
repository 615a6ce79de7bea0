import { daysBetween } from '@facility/domain/calendar';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { day, id } from '../../http/fields';
import { route } from '../../http/route';
import { getFacility } from '../facilities/facility';
import { answerFromSlots } from './rememberedSlots';
import { publicDaySlots, slotDays } from './schemas';
import type { DaySlots } from './schemas';

const LONGEST_RANGE_DAYS = 42;

const narrowing = { instructorId: id.optional(), classTypeId: id.optional() };

function dotsOf({ day, sessions, free }: DaySlots): z.infer<typeof slotDays>['days'][number] {
  const open = [...sessions.filter((session) => session.seatsLeft > 0), ...free];
  return { day, colours: [...new Set(open.map((slot) => slot.classType.colour))] };
}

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
      return answerFromSlots(database.db, request, ([slots]) => ({
        day,
        sessions: [],
        free: [],
        ...slots,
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
      return answerFromSlots(database.db, { facility, filter: query, now, name: 'dots' }, (days) => ({
        today: dayAt(now, facility.timeZone),
        days: days.map(dotsOf).filter(({ colours }) => colours.length > 0),
      }));
    },
  }),
];
