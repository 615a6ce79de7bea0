// The files for the bank and for the accountant.
import { lastDayOf } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import type { Words } from '@facility/domain/words/index';
import type { Pay, TransfersView, YearView } from '../payout/schemas';
import { money, text } from '../../../files/columns';
import type { Column } from '../../../files/columns';
import { writeCsv } from '../../../files/csv';
import { listSheet } from '../../../files/sheets';
import { instructorColumn, periodColumns, taxColumns } from './tables';
import { writeSheets } from './writeInThread';

export type TableFormat = 'xlsx' | 'csv';

/** What a bank asks for comes first. */
export async function writeTransfers(
  words: Words,
  format: TableFormat,
  month: Month,
  { items, currency }: TransfersView,
): Promise<Buffer> {
  const { columns: titles, sheets } = words.files;
  const rows = items.map((item) => ({ ...item, month }));
  const columns: Column<(typeof rows)[number]>[] = [
    text(titles.bank, 22, ({ account }) => account?.bank ?? null),
    text(titles.account, 26, ({ account }) => account?.number ?? null),
    text(titles.holder, 22, ({ account }) => account?.holder ?? null),
    money(titles.amount, ({ amount }) => amount),
    instructorColumn(words),
    ...periodColumns(words, currency),
  ];
  if (format === 'csv') return writeCsv(columns, rows, currency);
  return writeSheets([listSheet(sheets.transfers, columns, [rows])], currency, lastDayOf(month));
}

/** The CSV has the months alone, so that its columns can be summed. */
export async function writeYear(words: Words, format: TableFormat, summary: YearView): Promise<Buffer> {
  const { year, instructors, currency } = summary;
  const { columns: titles, sheets } = words.files;
  const payColumns: Column<Pay & { instructorName: string }>[] = [
    instructorColumn(words, 32),
    money(titles.gross, ({ gross }) => gross),
    ...taxColumns<Pay>(words, instructors),
    money(titles.payable, ({ payable }) => payable),
  ];
  const months = instructors.flatMap(({ instructorName, months }) =>
    months.map((pay) => ({ ...pay, instructorName })),
  );
  const monthColumns: Column<(typeof months)[number]>[] = [...payColumns, ...periodColumns(words, currency)];
  if (format === 'csv') return writeCsv(monthColumns, months, currency);
  return writeSheets(
    [listSheet(sheets.year, payColumns, [instructors]), listSheet(sheets.months, monthColumns, [months])],
    currency,
    `${year}-12-31`,
  );
}
