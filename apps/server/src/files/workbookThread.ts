// The thread that writes a workbook. Its sheets and rows come as lines of JSON, and it holds none of them.
import type { Day } from '@facility/domain/calendar';
import { toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import ExcelJS from 'exceljs';
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { workerData } from 'node:worker_threads';
import { DAY_FORMAT, moneyFormatOf } from './columns';
import type { Look, Rows, SheetLayout, Value } from './sheets';

export interface WorkbookOptions {
  currency: Currency;
  /** Unless given, it is dated now. */
  day?: Day;
  /** Stores each text once, as spreadsheets do. That holds them all until the end, so it is not for a long table. */
  sharesTexts?: boolean;
}

/** A sheet ends at row 1,048,576, so a longer list goes on in another. */
const ROWS_A_SHEET = 1_000_000;

/** ExcelJS does not wait for its packer, which takes one piece in each turn of the event loop. The rest would pile up. */
const ROWS_A_TURN = 20;

const { currency, day, sharesTexts } = workerData as WorkbookOptions;

const font = { name: 'Calibri', size: 11, bold: true };
const fill = { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFEDEBF3' } } as const;

/** Cells share these objects. ExcelJS works out the style of each one that it has not seen, which doubles its time. */
const STYLES: Record<Look, Partial<ExcelJS.Style>> = {
  text: { numFmt: '@' },
  count: { numFmt: '0' },
  day: { numFmt: DAY_FORMAT, alignment: { horizontal: 'left' } },
  money: { numFmt: moneyFormatOf(currency) },
  title: { font },
  heading: { font, fill, alignment: { horizontal: 'left' } },
  figureHeading: { font, fill, alignment: { horizontal: 'right' } },
};

const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
  stream: process.stdout,
  useStyles: true,
  useSharedStrings: sharesTexts,
  zip: { zlib: { level: 1 } },
});
if (day) workbook.created = workbook.modified = new Date(day);

/** ExcelJS lets two characters through that XML cannot hold, and `_x0041_`, which a spreadsheet would read as "A". */
const escaped = (text: string): string =>
  text.replace(/[\uFFFE\uFFFF]/g, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

function cellValueOf(value: string | number, look: Look): string | number | Date {
  if (look === 'day') return new Date(value);
  if (typeof value === 'string') return escaped(value);
  return look === 'money' ? toMajorUnits(value, currency) : value;
}

class SheetWriter {
  private sheet: ExcelJS.Worksheet;
  private written = 0;
  private headings?: [Look[], Value[]];

  constructor(private readonly layout: SheetLayout) {
    this.sheet = this.start(layout.name);
  }

  async add({ looks, rows }: Rows): Promise<void> {
    for (const values of rows) {
      this.headings ??= [looks, values];
      if (this.written > 0 && this.written % ROWS_A_SHEET === 0) {
        this.end();
        this.sheet = this.start(`${this.layout.name} ${this.written / ROWS_A_SHEET + 1}`);
        this.write(...this.headings);
      }
      this.write(looks, values);
      this.written += 1;
      if (this.written % ROWS_A_TURN === 0) await nextTurn();
    }
  }

  end(): void {
    this.sheet.commit();
  }

  private start(name: string): ExcelJS.Worksheet {
    const { columns, isList } = this.layout;
    const sheet = workbook.addWorksheet(name, { views: isList ? [{ state: 'frozen', ySplit: 1 }] : [] });
    // For the cells that people fill in later: a phone number typed as text keeps its zero.
    sheet.columns = columns.map(({ width, type }) => ({ width, style: STYLES[type] }));
    return sheet;
  }

  private write(looks: Look[], values: Value[]): void {
    const row = this.sheet.addRow([]);
    for (const [index, look] of looks.entries()) {
      const value = values[index] ?? null;
      if (value === null) continue;
      const cell = row.getCell(index + 1);
      cell.value = cellValueOf(value, look);
      cell.style = STYLES[look];
    }
    row.commit();
  }
}

let writer: SheetWriter | undefined;
let unread = '';
for await (const chunk of process.stdin.setEncoding('utf8') as AsyncIterable<string>) {
  const lines = (unread + chunk).split('\n');
  unread = lines.pop() ?? '';
  for (const line of lines) {
    const part = JSON.parse(line) as SheetLayout | Rows;
    if ('rows' in part) await writer?.add(part);
    else {
      writer?.end();
      writer = new SheetWriter(part);
    }
  }
  if (process.stdout.writableNeedDrain) await once(process.stdout, 'drain');
}
await workbook.commit();
