// The thread that turns pages of rows into a workbook as they come, a line of JSON each, and holds none of them.
import { toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import ExcelJS from 'exceljs';
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { workerData } from 'node:worker_threads';
import { DAY_FORMAT, moneyFormatOf } from './columns';
import type { Column } from './columns';

export interface TableLayout {
  title: string;
  columns: Omit<Column<never>, 'of'>[];
  currency: Currency;
}

type Value = string | number | null;

/** A sheet ends at row 1,048,576, so a longer table goes on in another. */
const ROWS_A_SHEET = 1_000_000;

/** ExcelJS does not wait for its packer, which takes one piece in each turn of the event loop. The rest would pile up. */
const ROWS_A_TURN = 20;

const { title, columns, currency } = workerData as TableLayout;
const FORMATS = { text: '@', count: '0', day: DAY_FORMAT, money: moneyFormatOf(currency) };

const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
  stream: process.stdout,
  useStyles: true,
  zip: { zlib: { level: 1 } },
});

function startSheet(name: string): ExcelJS.Worksheet {
  const started = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  started.columns = columns.map(({ title: header, width, type }) => ({
    header,
    width,
    style: { numFmt: FORMATS[type] },
  }));
  started.getRow(1).font = { bold: true };
  return started;
}

function cellOf(value: Value, index: number): Value | Date {
  const type = value === null ? undefined : columns[index]?.type;
  if (type === 'day') return new Date(String(value));
  return type === 'money' ? toMajorUnits(Number(value), currency) : value;
}

let [sheet, written, unread] = [startSheet(title), 0, ''];
for await (const chunk of process.stdin.setEncoding('utf8') as AsyncIterable<string>) {
  const pages = (unread + chunk).split('\n');
  unread = pages.pop() ?? '';
  for (const values of pages.flatMap((page) => JSON.parse(page) as Value[][])) {
    if (written > 0 && written % ROWS_A_SHEET === 0) {
      sheet.commit();
      sheet = startSheet(`${title} ${written / ROWS_A_SHEET + 1}`);
    }
    sheet.addRow(values.map(cellOf)).commit();
    written += 1;
    if (written % ROWS_A_TURN === 0) await nextTurn();
  }
  if (process.stdout.writableNeedDrain) await once(process.stdout, 'drain');
}
await workbook.commit();
