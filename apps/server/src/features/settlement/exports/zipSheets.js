// write-excel-file works in one go, which for a large month would hold up every other request. So this file
// runs itself in a thread. It is JavaScript because Node 20 starts a thread from nothing else.
import { Buffer } from 'node:buffer';
import { on, once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parentPort, Worker, workerData } from 'node:worker_threads';

const THREAD_NAME = 'zipSheets';

/** Page by page, so that only the thread, whose memory ends with it, ever holds the whole month. */
async function sendSheets(thread, sheets) {
  for (const { pages, ...options } of sheets) {
    thread.postMessage({ options });
    for await (const rows of pages) thread.postMessage({ rows });
  }
  thread.postMessage(null);
}

export async function zipSheets(sheets) {
  const thread = new Worker(fileURLToPath(import.meta.url), {
    workerData: THREAD_NAME,
    execArgv: [],
    // Far above any month's need. Limits make V8 collect sooner, which keeps the process small.
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 512 },
  });
  try {
    const [[bytes]] = await Promise.all([once(thread, 'message'), sendSheets(thread, sheets)]);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  } finally {
    await thread.terminate();
  }
}

if (workerData === THREAD_NAME) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const sheets = [];
  for await (const [message] of on(parentPort, 'message')) {
    if (message === null) break;
    if (message.options) sheets.push({ ...message.options, data: [] });
    else sheets.at(-1).data.push(...message.rows);
  }
  parentPort.postMessage(await writeExcelFile(sheets).toBuffer());
}
