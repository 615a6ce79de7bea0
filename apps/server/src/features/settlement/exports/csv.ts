import { toMajorUnits } from '@facility/domain/money';
import { stringify } from 'csv-stringify/sync';
import type { Contents } from './contents';
import { PAYOUT_COLUMNS } from './tables';

/** A row for each instructor. The byte order mark makes a spreadsheet read Korean names as UTF-8. */
export function writeCsv({ statements, month, currency }: Contents): Buffer {
  const header = [...PAYOUT_COLUMNS.map(({ title }) => title), 'Currency', 'Month'];
  const rows = statements.map((statement) => [
    ...PAYOUT_COLUMNS.map((column) =>
      column.type === 'money' ? toMajorUnits(column.of(statement), currency) : column.of(statement),
    ),
    currency,
    month,
  ]);
  return Buffer.from(
    stringify([header, ...rows], { bom: true, escape_formulas: true, record_delimiter: 'windows' }),
  );
}
