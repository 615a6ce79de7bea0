import { extended } from './extended';
import { percentOf, sum, toBasisPoints } from './money';
import { invalid } from './refusal';

/** An instructor's part in a sale. A sale has none, one of 100%, or several that add up to 100. */
export interface Credit {
  instructorId: string;
  pct: number;
}

export const MAX_CREDITS = 4;

export const soleCredit = (instructorId: string | null): Credit[] =>
  instructorId === null ? [] : [{ instructorId, pct: 100 }];

/** Every share is rounded, and the first named takes what rounding leaves. */
export function shareOut(amount: number, credits: readonly Credit[]): (Credit & { amount: number })[] {
  const [first, ...others] = credits;
  if (!first) return [];
  const shares = others.map((credit) => extended(credit, { amount: percentOf(amount, credit.pct) }));
  return [extended(first, { amount: amount - sum(shares.map((share) => share.amount)) }), ...shares];
}

/** Percentages for `count` equal shares: 33.34, 33.33 and 33.33. */
export function evenPercentages(count: number): number[] {
  const each = Math.floor(10_000 / count);
  return Array.from(
    { length: count },
    (_, index) => (index === 0 ? 10_000 - each * (count - 1) : each) / 100,
  );
}

export function assertCredits(credits: readonly Credit[]): void {
  if (new Set(credits.map(({ instructorId }) => instructorId)).size < credits.length) {
    throw invalid('creditedTwice', 'credits');
  }
  const total = sum(credits.map(({ pct }) => toBasisPoints(pct))) / 100;
  if (credits.length > 0 && total !== 100) throw invalid({ code: 'sharesNotWhole', total }, 'credits');
}
