import { CURRENCY_DECIMALS, toMajorUnits } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import { stringify } from 'csv-stringify/sync';
import type { Column } from './columns';

/** The byte order mark makes a spreadsheet read Korean names as UTF-8. */
export function writeCsv<Row>(columns: Column<Row>[], rows: readonly Row[], currency: Currency): Buffer {
  const csv = stringify(
    rows.map((row) => columns.map((column) => column.of(row))),
    {
      columns: columns.map(({ title }) => title),
      header: true,
      bom: true,
      record_delimiter: 'windows',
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
