// From bytes to tables. The content says what a file is, since some systems name an HTML page ".xls".
import type { Cell, Table } from '@facility/domain/imports/cells';
import { countHeadings, TITLE_ROWS } from '@facility/domain/imports/headings';
import type { Interview } from '@facility/domain/imports/interview';
import { MAX_ROWS } from '@facility/domain/imports/limits';
import { invalid } from '@facility/domain/refusal';
import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';

const unreadable = (): Error => invalid('unreadableFile', 'base64');

async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(bytes).catch(() => Promise.reject(unreadable()));
  const toCell = (value: unknown): Cell => {
    if (value instanceof Date) return value.toJSON() ? { day: value.toJSON().slice(0, 10) } : '?';
    return typeof value === 'number' ? value : String(value ?? '');
  };
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
}

const SAMPLE_BYTES = 64 * 1024;

const SEPARATORS = [',', ';', '\t', '|'];

// Blank rows count too, so there is room for one after every row.
const MOST_RECORDS = 2 * MAX_ROWS + TITLE_ROWS;

const parseCsv = (text: string, delimiter: string, more: { to: number; quote?: null }): string[][] =>
  // The parser tries every kind of line end at every byte, so it is given one.
  parse(text.replace(/\r\r\n|\r\n?/g, '\n'), {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    ...more,
  });

/** The separator is the one that gives the most known headings, or else the most cells. */
function layoutOf(text: string): { separator: string; width: number } {
  const scores = SEPARATORS.map((separator) => {
    const top = parseCsv(text.slice(0, SAMPLE_BYTES), separator, { to: TITLE_ROWS, quote: null });
    const counts = top.map(countHeadings);
    const width = top[counts.lastIndexOf(Math.max(...counts))]?.length ?? 1;
    return { separator, width, known: Math.max(1, ...counts), cells: top.flat().length };
  });
  return scores.sort((a, b) => b.known - a.known || b.cells - a.cells)[0] ?? { separator: ',', width: 1 };
}

/** Exports, ours too, put an apostrophe before what a spreadsheet would run, or write ="0101234" to keep a zero. */
const unescaped = (cell: string): string =>
  /['=]/.test(cell) ? cell.trim().replace(/^'(?=[=+\-@＝＋－＠])|^="([\d +-]*)"$/, '$1') : cell.trim();

function readCsv(text: string): Table[] {
  try {
    const { separator, width } = layoutOf(text);
    // The parser builds an error for each record that is not as wide as the first, which after a title is all of them.
    const ruler = `${separator.repeat(width - 1)}\n`;
    const records = parseCsv(ruler + text, separator, { to: MOST_RECORDS + 2 }).slice(1);
    if (records.length > MOST_RECORDS) throw invalid({ code: 'tooManyRows', limit: MAX_ROWS }, 'base64');
    // In place, so that a long file is not held twice.
    records.forEach((record, index) => (records[index] = record.map(unescaped)));
    return [{ name: '', rows: records }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid({ code: 'unreadableFile.quote', row: Number(error.records) }, 'base64');
  }
}

export async function readTables(bytes: Buffer, interview: Interview): Promise<Table[]> {
  if (bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04') return readWorkbook(bytes);
  const text =
    isUtf8(bytes) && !bytes.includes(0)
      ? new TextDecoder().decode(bytes)
      : (await import('./otherEncodings')).decodeOther(bytes, interview);
  if (text.includes('\0') || text.startsWith('%PDF')) throw unreadable();
  if (!/^\s*<[a-z!?]/i.test(text)) return readCsv(text);
  const tables = (await import('./readHtml')).readHtmlTables(text);
  if (tables.length === 0) throw unreadable();
  return tables;
}
