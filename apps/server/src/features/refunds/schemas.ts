import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, day, deskMethod, idempotencyKey, text } from '../../http/fields';
import { deskMembershipView } from '../../records/passes/membershipView';

export const refundQuote = z
  .object({
    paid: z.int(),
    refunded: z.int(),
    unit: z.enum(['sessions', 'days']),
    total: z.int(),
    unused: z.int(),
    remainingValue: z.int(),
    feePct: z.number(),
    fee: z.int(),
    suggested: z.int(),
    refundable: z.int(),
    futureBookings: z.int(),
    /** The purchases that a refund draws on, in the order that it does. */
    sources: z.array(
      z.object({
        id: z.string(),
        passName: z.string(),
        paidOn: day,
        amount: z.int(),
        refundedAmount: z.int(),
        method: z.enum(PAYMENT_METHODS),
        throughService: z.boolean(),
        instructor: z.object({ id: z.string(), name: z.string() }).nullable(),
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
