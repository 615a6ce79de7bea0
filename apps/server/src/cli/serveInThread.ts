import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { startThread } from '../startThread';
import type { ServeFlags } from './serve';

/**
 * A process cannot size its own heap, but it can a thread's. Left alone, V8 keeps 32 MB for young objects. Older ones
 * have V8's own limit, which follows the machine's memory.
 */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: undefined };

/** A reader that has gone, as in `| head`, must not end the server, or leave its log piling up. */
function passOn(from: Readable, to: Writable): Promise<void> {
  from.pipe(to).on('error', () => from.resume());
  return finished(from);
}

/** Ends when the server has, and all that it printed is out. Throws what it threw. */
export async function serveInThread(flags: ServeFlags): Promise<void> {
  const thread = startThread('serverThread', import.meta.url, {
    workerData: flags,
    resourceLimits: HEAP,
    // Node's own options hold for the server too.
    execArgv: undefined,
    stdout: true,
    stderr: true,
  });
  const printed = [passOn(thread.stdout, process.stdout), passOn(thread.stderr, process.stderr)];
  // Signals reach only the main thread. Until the server listens, they end the process at once.
  thread.once('message', (greeting: string) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => thread.postMessage(signal));
    console.log(greeting);
  });
  [process.exitCode] = (await once(thread, 'exit').finally(() => Promise.all(printed))) as [number];
}
