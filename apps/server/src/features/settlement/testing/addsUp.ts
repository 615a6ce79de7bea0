import { sum } from '@facility/domain/money';
import { expect } from 'vitest';

const total = (items, key = 'amount') => sum(items.map((item) => item[key]));

/** Checks the arithmetic of what `wholeMonth` read, from each fact up to the month's result. */
export function expectToAddUp({ overview, statements, payments, expenses }) {
  expect(total(payments)).toBe(overview.income);
  expect(total(statements, 'total') + total(expenses)).toBe(overview.expenses);
  expect(overview.result).toBe(overview.income - overview.expenses);
  for (const [index, statement] of statements.entries()) {
    expect(statement).toMatchObject(overview.instructors[index]);
    expect(total(statement.lines)).toBe(statement.total);
    expect(statement.payable + total(statement.taxes) + statement.carriedOut).toBe(
      statement.total + statement.carriedIn,
    );
    expect(statement.credited).toEqual(
      payments.filter(({ instructorId }) => instructorId === statement.instructorId),
    );
    expect(total(statement.credited)).toBe(statement.netSales);
    expect(statement.leftOut).toHaveLength(statement.leftOutClasses);
    for (const line of statement.lines) {
      expect(total(statement.facts[line.id], 'quantity'), line.rule?.kind).toBe(line.quantity);
    }
  }
}
