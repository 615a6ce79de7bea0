// The thread that draws PDFs, so that no other request waits for one. A failure ends it.
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { wordsOf } from '../../../records/facilities/language';
import { drawStatement } from './statementPdf';
import type { PdfOrder } from './statementPdf';

if (parentPort) {
  for await (const [order] of on(parentPort, 'message') as AsyncIterable<[PdfOrder]>) {
    parentPort.postMessage(await drawStatement(wordsOf(order), order));
  }
}
