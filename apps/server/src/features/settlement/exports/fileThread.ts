// The thread that writes PDFs and workbooks, so that no other request waits for one. A failure ends it.
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import type { FileOrder, PartOf, PdfPart, ThreadMessage, WorkbookPart } from './fileParts';
import { wordsOf } from '../../../records/facilities/language';

const write = async (order: FileOrder, parts: PartOf<FileOrder>[]): Promise<Uint8Array> =>
  order.format === 'pdf'
    ? (await import('./statementPdf')).drawStatement(wordsOf(order), order, parts as PdfPart[])
    : (await import('./zipWorkbook')).zipWorkbook(order, parts as WorkbookPart[]);

if (parentPort) {
  const parts: PartOf<FileOrder>[] = [];
  for await (const [message] of on(parentPort, 'message') as AsyncIterable<[ThreadMessage]>) {
    if ('part' in message) parts.push(message.part);
    else parentPort.postMessage(await write(message.order, parts.splice(0)));
  }
}
