// The thread that the server runs in. It sends what to print once it listens, and stops when it is sent a signal's name.
import { parentPort, workerData } from 'node:worker_threads';
import { readEnvironment } from './environment';
import { serve } from './serve';
import type { ServeFlags } from './serve';

const { greeting, stop } = await serve(readEnvironment(process.env), workerData as ServeFlags);
// The operator's payment module may listen for the signal, and may keep connections open.
parentPort?.on('message', (signal: NodeJS.Signals) => process.emit(signal, signal));
parentPort?.once('message', () => void stop().then(() => process.exit(0)));
parentPort?.postMessage(greeting.join('\n'));
