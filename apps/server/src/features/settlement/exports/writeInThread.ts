import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { startThread } from '../../../startThread';
import { takingTurns } from '../../../turns';
import type { FileOrder, PartOf, ThreadMessage } from './fileParts';

/** Long enough to get from one statement of a ZIP to the next. The thread's memory ends with it. */
const IDLE_MS = 2000;

/** One file at a time, so that many downloads at once take no more memory than one. */
const files = takingTurns(1);

let idle: { thread: Worker; timer: NodeJS.Timeout } | undefined;

function takeThread(): Worker {
  clearTimeout(idle?.timer);
  const thread = idle?.thread ?? startThread('fileThread', import.meta.url);
  idle = undefined;
  thread.ref();
  return thread;
}

function keepForNext(thread: Worker): void {
  thread.unref();
  const timer = setTimeout(() => void takeThread().terminate(), IDLE_MS).unref();
  idle = { thread, timer };
}

/** The parts go a page at a time, so that only the thread ever holds a whole month. */
export const writeInThread = <Order extends FileOrder>(
  order: Order,
  parts: AsyncIterable<PartOf<Order>> | PartOf<Order>[],
): Promise<Buffer> =>
  files.runExclusive(async () => {
    const thread = takeThread();
    const send = (message: ThreadMessage): void => thread.postMessage(message);
    async function sendAll(): Promise<void> {
      for await (const part of parts) send({ part });
      send({ order });
    }
    try {
      const [[bytes]] = await Promise.all([once(thread, 'message') as Promise<[Uint8Array]>, sendAll()]);
      keepForNext(thread);
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    } catch (error) {
      await thread.terminate();
      throw error;
    }
  });
