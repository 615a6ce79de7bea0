import { MAX_PAYMENTS_AT_ONCE } from '@facility/domain/passes/sale';
import { z } from 'zod';
import { amount, day, deskMethod, id } from '../../http/fields';
import { creditInput } from './credits';

export const tender = z.object({ amount: amount.min(1), method: deskMethod });

export const renewal = z.boolean().nullable().describe('Null to follow the member’s earlier passes.');

export const deskOrder = z.object({
  passTypeId: id,
  amount: amount.describe('What is paid now, by `method`. For a deposit, give the price too.'),
  method: deskMethod,
  otherPayments: z
    .array(tender)
    .max(MAX_PAYMENTS_AT_ONCE - 1)
    .optional()
    .describe('More that is paid at the same time, as when card and cash are used together.'),
  price: amount
    .optional()
    .describe(
      'The agreed price, before coupon and mileage. Unless given it is what is paid now, or with either of those the list price.',
    ),
  couponId: id.optional(),
  mileage: amount.optional().describe('The most to spend.'),
  /** Today unless given. */
  paidOn: day.optional(),
  /** The day of payment unless given. */
  startsOn: day.optional(),
  ...creditInput,
  renewal: renewal.optional(),
});

export type DeskOrder = z.infer<typeof deskOrder>;
