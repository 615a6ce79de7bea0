import { CURRENCIES } from '@facility/domain/money';
import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, day, deskMethod, id, idempotencyKey, line } from '../../http/fields';

export const reason = line(MAX_REASON_LENGTH);

export const newSale = z.object({
  memberId: id,
  passTypeId: id,
  amount,
  method: deskMethod,
  /** Today unless given. */
  paidOn: day.optional(),
  /** The day of payment unless given. */
  startsOn: day.optional(),
  instructorId: id.nullish(),
  idempotencyKey: idempotencyKey.optional(),
});

export const saleCorrection = z.object({
  amount: amount.optional(),
  method: deskMethod.optional(),
  paidOn: day.optional(),
  reason,
});

const named = z.object({ id: z.string(), name: z.string() });

export const saleView = z
  .object({
    id: z.string(),
    status: z.enum(['paid', 'voided']),
    member: named,
    membershipId: z.string(),
    passName: z.string(),
    amount: z.int(),
    currency: z.enum(CURRENCIES),
    method: z.enum(PAYMENT_METHODS),
    paidOn: day,
    locked: z.boolean(),
    instructor: named.nullable(),
    couponDiscount: z.int(),
    mileageUsed: z.int(),
    mileageEarned: z.int(),
    refundedAmount: z.int(),
    refunds: z.array(
      z.object({
        id: z.string(),
        status: z.enum(['paid', 'pending']),
        amount: z.int(),
        method: z.enum(PAYMENT_METHODS),
        day,
        reason: z.string().nullable(),
      }),
    ),
    changes: z.array(
      z.object({ id: z.string(), summary: z.string(), authorName: z.string(), day, time: z.string() }),
    ),
  })
  .meta({ id: 'Sale' });

export type NewSale = z.infer<typeof newSale>;
export type SaleCorrection = z.infer<typeof saleCorrection>;
export type SaleView = z.infer<typeof saleView>;

export const listedSale = z.object({ id: z.string(), passName: z.string(), amount: z.int(), paidOn: day });
export type ListedSale = z.infer<typeof listedSale>;
