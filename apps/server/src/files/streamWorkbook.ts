import { PassThrough } from 'node:stream';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ResourceLimits } from 'node:worker_threads';
import type { Sheet } from './sheets';
import { startThread } from '../startThread';
import type { WorkbookOptions } from './workbookThread';

/** A download that has stalled for this long is broken off. */
const STALLED_MS = 20_000;

/** The thread and its memory last until the file has been read or destroyed, and `ended` waits for that. */
export function streamWorkbook(
  sheets: Sheet[],
  workerData: WorkbookOptions,
  resourceLimits?: ResourceLimits,
): { file: Readable; ended: Promise<unknown> } {
  const thread = startThread('workbookThread', import.meta.url, {
    workerData,
    resourceLimits,
    // One of ExcelJS's packages calls `new Buffer`, and each workbook would put a warning into the log.
    execArgv: ['--no-deprecation'],
    stdin: true,
    stdout: true,
  });
  const file = new PassThrough();
  const fail = (error: Error): void => void file.destroy(error);
  const stalled = setTimeout(() => fail(new Error('The download has stalled')), STALLED_MS);
  async function* lines(): AsyncGenerator<string> {
    for (const { content, ...layout } of sheets) {
      yield `${JSON.stringify(layout)}\n`;
      for await (const rows of content) {
        if (file.destroyed) return;
        stalled.refresh();
        yield `${JSON.stringify(rows)}\n`;
      }
    }
  }
  thread.on('error', fail).stdout.pipe(file);
  thread.stdout.on('data', () => stalled.refresh());
  pipeline(lines(), thread.stdin as Writable).catch(fail);
  file.once('close', () => {
    clearTimeout(stalled);
    void thread.terminate();
  });
  return { file, ended: new Promise((resolve) => thread.once('exit', resolve)) };
}
