import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { payRuleProblems } from '../settlement/payRule';
import { ruleTerms } from '../settlement/testing/arbitraries';
import { bandedRuleProblems, readBands, stackBands, ruleTermsOf } from './bands';
import type { BandedRule } from './bands';

const startsOn = '2026-09-01';
const byHeads = (higherBands: BandedRule['higherBands']): BandedRule => ({
  terms: { kind: 'perGroupClass', amount: 20_000, startsOn },
  measure: 'heads',
  higherBands,
});

describe('a table of bands', () => {
  it('of heads is stored as what each band adds', () => {
    const rules = stackBands(
      byHeads([
        { from: 6, rate: 25_000 },
        { from: 10, rate: 32_000 },
      ]),
    );
    expect(rules.map(({ amount, minHeads }) => [amount, minHeads])).toEqual([
      [20_000, undefined],
      [5_000, 6],
      [7_000, 10],
    ]);
  });

  it('of sales keeps percentages exact', () => {
    const table: BandedRule = {
      terms: { kind: 'lessonValuePct', pct: 40.1, startsOn },
      measure: 'sales',
      higherBands: [{ from: 5_000_000, rate: 45.3 }],
    };
    const rules = stackBands(table);
    expect(rules[1]).toMatchObject({ pct: 5.2, aboveNetSales: 5_000_000 });
    expect(rules.flatMap((rule) => payRuleProblems(rule))).toEqual([]);
    expect(readBands(rules)).toMatchObject([table]);
  });

  it('of bonuses stacks on the threshold', () => {
    const rules = stackBands({
      terms: { kind: 'excessSales', amount: 100, threshold: 1_000, startsOn },
      measure: 'sales',
      higherBands: [{ from: 2_000, rate: 250 }],
    });
    expect(rules[1]).toEqual({ kind: 'excessSales', amount: 150, threshold: 2_000, startsOn });
  });

  it.each([
    [[{ from: 6, rate: 20_000 }], 'higherBands.0.rate'],
    [[{ from: 0, rate: 25_000 }], 'higherBands.0.from'],
    [[{ from: 6.5, rate: 25_000 }], 'higherBands.0.from'],
    [
      [
        { from: 6, rate: 25_000 },
        { from: 6, rate: 30_000 },
      ],
      'higherBands.1.from',
    ],
  ])('%j is refused on %s', (bands, field) => {
    expect(bandedRuleProblems(byHeads(bands)).map((problem) => problem.extras.field)).toEqual([field]);
  });
});

describe('reading rules back as tables', () => {
  it('keeps rules with other dates or class types apart', () => {
    const [low, high] = stackBands(byHeads([{ from: 6, rate: 25_000 }]));
    expect(readBands([high, low])).toHaveLength(1);
    expect(readBands([low, { ...high, startsOn: '2026-10-01' }])).toHaveLength(2);
    expect(readBands([low, { ...high, classTypeIds: ['yoga'] }])).toHaveLength(2);
    expect(readBands([low, { ...low }])).toHaveLength(2);
  });

  it('loses and invents nothing', () => {
    const spelled = (rules) => rules.map((rule) => JSON.stringify(ruleTermsOf(rule))).sort();
    const variants = fc.array(
      fc.record({ minHeads: fc.nat(3), aboveNetSales: fc.nat(2) }, { requiredKeys: [] }),
    );
    fc.assert(
      fc.property(fc.array(ruleTerms), variants, (seeds, options) => {
        const rules = seeds
          .flatMap((rule) => options.map((option) => ({ ...rule, ...option })))
          .filter((rule) => payRuleProblems(rule).length === 0);
        expect(spelled(readBands(rules).flatMap(stackBands))).toEqual(spelled(rules));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
