import { expect, it } from 'vitest';
import type { PayRuleTerms } from '../../settlement/payRule';
import { ENGLISH } from '../index';
import { bandedSentence, rulePeriod, ruleSentence } from './payRules';

const startsOn = '2026-09-01';

it.each<[Omit<PayRuleTerms, 'startsOn'> & { classTypeNames?: string[]; teamNames?: string[] }, string]>([
  [{ kind: 'base', amount: 1_000_000 }, '₩1,000,000 a month'],
  [{ kind: 'perMember', amount: 5_000 }, '₩5,000 for each different member taught in a month'],
  [{ kind: 'perGroupClass', amount: 20_000 }, '₩20,000 for each group class'],
  [
    { kind: 'excessClass', amount: 10_000, threshold: 40 },
    '₩10,000 for each class after the first 40 in a month',
  ],
  [
    { kind: 'excessSales', amount: 300_000, threshold: 5_000_000 },
    '₩300,000 bonus when a month’s net sales are above ₩5,000,000',
  ],
  [{ kind: 'salesPct', pct: 7.25 }, '7.25% of net sales'],
  [
    { kind: 'perPrivateClass', amount: 35_000, countNoShows: true },
    '₩35,000 for each private class, counting no-shows',
  ],
  [
    { kind: 'perHour', amount: 30_000, minHeads: 1 },
    '₩30,000 for each hour taught in classes with at least 1 head',
  ],
  [
    { kind: 'perAttendee', amount: 2_000, threshold: 4, maxHeads: 12 },
    '₩2,000 for each head after the first 4 in a class, up to a class size of 12',
  ],
  [
    {
      kind: 'lessonValuePct',
      pct: 5,
      aboveNetSales: 0,
      classTypeIds: ['a', 'b', 'c'],
      classTypeNames: ['PT', 'Yoga', 'Barre'],
    },
    '5% of the lesson value taught in classes of PT, Yoga or Barre, only when the month’s net sales are above ₩0',
  ],
  [{ kind: 'perHour', amount: 9_000, role: 'assistant' }, 'As an assistant, ₩9,000 for each hour taught'],
  [
    { kind: 'perAttendee', amount: 500, minAmount: 3_000, maxAmount: 8_000 },
    '₩500 for each head in a class, at least ₩3,000 and at most ₩8,000 a class',
  ],
  [{ kind: 'salesPct', pct: 5, saleKind: 'renewal' }, '5% of net renewal sales'],
  [
    { kind: 'salesPct', pct: 2, salesOf: ['a', 'b'], teamNames: ['Ben', 'Cho'] },
    '2% of net sales by Ben and Cho',
  ],
  [
    { kind: 'base', amount: 1, aboveNetSales: 9, salesOf: ['a'], teamNames: ['Ben'] },
    '₩1 a month, only when the month’s net sales by Ben are above ₩9',
  ],
])('words %j', (rule, sentence) => {
  expect(ruleSentence({ ...rule, startsOn }, 'KRW')).toBe(sentence);
});

it('words a table as one sentence, with the whole rate of each band', () => {
  const higherBands = [
    { from: 6, rate: 2_550 },
    { from: 10, rate: 3_000 },
  ];
  expect(
    bandedSentence(
      { terms: { kind: 'perGroupClass', amount: 2_000, startsOn }, measure: 'heads', higherBands },
      'USD',
    ),
  ).toBe('$20.00 for each group class, rising to $25.50 from 6 heads and $30.00 from 10 heads');
  expect(
    bandedSentence(
      {
        terms: { kind: 'lessonValuePct', pct: 40, startsOn },
        measure: 'sales',
        higherBands: [{ from: 5_000_000, rate: 45 }],
      },
      'KRW',
    ),
  ).toBe('40% of the lesson value taught, rising to 45% above ₩5,000,000 of net sales');
});

it('words the days in force', () => {
  expect(rulePeriod({ kind: 'base', startsOn, endsOn: '2026-12-31' }, ENGLISH.formats)).toBe(
    'from Sep 1, 2026 to Dec 31, 2026',
  );
});
