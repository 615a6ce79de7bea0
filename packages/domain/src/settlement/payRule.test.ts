import { describe, expect, test } from 'vitest';
import { assertValidPayRule, payRuleProblems } from './payRule';
import { assertValidWithholding, taxesOn } from './withholding';

describe('a pay rule', () => {
  test.each([
    [{ kind: 'salesPct', pct: 100.01 }, 'pct', /0 to 100/],
    [{ kind: 'salesPct', pct: 1.155 }, 'pct', /two decimals/],
    [{ kind: 'salesPct', pct: NaN }, 'pct', /0 to 100/],
    [{ kind: 'salesPct', pct: 5, minHeads: 1 }, 'minHeads', /takes no/],
    [{ kind: 'base' }, 'amount', /Enter the amount/],
    [{ kind: 'base', amount: -1 }, 'amount', /0 or more/],
    [{ kind: 'base', amount: 10.5 }, 'amount', /too many decimals/],
    [{ kind: 'base', amount: 1e12 + 1 }, 'amount', /too large/],
    [{ kind: 'base', amount: 1, endsOn: '2026-08-31' }, 'endsOn', /before the first day/],
    [{ kind: 'base', amount: 1, startsOn: '2026-02-30' }, 'startsOn', /real date/],
    [{ kind: 'excessClass', amount: 1 }, 'threshold', /Enter the threshold/],
    [{ kind: 'excessClass', amount: 1, threshold: 2.5 }, 'threshold', /whole number/],
    [{ kind: 'perMember', amount: 1, startsOn: '2026-09-02' }, 'startsOn', /starts on a 1st/],
    [{ kind: 'excessSales', amount: 1, threshold: 5e6, endsOn: '2026-10-30' }, 'endsOn', /last day/],
    [{ kind: 'perHour', amount: 1, classTypeIds: [] }, 'classTypeIds', /at least one/],
    [{ kind: 'perAttendee', amount: 1, threshold: 5, maxHeads: 5 }, 'maxHeads', /above the threshold/],
    [{ kind: 'perAttendee', amount: 1, minAmount: 30, maxAmount: 29 }, 'maxAmount', /below the least/],
    [{ kind: 'perAttendee', amount: 1, minAmount: -1 }, 'minAmount', /0 or more/],
    [{ kind: 'perHour', amount: 1, minAmount: 30 }, 'minAmount', /takes no least/],
    [{ kind: 'salesPct', pct: 5, role: 'assistant' }, 'role', /takes no role/],
    [{ kind: 'excessSales', amount: 1, threshold: 1, saleKind: 'new' }, 'saleKind', /takes no kind of sale/],
    [{ kind: 'salesPct', pct: 5, salesOf: [] }, 'salesOf', /at least one instructor/],
  ])('%j is refused on %s', (terms, field, message) => {
    const problems = payRuleProblems({ startsOn: '2026-09-01', ...terms }, 'rules.2');
    expect(problems.map((problem) => problem.extras.field)).toEqual([`rules.2.${field}`]);
    expect(problems[0].message).toMatch(message);
  });

  test.each([0, 0.07, 1.15, 33.33, 100])('may pay %d%%', (pct) => {
    expect(() => assertValidPayRule({ kind: 'salesPct', startsOn: '2026-09-15', pct })).not.toThrow();
  });
});

describe('withholding', () => {
  test('the Korean freelancer rule rounds each tax down to 10 won', () => {
    expect(taxesOn(1_234_567, { kind: 'koreanFreelancer' })).toEqual([
      { kind: 'incomeTax', pct: 3, base: 1_234_567, amount: 37_030 },
      { kind: 'localIncomeTax', pct: 10, base: 37_030, amount: 3_700 },
    ]);
  });

  test('is refused in another currency, or above 100%', () => {
    expect(() => assertValidWithholding({ kind: 'koreanFreelancer' }, 'USD')).toThrow(/won/);
    expect(() => assertValidWithholding({ kind: 'percent', pct: 101 }, 'USD')).toThrow(/0 to 100/);
  });
});
