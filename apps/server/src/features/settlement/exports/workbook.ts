import { formatMonth } from '@facility/domain/calendar';
import { CURRENCY_DECIMALS, toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import type { Cell, Row } from 'write-excel-file/node';
import type { Contents, Pages } from './contents';
import { inTurn } from './inTurn';
import {
  accountEntries,
  BOOKKEEPING_COLUMNS,
  CLASS_COLUMNS,
  entryColumns,
  LINE_COLUMNS,
  linesOf,
  PAYMENT_COLUMNS,
  PAYOUT_COLUMNS,
  TEACHER_COLUMN,
} from './tables';
import type { Column } from './tables';
import { zipSheets } from './zipSheets.js';
import type { PagedSheet } from './zipSheets.js';

function cellOf<Item>(column: Column<Item>, item: Item, currency: Currency): Cell {
  switch (column.type) {
    case 'money': {
      const decimals = CURRENCY_DECIMALS[currency];
      const format = decimals > 0 ? `#,##0.${'0'.repeat(decimals)}` : '#,##0';
      return { value: toMajorUnits(column.of(item), currency), format };
    }
    case 'day':
      return { value: new Date(`${column.of(item)}T00:00:00Z`), format: 'yyyy-mm-dd', align: 'left' };
    default:
      return column.of(item);
  }
}

const headerOf = <Item>(columns: Column<Item>[]): Row =>
  columns.map(({ title, type }) => ({
    value: title,
    fontWeight: 'bold',
    backgroundColor: '#EDEBF3',
    align: type === 'money' || type === 'count' ? 'right' : 'left',
  }));

async function* tableOf<Item>(
  columns: Column<Item>[],
  pages: Pages<Item>,
  currency: Currency,
): AsyncGenerator<Row[]> {
  yield [headerOf(columns)];
  for await (const items of pages) {
    yield items.map((item) => columns.map((column) => cellOf(column, item, currency)));
  }
}

const widthsOf = (columns: { width: number }[]): { width: number }[] =>
  columns.map(({ width }) => ({ width }));

async function* summaryOf({
  facilityName,
  month,
  currency,
  statements,
  accounts,
}: Contents): AsyncGenerator<Row[]> {
  yield [
    [{ value: `${facilityName}: ${formatMonth(month)}`, fontWeight: 'bold' }],
    [`Amounts in ${currency}`],
    [],
  ];
  if (accounts) {
    yield* tableOf(entryColumns('Facility'), [accountEntries(accounts.totals)], currency);
    yield [[]];
  }
  yield* tableOf(PAYOUT_COLUMNS, [statements], currency);
}

function sheetsOf(contents: Contents): PagedSheet[] {
  const { statements, accounts, currency } = contents;
  const list = <Item>(sheet: string, columns: Column<Item>[], pages: Pages<Item>): PagedSheet => ({
    sheet,
    columns: widthsOf(columns),
    stickyRowsCount: 1,
    pages: tableOf(columns, pages, currency),
  });
  return [
    { sheet: 'Summary', columns: widthsOf(PAYOUT_COLUMNS), pages: summaryOf(contents) },
    list('Lines', LINE_COLUMNS, [linesOf(statements)]),
    list('Classes', [TEACHER_COLUMN, ...CLASS_COLUMNS], contents.classes()),
    list('Payments', [...PAYMENT_COLUMNS, ...BOOKKEEPING_COLUMNS], contents.payments()),
    ...(accounts ? [list('Expenses', entryColumns('Expense'), [accounts.expenses])] : []),
  ];
}

export const writeWorkbook = (contents: Contents): Promise<Buffer> =>
  inTurn(() => zipSheets(sheetsOf(contents)));
