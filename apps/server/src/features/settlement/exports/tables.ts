// The tables of an export, apart from any file format.
import { formatMonth } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { TAX_KINDS } from '@facility/domain/settlement/withholding';
import type { PaymentMethod } from '@facility/domain/vocabulary';
import { ENGLISH } from '@facility/domain/words/index';
import type { ExpenseView, LineView, PaymentView, StatementView, TotalsView } from '../schemas';
import type { TaughtClass } from './contents';

/** `money` is in minor units. `width` is in characters. */
export type Column<Row> = { title: string; width: number } & (
  | { type: 'text'; of: (row: Row) => string | null }
  | { type: 'day'; of: (row: Row) => Day }
  | { type: 'count' | 'money'; of: (row: Row) => number }
);

const text = <Row>(title: string, width: number, of: (row: Row) => string | null): Column<Row> => ({
  type: 'text',
  title,
  width,
  of,
});
const money = <Row>(title: string, of: (row: Row) => number): Column<Row> => ({
  type: 'money',
  title,
  width: 17,
  of,
});
const count = <Row>(title: string, of: (row: Row) => number): Column<Row> => ({
  type: 'count',
  title,
  width: 10,
  of,
});
const day: Column<{ day: Day }> = { type: 'day', title: 'Day', width: 13, of: (row) => row.day };

/** The same columns whatever the withholding, so that one month's file lines up with the next. */
export const PAYOUT_COLUMNS: Column<StatementView>[] = [
  text('Instructor', 32, (row) => row.instructorName),
  money('Total', (row) => row.total),
  money('Carried in', (row) => row.carriedIn),
  money('Gross', (row) => row.gross),
  ...TAX_KINDS.map((kind) =>
    money<StatementView>(ENGLISH.pay.taxNames[kind], ({ taxes }) =>
      sum(taxes.filter((tax) => tax.kind === kind).map((tax) => tax.amount)),
    ),
  ),
  money('Payable', (row) => row.payable),
  money('Carried out', (row) => row.carriedOut),
];

type StatementLine = { statement: StatementView; line: LineView };

export const linesOf = (statements: readonly StatementView[]): StatementLine[] =>
  statements.flatMap((statement) => statement.lines.map((line) => ({ statement, line })));

export const LINE_COLUMNS: Column<StatementLine>[] = [
  text('Instructor', 22, ({ statement }) => statement.instructorName),
  text('Line', 22, ({ statement, line }) => ENGLISH.pay.lineWords(line, statement).title),
  text('Working', 48, ({ statement, line }) => ENGLISH.pay.lineWords(line, statement).working),
  money('Amount', ({ line }) => line.amount),
  text('Basis', 70, ({ statement, line }) => ENGLISH.pay.lineWords(line, statement).basis),
];

export const CLASS_COLUMNS: Column<TaughtClass>[] = [
  day,
  text('Time', 13, (row) => `${row.startTime}–${row.endTime}`),
  text('Class', 22, (row) => row.className),
  count('Minutes', (row) => row.minutes),
  count('Attended', (row) => row.attended),
  count('No-shows', (row) => row.noShows),
  text('Pay', 34, ({ reason }) => (reason ? ENGLISH.pay.leftOut[reason] : 'Counted')),
];

export const TEACHER_COLUMN: Column<TaughtClass> = text('Instructor', 22, (row) => row.instructorName);

const METHOD_NAMES: Record<PaymentMethod, string> = {
  app: 'In the app',
  cash: 'Cash',
  card: 'Card',
  bankTransfer: 'Bank transfer',
};

function paymentKind({ type, saleMonth }: PaymentView): string {
  if (type === 'purchase') return 'Sale';
  return saleMonth ? `Refund, sold in ${formatMonth(saleMonth)}` : 'Refund of a carried-over pass';
}

export const PAYMENT_COLUMNS: Column<PaymentView>[] = [
  day,
  text('Payment', 32, paymentKind),
  text('Member', 22, (row) => ENGLISH.pay.person(row.memberName)),
  text('Pass', 24, (row) => row.passName),
  money('Amount', (row) => row.amount),
];

export const BOOKKEEPING_COLUMNS: Column<PaymentView>[] = [
  text('Method', 14, (row) => METHOD_NAMES[row.method]),
  text('Credited to', 22, (row) => row.instructorName),
];

type Entry = Pick<ExpenseView, 'label' | 'amount'>;

export const entryColumns = (title: string): Column<Entry>[] => [
  text(title, 32, (row) => row.label),
  money('Amount', (row) => row.amount),
];

export const accountEntries = ({ incomeGroups, ...totals }: TotalsView): Entry[] => [
  { label: 'Sales', amount: incomeGroups.sales.amount },
  { label: 'Refunds of this month’s sales', amount: incomeGroups.refunds.amount },
  { label: 'Refunds of earlier sales', amount: incomeGroups.earlierRefunds.amount },
  { label: 'Income', amount: totals.income },
  { label: 'Instructor pay', amount: totals.instructorPay },
  { label: 'Other expenses', amount: totals.otherExpenses },
  { label: 'Expenses', amount: totals.expenses },
  { label: 'Result', amount: totals.result },
];
