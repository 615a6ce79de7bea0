import type { Day, Month } from '@facility/domain/calendar';
import { Zip, ZipPassThrough } from 'fflate';
import { Readable } from 'node:stream';
import type { Db } from '../../../database/database';
import type { Facility } from '../../../records/facilities/facility';
import { wordsOf } from '../../../records/facilities/language';
import { assertLocked, lockedOverview } from '../lockedRecord';
import { statementContents } from './contents';
import { statementStem } from './fileName';
import { writeStatementPdf } from './writeStatementPdf';
import { zipDate } from './zipDate';

/** Unless a file is marked as from Unix, `unzip` reads its name in a DOS code page and garbles Korean. */
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

interface NamedFile {
  stem: string;
  bytes: Buffer;
}

/** Numbers namesakes. Case is ignored, as it is by most systems that will unpack the files. */
function claimStem(wanted: string, taken: Set<string>): string {
  let stem = wanted;
  for (let copy = 2; taken.has(stem.toLowerCase()); copy += 1) stem = `${wanted}-${copy}`;
  taken.add(stem.toLowerCase());
  return stem;
}

async function* zipped(files: AsyncIterable<NamedFile>, day: Day): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  const taken = new Set<string>();
  for await (const { stem, bytes } of files) {
    // A PDF is compressed already.
    const entry = Object.assign(new ZipPassThrough(`${claimStem(stem, taken)}.pdf`), UNIX_FILE);
    entry.mtime = zipDate(day);
    zip.add(entry);
    entry.push(bytes, true);
    yield* written.splice(0);
  }
  zip.end();
  yield* written;
}

/**
 * Each instructor's PDF, sent as it is written: a large team takes longer than a client or a proxy waits for
 * an answer to start. The next is read while one is drawn, and the work stops if the download does.
 */
export async function streamStatementsZip(db: Db, facility: Facility, month: Month): Promise<Readable> {
  assertLocked(facility, month);
  const { instructors, lock } = await lockedOverview(db, facility, month);
  async function write({ instructorId }: { instructorId: string }): Promise<NamedFile> {
    const contents = await statementContents(db, facility, month, instructorId);
    return {
      stem: statementStem(wordsOf(facility), contents.statements[0]),
      bytes: await writeStatementPdf(contents, facility),
    };
  }
  const files: AsyncIterable<NamedFile> = Readable.from(instructors).map(write, { concurrency: 2 });
  return Readable.from(zipped(files, lock.day), { objectMode: false });
}
