import { CURRENCY_DECIMALS, toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import type { Column } from './columns';

/** The byte order mark makes a spreadsheet read Korean names as UTF-8. Later pages go without it and the headings. */
export function writeCsv<Row>(
  columns: Column<Row>[],
  rows: readonly Row[],
  currency: Currency,
  isFirstPage = true,
): Buffer {
  const csv = stringify(
    rows.map((row) => columns.map((column) => column.of(row))),
    {
      columns: columns.map(({ title }) => title),
      header: isFirstPage,
      bom: isFirstPage,
      record_delimiter: 'windows',
      // Else the library quotes only its own line ending.
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      // An amount stays a number until here, or its minus sign would be escaped as a formula's.
      cast: {
        number: (value, { index }) =>
          columns[index]?.type === 'money'
            ? toMajorUnits(value, currency).toFixed(CURRENCY_DECIMALS[currency])
            : String(value),
      },
    },
  );
  return Buffer.from(csv);
}

export function streamCsv<Row>(
  columns: Column<Row>[],
  pages: AsyncIterable<Row[]> | Row[][],
  currency: Currency,
): Readable {
  async function* write(): AsyncGenerator<Buffer> {
    yield writeCsv(columns, [], currency);
    for await (const rows of pages) yield writeCsv(columns, rows, currency, false);
  }
  return Readable.from(write(), { objectMode: false });
}
