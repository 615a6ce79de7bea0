import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { percentOf, scale } from '../money';
import { lengthOf, usableDaysFrom } from './status';
import type { DayRange, PassState } from './status';

export interface ValuedPass extends DayRange {
  state: PassState;
  /** What was paid for the whole pass, and how much of that has gone back. */
  value: number;
  refundedValue: number;
  totalSessions: number | null;
  remainingSessions: number | null;
  totalDays: number | null;
}

export interface PassUse {
  today: Day;
  freezes: readonly DayRange[];
  /** Reserved and not started: their sessions count as unused. */
  futureBookings: number;
}

export interface RemainingValue {
  paid: number;
  refunded: number;
  unit: 'sessions' | 'days';
  total: number;
  unused: number;
  remainingValue: number;
}

export interface RefundWorking extends RemainingValue {
  feePct: number;
  fee: number;
  suggested: number;
  /** The most that an operator may enter. */
  refundable: number;
}

export const visitValueOf = (value: number, totalSessions: number | null): number =>
  totalSessions === null ? 0 : scale(value, 1, totalSessions);

export function remainingValueOf(pass: ValuedPass, use: PassUse): RemainingValue {
  const total = pass.totalSessions ?? pass.totalDays ?? lengthOf(pass);
  const left =
    pass.remainingSessions === null
      ? usableDaysFrom(addDays(use.today, 1), pass, use.freezes)
      : pass.remainingSessions + use.futureBookings;
  const unused = pass.state === 'active' ? Math.min(left, total) : 0;
  return {
    paid: pass.value,
    refunded: pass.refundedValue,
    unit: pass.remainingSessions === null ? 'days' : 'sessions',
    total,
    unused,
    remainingValue: scale(pass.value - pass.refundedValue, unused, total),
  };
}

/** The fee is a share of what was paid, not of what remains. */
export function refundWorkingOf(pass: ValuedPass, use: PassUse, feePct: number): RefundWorking {
  const remaining = remainingValueOf(pass, use);
  const fee = percentOf(pass.value, feePct);
  return {
    ...remaining,
    feePct,
    fee,
    suggested: Math.max(0, remaining.remainingValue - fee),
    refundable: pass.value - pass.refundedValue,
  };
}

/**
 * Draws a refund from the purchases behind a pass, given latest first, so a top-up goes back before the sale
 * that it topped up. What none of them covers was paid in an earlier system, and has no `purchase`.
 */
export function splitRefund<Purchase extends { amount: number; refundedAmount: number }>(
  amount: number,
  purchases: readonly Purchase[],
): { purchase: Purchase | null; amount: number }[] {
  let rest = amount;
  const parts = purchases.map((purchase) => {
    const part = Math.min(rest, purchase.amount - purchase.refundedAmount);
    rest -= part;
    return { purchase, amount: part };
  });
  return [...parts, { purchase: null, amount: rest }].filter((part) => part.amount > 0);
}
