import { formatMonth } from '@facility/domain/calendar';
import { CURRENCY_DECIMALS, toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import type { Cell, Row, Sheet } from 'write-excel-file/node';
import type { Contents } from './contents';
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

const rowsOf = <Item>(columns: Column<Item>[], items: readonly Item[], currency: Currency): Row[] => [
  columns.map(({ title, type }) => ({
    value: title,
    fontWeight: 'bold',
    backgroundColor: '#EDEBF3',
    align: type === 'money' || type === 'count' ? 'right' : 'left',
  })),
  ...items.map((item) => columns.map((column) => cellOf(column, item, currency))),
];

const widthsOf = (columns: { width: number }[]): { width: number }[] =>
  columns.map(({ width }) => ({ width }));

function summarySheet({ facilityName, month, currency, statements, accounts }: Contents): Sheet<Buffer> {
  return {
    sheet: 'Summary',
    columns: widthsOf(PAYOUT_COLUMNS),
    data: [
      [{ value: `${facilityName}: ${formatMonth(month)}`, fontWeight: 'bold' }],
      [`Amounts in ${currency}`],
      [],
      ...(accounts
        ? [...rowsOf(entryColumns('Facility'), accountEntries(accounts.totals), currency), []]
        : []),
      ...rowsOf(PAYOUT_COLUMNS, statements, currency),
    ],
  };
}

async function buildWorkbook(contents: Contents): Promise<Buffer> {
  const { statements, accounts, currency } = contents;
  const list = <Item>(sheet: string, columns: Column<Item>[], items: readonly Item[]): Sheet<Buffer> => ({
    sheet,
    columns: widthsOf(columns),
    stickyRowsCount: 1,
    data: rowsOf(columns, items, currency),
  });
  return zipSheets([
    summarySheet(contents),
    list('Lines', LINE_COLUMNS, linesOf(statements)),
    list('Classes', [TEACHER_COLUMN, ...CLASS_COLUMNS], await contents.classes()),
    list('Payments', [...PAYMENT_COLUMNS, ...BOOKKEEPING_COLUMNS], await contents.payments()),
    ...(accounts ? [list('Expenses', entryColumns('Expense'), accounts.expenses)] : []),
  ]);
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** One at a time, so that many downloads at once take no more memory than one. */
export function writeWorkbook(contents: Contents): Promise<Buffer> {
  const written = lastInLine.then(() => buildWorkbook(contents));
  lastInLine = written.then(
    () => undefined,
    () => undefined,
  );
  return written;
}
