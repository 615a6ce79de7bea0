import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, day, deskMethod, idempotencyKey, text } from '../../http/fields';
import { quotedFigures } from '../../records/passChanges/quoted';
import { deskMembershipView } from '../../records/passes/membershipView';
import { creditFields } from '../../records/sales/credits';

export const refundQuote = z
  .object({
    price: z.int(),
    paid: z.int(),
    owed: z.int(),
    writtenOff: z.int(),
    refunded: z.int(),
    unit: z.enum(['sessions', 'days']),
    total: z.int(),
    unused: z.int(),
    /** The pass has expired, so what is unused is worth nothing. */
    lapsed: z.boolean(),
    remainingValue: z.int(),
    /** The remaining value less what is owed or written off. A change of pass moves this. */
    paidValue: z.int(),
    feePct: z.number(),
    fee: z.int(),
    suggested: z.int(),
    refundable: z.int(),
    futureBookings: z.int(),
    /** The payments that a refund draws on, in the order that it does. */
    sources: z.array(
      z.object({
        id: z.string(),
        passName: z.string(),
        paidOn: day,
        amount: z.int(),
        refundedAmount: z.int(),
        method: z.enum(PAYMENT_METHODS),
        throughService: z.boolean(),
        ...creditFields,
      }),
    ),
  })
  .meta({ id: 'RefundQuote' });

export const newRefund = z.object({
  amount,
  /** False for a goodwill refund, after which the pass is still usable. */
  endsPass: z.boolean(),
  method: deskMethod.optional(),
  reason: text(MAX_REASON_LENGTH).optional(),
  quoted: quotedFigures.optional(),
  idempotencyKey: idempotencyKey.optional(),
});

export const refundResult = z.object({
  /** Null when a pass was ended with no money returned. */
  id: z.string().nullable(),
  /** `pending` while the payment service has not answered. It is asked again until it does. */
  status: z.enum(['paid', 'pending']),
  membership: deskMembershipView,
});

export type RefundQuote = z.infer<typeof refundQuote>;
export type NewRefund = z.infer<typeof newRefund>;
export type RefundResult = z.infer<typeof refundResult>;
