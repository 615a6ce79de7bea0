import { once } from 'node:events';
import { startThread } from '../startThread';
import type { ServeFlags } from './serve';

/**
 * A process cannot size its own heap, but it can a thread's. Left alone, V8 keeps 32 MB for young objects. Older ones
 * have V8's own limit, which follows the machine's memory.
 */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: undefined };

/** Ends when the server does, and throws what it threw. */
export async function serveInThread(flags: ServeFlags): Promise<void> {
  const thread = startThread('serverThread', import.meta.url, { workerData: flags, resourceLimits: HEAP });
  // Signals reach only the main thread. Until the server listens, they end the process at once.
  thread.once('message', (greeting: string) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => thread.postMessage('stop'));
    console.log(greeting);
  });
  [process.exitCode] = (await once(thread, 'exit')) as [number];
}
