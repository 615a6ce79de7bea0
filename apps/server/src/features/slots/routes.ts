import { daysBetween } from '@facility/domain/calendar';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { day, id } from '../../http/fields';
import { route } from '../../http/route';
import { getFacility } from '../facilities/facility';
import { listSlots } from './listSlots';
import { publicDaySlots, slotDays } from './schemas';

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
      const today = dayAt(clock.now(), facility.timeZone);
      const { day: from = today, instructorId, classTypeId } = query;
      const filter = { from, to: from, instructorId, classTypeIds: classTypeId ? [classTypeId] : undefined };
      const [slots] = await listSlots(database.db, facility, filter, clock.now());
      return {
        day: from,
        sessions: [],
        free: [],
        ...slots,
        today,
        currency: facility.currency,
        canPayInApp: payments !== null,
      };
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
      const days = (await listSlots(database.db, facility, query, clock.now())).map(
        ({ day, sessions, free }) => {
          const open = [...sessions.filter((session) => session.seatsLeft > 0), ...free];
          return { day, colours: [...new Set(open.map((slot) => slot.classType.colour))] };
        },
      );
      return {
        today: dayAt(clock.now(), facility.timeZone),
        days: days.filter(({ colours }) => colours.length > 0),
      };
    },
  }),
];
