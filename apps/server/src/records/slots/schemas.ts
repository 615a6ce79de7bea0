import { CURRENCIES } from '@facility/domain/money';
import { CLASS_COLOURS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { because, day, id, instant } from '../../http/fields';
import { classTypeLabel, instructorLabel } from '../sessions/sessionView';

export const freeChoice = z.object({
  classTypeId: id,
  instructorId: id.nullish(),
  startsAt: z.iso.datetime({ offset: true }),
});

/** A scheduled session, or a free time of a space or of an instructor. */
export const slotChoice = z.union([z.object({ sessionId: id }), freeChoice], because('invalidInput.slot'));

export type SlotChoice = z.infer<typeof slotChoice>;
export type FreeChoice = z.infer<typeof freeChoice>;

const offering = {
  classType: classTypeLabel,
  instructor: instructorLabel.nullable(),
  /** The cheapest one-time ticket on public sale that covers it. One for first-timers only if there is no other. */
  ticket: z.object({ passTypeId: z.string(), price: z.int() }).nullable(),
};

// An answer can have 30,000 of these, and matching each with a pattern would take longer than working them out.
const clockTime = z.string().meta({ examples: ['19:30'] });

const time = { startsAt: instant, startTime: clockTime, endTime: clockTime };

export const daySlots = z.object({
  day,
  /** Given while the day is further ahead than the facility lets members book. */
  opensOn: day.optional(),
  sessions: z.array(z.object({ sessionId: z.string(), ...offering, ...time, seatsLeft: z.int() })),
  free: z.array(z.object({ ...offering, minutes: z.int(), times: z.array(z.object(time)) })),
});

export type DaySlots = z.infer<typeof daySlots>;

/** Query fields that leave out other instructors' or class types' slots. */
export const narrowing = { instructorId: id.optional(), classTypeId: id.optional() };

export const publicDaySlots = daySlots.extend({
  /** Null unless the day has more than one answer holds. */
  nextCursor: z.string().nullable(),
  /** The closure that the day lies in. */
  closure: z.object({ startsOn: day, endsOn: day }).nullable(),
  today: day,
  currency: z.enum(CURRENCIES),
  canPayInApp: z.boolean(),
});

export const slotDays = z.object({
  today: day,
  days: z.array(z.object({ day, colours: z.array(z.enum(CLASS_COLOURS)) })),
});
