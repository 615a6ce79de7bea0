// Is sent one uploaded file. It sends back the parts of its plan as they are made, and then the rest, or why it is refused.
import { Refusal } from '@facility/domain/refusal';
import type { Reason } from '@facility/domain/refusal';
import { once } from 'node:events';
import { endAboveMegabytes } from '../../../memoryCap.js';
import type { Part } from '../../../records/imports/parts';
import { readFile } from './readFile';
import type { FileRead, FileToRead } from './readFile';

export type ReaderMessage = { part: Part } | { read: FileRead } | { refused: Reason };

const send = (message: ReaderMessage): Promise<void> =>
  new Promise((resolve, reject) =>
    process.send?.(message, (error: Error | null) => (error ? reject(error) : resolve())),
  );

endAboveMegabytes(Number(process.argv[2]));

const [file] = (await once(process, 'message')) as [FileToRead];
try {
  await send({ read: await readFile(file, (part) => send({ part })) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  await send({ refused: error.reason });
}
