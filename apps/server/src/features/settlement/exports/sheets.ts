import type { Day } from '@facility/domain/calendar';
import { toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import type { Cell, Row, SheetOptions } from 'write-excel-file/node';
import { DAY_FORMAT, moneyFormatOf } from '../../../files/columns';
import type { Column } from '../../../files/columns';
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
      return amount === null
        ? null
        : { value: toMajorUnits(amount, currency), format: moneyFormatOf(currency) };
    }
    case 'day': {
      const day = column.of(item);
      return day === null ? null : { value: new Date(day), format: DAY_FORMAT, align: 'left' };
    }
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
