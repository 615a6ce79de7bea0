import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertCredits, evenPercentages, shareOut } from './credits';
import { MAX_AMOUNT, sum } from './money';

const creditsOf = (...pcts) => pcts.map((pct, index) => ({ instructorId: `i${index}`, pct }));
const amountsOf = (amount, pcts) => shareOut(amount, creditsOf(...pcts)).map((share) => share.amount);

it('gives the first named what rounding leaves', () => {
  expect(amountsOf(100_001, [50, 50])).toEqual([50_000, 50_001]);
  expect(amountsOf(100_001, [])).toEqual([]);
});

it('shares any amount whole, and its refund as its mirror', () => {
  const property = fc.property(fc.maxSafeNat(), fc.integer({ min: 1, max: 4 }), (any, count) => {
    const [amount, pcts] = [any % MAX_AMOUNT, evenPercentages(count)];
    assertCredits(creditsOf(...pcts));
    const back = amountsOf(-amount, pcts);
    expect(sum(amountsOf(amount, pcts))).toBe(amount);
    expect(amountsOf(amount, pcts).map((share, index) => share + back[index])).toEqual(pcts.map(() => 0));
  });
  fc.assert(property, { seed: 13 });
});

it('refuses shares that are not 100% or name someone twice', () => {
  expect(() => assertCredits(creditsOf(33.33, 33.33, 33.33))).toThrow('add up to 99.99%');
  expect(() => assertCredits([...creditsOf(50), ...creditsOf(50)])).toThrow('once');
});
