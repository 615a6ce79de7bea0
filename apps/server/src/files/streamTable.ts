import type { Currency } from '@facility/domain/money';
import { Mutex } from 'async-mutex';
import type { Readable } from 'node:stream';
import { takingTurns } from '../turns';
import type { Column } from './columns';
import { streamCsv } from './csv';
import { listSheet } from './sheets';
import type { Pages } from './sheets';
import { streamWorkbook } from './streamWorkbook';

export interface LongTable<Row> {
  title: string;
  columns: Column<Row>[];
  pages: Pages<Row>;
}

/** Each has a thread of some 30 MB, which lasts as long as its download. */
const workbooks = takingTurns(3);

/** They go one at a time, but the next starts beside one that is long, or is downloaded slowly. */
const newest = new Mutex();
const HEAD_START_MS = 10_000;

/** It takes 5 MB less and a tenth longer. */
const SMALL_HEAP = { maxYoungGenerationSizeMb: 6 };

/** Written as it is downloaded, so that a table of any length takes little memory. A failure breaks the download off. */
export async function streamTable<Row>(
  format: 'xlsx' | 'csv',
  { title, columns, pages }: LongTable<Row>,
  currency: Currency,
): Promise<Readable> {
  if (format === 'csv') return streamCsv(columns, pages, currency);
  const [, release] = await workbooks.acquire();
  const letNextStart = await newest.acquire();
  const headStart = setTimeout(letNextStart, HEAD_START_MS);
  const { file, ended } = streamWorkbook([listSheet(title, columns, pages)], { currency }, SMALL_HEAP);
  void ended.then(() => {
    clearTimeout(headStart);
    letNextStart();
    release();
  });
  return file;
}
