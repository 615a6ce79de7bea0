import { invalid } from '@facility/domain/refusal';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import { fromSource } from '../../../installation';
import { runCapped } from '../../../runCapped';
import { takingTurns } from '../../../turns';
import type { ProcessAnswer } from './importProcess';
import type { FileRead, FileToRead } from './readFile';

const LONGEST_MS = 30_000;
/** The first bounds what a workbook unpacks to, and the second what is made of it. */
const MEGABYTES = 300;
const HEAP = ['--max-old-space-size=200', '--max-semi-space-size=4'];
/** V8's helper threads would take cores from the server, and cost more time and memory in all. */
const ONE_CORE = '--single-threaded';

// The build puts it beside the bundle.
const PROGRAM = fileURLToPath(new URL(`importProcess.${fromSource ? 'ts' : 'js'}`, import.meta.url));
const LOADER = fromSource ? ['--import', pathToFileURL(createRequire(PROGRAM).resolve('tsx')).href] : [];

const files = takingTurns(1);

export async function readInProcess(file: FileToRead): Promise<FileRead> {
  const output = await files.runExclusive(() =>
    runCapped({
      args: [...HEAP, ONE_CORE, ...LOADER, PROGRAM, String(MEGABYTES)],
      input: serialize(file),
      longestMs: LONGEST_MS,
      // V8 aborts when its heap is full.
      explain: (error) => (error.signal ? invalid('fileTooDemanding', 'base64') : error),
    }),
  );
  const answer = deserialize(output) as ProcessAnswer;
  if ('refused' in answer) throw invalid(answer.refused, 'base64');
  return answer;
}
