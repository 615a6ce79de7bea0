import { percentOfRoundedDown, scale } from '../money';

export const mileageEarned = (amountPaid: number, ratePct: number): number =>
  percentOfRoundedDown(amountPaid, ratePct);

/** The part of a purchase's mileage that goes with the refunded part of it. */
export const mileageShare = (mileage: number, refunded: number, amountPaid: number): number =>
  amountPaid === 0 ? 0 : scale(mileage, refunded, amountPaid);

/** Rounds the running total, so that refunds in parts come to the same as one refund of their sum. */
export const mileageForRefund = (
  mileage: number,
  { amountPaid, before, amount }: { amountPaid: number; before: number; amount: number },
): number => mileageShare(mileage, before + amount, amountPaid) - mileageShare(mileage, before, amountPaid);
