import { MAX_LEVEL_NAME_LENGTH, MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { z } from 'zod';
import { amount, because, day, id, line, percent, signedAmount } from '../../http/fields';

const levelFields = z.object({
  name: line(MAX_LEVEL_NAME_LENGTH),
  rank: z.int().min(1).max(1000),
  mileageRatePct: percent,
});

/** With no rank, it goes above the others. */
export const newLevel = levelFields.partial({ rank: true });
export const levelChanges = levelFields.extend({ archived: z.boolean() }).partial();
export const levelView = levelFields.extend({ id: z.string(), archived: z.boolean() }).meta({ id: 'Level' });

/** For one member or for one level, with one kind of discount. */
export const newCoupon = z.object({
  name: line(),
  memberId: id.optional(),
  levelId: id.optional(),
  discountPct: percent.gt(0).optional(),
  discountAmount: amount.min(1).optional(),
  expiresOn: day,
});

export const mileageAdjustment = z.object({
  delta: signedAmount.refine((delta) => delta !== 0, because('invalidInput.zero')),
  reason: line(MAX_REASON_LENGTH),
});

export const mileageEntryView = z.object({ id: z.string(), delta: z.int(), reason: z.string(), day });

export type NewLevel = z.infer<typeof newLevel>;
export type LevelChanges = z.infer<typeof levelChanges>;
export type LevelView = z.infer<typeof levelView>;
export type NewCoupon = z.infer<typeof newCoupon>;

export type MileageAdjustment = z.infer<typeof mileageAdjustment>;
export type MileageEntryView = z.infer<typeof mileageEntryView>;
