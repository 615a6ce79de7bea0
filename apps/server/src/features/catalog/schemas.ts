import { AVAILABILITIES } from '@facility/domain/passes/onSale';
import { CLASS_COLOURS, CLASS_KINDS, PASS_KINDS, SPORTS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, because, id, line } from '../../http/fields';
import { capacity, MAX_CATALOG_ITEMS, minutes } from '../../records/catalog/limits';

const classTypeFields = z.object({
  name: line(),
  sport: z.enum(SPORTS),
  kind: z.enum(CLASS_KINDS),
  capacity,
  minutes,
  colour: z.enum(CLASS_COLOURS),
});

export const newClassType = classTypeFields.partial({ minutes: true, colour: true });
export const classTypeView = classTypeFields.extend({ id: z.string(), archived: z.boolean() });
export const classTypeChanges = classTypeView.omit({ id: true }).partial();

const passTypeFields = z.object({
  name: line(),
  kind: z.enum(PASS_KINDS),
  sessions: z.int().min(1).max(1000).nullable(),
  days: z.int().min(1).max(3660).nullable(),
  price: amount,
  allowedClassTypeIds: z.array(id).min(1, because('invalidInput.noClass')).max(MAX_CATALOG_ITEMS),
  deskOnly: z.boolean().describe('Kept out of every public list and price, and not sold in the app.'),
  firstTimersOnly: z.boolean().describe('Sold only to someone who has never held a pass here.'),
});

export const newPassType = passTypeFields.partial({
  sessions: true,
  days: true,
  deskOnly: true,
  firstTimersOnly: true,
});
export const passTypeChanges = passTypeFields.extend({ archived: z.boolean() }).partial();

export const passTypeView = passTypeFields.extend({
  id: z.string(),
  allowedClassTypeIds: z.array(z.string()).describe('Empty if an import made it before there was any class.'),
  archived: z.boolean(),
  availability: z.enum(AVAILABILITIES).describe('Where it is on sale, or why it is not.'),
});

export type NewClassType = z.infer<typeof newClassType>;
export type ClassTypeChanges = z.infer<typeof classTypeChanges>;
export type ClassTypeView = z.infer<typeof classTypeView>;
export type NewPassType = z.infer<typeof newPassType>;
export type PassTypeChanges = z.infer<typeof passTypeChanges>;
export type PassTypeView = z.infer<typeof passTypeView>;
