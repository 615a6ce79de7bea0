// Reads one uploaded file from standard input, and writes what it would import, or why it is refused.
import { Refusal } from '@facility/domain/refusal';
import type { Reason } from '@facility/domain/refusal';
import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { endAboveMegabytes } from '../../../memoryCap.js';
import { readFile } from './readFile';
import type { FileRead, FileToRead } from './readFile';

export type ProcessAnswer = FileRead | { refused: Reason };

endAboveMegabytes(Number(process.argv[2]));

const answer: ProcessAnswer = await readFile(deserialize(await buffer(process.stdin)) as FileToRead).catch(
  (error: unknown) => {
    if (error instanceof Refusal) return { refused: error.reason };
    throw error;
  },
);
process.stdout.write(serialize(answer));
