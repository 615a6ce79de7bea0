import { describe, expect, it } from 'vitest';
import { payoutOf, payoutSteps } from '../../settlement/payout';
import { ENGLISH } from '../index';

const { lineWords, stepWords } = ENGLISH.pay;

const SEPTEMBER = { month: '2026-09', currency: 'KRW' };
const ruleLine = (rule, quantity, conditionMet = true) =>
  lineWords({ type: 'rule', rule: { startsOn: '2026-01-01', ...rule }, quantity, conditionMet }, SEPTEMBER);

describe('a line’s working', () => {
  it.each([
    [{ kind: 'base', amount: 900_000 }, 15, '15 of 30 days × ₩900,000 a month'],
    [{ kind: 'perMember', amount: 3_000 }, 1, '1 member × ₩3,000'],
    [{ kind: 'perGroupClass', amount: 20_000 }, 12, '12 group classes × ₩20,000'],
    [{ kind: 'perPrivateClass', amount: 30_000 }, 1, '1 private class × ₩30,000'],
    [{ kind: 'excessClass', amount: 5_000, threshold: 20 }, 4, '4 classes over 20 × ₩5,000'],
    [{ kind: 'excessSales', amount: 1, threshold: 500 }, 500, 'Net sales of ₩500 are not above ₩500'],
    [{ kind: 'excessSales', amount: 1, threshold: 500 }, 501, 'Net sales of ₩501 are above ₩500'],
    [{ kind: 'salesPct', pct: 7.5 }, 200_000, '7.5% of ₩200,000 in sales'],
    [{ kind: 'perHour', amount: 45_000 }, 750, '12 h 30 min × ₩45,000 an hour'],
    [{ kind: 'perAttendee', amount: 2_000 }, 1200, '1,200 heads × ₩2,000'],
    [{ kind: 'lessonValuePct', pct: 40 }, 70_000, '40% of ₩70,000 in lesson value'],
  ])('%o × %i', (rule, quantity, working) => {
    expect(ruleLine(rule, quantity).working).toBe(working);
  });

  it('says why a rule with a sales condition pays nothing', () => {
    expect(ruleLine({ kind: 'salesPct', pct: 5, aboveNetSales: 900 }, 800, false).working).toBe(
      '5% of ₩800 in sales, not earned: net sales are not above ₩900',
    );
  });

  it('gives the days of a rule that covers part of the month', () => {
    const basis = (days) => ruleLine({ kind: 'salesPct', pct: 5, ...days }, 0).basis;
    expect(basis({ startsOn: '2026-09-01', endsOn: '2026-09-30' })).toBe('5% of net sales');
    expect(basis({ endsOn: '2026-09-15' })).toBe('5% of net sales, until Sep 15, 2026');
    expect(basis({ startsOn: '2026-09-16' })).toBe('5% of net sales, from Sep 16, 2026');
  });

  it('shows the share by which a refund reverses an adjustment', () => {
    const line = {
      type: 'reversal',
      quantity: -50_000,
      saleAmount: 200_000,
      adjustment: { amount: 20_000, reason: 'Her sale' },
      refund: { day: '2026-09-03', memberName: null, passName: 'pass', saleMonth: '2026-08' },
    };
    expect(lineWords(line, SEPTEMBER)).toMatchObject({
      working: '−₩20,000 × ₩50,000 refunded ÷ ₩200,000',
      basis: expect.stringContaining('Deleted account’s pass, sold in August 2026'),
    });
  });
});

describe('the payout', () => {
  it.each([
    [1_234_567, 0, { kind: 'koreanFreelancer' }],
    [100_000, -30_000, { kind: 'percent', pct: 8.8 }],
    [10_000, -30_000, { kind: 'none' }],
    [-5_000, 0, { kind: 'koreanFreelancer' }],
  ])('adds up from top to bottom: %i with %i carried in', (total, carriedIn, withholding) => {
    const payout = payoutOf(total, carriedIn, withholding);
    const steps = payoutSteps(payout).map((step) => ({ ...step, ...stepWords(step, 'KRW') }));
    let running = total;
    for (const { amount, isSum } of steps) {
      if (isSum) expect(amount).toBe(running);
      else running += amount;
    }
    expect(steps.at(-1)).toMatchObject({ label: 'Payable', amount: payout.payable });
  });
});
