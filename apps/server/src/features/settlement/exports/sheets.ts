import type { Day } from '@facility/domain/calendar';
import { CURRENCY_DECIMALS, toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import type { Cell, Row, SheetOptions } from 'write-excel-file/node';
import type { Column } from './columns';
import type { Pages } from './contents';
import type { WorkbookPart } from './fileParts';
import { writeInThread } from './writeInThread';

export interface Sheet extends SheetOptions<Buffer> {
  pages: Pages<Row>;
}

function cellOf<Item>(column: Column<Item>, item: Item, currency: Currency): Cell {
  switch (column.type) {
    case 'money': {
      const amount = column.of(item);
      const decimals = CURRENCY_DECIMALS[currency];
      const format = decimals > 0 ? `#,##0.${'0'.repeat(decimals)}` : '#,##0';
      return amount === null ? null : { value: toMajorUnits(amount, currency), format };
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

export async function* tableOf<Item>(
  columns: Column<Item>[],
  pages: Pages<Item>,
  currency: Currency,
): AsyncGenerator<Row[]> {
  yield [headerOf(columns)];
  for await (const items of pages) {
    yield items.map((item) => columns.map((column) => cellOf(column, item, currency)));
  }
}

export const widthsOf = (columns: { width: number }[]): { width: number }[] =>
  columns.map(({ width }) => ({ width }));

export const listSheet = <Item>(
  sheet: string,
  columns: Column<Item>[],
  pages: Pages<Item>,
  currency: Currency,
): Sheet => ({
  sheet,
  columns: widthsOf(columns),
  stickyRowsCount: 1,
  pages: tableOf(columns, pages, currency),
});

async function* partsOf(sheets: Sheet[]): AsyncGenerator<WorkbookPart> {
  for (const { pages, ...options } of sheets) {
    yield { options };
    for await (const rows of pages) yield { rows };
  }
}

export const writeSheets = (sheets: Sheet[], day: Day): Promise<Buffer> =>
  writeInThread({ format: 'xlsx', day }, partsOf(sheets));
