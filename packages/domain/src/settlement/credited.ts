// Whose sales are whose: one instructor's part of the month's payments, or a team's.
import { shareOut } from '../credits';
import type { Credit } from '../credits';
import { extended } from '../extended';
import { fromBasisPoints, sum, toBasisPoints } from '../money';
import { addTo } from './inputs';
import type { Payments, Refund, Sale } from './inputs';
import type { PayRule } from './payRule';

export const totalOf = (entries: readonly { amount: number }[]): number =>
  entries.reduce((total, { amount }) => total + amount, 0);

export const totalPct = (credits: readonly { pct: number }[]): number =>
  fromBasisPoints(sum(credits.map(({ pct }) => toBasisPoints(pct))));

export const netOf = ({ sales, refunds }: Payments): number => totalOf(sales) - totalOf(refunds);

/** A refund follows its sale. */
export const creditsFor = (payment: Sale | Refund): readonly Credit[] =>
  ('sale' in payment ? payment.sale : payment)?.credits ?? [];

/** The instructors whose sales a rule looks at. */
export const sellersOf = (rule: PayRule): readonly string[] => rule.salesOf ?? [rule.instructorId];

/** The part of a payment that is credited to these instructors, if any is. Their shares are added. */
export function partFor<T extends Sale | Refund>(payment: T, sellers: readonly string[]): T | undefined {
  const credits = creditsFor(payment);
  const isListed = ({ instructorId }: Credit): boolean => sellers.includes(instructorId);
  if (!credits.some(isListed)) return undefined;
  if (credits.every(isListed)) return payment;
  const amount = totalOf(shareOut(payment.amount, credits).filter(isListed));
  return extended(payment, { amount, share: { of: payment.amount, credits: credits.filter(isListed) } });
}

export function creditedTo({ sales, refunds }: Payments, sellers: readonly string[]): Payments {
  const team = new Set(sellers);
  const inTeam = ({ instructorId }: Credit): boolean => team.has(instructorId);
  const partsOf = <T extends Sale | Refund>(payments: readonly T[]): T[] =>
    payments
      .filter((payment) => creditsFor(payment).some(inTeam))
      .map((payment) => partFor(payment, sellers))
      .filter((part) => part !== undefined);
  return { sales: partsOf(sales), refunds: partsOf(refunds) };
}

/** Each instructor's part of these payments. */
export function byInstructor<T extends Sale | Refund>(payments: readonly T[]): Map<string, T[]> {
  const parts = new Map<string, T[]>();
  for (const payment of payments) {
    const credits = creditsFor(payment);
    for (const { instructorId } of credits) {
      const part = credits.length === 1 ? payment : partFor(payment, [instructorId]);
      if (part) addTo(parts, instructorId, part);
    }
  }
  return parts;
}
