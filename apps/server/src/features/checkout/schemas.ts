import { CURRENCIES } from '@facility/domain/money';
import { PASS_KINDS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { amount, country, day, id, idempotencyKey, line } from '../../http/fields';
import { usableCoupon } from '../../records/loyalty/coupons';
import { classTypeLabel, instructorLabel, localMoment, localSpan } from '../../records/sessions/sessionView';
import { slotChoice } from '../../records/slots/schemas';

/** A one-time ticket needs a slot, and a pass takes none. */
export const goods = z.object({ passTypeId: id, slot: slotChoice.optional() });

export const order = goods.extend({
  couponId: id.optional(),
  /** The most to spend. What the bill does not need stays with the buyer. */
  mileage: amount.optional(),
  /** What the buyer was shown. If either no longer holds, nothing is charged. */
  expectedTotal: amount.optional(),
  termsVersion: z.string().max(64).optional(),
  /** For a buyer whose profile lacks them. */
  name: line().optional(),
  kioskPhone: line(40).optional(),
  country,
  /** Which app a provider's page leads back to. The web app unless given. */
  returnTo: z.enum(['web', 'phone']).optional(),
  idempotencyKey: idempotencyKey.optional(),
});

export const quote = z.object({
  facility: z.object({ id: z.string(), name: z.string(), currency: z.enum(CURRENCIES), today: day }),
  passType: z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(PASS_KINDS),
    sessions: z.int().nullable(),
    price: z.int(),
  }),
  classTypes: z.array(classTypeLabel),
  startsOn: day,
  endsOn: day,
  slot: localSpan
    .extend({
      classType: classTypeLabel,
      instructor: instructorLabel.nullable(),
      cancelDeadline: localMoment,
      canStillCancel: z.boolean(),
      /** A pass that the buyer already holds and could book it with. */
      usablePassId: z.string().nullable(),
      /** A cheaper ticket for it, which the buyer can have as a first-timer. */
      firstTimerTicket: z.object({ id: z.string(), name: z.string(), price: z.int() }).nullable(),
    })
    .nullable(),
  coupons: z.array(usableCoupon),
  mileageBalance: z.int(),
  mileageRatePct: z.number(),
  terms: z.object({ cancelWindowHours: z.number(), refundFeePct: z.number(), houseRules: z.string() }),
  termsVersion: z.string(),
  needsName: z.boolean(),
  needsPhone: z.boolean(),
  canPayInApp: z.boolean(),
});

export const receipt = z.object({
  paymentId: z.string(),
  membershipId: z.string(),
  /** Null when a pass was bought. */
  bookingId: z.string().nullable(),
  amount: z.int(),
  couponDiscount: z.int(),
  mileageUsed: z.int(),
  mileageEarned: z.int(),
});

export const outcome = z.object({
  /** `notMade`: the order was refused, or has not arrived. */
  status: z.enum(['notMade', 'pending', 'paid', 'failed']),
  receipt: receipt.nullable(),
  /** While it is pending: the provider's page, where the buyer has to pay. */
  payUrl: z.string().optional(),
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export type Outcome = z.infer<typeof outcome>;
export type Goods = z.infer<typeof goods>;
export type Order = z.infer<typeof order>;
export type Quote = z.infer<typeof quote>;
export type Receipt = z.infer<typeof receipt>;
