import { MAX_BOOK_AHEAD_DAYS, MAX_CLASSES_PER_DAY } from '@facility/domain/bookingLimits';
import { LANGUAGES } from '@facility/domain/locale';
import { CURRENCIES } from '@facility/domain/money';
import { MAX_AREA_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_HOUSE_RULES_LENGTH } from '@facility/domain/textLimits';
import { APPROVALS, SPORTS } from '@facility/domain/vocabulary';
import { isTimeZone } from '@facility/domain/zones';
import { z } from 'zod';
import { because, line, percent, text, weeklyBlocks } from '../../http/fields';

const position = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

const settings = z.object({
  name: line(),
  areaText: line(MAX_AREA_LENGTH),
  sports: z.array(z.enum(SPORTS)).min(1, because('invalidInput.noSport')).max(SPORTS.length),
  timeZone: z.string().trim().max(64).refine(isTimeZone, because('invalidInput.timeZone')),
  currency: z.enum(CURRENCIES),
  language: z.enum(LANGUAGES).describe('Of its files, and of messages to people whose own is not known.'),
  description: text(MAX_DESCRIPTION_LENGTH),
  position: position.nullable(),
  openHours: weeklyBlocks,
  cancelWindowHours: z.int().min(0).max(336),
  /** What a member may book for themself. Null is no limit. */
  bookAheadDays: z.int().min(1).max(MAX_BOOK_AHEAD_DAYS).nullable(),
  classesPerDay: z.int().min(1).max(MAX_CLASSES_PER_DAY).nullable(),
  refundFeePct: percent,
  houseRules: text(MAX_HOUSE_RULES_LENGTH),
});

export const facilityChanges = settings.partial();
export type FacilityChanges = z.infer<typeof facilityChanges>;

export const newFacility = facilityChanges.extend(
  settings.pick({ name: true, areaText: true, sports: true, timeZone: true, currency: true }).shape,
);
export type NewFacility = z.infer<typeof newFacility>;

export const setupView = settings.extend({
  id: z.string(),
  photoIds: z.array(z.string()),
  currencyFixed: z.boolean(),
  timeZoneFixed: z.boolean(),
  closed: z.boolean(),
  approval: z.enum(APPROVALS),
  suspensionReason: z.string().nullable(),
});
export type SetupView = z.infer<typeof setupView>;
