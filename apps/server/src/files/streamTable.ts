import type { Currency } from '@facility/domain/money';
import { PassThrough } from 'node:stream';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { takingTurns } from '../turns';
import type { Column } from './columns';
import { streamCsv } from './csv';
import { startThread } from '../startThread';
import type { TableLayout } from './tableThread';

export interface LongTable<Row> {
  title: string;
  columns: Column<Row>[];
  pages: AsyncIterable<Row[]> | Row[][];
}

const workbooks = takingTurns(1);
/** A download that has stalled for this long gives up its turn. */
const STALLED_MS = 20_000;

async function streamWorkbook<Row>(
  { title, columns, pages }: LongTable<Row>,
  currency: Currency,
): Promise<Readable> {
  const [, release] = await workbooks.acquire();
  const workerData: TableLayout = {
    title,
    columns: columns.map(({ title: heading, width, type }) => ({ title: heading, width, type })),
    currency,
  };
  const thread = startThread('tableThread', import.meta.url, { workerData, stdin: true, stdout: true });
  const file = new PassThrough();
  const fail = (error: Error): void => void file.destroy(error);
  const stalled = setTimeout(() => fail(new Error('The download has stalled')), STALLED_MS);
  async function* lines(): AsyncGenerator<string> {
    for await (const rows of pages) {
      if (file.destroyed) return;
      stalled.refresh();
      yield `${JSON.stringify(rows.map((row) => columns.map((column) => column.of(row))))}\n`;
    }
  }
  thread.on('error', fail).stdout.pipe(file);
  thread.stdout.on('data', () => stalled.refresh());
  pipeline(lines(), thread.stdin as Writable).catch(fail);
  return file.once('close', () => {
    clearTimeout(stalled);
    void thread.terminate().finally(release);
  });
}

/** Written as it is downloaded, so that a table of any length takes little memory. A failure breaks the download off. */
export const streamTable = async <Row>(
  format: 'xlsx' | 'csv',
  table: LongTable<Row>,
  currency: Currency,
): Promise<Readable> =>
  format === 'csv' ? streamCsv(table.columns, table.pages, currency) : streamWorkbook(table, currency);
