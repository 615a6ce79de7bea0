import { CURRENCIES } from '@facility/domain/money';
import { MAX_SEARCH_LENGTH } from '@facility/domain/textLimits';
import { CLASS_COLOURS, CLASS_KINDS, PASS_KINDS, SPORTS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, clockTime, day, id, text, weeklyBlocks } from '../../http/fields';
import { pageFields } from '../../http/paging';

/** It takes no position: the app loads every match and sorts by distance itself, hence the long pages. */
export const searchQuery = z.object({
  sport: z.enum(SPORTS).optional(),
  area: text(MAX_SEARCH_LENGTH).optional(),
  /** Like `area`, but a word may also be in the facility’s name. */
  search: text(MAX_SEARCH_LENGTH).optional(),
  cursor: pageFields.cursor,
  limit: z.coerce.number().int().min(1).max(500).default(50),
});

const card = z.object({
  id,
  name: z.string(),
  sports: z.array(z.enum(SPORTS)),
  areaText: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  rating: z.object({ average: z.number(), count: z.int() }).nullable(),
});

export const facilityCard = card.extend({
  currency: z.enum(CURRENCIES),
  lowestTicketPrice: amount.nullable(),
  coverPhotoId: id.nullable(),
});

export const instructorCard = card.extend({ facilityId: id, facilityName: z.string() });

export const facilityPage = facilityCard.extend({
  description: z.string(),
  timeZone: z.string(),
  today: day,
  openHours: weeklyBlocks,
  photoIds: z.array(id),
  terms: z.object({ cancelWindowHours: z.int(), refundFeePct: z.number(), houseRules: z.string() }),
  /** False where the server has no payment service, and passes are sold at the desk. */
  sellsInApp: z.boolean(),
  instructors: z.array(instructorCard),
  classTypes: z.array(
    z.object({
      id,
      name: z.string(),
      sport: z.enum(SPORTS),
      kind: z.enum(CLASS_KINDS),
      colour: z.enum(CLASS_COLOURS),
      minutes: z.int(),
    }),
  ),
  passTypes: z.array(
    z.object({
      id,
      name: z.string(),
      kind: z.enum(PASS_KINDS),
      sessions: z.int().nullable(),
      days: z.int().nullable(),
      price: amount,
      firstTimersOnly: z.boolean(),
      allowedClassTypeIds: z.array(id),
    }),
  ),
});

export const instructorPage = instructorCard.extend({
  bio: z.string(),
  today: day,
  availability: weeklyBlocks,
  /** Their group classes that are still to start on the seven days from today. Private lessons are nobody else's business. */
  classes: z.array(
    z.object({
      sessionId: id,
      className: z.string(),
      colour: z.enum(CLASS_COLOURS),
      day,
      startTime: clockTime,
      endTime: clockTime,
      seatsLeft: z.int(),
    }),
  ),
});

export type Search = z.output<typeof searchQuery>;
export type FacilityCard = z.output<typeof facilityCard>;
export type InstructorCard = z.output<typeof instructorCard>;
export type FacilityPage = z.output<typeof facilityPage>;
export type InstructorPage = z.output<typeof instructorPage>;
