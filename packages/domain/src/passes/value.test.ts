import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { MAX_AMOUNT, sum } from '../money';
import { mileageEarned, mileageForRefund } from './mileage';
import { refundWorkingOf, remainingValueOf, splitRefund, visitValueOf } from './value';

const START = '2026-09-01';
const base = {
  state: 'active',
  refundedValue: 0,
  owed: 0,
  writtenOff: 0,
  startsOn: START,
  endsOn: addDays(START, 89),
  totalDays: 90,
};
const sessions = (value, total, used) => ({
  ...base,
  value,
  totalSessions: total,
  remainingSessions: total - used,
});
const period = (value) => ({ ...base, value, totalSessions: null, remainingSessions: null });
const onDay = (number, more = {}) => ({
  today: addDays(START, number - 1),
  freezes: [],
  madeUp: [],
  futureBookings: 0,
  ...more,
});

describe('the suggested refund', () => {
  it.each([
    ['a deposit', { owed: 470_000 }, 0, 146_000, 300_000],
    ['a deposit, with the fee on the money paid', { owed: 470_000 }, 10, 116_000, 300_000],
    ['a write-off', { owed: 400_000, writtenOff: 70_000 }, 0, 146_000, 300_000],
    ['an earlier refund', { owed: 470_000, refundedValue: 70_000 }, 0, 90_000, 230_000],
    ['less paid than was used', { owed: 700_000 }, 0, 0, 70_000],
  ])('gives back only what was paid: %s', (_case, money, feePct, suggested, refundable) => {
    const pass = { ...sessions(770_000, 10, 2), ...money };
    expect(refundWorkingOf(pass, onDay(1), feePct)).toMatchObject({ suggested, refundable });
  });

  it.each([
    ['25 sessions, 16 used', sessions(1_650_000, 25, 16), 10, [594_000, 165_000, 429_000]],
    ['90 days, 16 used', period(320_000), 10, [263_111, 32_000, 231_111]],
    ['20 sessions, none used', sessions(1_210_000, 20, 0), 10, [1_210_000, 121_000, 1_089_000]],
    ['3 sessions in cents, 1 used', sessions(270_00, 3, 1), 0, [180_00, 0, 180_00]],
    ['less left than the fee', sessions(200_000, 20, 19), 10, [10_000, 20_000, 0]],
  ])('%s', (_name, pass, feePct, expected) => {
    const { remainingValue, fee, suggested } = refundWorkingOf(pass, onDay(16), feePct);
    expect([remainingValue, fee, suggested]).toEqual(expected);
  });

  it('takes earlier refunds off the value, but not off the base of the fee', () => {
    const pass = { ...sessions(200_000, 10, 5), refundedValue: 40_000 };
    expect(refundWorkingOf(pass, onDay(1), 10)).toMatchObject({
      remainingValue: 80_000,
      fee: 20_000,
      refundable: 160_000,
    });
  });
});

describe('what is unused', () => {
  it('includes future bookings', () => {
    expect(remainingValueOf(sessions(100, 10, 4), onDay(1, { futureBookings: 3 })).unused).toBe(9);
  });

  it.each([
    [0, 90],
    [1, 89],
    [90, 0],
    [200, 0],
  ])('on day %i of 90 is %i days', (day, unused) => {
    expect(remainingValueOf(period(900), onDay(day)).unused).toBe(unused);
  });

  it.each([
    [10, 80],
    [11, 80],
    [20, 80],
    [21, 79],
  ])('stands still while frozen: on day %i, %i days', (day, unused) => {
    const freezes = [{ startsOn: '2026-09-11', endsOn: '2026-09-20' }];
    const pass = { ...period(900), endsOn: addDays(START, 99) };
    expect(remainingValueOf(pass, onDay(day, { freezes })).unused).toBe(unused);
  });
});

it('rounds a visit value half up, and gives a period pass none', () => {
  expect([visitValueOf(100, 3), visitValueOf(25, 10), visitValueOf(100, null)]).toEqual([33, 3, 0]);
});

it('rounds mileage down', () => {
  expect(mileageEarned(19_999, 2.5)).toBe(499);
});

const amounts = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT / 10 }), { minLength: 1, maxLength: 8 });

it('takes back exactly the mileage of a purchase that is refunded in parts', () => {
  fc.assert(
    fc.property(amounts, fc.nat(), (parts, mileage) => {
      const taken = parts.map((amount, index) =>
        mileageForRefund(mileage, { amountPaid: sum(parts), before: sum(parts.slice(0, index)), amount }),
      );
      expect(sum(taken)).toBe(mileage);
      expect(Math.min(...taken)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});

it('splits a refund so that the parts add up and none exceeds its purchase', () => {
  fc.assert(
    fc.property(amounts, fc.integer({ min: 0, max: MAX_AMOUNT }), (sizes, amount) => {
      const purchases = sizes.map((size) => ({ amount: size, refundedAmount: Math.floor(size / 3) }));
      const parts = splitRefund(amount, purchases);
      expect(sum(parts.map((part) => part.amount))).toBe(amount);
      for (const { purchase, amount: part } of parts) {
        if (purchase) expect(part + purchase.refundedAmount).toBeLessThanOrEqual(purchase.amount);
      }
    }),
    { seed: 1 },
  );
});
