import { describe, expect, test } from 'vitest';
import { settleMonth } from './settle';
import { comparableLines, inputsOf, readCases } from './testing/cases';

const figuresOf = ({ work, lines, payout }) => ({
  netSales: work.netSales,
  lines: comparableLines(
    lines
      .filter((line) => line.rule)
      .map((line) => ({ ruleId: line.rule.id, refundId: line.refund?.id, amount: line.amount })),
  ),
  total: payout.total,
  carriedIn: payout.carriedIn,
  withheld: payout.withheld,
  payable: payout.payable,
});

describe('settlement cases', () => {
  const cases = readCases();

  test('the file holds cases', () => {
    expect(cases.length).toBeGreaterThan(0);
  });

  test.each(cases.map((entry) => [entry.name, entry]))('%s', (_name, entry) => {
    expect.hasAssertions();
    let carried = new Map();
    for (const month of Object.keys(entry.expected).sort()) {
      const { statements, totals } = settleMonth(inputsOf(entry, month, carried));
      const { instructors, ...facility } = entry.expected[month];
      const actual = new Map(statements.map((statement) => [statement.work.payee.id, figuresOf(statement)]));
      for (const [id, expected] of Object.entries(instructors)) {
        expect(actual.get(id), `${month} ${id}`).toEqual({
          ...expected,
          lines: comparableLines(expected.lines),
        });
      }
      expect({ income: totals.income, expenses: totals.expenses }, month).toEqual(facility);
      carried = new Map(statements.map(({ work, payout }) => [work.payee.id, payout.carriedOut]));
    }
  });
});
