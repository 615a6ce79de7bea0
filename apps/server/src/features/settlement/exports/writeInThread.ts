import type { Day } from '@facility/domain/calendar';
import type { Currency } from '@facility/domain/money';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import type { Worker } from 'node:worker_threads';
import type { Sheet } from '../../../files/sheets';
import { streamWorkbook } from '../../../files/streamWorkbook';
import { startThread } from '../../../startThread';
import { takingTurns } from '../../../turns';
import type { PdfOrder } from './statementPdf';
import { redateZip } from './zipDate';

/** Long enough to get from one statement of a ZIP to the next. The PDF thread's memory ends with it. */
const IDLE_MS = 2000;

/** One file at a time, so that many downloads at once take no more memory than one. */
const files = takingTurns(1);

let idle: { thread: Worker; timer: NodeJS.Timeout } | undefined;

function takeThread(): Worker {
  clearTimeout(idle?.timer);
  const thread = idle?.thread ?? startThread('pdfThread', import.meta.url);
  idle = undefined;
  thread.ref();
  return thread;
}

function keepForNext(thread: Worker): void {
  thread.unref();
  const timer = setTimeout(() => void takeThread().terminate(), IDLE_MS).unref();
  idle = { thread, timer };
}

export const writePdf = (order: PdfOrder): Promise<Buffer> =>
  files.runExclusive(async () => {
    const thread = takeThread();
    try {
      thread.postMessage(order);
      const [bytes] = (await once(thread, 'message')) as [Uint8Array];
      keepForNext(thread);
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    } catch (error) {
      await thread.terminate();
      throw error;
    }
  });

/** Dated `day` throughout, so that every download has the same bytes. */
export const writeSheets = (sheets: Sheet[], currency: Currency, day: Day): Promise<Buffer> =>
  files.runExclusive(async () => {
    if (idle) await takeThread().terminate();
    const { file, ended } = streamWorkbook(sheets, { currency, day, sharesTexts: true });
    return redateZip(await buffer(file).finally(() => ended), day);
  });
