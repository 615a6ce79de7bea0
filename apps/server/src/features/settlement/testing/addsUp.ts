import { shareOut } from '@facility/domain/credits';
import { sum } from '@facility/domain/money';
import { expect } from 'vitest';

const total = (items, key = 'amount') => sum(items.map((item) => item[key]));

/** A payment as an instructor's own list shows it: of a shared one, their share and nobody else's. */
function partOf(payment, instructorId) {
  const { credits, amount } = payment;
  if (!credits) return payment.instructorId === instructorId ? payment : [];
  return shareOut(amount, credits)
    .filter((share) => share.instructorId === instructorId)
    .map(({ amount: part, ...credit }) => ({
      ...payment,
      instructorId,
      instructorName: credit.instructorName,
      amount: part,
      wholeAmount: amount,
      credits: [credit],
    }));
}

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
      payments.flatMap((payment) => partOf(payment, statement.instructorId)),
    );
    expect(total(statement.credited)).toBe(statement.netSales);
    expect(statement.leftOut).toHaveLength(statement.leftOutClasses);
    for (const line of statement.lines) {
      expect(total(statement.facts[line.id], 'quantity'), line.rule?.kind).toBe(line.quantity);
    }
  }
}
