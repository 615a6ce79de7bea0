import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { percentOf, scale } from '../money';
import { daysLeftFrom, lengthOf } from './status';
import type { DayRange, DaysOff, PassState } from './status';

export interface PassMoney {
  /** The agreed price of the whole pass. */
  value: number;
  /** The parts of the price that are still to pay, and that never will be. */
  owed: number;
  writtenOff: number;
  refundedValue: number;
}

export interface PassSize {
  totalSessions: number | null;
  /** What staff added less what they took off. Above zero, it is part of `totalSessions`. */
  adjustedSessions?: number;
}

export interface ValuedPass extends DayRange, PassMoney, PassSize {
  state: PassState;
  remainingSessions: number | null;
  totalDays: number | null;
}

export interface PassUse extends DaysOff {
  today: Day;
  /** Reserved and not started: their sessions count as unused. */
  futureBookings: number;
}

export interface RemainingValue {
  price: number;
  paid: number;
  owed: number;
  writtenOff: number;
  refunded: number;
  unit: 'sessions' | 'days';
  total: number;
  unused: number;
  /** The pass has expired, so what is unused is worth nothing. */
  lapsed: boolean;
  /** Of the price, whether or not it was paid. */
  remainingValue: number;
  /** The remaining value less what was not paid: what a refund starts from, and a change or transfer moves. */
  paidValue: number;
}

export interface RefundWorking extends RemainingValue {
  feePct: number;
  fee: number;
  suggested: number;
  /** The most that an operator may enter. */
  refundable: number;
}

export const paidFor = ({ value, owed, writtenOff }: PassMoney): number => value - owed - writtenOff;

export const refundableOf = (pass: PassMoney): number => paidFor(pass) - pass.refundedValue;

/** The sessions that the price is spread over. */
export const soldSessionsOf = ({ totalSessions, adjustedSessions = 0 }: PassSize): number | null =>
  totalSessions === null ? null : totalSessions - Math.max(0, adjustedSessions);

export const visitValueOf = (value: number, totalSessions: number | null): number =>
  totalSessions === null ? 0 : scale(value, 1, totalSessions);

export function remainingValueOf(pass: ValuedPass, use: PassUse): RemainingValue {
  const total = soldSessionsOf(pass) ?? pass.totalDays ?? lengthOf(pass);
  const left =
    pass.remainingSessions === null
      ? daysLeftFrom(addDays(use.today, 1), pass, use)
      : pass.remainingSessions + use.futureBookings;
  const unused = pass.state === 'active' ? Math.min(left, total) : 0;
  const { value: price, owed, writtenOff } = pass;
  const lapsed = pass.state === 'active' && pass.endsOn < use.today;
  const remainingValue = lapsed ? 0 : scale(price - pass.refundedValue, unused, total);
  return {
    price,
    paid: paidFor(pass),
    owed,
    writtenOff,
    refunded: pass.refundedValue,
    unit: pass.remainingSessions === null ? 'days' : 'sessions',
    total,
    unused,
    lapsed,
    remainingValue,
    paidValue: Math.max(0, remainingValue - owed - writtenOff),
  };
}

/** What a form that refunds or changes a pass was filled in from. */
const QUOTED_FIGURES = ['paidValue', 'refundable', 'owed', 'futureBookings'] as const;
export type QuotedFigures = Record<(typeof QUOTED_FIGURES)[number], number>;

export const figuresOf = ({ paidValue, refundable, owed, futureBookings }: QuotedFigures): QuotedFigures => ({
  paidValue,
  refundable,
  owed,
  futureBookings,
});

export const isSameQuote = (a: QuotedFigures, b: QuotedFigures): boolean =>
  QUOTED_FIGURES.every((figure) => a[figure] === b[figure]);

/** The fee is a share of what was paid, not of what remains. */
export function refundWorkingOf(pass: ValuedPass, use: PassUse, feePct: number): RefundWorking {
  const remaining = remainingValueOf(pass, use);
  const fee = percentOf(remaining.paid, feePct);
  return {
    ...remaining,
    feePct,
    fee,
    suggested: Math.max(0, remaining.paidValue - fee),
    refundable: refundableOf(pass),
  };
}

/**
 * Draws a refund from the payments behind a pass, given latest first, so a balance or a top-up goes back before
 * the deposit. What none of them covers was paid in an earlier system, and has no `purchase`.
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
