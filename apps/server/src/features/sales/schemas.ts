import { CURRENCIES } from '@facility/domain/money';
import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, day, deskMethod, id, idempotencyKey, line } from '../../http/fields';
import { creditFields, creditInput } from '../../records/sales/credits';
import { deskOrder, tender } from '../../records/sales/deskOrder';
import { shownName } from '../../http/shownFields';

export const reason = line(MAX_REASON_LENGTH);

export const newSale = deskOrder.extend({ memberId: id, idempotencyKey: idempotencyKey.optional() });

export const newCredit = z.object(creditInput);

/** Dated today unless `paidOn` is given. */
export const newPayment = tender.extend({ paidOn: day.optional() });

export const newWriteOff = z.object({ amount: amount.min(1), reason });

export const paymentCorrection = z.object({
  amount: amount.optional(),
  method: deskMethod.optional(),
  paidOn: day.optional(),
  reason,
});

export const saleCorrection = paymentCorrection.extend({
  price: amount
    .optional()
    .describe('Unless given, it follows the amount of a sale that was paid at once and in full.'),
});

const payment = z.object({
  id: z.string(),
  status: z.enum(['paid', 'voided']),
  amount: z.int(),
  method: z.enum(PAYMENT_METHODS),
  paidOn: day,
  locked: z.boolean(),
  refundedAmount: z.int(),
});

const named = z.object({ id: z.string(), name: shownName });

/** Its id, method and day are its first payment's. */
export const saleView = payment
  .extend({
    member: named,
    membershipId: z.string(),
    passName: z.string(),
    replacedPassName: z
      .string()
      .nullable()
      .describe('If the sale is the difference of a change: the pass that voiding it brings back.'),
    price: z.int().describe('After coupon and mileage.'),
    amount: z.int().describe('All that has been paid: the price less what is owed or written off.'),
    owed: z.int().describe('The balance.'),
    writtenOff: z.int().describe('The write-offs, and any balance that was cleared when the pass ended.'),
    currency: z.enum(CURRENCIES),
    payments: z.array(payment),
    writeOffs: z.array(z.object({ id: z.string(), amount: z.int(), reason: z.string(), day })),
    ...creditFields,
    renewal: z.boolean(),
    renewalStated: z
      .boolean()
      .describe('An operator said so. Otherwise it follows the member’s earlier passes.'),
    couponDiscount: z.int(),
    mileageUsed: z.int(),
    mileageEarned: z.int(),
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
export type NewCredit = z.infer<typeof newCredit>;
export type NewPayment = z.infer<typeof newPayment>;
export type NewWriteOff = z.infer<typeof newWriteOff>;
export type PaymentCorrection = z.infer<typeof paymentCorrection>;
export type SaleCorrection = z.infer<typeof saleCorrection>;
export type SaleView = z.infer<typeof saleView>;

export const owingSale = z.object({
  saleId: z.string(),
  memberId: z.string(),
  memberName: shownName,
  passName: z.string(),
  soldOn: day,
  owed: z.int(),
});

export const listedSale = z.object({ id: z.string(), passName: z.string(), amount: z.int(), paidOn: day });
export type ListedSale = z.infer<typeof listedSale>;
