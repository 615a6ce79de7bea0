import { invalid } from '@facility/domain/refusal';
import { fork } from 'node:child_process';
import { on } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { fromSource } from '../../../installation';
import type { Part } from '../../../records/imports/parts';
import { takingTurns } from '../../../turns';
import type { ReaderMessage } from './importProcess';
import type { FileRead, FileToRead } from './readFile';

const LONGEST_MS = 30_000;
/**
 * The first bounds what a workbook unpacks to, and the second what is made of it. Our own export of 30,000 rows in
 * Korean, which must import again, needs four fifths of this.
 */
const MEGABYTES = 320;
const HEAP = ['--max-old-space-size=200', '--max-semi-space-size=4'];
/** Compiling beside the reading saves a fifth of its time. More threads would take cores from the server. */
const ONE_HELPER = '--v8-pool-size=1';

// The build puts it beside the bundle.
const PROGRAM = fileURLToPath(new URL(`importProcess.${fromSource ? 'ts' : 'js'}`, import.meta.url));
const LOADER = fromSource ? ['--import', pathToFileURL(createRequire(PROGRAM).resolve('tsx')).href] : [];

const files = takingTurns(1);

async function runReader(file: FileToRead, take: (part: Part) => Promise<void>): Promise<FileRead> {
  const reader = fork(PROGRAM, [String(MEGABYTES)], {
    execArgv: [...HEAP, ONE_HELPER, ...LOADER],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: LONGEST_MS,
    killSignal: 'SIGKILL',
  });
  let printed = '';
  reader.stderr?.on('data', (chunk) => (printed += chunk));
  // If it ends before it has the file, its exit says why.
  reader.send(file, () => {});
  try {
    for await (const [message] of on(reader, 'message', { close: ['close'] }) as AsyncIterable<
      [ReaderMessage]
    >) {
      if ('read' in message) return message.read;
      if ('refused' in message) throw invalid(message.refused, 'base64');
      await take(message.part);
    }
  } finally {
    reader.kill('SIGKILL');
  }
  // V8 aborts when its heap is full.
  throw reader.signalCode
    ? invalid('fileTooDemanding', 'base64')
    : new Error(`The reader failed: ${printed}`);
}

/** What a file costs to read cannot be told from its size. `take` gets each part while the next ones are made. */
export const readInProcess = (file: FileToRead, take: (part: Part) => Promise<void>): Promise<FileRead> =>
  files.runExclusive(() => runReader(file, take));
