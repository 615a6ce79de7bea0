import { MAX_ADJUSTED_DAYS, MAX_ADJUSTED_SESSIONS } from '@facility/domain/passes/adjust';
import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { z } from 'zod';
import { amount, day, deskMethod, id, idempotencyKey, line, signedAmount } from '../../http/fields';
import { quotedFigures } from '../../records/passChanges/quoted';
import { deskMembershipView } from '../../records/passes/membershipView';
import { creditInput } from '../../records/sales/credits';

export const carriedOverPass = z.object({
  memberId: id,
  passTypeId: id,
  originalPrice: amount,
  /** For a session pass. The size is the pass type's unless given. */
  totalSessions: z.int().min(1).max(1000).optional(),
  remainingSessions: z.int().min(0).max(1000).optional(),
  /** For a period pass. The days from start to end unless given. */
  totalDays: z.int().min(1).max(3660).optional(),
  startsOn: day,
  endsOn: day,
  idempotencyKey: idempotencyKey.optional(),
});

export const passChange = z.object({
  passTypeId: id,
  /** The agreed price of the new pass. The pass type's unless given. */
  price: amount.optional(),
  /** Unless given: today or the old pass's first day, if later, and after any pass that the new one renews. */
  startsOn: day.optional(),
  /** How the difference is paid, either way. */
  method: deskMethod.default('cash'),
  /** Who a difference to pay is credited to. Whoever has the old pass's sale, unless given. */
  ...creditInput,
  /** The difference that the operator saw. The change is refused if it has moved since. */
  expectedDifference: signedAmount.optional(),
  quoted: quotedFigures.optional(),
});

export const passTransfer = z.object({ memberId: id, quoted: quotedFigures.optional() });

export const passAdjustment = z.object({
  /** The corrected first day. The last day moves with it. */
  startsOn: day.optional(),
  /** To add, or below zero to take off. */
  sessions: z.int().min(-MAX_ADJUSTED_SESSIONS).max(MAX_ADJUSTED_SESSIONS).optional(),
  days: z.int().min(-MAX_ADJUSTED_DAYS).max(MAX_ADJUSTED_DAYS).optional(),
  reason: line(MAX_REASON_LENGTH),
});

export const passChangeResult = z.object({
  /** `pending` while the payment service has the difference in hand. */
  status: z.enum(['paid', 'pending']),
  movedValue: z.int(),
  difference: z.int(),
  /** The new pass, or the old one while pending. */
  membership: deskMembershipView,
});

export type CarriedOverPass = z.infer<typeof carriedOverPass>;
export type PassAdjustment = z.infer<typeof passAdjustment>;
export type PassTransfer = z.infer<typeof passTransfer>;
export type PassChangeInput = z.infer<typeof passChange>;
export type PassChangeResult = z.infer<typeof passChangeResult>;
