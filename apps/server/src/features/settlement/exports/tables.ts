// The tables of a month's files.
import type { Month } from '@facility/domain/calendar';
import type { Currency } from '@facility/domain/money';
import { totalPct } from '@facility/domain/settlement/credited';
import { TAX_KINDS } from '@facility/domain/settlement/withholding';
import type { TaxKind } from '@facility/domain/settlement/withholding';
import type { Words } from '@facility/domain/words/index';
import type { ExpenseView, LineView, PaymentView, StatementView, TotalsView } from '../schemas';
import { count, day, money, text } from '../../../files/columns';
import type { Column } from '../../../files/columns';
import type { TaughtClass } from './contents';

export const instructorColumn = ({ files }: Words, width = 22): Column<{ instructorName: string | null }> =>
  text(files.columns.instructor, width, (row) => row.instructorName);

/** A tax has a column only if somebody pays it, and is empty for the others: "Withholding 0" would read as no tax. */
export const taxColumns = <Row extends { taxes: { kind: TaxKind; amount: number }[] }>(
  { pay }: Words,
  rows: readonly Row[],
): Column<Row>[] =>
  TAX_KINDS.map((kind) =>
    money<Row>(pay.taxNames[kind], ({ taxes }) => taxes.find((tax) => tax.kind === kind)?.amount ?? null),
  ).filter((column) => rows.some((row) => column.of(row) !== null));

export function payoutColumns(words: Words, statements: readonly StatementView[]): Column<StatementView>[] {
  const titles = words.files.columns;
  const figure = (key: 'total' | 'carriedIn' | 'gross' | 'payable' | 'carriedOut' | 'toTransfer') =>
    money<StatementView>(titles[key], (row) => row[key]);
  return [
    instructorColumn(words, 32),
    figure('total'),
    figure('carriedIn'),
    figure('gross'),
    ...taxColumns(words, statements),
    figure('payable'),
    figure('carriedOut'),
    money(titles.advances, (row) => row.advanceIn + row.advanced),
    figure('toTransfer'),
  ];
}

/** For a CSV, which has no heading to say them in. */
export const periodColumns = ({ files }: Words, currency: Currency): Column<{ month: Month }>[] => [
  text(files.columns.currency, 10, () => currency),
  text(files.columns.month, 10, (row) => row.month),
];

type StatementLine = { statement: StatementView; line: LineView };

export const linesOf = (statements: readonly StatementView[]): StatementLine[] =>
  statements.flatMap((statement) => statement.lines.map((line) => ({ statement, line })));

export const lineColumns = ({ files: { columns }, pay }: Words): Column<StatementLine>[] => [
  text(columns.instructor, 22, ({ statement }) => statement.instructorName),
  text(columns.line, 22, ({ statement, line }) => pay.lineWords(line, statement).title),
  text(columns.working, 48, ({ statement, line }) => pay.lineWords(line, statement).working),
  money(columns.amount, ({ line }) => line.amount),
  text(columns.basis, 70, ({ statement, line }) => pay.lineWords(line, statement).basis),
];

export const classColumns = ({ files, pay, formats }: Words): Column<TaughtClass>[] => [
  day(files.columns.day),
  text(files.columns.time, formats.timeRange('11:30', '12:30').length + 4, (row) =>
    formats.timeRange(row.startTime, row.endTime),
  ),
  text(files.columns.class, 22, (row) => row.className),
  count(files.columns.minutes, (row) => row.minutes),
  count(files.columns.attended, (row) => row.attended),
  count(files.columns.noShows, (row) => row.noShows),
  text(files.columns.pay, 34, ({ reason }) => (reason ? pay.leftOut[reason] : files.counted)),
];

/** A class with assistants is listed once for each person. */
export const roleColumn = ({ files }: Words): Column<TaughtClass> =>
  text(files.columns.role, 12, ({ assisted, instructorName }) =>
    instructorName === null ? null : files.roles[assisted ? 'assistant' : 'instructor'],
  );

export const paymentColumns = ({ files, pay }: Words): Column<PaymentView>[] => [
  day(files.columns.day),
  text(files.columns.payment, 32, (row) =>
    row.type === 'purchase' ? files.sale : files.refund(row.saleMonth),
  ),
  text(files.columns.member, 22, (row) => pay.person(row.memberName)),
  text(files.columns.pass, 24, (row) => row.passName),
  money(files.columns.amount, (row) => row.amount),
];

export const saleKindColumn = ({ files }: Words): Column<PaymentView> =>
  text(files.columns.saleKind, 11, ({ saleKind }) => (saleKind ? files.saleKinds[saleKind] : null));

/** Filled where the amount is an instructor's part of a shared payment. */
export const shareColumns = ({ files }: Words): Column<PaymentView>[] => [
  text(files.columns.share, 10, ({ credits = [], wholeAmount }) =>
    wholeAmount === undefined ? null : files.percent(totalPct(credits)),
  ),
  money(files.columns.wholeAmount, ({ wholeAmount }) => wholeAmount ?? null),
];

export const bookkeepingColumns = ({ files }: Words): Column<PaymentView>[] => [
  text(files.columns.method, 14, (row) => files.methods[row.method]),
  text(files.columns.creditedTo, 32, (row) => (row.credits ? files.shares(row.credits) : row.instructorName)),
];

type Entry = Pick<ExpenseView, 'label' | 'amount'>;

export const entryColumns = ({ files }: Words, title: 'facility' | 'expense'): Column<Entry>[] => [
  text(files.columns[title], 32, (row) => row.label),
  money(files.columns.amount, (row) => row.amount),
];

export const accountEntries = ({ files: { accounts } }: Words, totals: TotalsView): Entry[] => [
  ...(['sales', 'refunds', 'earlierRefunds'] as const).map((group) => ({
    label: accounts[group],
    amount: totals.incomeGroups[group].amount,
  })),
  ...(['income', 'instructorPay', 'otherExpenses', 'expenses', 'result'] as const).map((figure) => ({
    label: accounts[figure],
    amount: totals[figure],
  })),
];
