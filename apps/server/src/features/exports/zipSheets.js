// write-excel-file works in one go, which for a large month would hold up every other request. So this file
// runs itself in a thread. It is JavaScript because Node 20 starts a thread from nothing else.
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parentPort, Worker, workerData } from 'node:worker_threads';

export async function zipSheets(sheets) {
  const thread = new Worker(fileURLToPath(import.meta.url), {
    workerData: { sheetsToZip: sheets },
    execArgv: [],
    // Far above any month's need. Limits make V8 collect sooner, which keeps the process small.
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 512 },
  });
  const [bytes] = await once(thread, 'message');
  await thread.terminate();
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

if (workerData?.sheetsToZip) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  parentPort.postMessage(await writeExcelFile(workerData.sheetsToZip).toBuffer());
}
