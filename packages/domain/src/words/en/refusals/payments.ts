import type { Day, Month } from '../../../calendar';
import { formatMoney } from '../../../money';
import type { Money, Named } from '../../values';
import type { Formats } from '../../../formats';
import { monthName } from '../phrases';

export const payments = {
  aboveOwed: ({ amount, currency }: Money): string =>
    amount > 0 ? `Only ${formatMoney(amount, currency)} is still to pay.` : 'Nothing is left to pay.',
  abovePrice: ({ amount, currency }: Money): string =>
    `What is paid or written off would be ${formatMoney(amount, currency)} more than the price.`,
  afterPayment: ({ day }: { day: Day }, formats: Formats): string =>
    `Part of this sale was paid on ${formats.date(day)}, so it cannot be dated later.`,
  afterRefund: ({ day }: { day: Day }, formats: Formats): string =>
    `This sale was refunded on ${formats.date(day)}, so it cannot be dated later.`,
  beforeSale: ({ day }: { day: Day }, formats: Formats): string =>
    `The pass was sold on ${formats.date(day)}, so a payment cannot be dated earlier.`,
  belowRefunds: ({ amount, currency }: Money): string =>
    `${formatMoney(amount, currency)} of this payment was refunded, so it cannot be less.`,
  'classNotAllowed.ticket': 'This ticket does not cover that class.',
  couponDiscount: 'Give either a percentage or an amount off.',
  couponExpired: 'That day has already passed.',
  couponHolder: 'A coupon is for one member or for one level.',
  couponUnavailable: 'That coupon is used, has expired or is not yours.',
  creditGivenTwice: 'Give either one instructor or the shares.',
  creditMissing: 'Say who is credited, or that nobody is.',
  creditedTwice: 'Name each instructor once.',
  firstPayment: 'This is the sale’s first payment. Correct its amount, or void the whole sale.',
  futureSale: 'A sale cannot be dated in the future.',
  levelArchived: ({ name }: Named): string => `${name} is archived.`,
  nameRequired: 'Enter your name, so that the facility knows who is coming.',
  noPaymentService: 'This facility takes no payments in the app. Buy at the desk.',
  notASale: 'That is a refund. It follows its sale.',
  'notASale.payment': 'That is one payment of a sale. Void that payment, or the sale itself.',
  notEnoughMileage: 'You do not have that much mileage.',
  'notEnoughMileage.member': ({ amount, currency }: Money): string =>
    `The member has only ${formatMoney(amount, currency)} of mileage.`,
  notOnSale: 'That pass is no longer on sale.',
  nothingToCorrect: 'Change the amount, the date or the method.',
  nothingToRefund: 'Enter an amount to refund, or end the pass.',
  'offerGone.beingGivenBack':
    'That was no longer available when the payment went through. Anything you paid is being given back.',
  'offerGone.givenBack':
    'That was no longer available when the payment went through. Your payment was given back.',
  owedAfterTransfer: 'This pass was transferred, so nothing can be left to pay on it.',
  paidInApp: 'This was paid in the app, so it can be refunded but not corrected or voided.',
  paidLongAgo: 'That is more than two months back. Check the month and the year.',
  passChangedSince:
    'This pass was changed for another, whose price rests on this amount, so the amount cannot be corrected.',
  payOnPage: 'Finish this payment on the payment provider’s page.',
  paymentFailed: 'The payment failed, and nothing was charged. Try again.',
  paymentInDoubt:
    'This payment was not finished, and nothing was bought. You may have been charged, so ask the facility before you pay again.',
  paymentInProgress: 'This payment is still going through. Try again in a moment.',
  paymentTimedOut:
    'The payment timed out, and nothing was bought. If you were charged, it is refunded automatically. Try again.',
  paymentRefunded: 'Part of this payment was refunded, so it cannot be voided.',
  paymentVoided: 'This payment was voided.',
  priceChanged: ({ amount, currency }: Money): string =>
    `The total is now ${formatMoney(amount, currency)}. Nothing was charged.`,
  priceNotPaid: 'Part of this pass’s price is still to pay. Take the balance, or write it off, first.',
  refundFailed: 'The payment service refused the refund. Nothing was changed.',
  'refundFailed.noService':
    'This was paid in the app, and no payment service is set up to refund it. Nothing was changed.',
  refundTooLarge: ({ amount, currency }: Money): string =>
    amount > 0 ? `At most ${formatMoney(amount, currency)} is left to refund.` : 'Nothing is left to refund.',
  saleVoided: 'This sale was voided.',
  severalPayments: 'This sale was paid in parts. Correct the amount or method of one payment.',
  sharesNotWhole: ({ total }: { total: number }): string => `The shares add up to ${total}%. Make them 100%.`,
  slotNotWanted: 'Buy this pass without a slot, then book with it.',
  slotRequired: 'Choose a slot for this ticket.',
  termsChanged: 'The terms have changed. Read them again before you pay.',
  tooManyCoupons: ({ holder, limit }: { holder: 'member' | 'levels'; limit: number }): string =>
    `${holder === 'member' ? 'A member' : 'The levels together'} can have ${limit} coupons that have not expired. Withdraw one first.`,
  tooManyPayments: ({ limit }: { limit: number }): string =>
    `A sale takes at most ${limit} payments, so this one must be the whole balance.`,
  tooMuchMileage: ({ amount, currency }: Money): string =>
    `A balance is at most ${formatMoney(amount, currency)}.`,
  visitValueLocked: ({ month }: { month: Month }): string =>
    `This pass was used in ${monthName(month)}, which is locked, so its value cannot change. To correct pay, add an adjustment to an open month.`,
};
